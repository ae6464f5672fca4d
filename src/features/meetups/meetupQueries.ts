import { useMutation, useQuery } from '@tanstack/react-query';
import { getData } from '@/api/client';
import { cancelMeetup, getMeetup, listUpcomingMeetups } from '@/api/generated';
import { usePagedQuery } from '@/api/pagination';

/** The server decides when check-in opens and closes, and announces neither. */
const MEETUP_REFETCH_INTERVAL_MS = 20_000;

export function useUpcomingMeetups() {
  return usePagedQuery({
    queryKey: ['listUpcomingMeetups'],
    fetchPage: (cursor) => listUpcomingMeetups({ query: { cursor } }),
    meta: { isPersisted: true },
  });
}

export function useMeetup(id: string) {
  return useQuery({
    queryKey: ['getMeetup', id],
    queryFn: () => getData(getMeetup({ path: { id } })),
    refetchInterval: MEETUP_REFETCH_INTERVAL_MS,
    meta: { isPersisted: true },
  });
}

export function useCancelMeetup(id: string) {
  return useMutation({
    mutationFn: () => cancelMeetup({ path: { id } }),
    meta: {
      invalidates: ['getMeetup', 'listUpcomingMeetups'],
      errorMessages: { meetup_not_scheduled: 'This meetup is already over or cancelled.' },
    },
  });
}
