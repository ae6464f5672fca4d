import { describe, expect, it } from 'vitest';
import { createTestBlock } from '../../../test/factories/blocks.ts';
import { createTestMessage } from '../../../test/factories/chat.ts';
import { createTestMatch } from '../../../test/factories/matches.ts';
import { createTestProposal } from '../../../test/factories/meetups.ts';
import { createTestPlan } from '../../../test/factories/plans.ts';
import { createTestProfile, type TestMember } from '../../../test/factories/profiles.ts';
import { setUpTestServer } from '../../../test/setUpTestServer.ts';
import { recordSocketEvents } from '../../../test/socketRecorder.ts';
import { waitForEvent } from '../../../test/sockets.ts';
import { revokeAccountSessions } from '../auth/session.service.ts';
import { PushToken } from './pushToken.model.ts';

const server = setUpTestServer();

const listNotifications = async (member: TestMember) => (await server.request(member).get('/notifications')).body.items;
const getBadges = async (member: TestMember) => (await server.request(member).get('/me/badges')).body;
const markRead = (member: TestMember, body: object) => server.request(member).post('/notifications/read').send(body);
const updateSettings = (member: TestMember, body: object) =>
  server.request(member).patch('/me/notification-settings').send(body);
const registerToken = (member: TestMember, token: string) =>
  server.request(member).put('/me/push-token').send({ token });
const sendLike = (liker: TestMember, member: TestMember, kind = 'like') =>
  server.request(liker).post('/likes').send({ kind, intent: 'friends', profileId: member.id });

async function createLikedMember() {
  const [liker, member] = [await createTestProfile(server), await createTestProfile(server)];
  await createTestPlan(server, { member });
  await sendLike(liker, member);
  return { liker, member };
}

describe('stored notifications', () => {
  it('lists a like', async () => {
    const { liker, member } = await createLikedMember();

    expect(await listNotifications(member)).toMatchObject([{ kind: 'like', actor: { id: liker.id }, isRead: false }]);
  });

  it('counts a like in the badges', async () => {
    const { member } = await createLikedMember();

    expect(await getBadges(member)).toEqual({ unreadMessageCount: 0, interestedCount: 1, unreadNotificationCount: 1 });
  });

  it('does not repeat a like that is withdrawn and given again', async () => {
    const { liker, member } = await createLikedMember();
    await sendLike(liker, member, 'pass');

    await sendLike(liker, member);

    expect(await listNotifications(member)).toHaveLength(1);
  });

  it('tells the earlier liker of a match, with its thread', async () => {
    const { liker, member } = await createLikedMember();

    const { body } = await sendLike(member, liker);

    expect(await listNotifications(liker)).toMatchObject([{ kind: 'match', threadId: body.match.id }]);
  });

  it('does not list one whose actor is blocked', async () => {
    const { proposer, recipient } = await createTestProposal(server);

    await createTestBlock(server, proposer, recipient);

    expect(await listNotifications(recipient)).toEqual([]);
  });

  it('does not count one whose actor is blocked', async () => {
    const { proposer, recipient } = await createTestProposal(server);

    await createTestBlock(server, proposer, recipient);

    expect((await getBadges(recipient)).unreadNotificationCount).toBe(0);
  });

  it('marks all as read', async () => {
    const { member } = await createLikedMember();

    await markRead(member, {});

    expect((await getBadges(member)).unreadNotificationCount).toBe(0);
  });

  it("ignores the id of another member's notification", async () => {
    const { liker, member } = await createLikedMember();
    const [{ id }] = await listNotifications(member);

    await markRead(liker, { ids: [id] });

    expect(await listNotifications(member)).toMatchObject([{ isRead: false }]);
  });

  it('deletes one after 90 days', async () => {
    const { member } = await createLikedMember();
    const counts = [];

    for (const days of [89, 2]) {
      server.clock.advanceBy({ days });
      await server.runScheduledJob('delete_old_notifications');
      counts.push((await listNotifications(member)).length);
    }

    expect(counts).toEqual([1, 0]);
  });
});

describe('message notifications', () => {
  it('pushes a message', async () => {
    const { id: threadId, members } = await createTestMatch(server, { isUnlocked: true });
    const event = waitForEvent(await server.connectSocket(members[1]), 'notification:new');

    await createTestMessage(server, { threadId, sender: members[0] });

    expect(await event).toMatchObject({ kind: 'message', threadId, messagePreview: 'Hello' });
  });

  it('stores no notification for a message', async () => {
    const { id: threadId, members } = await createTestMatch(server, { isUnlocked: true });

    await createTestMessage(server, { threadId, sender: members[0] });

    expect(await listNotifications(members[1])).toEqual([]);
  });
});

describe('notification settings', () => {
  it('changes only the given categories', async () => {
    const member = await createTestProfile(server);
    await updateSettings(member, { likes: false, events: false });

    await updateSettings(member, { likes: true });

    const { body } = await server.request(member).get('/me/notification-settings');
    expect(body).toEqual({ likes: true, matches: true, messages: true, proposals: true, meetups: true, events: false });
  });

  it('still lists a category that is off', async () => {
    const match = await createTestMatch(server, { isUnlocked: true });
    const [, recipient] = match.members;
    await updateSettings(recipient, { proposals: false });

    await createTestProposal(server, { match });

    expect(await listNotifications(recipient)).toMatchObject([{ kind: 'proposal_received' }]);
  });

  it('stops the push of a category that is off', async () => {
    const match = await createTestMatch(server, { isUnlocked: true });
    const [sender, recipient] = match.members;
    await updateSettings(recipient, { messages: false, proposals: false });
    const listPayloads = await recordSocketEvents(server, recipient);

    await createTestMessage(server, { threadId: match.id, sender });
    await createTestProposal(server, { match });

    expect(await listPayloads('notification:new')).toEqual([]);
  });
});

describe('PUT /me/push-token', () => {
  it('keeps the latest token of a session', async () => {
    const member = await createTestProfile(server);

    for (const token of ['first', 'second']) await registerToken(member, token);

    expect(await PushToken.findAll({ raw: true })).toMatchObject([{ token: 'second' }]);
  });

  it('deletes the token with its session', async () => {
    const member = await createTestProfile(server);
    await registerToken(member, 'token');

    await revokeAccountSessions(server.context, member.accountId);

    expect(await PushToken.count()).toBe(0);
  });
});
