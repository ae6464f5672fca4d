import { describe, expect, it } from 'vitest';
import { createTestProfile } from '../../../test/factories/profiles.ts';
import { createTestPartner } from '../../../test/factories/staff.ts';
import { setUpModerator } from '../../../test/setUpModerator.ts';
import { setUpTestServer } from '../../../test/setUpTestServer.ts';
import { requestAsStaff } from '../../../test/staffRequests.ts';
import { StaffSession } from './staffSession.model.ts';

const server = setUpTestServer({ PUBLIC_URL: 'https://samespot.example' });
const moderator = setUpModerator(server);

function requestCode(email: string, path = '/admin/api/code') {
  return server.request().post(path).send({ email }).expect(200);
}

function submitCode(email: string, code = server.mailer.getLatestCode(email)) {
  return server.request().post('/admin/api/session').send({ email, code });
}

async function signIn(): Promise<string> {
  await requestCode(moderator.account.email);
  return String((await submitCode(moderator.account.email).expect(204)).headers['set-cookie']);
}

describe('POST /admin/api/code', () => {
  it('gives an unknown address the same answer as staff', async () => {
    const staffResponse = await requestCode(moderator.account.email);

    const unknownResponse = await requestCode('unknown@example.com');

    expect(unknownResponse.body).toEqual(staffResponse.body);
  });
});

describe('POST /admin/api/session', () => {
  it('sets a cookie that authenticates the staff member', async () => {
    const [cookie] = (await signIn()).split(';');

    const response = await server.request().get('/admin/api/session').set('Cookie', `other=1; ${cookie}`);

    expect(response.body).toMatchObject({ email: moderator.account.email, role: 'moderator' });
  });

  it('restricts the cookie to HTTPS requests for /admin from the same site', async () => {
    const attributes = (await signIn()).split('; ');

    expect(attributes).toEqual(expect.arrayContaining(['HttpOnly', 'SameSite=Strict', 'Secure', 'Path=/admin']));
  });

  it('omits Secure when PUBLIC_URL is plain HTTP', async ({ onTestFinished }) => {
    const { config } = server.context;
    onTestFinished(() => void (server.context.config = config));
    server.context.config = { ...config, PUBLIC_URL: 'http://localhost:3000' };

    expect((await signIn()).split('; ')).not.toContain('Secure');
  });

  it('gives an unknown address with a wrong code the same answer as staff', async () => {
    const staffResponse = await submitCode(moderator.account.email, '000000').expect(400);

    await submitCode('unknown@example.com', '000000').expect(400, staffResponse.body);
  });

  it('returns 403 staff_access_required for the valid code of an unknown address', async () => {
    await requestCode('unknown@example.com');

    const response = await submitCode('unknown@example.com').expect(403);

    expect(response.body.code).toBe('staff_access_required');
    expect(response.headers['set-cookie']).toBeUndefined();
  });

  it("rejects the same address's member sign-in code", async () => {
    await requestCode(moderator.account.email, '/auth/code');

    expect((await submitCode(moderator.account.email)).body.code).toBe('invalid_code');
  });
});

describe('staff session', () => {
  it('ends on sign-out', async () => {
    await moderator.request().delete('/admin/api/session').expect(204);

    await moderator.request().get('/admin/api/session').expect(401);
  });

  it('expires after 12 hours', async () => {
    server.clock.advanceBy({ hours: 12 });

    await moderator.request().get('/admin/api/session').expect(401);
  });

  it('is deleted by a job once it has expired', async () => {
    server.clock.advanceBy({ hours: 12 });
    const partner = await createTestPartner(server);

    await server.runScheduledJob('delete_expired_staff_sessions');

    expect(await StaffSession.findAll({ raw: true })).toMatchObject([{ staffId: partner.id }]);
  });

  it("cannot be replaced by the same address's member token", async () => {
    const member = await createTestProfile(server, { email: moderator.account.email });

    await server.request(member).get('/admin/api/session').expect(401);
    await requestAsStaff(server, { sessionToken: member.token }).get('/admin/api/session').expect(401);
  });

  it('does not authenticate a member operation', async () => {
    await createTestProfile(server, { email: moderator.account.email });

    await moderator.request().get('/me').expect(401);
    await server.request({ token: moderator.account.sessionToken }).get('/me').expect(401);
  });

  it.each(['same-site', 'cross-site'])('returns 403 for a %s request', async (site) => {
    await moderator.request().delete('/admin/api/session').set('Sec-Fetch-Site', site).expect(403);
  });
});
