import { QueryClient } from '@tanstack/react-query';
import { CACHE_LIFETIME_MS, type OperationId } from '@/api/queryClient';
import { createMemoryStorage } from '@test/fakes/services';
import { persistQueries } from './queryPersistence';

const CACHE_WRITE_DELAY_MS = 2000;
const ANDROID_MAX_VALUE_BYTES = 2 * 1024 * 1024;
/** 1.2 MB in UTF-8, so the cache has room for one. */
const LARGE_DATA = '語'.repeat(400_000);

type CachedResults = Partial<Record<OperationId, { data?: string; ageMs?: number }>>;

async function storeResults(results: CachedResults) {
  const storage = createMemoryStorage();
  const queryClient = new QueryClient({ defaultOptions: { queries: { meta: { isPersisted: true } } } });
  const [, restoration] = persistQueries(storage, queryClient);
  await restoration;
  for (const [operationId, { data = 'data', ageMs = 0 }] of Object.entries(results)) {
    queryClient.setQueryData([operationId as OperationId], data, { updatedAt: Date.now() - ageMs });
  }
  await jest.advanceTimersByTimeAsync(CACHE_WRITE_DELAY_MS);
  return storage;
}

async function listRestoredOperations(results: CachedResults) {
  const queryClient = new QueryClient();
  const [, restoration] = persistQueries(await storeResults(results), queryClient);
  await restoration;
  return queryClient.getQueriesData({}).map(([[operationId]]) => operationId);
}

it('stores no more than Android can read back', async () => {
  const storage = await storeResults({ getPlace: { data: LARGE_DATA }, getEvent: { data: LARGE_DATA } });
  expect(Buffer.byteLength((await storage.getItem('queryCache')) ?? '')).toBeLessThan(ANDROID_MAX_VALUE_BYTES);
});

it('drops the older result when two do not fit', async () => {
  const results = { getPlace: { data: LARGE_DATA, ageMs: 1 }, getEvent: { data: LARGE_DATA } };
  expect(await listRestoredOperations(results)).toEqual(['getEvent']);
});

it('keeps older results when a newer one is too large by itself', async () => {
  const results = { getPlace: { ageMs: 1 }, listMessages: { data: LARGE_DATA.repeat(2) } };
  expect(await listRestoredOperations(results)).toEqual(['getPlace']);
});

it('drops an expired result', async () => {
  expect(await listRestoredOperations({ getPlace: { ageMs: CACHE_LIFETIME_MS }, getEvent: {} })).toEqual(['getEvent']);
});

it.each(['getOwnAccount', 'getRules'])('prefers %s of any age to newer results', async (operationId) => {
  const results = { getEvent: { data: LARGE_DATA }, [operationId]: { data: LARGE_DATA, ageMs: CACHE_LIFETIME_MS } };
  expect(await listRestoredOperations(results)).toEqual([operationId]);
});
