import { act, waitFor } from '@testing-library/react-native';
import { createErrorResponse, mockApi } from '@test/api';
import { advanceTime, SESSION_TOKEN } from '@test/device';
import { createFakeTokenStorage } from '@test/fakes/services';
import { renderScreen } from '@test/renderScreen';
import { signOut, useSessionStore } from './sessionStore';

const EmptyScreen = () => null;

async function signOutOffline() {
  const view = await renderScreen(EmptyScreen, { isOffline: true });
  await act(async () => signOut());
  return view;
}

/** Starts the app, signed in again, after sign-outs that did not reach the server. */
async function startWithQueuedTokens(...tokens: string[]) {
  const tokenStorage = createFakeTokenStorage();
  await tokenStorage.writeTokensToRevoke(tokens);
  await renderScreen(EmptyScreen, { services: { tokenStorage } });
  return tokenStorage;
}

it('keeps the token of an offline sign-out in the token storage', async () => {
  const { services } = await signOutOffline();

  expect(await services.tokenStorage.readTokensToRevoke()).toEqual([SESSION_TOKEN]);
});

it('revokes the token of an offline sign-out on reconnect', async () => {
  const { setOnline } = await signOutOffline();
  const requests = mockApi('deleteSession');

  await setOnline(true);

  await waitFor(() => expect(requests[0]?.headers.authorization).toBe(`Bearer ${SESSION_TOKEN}`));
});

it('revokes each queued token after a restart', async () => {
  const requests = mockApi('deleteSession');

  await startWithQueuedTokens('first', 'second');

  const expectedHeaders = ['Bearer first', 'Bearer second'];
  await waitFor(() => expect(requests.map(({ headers }) => headers.authorization)).toEqual(expectedHeaders));
});

it.each([
  ['revokes', undefined],
  ['has already revoked', createErrorResponse('unauthorized')],
])('deletes a token that the server %s', async (_description, reply) => {
  mockApi('deleteSession', reply);

  const tokenStorage = await startWithQueuedTokens('previous');

  await waitFor(() => expect(tokenStorage.writeTokensToRevoke).toHaveBeenLastCalledWith([]));
});

it('keeps the current session when a queued token is refused', async () => {
  mockApi('deleteSession', createErrorResponse('unauthorized'));

  await startWithQueuedTokens('previous');

  await waitFor(() => expect(useSessionStore.getState()).toEqual({ token: SESSION_TOKEN, tokensToRevoke: [] }));
});

it('retries 30 seconds after a failure', async () => {
  const requests = mockApi('deleteSession', createErrorResponse('service_unavailable'));
  await startWithQueuedTokens('previous');

  await advanceTime(30_000);

  await waitFor(() => expect(requests).toHaveLength(2));
});
