import { describe, expect, it } from 'vitest';
import { createTestBlock } from '../../../test/factories/blocks.ts';
import { createTestMessage, createTestMessageHistory } from '../../../test/factories/chat.ts';
import { createTestAttendee, createTestEvent } from '../../../test/factories/events.ts';
import { createTestMatch } from '../../../test/factories/matches.ts';
import { createTestProfile, type TestMember } from '../../../test/factories/profiles.ts';
import { repeatConcurrently } from '../../../test/requests.ts';
import { setUpTestServer } from '../../../test/setUpTestServer.ts';
import { recordSocketEvents } from '../../../test/socketRecorder.ts';
import { waitForEvent } from '../../../test/sockets.ts';
import { suspendProfile } from '../account/suspension.service.ts';
import type { ChatMessage } from './message.schemas.ts';

const server = setUpTestServer();

const listThreads = async (member: TestMember, query = {}) =>
  (await server.request(member).get('/threads').query(query)).body;
const getThread = async (member: TestMember, threadId: string) =>
  (await server.request(member).get(`/threads/${threadId}`)).body;
const markRead = (member: TestMember, threadId: string, sequence: number) =>
  server.request(member).post(`/threads/${threadId}/read`).send({ sequence });

async function createMatchOf(member: TestMember, isUnlocked = true) {
  return createTestMatch(server, { members: [member, await createTestProfile(server)], isUnlocked });
}

async function createUnreadChat(reader: TestMember, count: number) {
  const { id: threadId, members } = await createMatchOf(reader);
  await createTestMessageHistory(server, { threadId, sender: members[1], count });
  return { threadId, reader, sender: members[1] };
}

describe('GET /threads', () => {
  it('sorts matches and events by their last message', async () => {
    const event = await createTestEvent(server);
    const { threadId, sender } = await createUnreadChat(event.host, 1);
    server.clock.advanceBy({ minutes: 1 });
    await createTestMessage(server, { threadId, sender, body: 'Latest' });

    expect((await listThreads(event.host)).items).toMatchObject([
      { kind: 'match', partner: { id: sender.id }, lastMessage: { body: 'Latest' }, unreadCount: 2 },
      { kind: 'event', event: { title: event.title, category: 'cafe' }, isLocked: false, unreadCount: 0 },
    ]);
  });

  it('filters by kind', async () => {
    const event = await createTestEvent(server);
    await createMatchOf(event.host);

    expect((await listThreads(event.host, { kind: 'event' })).items).toMatchObject([{ id: event.id }]);
  });

  it('filters new matches by their lock state', async () => {
    const member = await createTestProfile(server);
    await createMatchOf(member);
    const { id } = await createMatchOf(member, false);

    expect((await listThreads(member, { lockState: 'locked' })).items).toMatchObject([{ id, isLocked: true }]);
  });

  it('pages without repeating a thread', async () => {
    const member = await createTestProfile(server);
    await repeatConcurrently(21, () => createMatchOf(member));

    const firstPage = await listThreads(member);
    const secondPage = await listThreads(member, { cursor: firstPage.nextCursor });

    expect(secondPage.items).toHaveLength(1);
    expect(firstPage.items).not.toContainEqual(secondPage.items[0]);
  });
});

describe('GET /threads/:id', () => {
  it('describes a locked match', async () => {
    const { id, members, place } = await createTestMatch(server, { intent: 'dating' });

    expect(await getThread(members[0], id)).toMatchObject({
      intent: 'dating',
      place: { id: place.id },
      unlockCost: 10,
      sendRefusal: 'chat_locked',
      allowedActions: ['unlock', 'unmatch'],
    });
  });
});

describe('POST /threads/:id/read', () => {
  it("lowers the thread's unread count", async () => {
    const { threadId, reader } = await createUnreadChat(await createTestProfile(server), 3);
    await createUnreadChat(reader, 4);

    await markRead(reader, threadId, 2);

    expect((await getThread(reader, threadId)).unreadCount).toBe(1);
  });

  it('lowers the badge', async () => {
    const { threadId, reader } = await createUnreadChat(await createTestProfile(server), 3);
    await createUnreadChat(reader, 4);

    await markRead(reader, threadId, 2);

    expect((await server.request(reader).get('/me/badges')).body.unreadMessageCount).toBe(5);
  });

  it.each(['reader', 'sender'] as const)("sends chat:read to the %s's sockets", async (role) => {
    const chat = await createUnreadChat(await createTestProfile(server), 1);
    const event = waitForEvent(await server.connectSocket(chat[role]), 'chat:read');

    await markRead(chat.reader, chat.threadId, 1);

    expect(await event).toMatchObject({ threadId: chat.threadId, profileId: chat.reader.id, sequence: 1 });
  });

  it.each([
    ['backwards', [3, 1]],
    ['past the last message', [99]],
  ])('does not move the position %s', async (_, sequences) => {
    const { threadId, reader, sender } = await createUnreadChat(await createTestProfile(server), 3);

    for (const sequence of sequences) await markRead(reader, threadId, sequence);

    expect((await getThread(sender, threadId)).partnerReadReceipt.sequence).toBe(3);
  });
});

describe('chat:typing', () => {
  it('reaches the other member', async () => {
    const { id: threadId, members } = await createTestMatch(server, { isUnlocked: true });
    const event = waitForEvent(await server.connectSocket(members[1]), 'chat:typing');

    await (await server.connectSocket(members[0])).emitWithAck('chat:typing', { threadId });

    expect(await event).toEqual({ threadId, profileId: members[0].id, firstName: 'Aino' });
  });

  it('refuses the 61st event in a minute', async () => {
    const { id: threadId, members } = await createTestMatch(server, { isUnlocked: true });
    const socket = await server.connectSocket(members[0]);
    await repeatConcurrently(60, () => socket.emitWithAck('chat:typing', { threadId }));

    expect((await socket.emitWithAck('chat:typing', { threadId })).error.code).toBe('rate_limited');
  });

  it('refuses a non-member', async () => {
    const { id: threadId } = await createTestMatch(server, { isUnlocked: true });
    const socket = await server.connectSocket(await createTestProfile(server));

    expect((await socket.emitWithAck('chat:typing', { threadId })).error.code).toBe('not_found');
  });
});

describe('a block between two attendees', () => {
  async function createGroupWithBlock() {
    const event = await createTestEvent(server);
    const [blocker, sender] = [await createTestAttendee(server, event), await createTestAttendee(server, event)];
    await createTestBlock(server, blocker, sender);
    return { threadId: event.id, host: event.host, blocker, sender };
  }

  it('delivers a message to everyone but the blocker', async () => {
    const group = await createGroupWithBlock();
    const hostEvent = waitForEvent(await server.connectSocket(group.host), 'message:new');
    const listBlockerPayloads = await recordSocketEvents(server, group.blocker);

    await createTestMessage(server, group);

    expect(await hostEvent).toMatchObject({ body: 'Hello' });
    expect(await listBlockerPayloads('message:new')).toEqual([]);
  });

  it("omits the blocked member from the blocker's history", async () => {
    const group = await createGroupWithBlock();
    await createTestMessage(server, group);

    const { body } = await server.request(group.blocker).get(`/threads/${group.threadId}/messages`);

    expect(body.items.map(({ sender }: ChatMessage) => sender?.id)).toEqual([group.blocker.id]);
  });

  it("leaves the blocker's thread unchanged by a hidden message", async () => {
    const group = await createGroupWithBlock();
    const threadBefore = await getThread(group.blocker, group.threadId);
    server.clock.advanceBy({ minutes: 1 });

    await createTestMessage(server, group);

    expect(await getThread(group.blocker, group.threadId)).toEqual({ ...threadBefore, memberCount: 3 });
  });
});

describe('a chat with a deleted member', () => {
  async function createMatchWithDeletedPartner() {
    const { id, members } = await createTestMatch(server, { isUnlocked: true });
    await server.request(members[1]).delete('/me');
    return { id, member: members[0] };
  }

  it('allows only unmatch', async () => {
    const { id, member } = await createMatchWithDeletedPartner();

    expect(await getThread(member, id)).toMatchObject({ partner: null, allowedActions: ['unmatch'] });
  });

  it('leaves the list after an unmatch', async () => {
    const { id, member } = await createMatchWithDeletedPartner();

    await server.request(member).post(`/matches/${id}/unmatch`);

    expect((await listThreads(member)).items).toEqual([]);
  });
});

describe('the group chat of a finished event', () => {
  async function createFinishedEvent() {
    const event = await createTestEvent(server);
    const attendee = await createTestAttendee(server, event);
    server.clock.setTime(event.endsAt);
    return { event, attendee };
  }

  it('is hidden, like the event, while its host is suspended', async () => {
    const { event, attendee } = await createFinishedEvent();

    await suspendProfile(server.context, event.host.id, 'Spam');

    expect((await listThreads(attendee)).items).toEqual([]);
  });

  it('becomes read-only when its host is deleted', async () => {
    const { event, attendee } = await createFinishedEvent();

    await server.request(event.host).delete('/me');

    expect(await getThread(attendee, event.id)).toMatchObject({ sendRefusal: 'member_deleted', allowedActions: [] });
  });
});
