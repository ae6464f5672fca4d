import { expect, it, vi } from 'vitest';
import { setUpTestServer } from '../../test/setUpTestServer.ts';

const server = setUpTestServer();

const requestCode = (body) => server.request().post('/auth/code').type('json').send(body);

it('returns 404 not_found for an unknown route', async () => {
  await server.request().get('/unknown').expect(404, { code: 'not_found', message: 'route not found' });
});

it('names each invalid field in details', async () => {
  const { body } = await requestCode({ email: 7 }).expect(400);

  expect(body).toEqual({
    code: 'validation_failed',
    message: expect.stringContaining('email'),
    details: { email: expect.any(String) },
  });
});

it.each([
  ['malformed JSON', () => requestCode('{"email":')],
  ['an unsupported charset', () => requestCode('{}').type('application/json; charset=koi8-r')],
  ['a corrupt compressed body', () => requestCode('{}').set('Content-Encoding', 'gzip')],
  ['a malformed path escape', () => server.request().get('/places/%E0%A4%A')],
])('returns 400 validation_failed for %s', async (_description, sendRequest) => {
  expect(await sendRequest()).toMatchObject({ status: 400, body: { code: 'validation_failed' } });
});

it('returns 413 payload_too_large for a body over 32 KB', async () => {
  const response = await requestCode({ email: 'a'.repeat(33 * 1024) });

  expect(response).toMatchObject({ status: 413, body: { code: 'payload_too_large' } });
});

it('hides the cause of an unexpected error', async () => {
  vi.spyOn(server.context.rateLimiter, 'consume').mockRejectedValueOnce(new Error('internal detail'));

  await requestCode({}).expect(500, { code: 'internal_error', message: 'unexpected server error' });
});
