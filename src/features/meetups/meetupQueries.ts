import { queryOptions } from '@tanstack/react-query';
import { getData } from '@/api/client';
import { cancelMeetup, getMeetup, listUpcomingMeetups } from '@/api/generated';
import { usePagedQuery } from '@/api/pagination';
import type { OperationId } from '@/api/queryClient';
import { useConfirmedMutation } from '@/components/useConfirmedMutation';
import { isMeetupOpen } from './meetupState';

export const MEETUP_OPERATIONS: OperationId[] = ['getMeetup', 'listUpcomingMeetups'];

/** The server decides when check-in opens and closes, and announces neither. */
const MEETUP_REFETCH_INTERVAL_MS = 20_000;

export function useUpcomingMeetups() {
  return usePagedQuery({
    queryKey: ['listUpcomingMeetups'],
    fetchPage: (cursor) => listUpcomingMeetups({ query: { cursor } }),
    meta: { isPersisted: true },
  });
}

export function getMeetupQuery(id: string) {
  return queryOptions({
    queryKey: ['getMeetup', id],
    queryFn: () => getData(getMeetup({ path: { id } })),
    refetchInterval: ({ state: { data } }) => (data && isMeetupOpen(data) ? MEETUP_REFETCH_INTERVAL_MS : false),
    meta: { isPersisted: true },
  });
}

export function useCancelMeetup(id: string) {
  return useConfirmedMutation(
    {
      title: 'Cancel this meetup?',
      message: "We'll let them know. You can suggest another time in the chat.",
      confirmLabel: 'Cancel meetup',
      cancelLabel: 'Keep it',
      isDestructive: true,
    },
    {
      mutationFn: () => cancelMeetup({ path: { id } }),
      meta: {
        invalidates: MEETUP_OPERATIONS,
        errorMessages: { meetup_not_scheduled: 'This meetup is already over or cancelled.' },
      },
    },
  );
}
