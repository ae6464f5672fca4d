import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import { getErrorCode } from './errors.ts';
import { sessionQuery } from './sessionQuery.ts';

function handleAccessError(error: unknown): void {
  const code = getErrorCode(error);
  if (code === 'unauthorized') clearSession();
  // Another moderator has changed the role.
  if (code === 'forbidden') void queryClient.invalidateQueries(sessionQuery, { cancelRefetch: false });
}

export const queryClient = new QueryClient({
  // Offline, a request fails with a message instead of waiting and acting later.
  defaultOptions: { queries: { retry: false, networkMode: 'always' }, mutations: { networkMode: 'always' } },
  queryCache: new QueryCache({ onError: handleAccessError }),
  mutationCache: new MutationCache({
    onError: handleAccessError,
    // Only the few queries on screen are fetched again.
    onSuccess: () => void queryClient.invalidateQueries(),
  }),
});

/** Shows the sign-in page, and drops the data that the next person to sign in must not see. */
export function clearSession(): void {
  queryClient.setQueryData(sessionQuery.queryKey, null);
  queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== sessionQuery.queryKey[0] });
}
