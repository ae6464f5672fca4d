import { useQueryClient } from '@tanstack/react-query';
import { isValid, parseISO } from 'date-fns';
import { useState } from 'react';
import type { SingleIntent } from '@/api/generated';
import { invalidateOperations } from '@/api/queryClient';
import { useOwnProfile } from '@/features/account/ownAccountQueries';
import { useGoingMembers, usePlace } from './placeQueries';

export type GoingFilters = {
  date?: string;
  intent?: SingleIntent;
};

/** The filters are the map's, so that the Going list starts with the members that the marker counted. */
export type PlaceDetailParams = GoingFilters & { placeId: string };

export function usePlaceDetail({ placeId, date, intent }: PlaceDetailParams) {
  const queryClient = useQueryClient();
  const canFilterByIntent = useOwnProfile().intent === 'both';
  // A deep link can carry any value.
  const [filters, setFilters] = useState<GoingFilters>({
    date: date && isValid(parseISO(date)) ? date : undefined,
    intent: canFilterByIntent ? intent : undefined,
  });

  return {
    placeQuery: usePlace(placeId, filters.intent),
    goingQuery: useGoingMembers(placeId, filters),
    filters,
    setFilters,
    refetchHeader: () => invalidateOperations(queryClient, ['getPlace', 'listPlaceOffers', 'listPlaceEvents']),
  };
}
