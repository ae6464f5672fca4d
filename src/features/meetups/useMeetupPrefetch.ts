import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { getMeetupQuery, useUpcomingMeetups } from './meetupQueries';

const PREFETCHED_MEETUP_COUNT = 3;

/** Loads the next meetups, so that a reminder leads to the address without a connection too. */
export function useMeetupPrefetch(): void {
  const queryClient = useQueryClient();
  const { data: meetups } = useUpcomingMeetups();
  useEffect(() => {
    for (const { id } of meetups?.slice(0, PREFETCHED_MEETUP_COUNT) ?? []) {
      void queryClient.prefetchQuery(getMeetupQuery(id));
    }
  }, [queryClient, meetups]);
}
