import { create } from 'zustand';

export const useSessionStore = create<{ token: string | null }>(() => ({ token: null }));

export function startSession(token: string): void {
  useSessionStore.setState({ token });
}

/** Signs out on this phone. `startRuntime` then clears the member's caches, drafts, outbox and reminders. */
export function endSession(): void {
  useSessionStore.setState({ token: null });
}

export function useIsSignedIn(): boolean {
  return useSessionStore(({ token }) => token !== null);
}
