import { describe, expect, it, vi } from 'vitest';
import { createTestAccount, createTestProfile } from '../../../test/factories/profiles.ts';
import { countStatuses, repeatConcurrently } from '../../../test/requests.ts';
import { setUpTestServer } from '../../../test/setUpTestServer.ts';
import { waitForEvent } from '../../../test/sockets.ts';
import { findAccount } from './account.service.ts';
import { LoginCode } from './loginCode.model.ts';
import { Session } from './session.model.ts';
import { findSessionByToken } from './session.queries.ts';

const server = setUpTestServer();
const EMAIL = 'aino@example.com';

const requestCode = (email = EMAIL) => server.request().post('/auth/code').send({ email });
const verifyCode = (code, email = EMAIL) => server.request().post('/auth/verify').send({ email, code });
const getSentCode = () => server.mailer.getLatestCode(EMAIL);
const getWrongCode = () => (getSentCode() === '000000' ? '000001' : '000000');

describe('POST /auth/code', () => {
  it('sends the code to the trimmed, lowercased address', async () => {
    await requestCode('  Aino@Example.COM ');

    expect(getSentCode()).toMatch(/^\d{6}$/);
  });

  it('stores only a hash of the code', async () => {
    await requestCode();

    expect(JSON.stringify(await LoginCode.findAll())).not.toContain(getSentCode());
  });

  it('returns the same response for known and unknown addresses', async () => {
    const member = await createTestProfile(server);

    const [known, unknown] = await Promise.all([requestCode(member.email), requestCode()]);

    expect([known.status, known.body]).toEqual([200, unknown.body]);
  });

  it.each(['aino', 'a@example.com, b@example.com', 'a@example.com\r\nBcc: b@example.com'])(
    'returns 400 for the address %j',
    async (email) => {
      const response = await requestCode(email);

      expect(response).toMatchObject({ status: 400, body: { details: { email: expect.any(String) } } });
    },
  );

  it('returns 429 for the sixth request to aliases of one mailbox', async () => {
    const responses = await repeatConcurrently(6, (index) => requestCode(`aino+${index}@example.com`));

    expect(countStatuses(responses)).toEqual({ 200: 5, 429: 1 });
  });

  it('returns 429 for the 61st request from one IP address', async () => {
    const responses = await repeatConcurrently(61, (index) => requestCode(`member${index}@example.com`));

    expect(countStatuses(responses)).toEqual({ 200: 60, 429: 1 });
  });

  it('returns 503 mail_unavailable when delivery fails', async () => {
    vi.spyOn(server.mailer, 'sendMail').mockRejectedValueOnce(new Error('ECONNREFUSED'));

    expect(await requestCode()).toMatchObject({ status: 503, body: { code: 'mail_unavailable' } });
  });
});

describe('POST /auth/verify', () => {
  it('returns a token for the account', async () => {
    await requestCode();

    const { body: session } = await verifyCode(getSentCode());

    expect((await server.request(session).get('/me')).body).toMatchObject({ email: EMAIL, profile: null });
  });

  it('accepts a code pasted with spaces', async () => {
    await requestCode();

    expect((await verifyCode(getSentCode().replace(/^.../, ' $& '))).status).toBe(200);
  });

  it('accepts a code only once', async () => {
    await requestCode();

    const responses = await repeatConcurrently(3, () => verifyCode(getSentCode()));

    expect(countStatuses(responses)).toEqual({ 200: 1, 400: 2 });
  });

  it('returns invalid_code after 10 minutes', async () => {
    await requestCode();
    server.clock.advanceBy({ minutes: 10 });

    expect((await verifyCode(getSentCode())).body.code).toBe('invalid_code');
  });

  it.each([
    { wrongAttemptCount: 4, expectedStatus: 200 },
    { wrongAttemptCount: 5, expectedStatus: 400 },
  ])(
    'returns $expectedStatus for the right code after $wrongAttemptCount parallel wrong attempts',
    async ({ wrongAttemptCount, expectedStatus }) => {
      await requestCode();
      await repeatConcurrently(wrongAttemptCount, () => verifyCode(getWrongCode()));

      expect((await verifyCode(getSentCode())).status).toBe(expectedStatus);
    },
  );

  it('keeps the attempt limit of an address across a resend', async () => {
    await requestCode();
    await repeatConcurrently(15, () => verifyCode(getWrongCode()));
    await requestCode();

    expect((await verifyCode(getSentCode())).status).toBe(429);
  });
});

describe('sessions', () => {
  it('gives each token of a batched look-up its own session', async () => {
    const [first, second] = await repeatConcurrently(2, (index) => createTestAccount(server, `${index}@example.com`));
    const tokens = [second.token, 'unknown', first.token, second.token];

    const sessions = await Promise.all(tokens.map((token) => findSessionByToken(server.context, token)));

    expect(sessions.map((session) => session?.email)).toEqual([
      '1@example.com',
      undefined,
      '0@example.com',
      '1@example.com',
    ]);
  });

  it('stores only a hash of the token', async () => {
    const account = await createTestAccount(server);

    expect(JSON.stringify(await Session.findAll())).not.toContain(account.token);
  });

  it('returns 401 for a token unused for 90 days', async () => {
    const account = await createTestAccount(server);
    server.clock.advanceBy({ days: 90 });

    expect((await server.request(account).get('/me')).status).toBe(401);
  });

  it('extends a token that is in use', async () => {
    const account = await createTestAccount(server);
    server.clock.advanceBy({ days: 60 });
    await server.request(account).get('/me');
    server.clock.advanceBy({ days: 60 });

    expect((await server.request(account).get('/me')).status).toBe(200);
  });

  it.each([
    { path: '/auth/session', expectedStatuses: [401, 200] },
    { path: '/auth/sessions', expectedStatuses: [401, 401] },
  ])('answers $expectedStatuses on two devices after DELETE $path', async ({ path, expectedStatuses }) => {
    const devices = [await createTestAccount(server, EMAIL), await createTestAccount(server, EMAIL)];

    await server.request(devices[0]).delete(path);

    const responses = await Promise.all(devices.map((device) => server.request(device).get('/me')));
    expect(responses.map(({ status }) => status)).toEqual(expectedStatuses);
  });

  it('disconnects the socket on sign-out', async () => {
    const member = await createTestProfile(server);
    const disconnection = waitForEvent(await server.connectSocket(member), 'disconnect');

    await server.request(member).delete('/auth/session');

    expect(await disconnection).toBe('io server disconnect');
  });

  it('refuses a socket with an unknown token', async () => {
    await expect(server.connectSocket({ token: 'unknown' })).rejects.toMatchObject({ data: { code: 'unauthorized' } });
  });
});

describe('delete_abandoned_accounts', () => {
  it.each([
    ['deletes an account without a profile after its session expires', createTestAccount, 91, false],
    ['keeps an account without a profile while it is signed in', createTestAccount, 89, true],
    ["keeps a member's account after its session expires", createTestProfile, 91, true],
  ])('%s', async (_title, createAccount, days, isKept) => {
    const { email } = await createAccount(server);
    server.clock.setTime(server.clock.getTimeAfter({ days }));
    await server.runScheduledJob('revoke_expired_sessions');

    await server.runScheduledJob('delete_abandoned_accounts');

    expect((await findAccount(email)) !== null).toBe(isKept);
  });
});
