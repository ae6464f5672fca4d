import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import { getErrorCode } from './errors.ts';
import { removePageQueries, sessionQuery } from './sessionQuery.ts';

/** Reloads a session that has ended, or whose role another moderator has changed. */
function handleAccessError(error: unknown): void {
  const code = getErrorCode(error);
  if (code === 'unauthorized' || code === 'forbidden') {
    void queryClient.invalidateQueries(sessionQuery, { cancelRefetch: false });
  }
}

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      retry: false,
      // Offline, a request fails with a message instead of waiting and acting later.
      networkMode: 'always',
      // A page behind the sign-in form has no active queries. Without their data it would unmount its open dialog.
      gcTime: Infinity,
    },
    mutations: { networkMode: 'always' },
  },
  queryCache: new QueryCache({ onError: handleAccessError }),
  mutationCache: new MutationCache({
    onError: handleAccessError,
    // Only the few queries on screen are fetched again.
    onSuccess: () => void queryClient.invalidateQueries(),
  }),
});

export function clearSession(): void {
  queryClient.setQueryData(sessionQuery.queryKey, null);
  removePageQueries(queryClient);
}
