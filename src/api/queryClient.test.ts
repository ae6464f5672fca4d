import { MutationObserver, onlineManager, type MutationMeta } from '@tanstack/react-query';
import { ApiError, type ApiErrorCode } from './apiError';
import { createQueryClient } from './queryClient';

const showError = jest.fn();
const queryClient = createQueryClient(showError);

function createError(code: ApiErrorCode, details = {}) {
  return new ApiError({ code, message: code, details });
}

async function runMutation({ error, meta }: { error?: Error; meta?: MutationMeta }) {
  const mutationFn = () => (error ? Promise.reject(error) : Promise.resolve());
  await Promise.allSettled([new MutationObserver(queryClient, { mutationFn, meta }).mutate()]);
}

afterEach(() => {
  queryClient.clear();
  onlineManager.setOnline(true);
});

it.each([
  ['network_error', 2],
  ['service_unavailable', 2],
  ['timeout', 1],
  ['not_found', 1],
] as const)('attempts a query that fails with %s %i times', async (code, expectedCount) => {
  const queryFn = jest.fn().mockRejectedValue(createError(code));
  void queryClient.prefetchQuery({ queryKey: ['getRules'], queryFn });
  await jest.advanceTimersByTimeAsync(60_000);
  expect(queryFn).toHaveBeenCalledTimes(expectedCount);
});

it.each([
  { outcome: 'success', error: undefined },
  { outcome: 'failure', error: createError('not_found') },
])('invalidates only the declared operations after a $outcome', async ({ error }) => {
  queryClient.setQueryData(['getThread', 'thread-1'], {});
  queryClient.setQueryData(['getRules'], {});
  await runMutation({ error, meta: { invalidates: ['getThread'] } });
  expect(queryClient.getQueryState(['getThread', 'thread-1'])?.isInvalidated).toBe(true);
  expect(queryClient.getQueryState(['getRules'])?.isInvalidated).toBe(false);
});

it('fails a mutation while offline instead of pausing it', async () => {
  onlineManager.setOnline(false);
  await runMutation({ error: createError('network_error') });
  expect(showError).toHaveBeenCalledWith("We can't reach Samespot. Check your connection and try again.");
});

it("prefers a mutation's own error message", async () => {
  await runMutation({
    error: createError('not_found'),
    meta: { errorMessages: { not_found: 'This chat has ended.' } },
  });
  expect(showError).toHaveBeenCalledWith('This chat has ended.');
});

it('rounds the delay of a rate limit up to minutes', async () => {
  await runMutation({ error: createError('rate_limited', { retryAfterSeconds: 61 }) });
  expect(showError).toHaveBeenCalledWith('Too many tries. Try again in 2 minutes.');
});

it('hides the message of an unexpected error', async () => {
  await runMutation({ error: new TypeError('undefined is not a function') });
  expect(showError).toHaveBeenCalledWith('Something went wrong. Please try again.');
});

it('shows no error when the caller handles it', async () => {
  await runMutation({ error: createError('not_found'), meta: { handlesError: true } });
  expect(showError).not.toHaveBeenCalled();
});
