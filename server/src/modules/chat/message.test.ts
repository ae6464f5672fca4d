import { randomUUID } from 'node:crypto';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createTestBlock } from '../../../test/factories/blocks.ts';
import { createTestMessage, createTestMessageHistory } from '../../../test/factories/chat.ts';
import { createTestMatch } from '../../../test/factories/matches.ts';
import { createTestProfile } from '../../../test/factories/profiles.ts';
import { repeatConcurrently } from '../../../test/requests.ts';
import { setUpTestServer } from '../../../test/setUpTestServer.ts';
import { recordSocketEvents } from '../../../test/socketRecorder.ts';
import { waitForEvent } from '../../../test/sockets.ts';
import { removeMessage } from './messageRemoval.service.ts';

const server = setUpTestServer();

const listMessages = (member, threadId, query = {}) =>
  server.request(member).get(`/threads/${threadId}/messages`).query(query);

async function sendMessage(member, threadId, fields = {}) {
  const socket = await server.connectSocket(member);
  return socket.emitWithAck('message:send', { threadId, clientId: randomUUID(), body: 'Hello', ...fields });
}

async function createChat({ isUnlocked = true } = {}) {
  const { id, members } = await createTestMatch(server, { isUnlocked });
  return { threadId: id, sender: members[0], recipient: members[1] };
}

describe('message:send', () => {
  it('delivers the acknowledged message to the other member', async () => {
    const { threadId, sender, recipient } = await createChat();
    const event = waitForEvent(await server.connectSocket(recipient), 'message:new');

    const { data } = await sendMessage(sender, threadId);

    expect(data).toMatchObject({ threadId, sequence: 1, kind: 'text', body: 'Hello', sender: { id: sender.id } });
    expect(await event).toEqual(data);
  });

  it('runs one statement besides authentication and the rate limit', async () => {
    const chat = await createChat();
    const { database } = server.context;
    const spies = [vi.spyOn(database.sequelize, 'query'), vi.spyOn(database, 'selectPreparedRows')];
    onTestFinished(() => void vi.restoreAllMocks());

    await createTestMessage(server, chat);

    expect(spies.flatMap(({ mock }) => mock.calls)).toHaveLength(1);
  });

  it('stores one message when a lost acknowledgement causes resends', async () => {
    const { threadId, sender, recipient } = await createChat();
    const clientId = randomUUID();

    const acknowledgements = await repeatConcurrently(3, () => sendMessage(sender, threadId, { clientId }));

    const { items } = (await listMessages(recipient, threadId)).body;
    expect(items).toHaveLength(1);
    expect(acknowledgements).toEqual(Array(3).fill({ data: items[0] }));
  });

  it('numbers concurrent messages without gaps', async () => {
    const chat = await createChat();

    const messages = await repeatConcurrently(6, () => createTestMessage(server, chat));

    expect(messages.map(({ sequence }) => sequence).sort()).toEqual([1, 2, 3, 4, 5, 6]);
  });

  it('refuses a client id that was used in another thread', async () => {
    const chat = await createChat();
    const { clientId } = await createTestMessage(server, chat);
    const members = [chat.sender, await createTestProfile(server)];
    const otherMatch = await createTestMatch(server, { members, isUnlocked: true });

    expect((await sendMessage(chat.sender, otherMatch.id, { clientId })).error.code).toBe('client_id_reused');
  });

  it('refuses a locked chat', async () => {
    const { threadId, sender } = await createChat({ isUnlocked: false });

    expect((await sendMessage(sender, threadId)).error.code).toBe('chat_locked');
  });

  it('refuses a non-member', async () => {
    const { threadId } = await createChat();

    expect((await sendMessage(await createTestProfile(server), threadId)).error.code).toBe('not_found');
  });

  it('refuses a blocked sender', async () => {
    const { threadId, sender, recipient } = await createChat();
    await createTestBlock(server, recipient, sender);

    expect((await sendMessage(sender, threadId)).error.code).toBe('not_found');
  });

  it.each([
    ['blank', ' '],
    ['too long', 'a'.repeat(1001)],
    ['NUL', '\0'],
  ])('refuses a %s body', async (_, body) => {
    const { threadId, sender } = await createChat();

    expect((await sendMessage(sender, threadId, { body })).error.code).toBe('validation_failed');
  });

  it('accepts 1,000 emoji', async () => {
    const { threadId, sender } = await createChat();
    const body = '😀'.repeat(1000);

    expect((await sendMessage(sender, threadId, { body })).data.body).toBe(body);
  });
});

describe('GET /threads/:id/messages', () => {
  it('gives a member who was disconnected three missed messages once and in order', async () => {
    const chat = await createChat();
    const { sequence } = await createTestMessage(server, chat);
    for (const body of ['One', 'Two', 'Three']) await sendMessage(chat.sender, chat.threadId, { body });

    const { items } = (await listMessages(chat.recipient, chat.threadId, { afterSequence: sequence })).body;

    expect(items.map(({ body }) => body)).toEqual(['One', 'Two', 'Three']);
  });

  it('opens a thread of 10,000 messages with one page of the newest', async () => {
    const chat = await createChat();
    await createTestMessageHistory(server, { ...chat, count: 10_000 });

    const { items, hasMore } = (await listMessages(chat.recipient, chat.threadId)).body;

    expect([items.length, items[0].sequence, hasMore]).toEqual([30, 10_000, true]);
  });

  it('pages backwards to the first message', async () => {
    const chat = await createChat();
    await createTestMessageHistory(server, { ...chat, count: 32 });

    const { body } = await listMessages(chat.recipient, chat.threadId, { beforeSequence: 3 });

    expect(body).toMatchObject({ items: [{ sequence: 2 }, { sequence: 1 }], hasMore: false });
  });

  it('ends a page of long messages below 40,000 bytes', async () => {
    const chat = await createChat();
    await createTestMessageHistory(server, { ...chat, count: 20, body: '😀'.repeat(1000) });

    const { body, text } = await listMessages(chat.recipient, chat.threadId);

    expect(Buffer.byteLength(text)).toBeLessThan(40_000);
    expect(body.hasMore).toBe(true);
  });

  it('returns 404 to a non-member', async () => {
    const { threadId } = await createChat();

    expect((await listMessages(await createTestProfile(server), threadId)).status).toBe(404);
  });
});

describe('message removal', () => {
  it('replaces only the moderated message with a marker', async () => {
    const chat = await createChat();
    await createTestMessage(server, chat);
    const { id } = await createTestMessage(server, chat);

    await removeMessage(server.context, id);

    expect((await listMessages(chat.recipient, chat.threadId)).body.items).toMatchObject([
      { body: null, removalReason: 'moderated' },
      { body: 'Hello', removalReason: null },
    ]);
  });

  it("announces a deleted member's removed messages only to the members of each thread", async () => {
    const chat = await createChat();
    const otherMembers = [chat.sender, await createTestProfile(server)];
    const otherMatch = await createTestMatch(server, { members: otherMembers, isUnlocked: true });
    for (const threadId of [chat.threadId, otherMatch.id]) await createTestMessage(server, { ...chat, threadId });
    const listPayloads = await recordSocketEvents(server, chat.recipient);

    await server.request(chat.sender).delete('/me');

    expect(await listPayloads('message:removed')).toEqual([{ threadId: chat.threadId }]);
  });

  it("leaves a deleted member's chat read-only, with markers and no identity", async () => {
    const chat = await createChat();
    await createTestMessage(server, chat);

    await server.request(chat.sender).delete('/me');

    expect((await server.request(chat.recipient).get(`/threads/${chat.threadId}`)).body).toMatchObject({
      partner: null,
      sendRefusal: 'member_deleted',
      unreadCount: 0,
      lastMessage: { sender: null, body: null, removalReason: 'deleted_user' },
    });
  });
});
