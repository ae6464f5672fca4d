import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { getData } from '@/api/client';
import { getPlace, listGoingMembers, type ListGoingMembersData, type SingleIntent } from '@/api/generated';
import { usePagedQuery } from '@/api/pagination';
import { useDistanceOrigin } from '@/features/map/useDistanceOrigin';

/** `intent` filters the going counts. */
export function usePlace(placeId: string, intent?: SingleIntent) {
  const query = { ...useDistanceOrigin(), intent };
  return useQuery({
    queryKey: ['getPlace', placeId, query],
    queryFn: () => getData(getPlace({ path: { id: placeId }, query })),
    // The position can arrive after the place, which must not bring the skeleton back.
    placeholderData: keepPreviousData,
    meta: { isPersisted: true },
  });
}

export function useGoingMembers(placeId: string, filters: ListGoingMembersData['query']) {
  return usePagedQuery({
    queryKey: ['listGoingMembers', placeId, filters],
    fetchPage: (cursor) => listGoingMembers({ path: { id: placeId }, query: { ...filters, cursor } }),
  });
}
