import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { ThreadSummary } from '@/api/generated';
import { getHistoryQuery } from '../messageQueries';
import { getThreadQuery } from '../threadQueries';

const PREFETCHED_THREAD_COUNT = 8;

/** Loads the most recent chats that are not cached, so that they open at once, and offline too. */
export function useChatPrefetch(threads: ThreadSummary[] | undefined): void {
  const queryClient = useQueryClient();
  useEffect(() => {
    for (const { id } of threads?.slice(0, PREFETCHED_THREAD_COUNT) ?? []) {
      void queryClient.prefetchQuery({ ...getThreadQuery(id), staleTime: 'static' });
      void queryClient.prefetchInfiniteQuery({ ...getHistoryQuery(id), staleTime: 'static' });
    }
  }, [queryClient, threads]);
}
