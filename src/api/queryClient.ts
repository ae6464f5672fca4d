import { MutationCache, QueryClient } from '@tanstack/react-query';
import { hasErrorCode } from './apiError';
import { getErrorMessage, type ErrorMessages } from './errorMessages';
import type * as operations from './generated/sdk.gen';

export type OperationId = keyof typeof operations;

declare module '@tanstack/react-query' {
  interface Register {
    /** A key starts with its operation, so that any feature can invalidate it without importing its owner. */
    queryKey: readonly [OperationId, ...unknown[]];
    queryMeta: {
      /** Keeps the result on the phone, for a start without a connection. */
      isPersisted?: boolean;
    };
    mutationMeta: {
      /** Operations to refetch before the mutation settles, after a failure too. */
      invalidates?: OperationId[];
      /** Words for the toast that reports a failure. */
      errorMessages?: ErrorMessages;
      /** The caller shows the failure itself, so no toast appears. */
      handlesError?: boolean;
    };
  }
}

const STALE_TIME_MS = 15_000;
const MAX_RETRY_COUNT = 1;
export const CACHE_LIFETIME_MS = 7 * 24 * 60 * 60 * 1000;

export function invalidateOperations(queryClient: QueryClient, operationIds: OperationId[]): Promise<void> {
  return queryClient.invalidateQueries({ predicate: ({ queryKey }) => operationIds.includes(queryKey[0]) });
}

export function createQueryClient(showError: (message: string) => void): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        gcTime: CACHE_LIFETIME_MS,
        retry: (retryCount, error) =>
          retryCount < MAX_RETRY_COUNT && hasErrorCode(error, 'network_error', 'service_unavailable'),
      },
      // A paused mutation would run unattended on reconnect, and could spend coins.
      mutations: { networkMode: 'always' },
    },
    mutationCache: new MutationCache({
      onError(error, _variables, _result, { meta }) {
        if (!meta?.handlesError) showError(getErrorMessage(error, meta?.errorMessages));
      },
      async onSettled(_data, error, _variables, _result, { meta }) {
        const refetch = invalidateOperations(queryClient, meta?.invalidates ?? []);
        // A success waits, so that the screen shows the change when its spinner stops. A failure is reported at once.
        if (!error) await refetch;
      },
    }),
  });
  return queryClient;
}
