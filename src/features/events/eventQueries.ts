import { useQuery } from '@tanstack/react-query';
import { getData } from '@/api/client';
import {
  getEvent,
  listInvitableMatches,
  listNearbyEvents,
  listOwnEvents,
  listPlaceEvents,
  type ListOwnEventsData,
} from '@/api/generated';
import { usePagedQuery } from '@/api/pagination';
import type { OperationId } from '@/api/queryClient';
import { useDistanceOrigin } from '@/features/map/useDistanceOrigin';
import { useNearbyOrigin } from '@/features/map/useNearbyOrigin';
import { hasEventEnded } from './eventLabels';

/** No socket event announces the start or the end of an event. */
const EVENT_REFETCH_INTERVAL_MS = 60_000;

export type OwnEventFilter = Required<Pick<ListOwnEventsData['query'], 'role' | 'period'>>;

export const EVENT_LIST_OPERATIONS: OperationId[] = ['listNearbyEvents', 'listOwnEvents'];

/** Everything that shows an event or who attends it. */
export const EVENT_OPERATIONS: OperationId[] = [
  ...EVENT_LIST_OPERATIONS,
  'getEvent',
  'listPlaceEvents',
  'listSharedEvents',
  'listEventMarkers',
  'listInvitableMatches',
];

export function useEvent(eventId: string) {
  const origin = useDistanceOrigin();
  return useQuery({
    // `origin` affects only the distance. Leaving it out of the key keeps the event available offline.
    queryKey: ['getEvent', eventId],
    queryFn: () => getData(getEvent({ path: { id: eventId }, query: origin })),
    refetchInterval: ({ state: { data } }) => (data && !hasEventEnded(data) ? EVENT_REFETCH_INTERVAL_MS : false),
    meta: { isPersisted: true },
  });
}

export function useNearbyEvents() {
  const { origin, areaKey } = useNearbyOrigin();
  return usePagedQuery({
    queryKey: ['listNearbyEvents', areaKey],
    fetchPage: (cursor) => listNearbyEvents({ query: { ...origin, cursor } }),
    meta: { isPersisted: true },
  });
}

export function useOwnEvents(filter: OwnEventFilter) {
  const origin = useDistanceOrigin();
  return usePagedQuery({
    queryKey: ['listOwnEvents', filter],
    fetchPage: (cursor) => listOwnEvents({ query: { ...filter, ...origin, cursor } }),
    meta: { isPersisted: true },
  });
}

export function usePlaceEvents(placeId: string) {
  return usePagedQuery({
    queryKey: ['listPlaceEvents', placeId],
    fetchPage: (cursor) => listPlaceEvents({ path: { id: placeId }, query: { cursor } }),
  });
}

export function useInvitableMatches(eventId: string) {
  return usePagedQuery({
    queryKey: ['listInvitableMatches', eventId],
    fetchPage: (cursor) => listInvitableMatches({ path: { id: eventId }, query: { cursor } }),
  });
}
