import { useQueryClient } from '@tanstack/react-query';
import { isMatch } from 'date-fns';
import { useState } from 'react';
import type { SingleIntent } from '@/api/generated';
import { invalidateOperations } from '@/api/queryClient';
import { useHasIntentFilter } from '@/features/map/mapFilters';
import { useGoingMembers, usePlace } from './placeQueries';

const DATE_PATTERN = 'yyyy-MM-dd';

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
    date: date?.length === DATE_PATTERN.length && isMatch(date, DATE_PATTERN) ? date : undefined,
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
