import { readdir } from 'node:fs/promises';
import { describe, expect, it } from 'vitest';
import { createTestMessage } from '../../../test/factories/chat.ts';
import { createTestAttendee, createTestEvent } from '../../../test/factories/events.ts';
import { createTestMatch } from '../../../test/factories/matches.ts';
import { createTestPhoto } from '../../../test/factories/media.ts';
import { createTestMeetup } from '../../../test/factories/meetups.ts';
import { createTestPlace } from '../../../test/factories/places.ts';
import { createTestPlan } from '../../../test/factories/plans.ts';
import { createTestAccount, createTestProfile, type TestAccount } from '../../../test/factories/profiles.ts';
import { createTestReport } from '../../../test/factories/reports.ts';
import { setUpTestServer } from '../../../test/setUpTestServer.ts';
import { createBlock } from '../blocks/block.service.ts';
import { updateNotificationSettings } from '../notifications/notificationSettings.service.ts';
import { updateProfile } from '../ownProfile/ownProfile.service.ts';
import { createPlan } from '../plans/plan.service.ts';
import { createSuggestion } from '../suggestions/suggestion.service.ts';

const server = setUpTestServer();

/** Part of the member's address, name and every text that they write. */
const MARKER = 'quirinus';
const BIRTH_DATE = '1991-07-23';

async function createActiveMember() {
  const member = await createTestProfile(server, {
    email: `${MARKER}@example.com`,
    firstName: MARKER,
    bio: MARKER,
    birthDate: BIRTH_DATE,
  });
  const partner = await createTestProfile(server);
  const match = await createTestMatch(server, { members: [member, partner], isUnlocked: true });
  await createTestPlan(server, { member });
  await createTestMeetup(server, { match });
  await createTestMessage(server, { threadId: match.id, sender: partner, body: 'See you there' });
  await createTestMessage(server, { threadId: match.id, sender: member, body: MARKER });

  const coverKey = await createTestPhoto(server, member);
  const event = await createTestEvent(server, { host: member, title: MARKER, description: MARKER, coverKey });
  await createTestAttendee(server, event);
  const blocker = await createTestProfile(server);
  await createBlock(server.context, blocker.id, { targetType: 'profile', targetId: member.id });

  await updateNotificationSettings(server.context, member.id, { likes: false });
  await createSuggestion(server.context, member.id, { name: MARKER, category: 'cafe', lat: 60.17, lng: 24.94 });
  await server.request().post('/auth/code').send({ email: member.email }).expect(200);
  return { member, partner, match, coverKey };
}

async function deleteAndPurge(account: TestAccount) {
  await server.request(account).delete('/me').expect(204);
  await server.runQueuedJobs();
}

async function listTablesMatching(pattern: string): Promise<string[]> {
  const { database } = server.context;
  const tables = await database.selectRows<{ name: string }>(
    `SELECT format('%I.%I', schemaname, tablename)::regclass::text AS name FROM pg_tables
     WHERE schemaname IN ('public', 'graphile_worker')`,
    {},
  );
  const selects = tables.map(({ name }) => `SELECT '${name}' AS name FROM ${name} entry WHERE entry::text ~* $pattern`);
  const rows = await database.selectRows<{ name: string }>(selects.join(' UNION '), { pattern });
  return rows.map(({ name }) => name).sort();
}

async function listFilesOf(keys: string[]): Promise<string[]> {
  const fileNames = await readdir(server.context.config.MEDIA_DIRECTORY, { recursive: true });
  return fileNames.filter((fileName) => keys.some((key) => fileName.includes(key)));
}

describe('DELETE /me', () => {
  it('hides the profile before the purge', async () => {
    const { member, partner } = await createActiveMember();

    await server.request(member).delete('/me');

    await server.request(partner).get(`/profiles/${member.id}`).expect(404);
  });

  it("replaces the member's messages with a marker before the purge", async () => {
    const { member, partner, match } = await createActiveMember();

    await server.request(member).delete('/me');

    const { body } = await server.request(partner).get(`/threads/${match.id}/messages`);
    expect(body.items[0]).toMatchObject({ sender: null, body: null, removalReason: 'deleted_user' });
  });

  it('lets the address start again without a profile', async () => {
    const member = await createTestProfile(server);

    await server.request(member).delete('/me');

    const { body } = await server.request(await createTestAccount(server, member.email)).get('/me');
    expect(body).toEqual({ email: member.email, profile: null, suspensionReason: null });
  });
});

describe('purge_account', () => {
  it("leaves no row with the member's address, name, birth date, texts or photo keys", async () => {
    const { member, coverKey } = await createActiveMember();
    const pattern = [MARKER, BIRTH_DATE, coverKey, ...member.photos].join('|');
    expect(await listTablesMatching(pattern)).toEqual(expect.arrayContaining(['accounts', 'blocks', 'messages']));

    await deleteAndPurge(member);

    expect(await listTablesMatching(pattern)).toEqual([]);
  });

  it("keeps the member's id only in other members' history", async () => {
    const { member } = await createActiveMember();

    await deleteAndPurge(member);

    const expectedTables = ['blocks', 'events', 'matches', 'meetups', 'messages', 'profiles', 'proposals'];
    expect(await listTablesMatching(member.id)).toEqual(expectedTables);
  });

  it('leaves nothing in reports by or about the member after 30 days', async () => {
    const { member, partner } = await createActiveMember();
    await createTestReport(server, { reporter: partner, targetId: member.id, details: MARKER });
    await createTestReport(server, { reporter: member, targetId: partner.id, details: MARKER });
    await deleteAndPurge(member);
    expect(await listTablesMatching(MARKER)).toEqual(['reports']);

    server.clock.advanceBy({ days: 30 });
    await server.runScheduledJob('delete_expired_snapshots');

    expect(await listTablesMatching(MARKER)).toEqual([]);
  });

  it("deletes the member's photos and covers", async () => {
    const { member, coverKey } = await createActiveMember();

    await deleteAndPurge(member);

    expect(await listFilesOf([coverKey, ...member.photos])).toEqual([]);
  });

  it("keeps other members' photos", async () => {
    const otherMember = await createTestProfile(server);

    await deleteAndPurge(await createTestProfile(server));

    expect(await listFilesOf(otherMember.photos)).toHaveLength(2);
  });

  it('deletes the uploads of an account that never completed onboarding', async () => {
    const account = await createTestAccount(server);
    const key = await createTestPhoto(server, account);

    await deleteAndPurge(account);

    expect(await listFilesOf([key])).toEqual([]);
  });
});

describe('a former match after the purge', () => {
  async function createFormerMatch() {
    const { member, partner, match } = await createActiveMember();
    await deleteAndPurge(member);
    const getBody = async (path: string) => (await server.request(partner).get(path).expect(200)).body;
    return { partner, matchId: match.id, getBody };
  }

  it('lists the chat without a partner', async () => {
    const { matchId, getBody } = await createFormerMatch();

    expect((await getBody('/threads')).items).toMatchObject([{ id: matchId, partner: null }]);
  });

  it('keeps their own messages', async () => {
    const { matchId, getBody } = await createFormerMatch();

    const { items } = await getBody(`/threads/${matchId}/messages`);

    expect(items).toContainEqual(expect.objectContaining({ body: 'See you there' }));
  });

  it('has no unread messages after reading the chat', async () => {
    const { partner, matchId, getBody } = await createFormerMatch();
    const { sequence } = (await getBody(`/threads/${matchId}`)).lastMessage;

    await server.request(partner).post(`/threads/${matchId}/read`).send({ sequence }).expect(204);

    expect((await getBody('/me/badges')).unreadMessageCount).toBe(0);
  });

  it('lists the match as ended', async () => {
    const { matchId, getBody } = await createFormerMatch();

    expect((await getBody('/matches/ended')).items).toMatchObject([{ id: matchId }]);
  });

  it.each(['/matches', '/meetups'])('has an empty %s list', async (path) => {
    const { getBody } = await createFormerMatch();

    expect((await getBody(path)).items).toEqual([]);
  });
});

describe('a write that was authenticated before the deletion', () => {
  const expectedError = { code: 'profile_required' };

  async function createDeletedMember() {
    const member = await createTestProfile(server);
    await server.request(member).delete('/me').expect(204);
    return member;
  }

  it('changes no profile field', async () => {
    const viewer = await createDeletedMember();

    const update = updateProfile(server.context, { accountId: viewer.accountId, viewer }, { firstName: 'Aino' });

    await expect(update).rejects.toMatchObject(expectedError);
  });

  it('creates no plan', async () => {
    const member = await createDeletedMember();
    const place = await createTestPlace(server);
    const creation = { placeId: place.id, date: '2027-01-14', windowStart: '10:00', windowEnd: '12:00' };

    await expect(createPlan(server.context, member.id, creation)).rejects.toMatchObject(expectedError);
  });

  it('publishes no event', async () => {
    const host = await createDeletedMember();

    await expect(createTestEvent(server, { host })).rejects.toMatchObject(expectedError);
  });
});
