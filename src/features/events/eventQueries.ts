import { queryOptions, useQuery } from '@tanstack/react-query';
import { getData } from '@/api/client';
import { getEvent, listPlaceEvents } from '@/api/generated';
import { usePagedQuery } from '@/api/pagination';
import type { OperationId } from '@/api/queryClient';

/** Everything that shows an event or who attends it. */
export const EVENT_OPERATIONS: OperationId[] = [
  'getEvent',
  'listNearbyEvents',
  'listOwnEvents',
  'listPlaceEvents',
  'listSharedEvents',
  'listEventMarkers',
  'listInvitableMatches',
];

export function useEvent(eventId: string) {
  return useQuery(
    queryOptions({
      queryKey: ['getEvent', eventId],
      queryFn: () => getData(getEvent({ path: { id: eventId } })),
      meta: { isPersisted: true },
    }),
  );
}

export function usePlaceEvents(placeId: string) {
  return usePagedQuery({
    queryKey: ['listPlaceEvents', placeId],
    fetchPage: (cursor) => listPlaceEvents({ path: { id: placeId }, query: { cursor } }),
  });
}
