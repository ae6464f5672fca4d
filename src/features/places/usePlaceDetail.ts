import { useQueryClient } from '@tanstack/react-query';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import type { SingleIntent } from '@/api/generated';
import { invalidateOperations } from '@/api/queryClient';
import { useHasIntentFilter } from '@/features/map/mapFilters';
import { useGoingMembers, usePlace } from './placeQueries';

const DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;

export type GoingFilters = {
  date?: string;
  intent?: SingleIntent;
};

/** The filters are the map's, so that the Going list starts with the members that the marker counted. */
export type PlaceDetailParams = GoingFilters & { placeId: string };

export function usePlaceDetail({ placeId, date, intent }: PlaceDetailParams) {
  const queryClient = useQueryClient();
  const hasIntentFilter = useHasIntentFilter();
  // A deep link can carry any value.
  const [filters, setFilters] = useState<GoingFilters>({
    date: date && DATE_PATTERN.test(date) && isValid(parseISO(date)) ? date : undefined,
    intent: hasIntentFilter && (intent === 'friends' || intent === 'dating') ? intent : undefined,
  });

  return {
    placeQuery: usePlace(placeId, filters.intent),
    goingQuery: useGoingMembers(placeId, filters),
    filters,
    setFilters,
    refetchHeader: () => invalidateOperations(queryClient, ['getPlace', 'listPlaceOffers', 'listPlaceEvents']),
  };
}
