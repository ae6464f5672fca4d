import { describe, expect, it } from 'vitest';
import { createTestPhoto } from '../../../test/factories/media.ts';
import {
  buildProfileCreation,
  createTestAccount,
  createTestProfile,
  getBirthDate,
} from '../../../test/factories/profiles.ts';
import { waitForLockContention } from '../../../test/lockContention.ts';
import { countStatuses, repeatConcurrently } from '../../../test/requests.ts';
import { setUpTestServer } from '../../../test/setUpTestServer.ts';
import { deleteAccount } from '../account/deletion.service.ts';
import { getBalance } from '../coins/coin.service.ts';
import { lockProfiles } from '../profiles/profile.service.ts';

const server = setUpTestServer();

async function submitOnboarding(overrides = {}, email?: string) {
  const account = await createTestAccount(server, email);
  const body = { ...(await buildProfileCreation(server, account)), ...overrides };
  return server.request(account).post('/me').send(body);
}

describe('POST /me', () => {
  it('credits 20 coins', async () => {
    const { body } = await submitOnboarding();

    expect(await getBalance(body.profile.id)).toBe(20);
  });

  it('accepts a member on their 17th birthday', async () => {
    const { body } = await submitOnboarding({ birthDate: getBirthDate(server, { years: 17 }), intent: 'friends' });

    expect(body.profile).toMatchObject({ age: 17, allowedIntents: ['friends'] });
  });

  it('returns 422 underage on the day before the 17th birthday', async () => {
    const birthDate = getBirthDate(server, { years: 17, days: -1 });

    const response = await submitOnboarding({ birthDate, intent: 'friends' });

    expect(response).toMatchObject({ status: 422, body: { code: 'underage' } });
  });

  it('returns underage at age 17 when MINIMUM_AGE is 18', async ({ onTestFinished }) => {
    const { config } = server.context;
    onTestFinished(() => void (server.context.config = config));
    server.context.config = { ...config, MINIMUM_AGE: 18 };

    const { body } = await submitOnboarding({ birthDate: getBirthDate(server, { years: 17 }), intent: 'friends' });

    expect(body).toMatchObject({ code: 'underage', details: { minimumAge: 18 } });
  });

  it.each(['dating', 'both'])('returns adults_only for intent %s at age 17', async (intent) => {
    const { body } = await submitOnboarding({ birthDate: getBirthDate(server, { years: 17 }), intent });

    expect(body.code).toBe('adults_only');
  });

  it('rounds the home position to two decimals', async () => {
    const { body } = await submitOnboarding({ home: { lat: 60.168_912, lng: 24.943_477 } });

    expect(body.profile.home).toEqual({ lat: 60.17, lng: 24.94 });
  });

  it.each(['さくら', 'نور', "D'Arcy $1", '🌸'.repeat(30)])('stores the first name %s unchanged', async (firstName) => {
    expect((await submitOnboarding({ firstName })).body.profile.firstName).toBe(firstName);
  });

  it.each(['  ', '\u200b', 'a\nb', '🌸'.repeat(31)])('returns 400 for the first name %j', async (firstName) => {
    const response = await submitOnboarding({ firstName });

    expect(response).toMatchObject({ status: 400, body: { details: { firstName: expect.any(String) } } });
  });

  it("returns 422 invalid_media_key for another account's upload", async () => {
    const photoKey = await createTestPhoto(server, await createTestAccount(server));

    const response = await submitOnboarding({ photos: [photoKey] });

    expect(response).toMatchObject({ status: 422, body: { code: 'invalid_media_key' } });
  });

  it('creates one profile from concurrent submissions', async () => {
    const responses = await repeatConcurrently(3, () => submitOnboarding({}, 'aino@example.com'));

    expect(countStatuses(responses)).toEqual({ 201: 1, 409: 2 });
  });
});

describe('referrals', () => {
  it('credits 30 coins for a code typed in lower case with spaces', async () => {
    const inviter = await createTestProfile(server, { balance: 0 });

    await submitOnboarding({ inviteCode: inviter.inviteCode.toLowerCase().replace(/^..../, ' $& ') });

    expect(await getBalance(inviter.id)).toBe(30);
  });

  it('returns invalid_invite_code for an unknown code', async () => {
    expect((await submitOnboarding({ inviteCode: 'OOOOOOOO' })).body.code).toBe('invalid_invite_code');
  });

  it("returns invalid_invite_code, without a deadlock, during the inviter's deletion", async () => {
    const { id, accountId, email, inviteCode } = await createTestProfile(server);
    const account = await createTestAccount(server);
    const creation = { ...(await buildProfileCreation(server, account)), inviteCode };

    const { pendingResponse } = await server.context.database.runInTransaction(async () => {
      await lockProfiles([id]);
      const pendingResponse = Promise.resolve(server.request(account).post('/me').send(creation));
      await waitForLockContention(server);
      await deleteAccount(server.context, { id: accountId, email });
      return { pendingResponse };
    });

    expect((await pendingResponse).body.code).toBe('invalid_invite_code');
  });

  it('rewards the aliases of one mailbox once', async () => {
    const { id, inviteCode } = await createTestProfile(server, { balance: 0 });

    await repeatConcurrently(3, (index) => submitOnboarding({ inviteCode }, `aino+${index}@example.com`));

    expect(await getBalance(id)).toBe(30);
  });

  it('does not reward a mailbox that registers again after its deletion', async () => {
    const { id, inviteCode } = await createTestProfile(server, { balance: 0 });
    const invitee = await createTestProfile(server);
    await server.request(invitee).delete('/me');
    await server.runQueuedJobs();

    const { status } = await submitOnboarding({ inviteCode }, invitee.email);

    expect([status, await getBalance(id)]).toEqual([201, 0]);
  });

  it('creates no ledger entry for the 21st referral of a month', async () => {
    const { id, inviteCode } = await createTestProfile(server, { balance: 0 });

    await repeatConcurrently(21, () => submitOnboarding({ inviteCode }));

    expect(await getBalance(id)).toBe(20 * 30);
  });

  it('resets the cap in the next UTC month', async () => {
    const { id, inviteCode } = await createTestProfile(server, { balance: 0 });
    await repeatConcurrently(20, () => submitOnboarding({ inviteCode }));
    server.clock.setTime('2027-02-01T00:00:00Z');

    await submitOnboarding({ inviteCode });

    expect(await getBalance(id)).toBe(21 * 30);
  });
});
