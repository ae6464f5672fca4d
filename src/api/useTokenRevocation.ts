import { useEffect } from 'react';
import { hasErrorCode } from './apiError';
import { deleteSession } from './generated';
import { useSessionStore } from './sessionStore';
import { useIsOnline } from './useIsOnline';

const RETRY_INTERVAL_MS = 30_000;

async function revokeToken(token: string): Promise<void> {
  const isRevoked = await deleteSession({ auth: token }).then(
    () => true,
    (error) => hasErrorCode(error, 'unauthorized'),
  );
  if (!isRevoked) return;
  const { tokensToRevoke } = useSessionStore.getState();
  useSessionStore.setState({ tokensToRevoke: tokensToRevoke.filter((queuedToken) => queuedToken !== token) });
}

/** Revokes the tokens that `signOut` has queued, one at a time, whenever the phone is online. */
export function useTokenRevocation(): void {
  const token = useSessionStore(({ tokensToRevoke }) => tokensToRevoke[0]);
  const isOnline = useIsOnline();

  useEffect(() => {
    if (token === undefined || !isOnline) return;
    void revokeToken(token);
    const timer = setInterval(() => void revokeToken(token), RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [token, isOnline]);
}
