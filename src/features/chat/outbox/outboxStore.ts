import { randomUUID } from 'expo-crypto';
import { useShallow } from 'zustand/react/shallow';
import type { MessageCreation } from '@/api/generated';
import { createPersistedStore } from '@/platform/persistedStore';

/** A message that the server has not confirmed. */
export interface OutboxMessage extends MessageCreation {
  createdAt: string;
  /** Why the server refused it, in the member's words. `null` while it is pending. */
  failureReason: string | null;
}

const useOutboxStore = createPersistedStore<{ messages: OutboxMessage[] }>({
  storageKey: 'outbox',
  scope: 'member',
  initialState: { messages: [] },
});

function updateOutbox(updateMessages: (messages: OutboxMessage[]) => OutboxMessage[]): void {
  useOutboxStore.setState(({ messages }) => ({ messages: updateMessages(messages) }));
}

/** Puts a message at the end of the queue. A retry passes its original `clientId`, which makes it idempotent. */
export function enqueueMessage(threadId: string, body: string, clientId: string = randomUUID()): void {
  updateOutbox((messages) => [
    ...messages.filter((message) => message.clientId !== clientId),
    { threadId, clientId, body, createdAt: new Date().toISOString(), failureReason: null },
  ]);
}

export function markMessageFailed(clientId: string, failureReason: string): void {
  updateOutbox((messages) =>
    messages.map((message) => (message.clientId === clientId ? { ...message, failureReason } : message)),
  );
}

export function removeOutboxMessage(clientId: string): void {
  updateOutbox((messages) => messages.filter((message) => message.clientId !== clientId));
}

/** Oldest first. */
export function useOutboxMessages(threadId: string): OutboxMessage[] {
  return useOutboxStore(useShallow(({ messages }) => messages.filter((message) => message.threadId === threadId)));
}

export function useNextPendingMessage(): OutboxMessage | undefined {
  return useOutboxStore(({ messages }) => messages.find(({ failureReason }) => failureReason === null));
}
