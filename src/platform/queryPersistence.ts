import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { DehydratedState, QueryClient } from '@tanstack/react-query';
import { persistQueryClient, type PersistedClient } from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import { hasErrorCode } from '@/api/apiError';
import { CACHE_LIFETIME_MS } from '@/api/queryClient';
import type { KeyValueStorage } from './services';

type StoredQuery = DehydratedState['queries'][number];

/** Android cannot read back an AsyncStorage value over 2 MB, and a UTF-16 code unit takes up to 3 bytes there. */
const MAX_CACHE_LENGTH = 600_000;

/** No signed-in screen renders without these. */
function isStartupQuery({ queryKey: [operationId] }: StoredQuery): boolean {
  return operationId === 'getOwnAccount' || operationId === 'getRules';
}

/** Each start restarts a restored query's `gcTime`, so that alone never removes one. */
function listUnexpiredNewestFirst(queries: StoredQuery[]): StoredQuery[] {
  return queries
    .filter(({ state }) => Date.now() - state.dataUpdatedAt < CACHE_LIFETIME_MS)
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt);
}

/** Returns the startup queries and the newest others that fit `MAX_CACHE_LENGTH`, in their original order. */
function selectStoredQueries(queries: StoredQuery[]): StoredQuery[] {
  const selectedQueries = new Set([...queries.filter(isStartupQuery), ...listUnexpiredNewestFirst(queries)]);
  let remainingLength = MAX_CACHE_LENGTH;
  for (const query of selectedQueries) {
    const { length } = JSON.stringify(query);
    if (length <= remainingLength) remainingLength -= length;
    else selectedQueries.delete(query);
  }
  return queries.filter((query) => selectedQueries.has(query));
}

function serializeCache({ clientState, ...metadata }: PersistedClient): string {
  const queries = selectStoredQueries(clientState.queries);
  return JSON.stringify({ ...metadata, clientState: { ...clientState, queries } });
}

/** Restores the queries with `meta.isPersisted` from `storage`, then stores each change of them. */
export function persistQueries(storage: KeyValueStorage, queryClient: QueryClient) {
  return persistQueryClient({
    queryClient,
    persister: createAsyncStoragePersister({ storage, key: 'queryCache', serialize: serializeCache }),
    maxAge: CACHE_LIFETIME_MS,
    // Response shapes can change between releases, and the cache holds nothing that the server lacks.
    buster: Constants.expoConfig?.version,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ meta, state }) =>
        meta?.isPersisted === true && state.data !== undefined && !hasErrorCode(state.error, 'not_found'),
    },
  });
}
