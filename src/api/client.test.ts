import { API_URL, createErrorResponse, createPendingResponse, mockApi } from '@test/api';
import { buildOwnAccount, buildPhoto } from '@test/builders/profile';
import { configureClient, getData } from './client';
import { getOwnAccount } from './generated';
import { startSession, useSessionStore } from './sessionStore';
import { uploadPhoto } from './uploadPhoto';

const getRequestError = () => getOwnAccount().catch((error: unknown) => error);

beforeEach(() => {
  configureClient(API_URL);
  startSession('token');
});

it('sends the session token as a bearer token', async () => {
  const requests = mockApi('getOwnAccount', buildOwnAccount());
  await getOwnAccount();
  expect(requests[0]?.headers.authorization).toBe('Bearer token');
});

it('resolves getData to the response body', async () => {
  mockApi('getOwnAccount', buildOwnAccount());
  expect(await getData(getOwnAccount())).toEqual(buildOwnAccount());
});

it("rejects with the server's code and details", async () => {
  mockApi('getOwnAccount', createErrorResponse('rate_limited', { retryAfterSeconds: 30 }));
  expect(await getRequestError()).toMatchObject({ code: 'rate_limited', details: { retryAfterSeconds: 30 } });
});

it('rejects with network_error when the server is unreachable', async () => {
  mockApi('getOwnAccount', Response.error());
  expect(await getRequestError()).toMatchObject({ code: 'network_error' });
});

it("rejects with service_unavailable for a proxy's error page", async () => {
  mockApi('getOwnAccount', new Response('<h1>Bad Gateway</h1>', { status: 502 }));
  expect(await getRequestError()).toMatchObject({ code: 'service_unavailable' });
});

it('rejects with timeout after 15 seconds', async () => {
  mockApi('getOwnAccount', createPendingResponse);
  const error = getRequestError();
  await jest.advanceTimersByTimeAsync(15_000);
  expect(await error).toMatchObject({ code: 'timeout' });
});

it('ends the session when its token is refused', async () => {
  mockApi('getOwnAccount', createErrorResponse('unauthorized'));
  await getRequestError();
  expect(useSessionStore.getState().token).toBeNull();
});

it('keeps a new session when the previous token is refused', async () => {
  mockApi('getOwnAccount', () => {
    startSession('new-token');
    return createErrorResponse('unauthorized');
  });
  await getRequestError();
  expect(useSessionStore.getState().token).toBe('new-token');
});

it('uploads a photo as an authenticated multipart request', async () => {
  const requests = mockApi('uploadImage', buildPhoto());
  expect(await uploadPhoto(new FormData())).toEqual(buildPhoto());
  expect(requests[0]?.headers).toMatchObject({
    authorization: 'Bearer token',
    'content-type': expect.stringContaining('multipart/form-data'),
  });
});
