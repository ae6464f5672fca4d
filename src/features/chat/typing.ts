import { useThrottledCallback } from 'use-debounce';
import { create } from 'zustand';
import type { ServerEventPayloads } from '@/api/generated';
import { emitSocketEvent } from '@/api/socket';

type Typist = ServerEventPayloads['chat:typing'];

const TYPING_SIGNAL_INTERVAL_MS = 3000;
const TYPING_TIMEOUT_MS = 5000;

const useTypingStore = create<{ typists: Typist[] }>(() => ({ typists: [] }));

function removeTypists(isMatch: (typist: Typist) => boolean): void {
  useTypingStore.setState(({ typists }) => ({ typists: typists.filter((typist) => !isMatch(typist)) }));
}

export function clearTyping(threadId: string, profileId: string): void {
  removeTypists((typist) => typist.threadId === threadId && typist.profileId === profileId);
}

/** Shows `typist` until the timeout. A later signal replaces the entry, so the earlier timer finds nothing to remove. */
export function recordTyping(typist: Typist): void {
  clearTyping(typist.threadId, typist.profileId);
  useTypingStore.setState(({ typists }) => ({ typists: [...typists, typist] }));
  setTimeout(() => removeTypists((other) => other === typist), TYPING_TIMEOUT_MS);
}

export function useTypingLabel(threadId: string): string | undefined {
  return useTypingStore(({ typists }) => {
    const [first, second] = typists.filter((typist) => typist.threadId === threadId);
    return second ? 'Several people are typing…' : first && `${first.firstName} is typing…`;
  });
}

/** Returns a function to call on each keystroke. */
export function useTypingSignal(threadId: string) {
  // A lost signal needs neither a retry nor an error.
  const emitSignal = () => void Promise.allSettled([emitSocketEvent('chat:typing', { threadId })]);
  return useThrottledCallback(emitSignal, TYPING_SIGNAL_INTERVAL_MS, { trailing: false });
}
