import {
  infiniteQueryOptions,
  useInfiniteQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { getData } from '@/api/client';
import { listMessages, type Message, type MessagePage } from '@/api/generated';

type History = InfiniteData<MessagePage, number | undefined>;

/** Pages run from the newest message backwards, so a refetch closes a gap of any length. */
export function getHistoryQuery(threadId: string) {
  return infiniteQueryOptions({
    queryKey: ['listMessages', threadId],
    queryFn: ({ pageParam }) => getData(listMessages({ path: { id: threadId }, query: { beforeSequence: pageParam } })),
    initialPageParam: undefined as number | undefined,
    getNextPageParam: ({ items, hasMore }) => (hasMore ? items.at(-1)?.sequence : undefined),
    staleTime: 0,
    // Structural sharing compares by index, so each new message would copy, and re-render, all the others.
    structuralSharing: false,
    meta: { isPersisted: true },
  });
}

function flattenHistory({ pages }: History): Message[] {
  return pages.flatMap(({ items }) => items);
}

function insertMessage(history: History, message: Message): History {
  const [newestPage, ...olderPages] = history.pages;
  if (!newestPage || flattenHistory(history).some(({ id }) => id === message.id)) return history;
  // The original of a resent message can belong to a page that is not loaded.
  if (newestPage.hasMore && newestPage.items.every(({ sequence }) => sequence > message.sequence)) return history;
  const items = [message, ...newestPage.items].sort((first, second) => second.sequence - first.sequence);
  return { ...history, pages: [{ ...newestPage, items }, ...olderPages] };
}

function dropOlderPages(queryClient: QueryClient, threadId: string): void {
  const { queryKey } = getHistoryQuery(threadId);
  const { pages = [], pageParams = [] } = queryClient.getQueryData(queryKey) ?? {};
  if (pages.length <= 1) return;
  queryClient.setQueryData(queryKey, { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) });
}

/** `data` holds the loaded messages, newest first. Only the newest page stays cached after unmounting. */
export function useMessageHistory(threadId: string) {
  const queryClient = useQueryClient();
  useEffect(() => () => dropOlderPages(queryClient, threadId), [queryClient, threadId]);
  return useInfiniteQuery({ ...getHistoryQuery(threadId), select: flattenHistory });
}

export function invalidateHistory(queryClient: QueryClient, threadId: string): void {
  void queryClient.invalidateQueries({ queryKey: getHistoryQuery(threadId).queryKey });
}

/** Idempotent. Refetches the history if `message` does not directly follow it. */
export function addMessageToHistory(queryClient: QueryClient, message: Message): void {
  const { queryKey } = getHistoryQuery(message.threadId);
  const query = queryClient.getQueryCache().find({ queryKey });
  const newestSequence = queryClient.getQueryData(queryKey)?.pages[0]?.items[0]?.sequence ?? 0;
  const updateCache = () => queryClient.setQueryData(queryKey, (history) => history && insertMessage(history, message));

  updateCache();
  // The response of a running request can predate the message, and replaces the cached pages.
  if (query?.state.fetchStatus === 'fetching') void Promise.allSettled([query.promise]).then(updateCache);
  else if (message.sequence > newestSequence + 1) invalidateHistory(queryClient, message.threadId);
}
