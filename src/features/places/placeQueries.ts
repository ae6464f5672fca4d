import { useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { getData } from '@/api/client';
import {
  getPlace,
  listGoingMembers,
  type ListGoingMembersData,
  type PlaceDetail,
  type SingleIntent,
} from '@/api/generated';
import { usePagedQuery } from '@/api/pagination';
import { useDistanceOrigin } from '@/features/map/useDistanceOrigin';

function findCachedPlace(queryClient: QueryClient, placeId: string): PlaceDetail | undefined {
  const entries = queryClient.getQueriesData<PlaceDetail>({ queryKey: ['getPlace', placeId] });
  return entries.flatMap(([, place]) => place ?? []).pop();
}

/** `intent` filters the going counts. */
export function usePlace(placeId: string, intent?: SingleIntent) {
  const queryClient = useQueryClient();
  const query = { ...useDistanceOrigin(), intent };
  return useQuery({
    queryKey: ['getPlace', placeId, query],
    queryFn: () => getData(getPlace({ path: { id: placeId }, query })),
    // The key changes with the member's position, which must neither bring the skeleton back nor hide the place offline.
    placeholderData: () => findCachedPlace(queryClient, placeId),
    meta: { isPersisted: true },
  });
}

export function useGoingMembers(placeId: string, filters: ListGoingMembersData['query']) {
  return usePagedQuery({
    queryKey: ['listGoingMembers', placeId, filters],
    fetchPage: (cursor) => listGoingMembers({ path: { id: placeId }, query: { ...filters, cursor } }),
  });
}
