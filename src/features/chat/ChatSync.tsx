import { useQueryClient } from '@tanstack/react-query';
import { useThrottledCallback } from 'use-debounce';
import type { Message } from '@/api/generated';
import { invalidateOperations } from '@/api/queryClient';
import { useSocketEvent } from '@/api/socket';
import { addMessageToHistory, invalidateHistory } from './messageQueries';
import { removeOutboxMessage } from './outbox/outboxStore';
import { useOutboxDelivery } from './outbox/useOutboxDelivery';
import { THREAD_OPERATIONS } from './threadQueries';
import { clearTyping, recordTyping } from './typing';

/** Events come in bursts, such as a message and its read receipt, which then share one refetch. */
const REFETCH_INTERVAL_MS = 250;

/** Delivers the outbox and applies the server's chat events, whichever screen is open. */
export function ChatSync() {
  const queryClient = useQueryClient();
  const refetchThreads = useThrottledCallback(
    () => void invalidateOperations(queryClient, THREAD_OPERATIONS),
    REFETCH_INTERVAL_MS,
    { leading: false },
  );

  function receiveMessage(message: Message) {
    addMessageToHistory(queryClient, message);
    if (message.clientId) removeOutboxMessage(message.clientId);
    if (message.sender) clearTyping(message.threadId, message.sender.id);
    refetchThreads();
  }

  function refetchHistory(threadId: string) {
    invalidateHistory(queryClient, threadId);
    refetchThreads();
  }

  useOutboxDelivery(receiveMessage);
  useSocketEvent('message:new', receiveMessage);
  useSocketEvent('chat:typing', recordTyping);
  useSocketEvent('message:removed', ({ threadId }) => refetchHistory(threadId));
  useSocketEvent('proposal:update', ({ matchId }) => refetchHistory(matchId));
  useSocketEvent('meetup:update', ({ threadId }) => refetchHistory(threadId));
  useSocketEvent('chat:read', refetchThreads);
  useSocketEvent('chat:locked', refetchThreads);
  useSocketEvent('chat:unlocked', refetchThreads);
  useSocketEvent('match:new', refetchThreads);
  useSocketEvent('match:update', refetchThreads);
  useSocketEvent('event:update', refetchThreads);
  return null;
}
