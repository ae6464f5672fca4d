import { create } from 'zustand';

interface SessionState {
  token: string | null;
  /** The tokens of signed-out sessions that the server has not revoked yet. */
  tokensToRevoke: string[];
}

export const useSessionStore = create<SessionState>(() => ({ token: null, tokensToRevoke: [] }));

export function startSession(token: string): void {
  useSessionStore.setState({ token });
}

/** For a session that the server has revoked. `startRuntime` then clears the member's data from the phone. */
export function endSession(): void {
  useSessionStore.setState({ token: null });
}

/** Ends the session at once, offline too, and queues its token for `useTokenRevocation`. */
export function signOut(): void {
  const { token, tokensToRevoke } = useSessionStore.getState();
  if (token !== null) useSessionStore.setState({ token: null, tokensToRevoke: [...tokensToRevoke, token] });
}

export function useIsSignedIn(): boolean {
  return useSessionStore(({ token }) => token !== null);
}
