import { randomUUID } from 'node:crypto';
import { describe, expect, it, vi } from 'vitest';
import { createEventRequests } from '../../../test/eventRequests.ts';
import { createTestAttendee, createTestEvent } from '../../../test/factories/events.ts';
import { createTestProfile } from '../../../test/factories/profiles.ts';
import { countStatuses, repeatConcurrently } from '../../../test/requests.ts';
import { setUpTestServer } from '../../../test/setUpTestServer.ts';
import { waitForEvent } from '../../../test/sockets.ts';
import { getBalance } from '../coins/coin.service.ts';
import { CoinLedgerEntry } from '../coins/coinLedgerEntry.model.ts';

const server = setUpTestServer();
const { cancelEvent, createCheckin, getEvent, joinEvent, leaveEvent, listNotifications, removeAttendee } =
  createEventRequests(server);

const sendMessage = (socket, event) =>
  socket.emitWithAck('message:send', { threadId: event.id, clientId: randomUUID(), body: 'Hello' });

describe('POST /events/:id/join', () => {
  it('charges 5 coins and opens the group chat and the meetup', async () => {
    const event = await createTestEvent(server);
    const member = await createTestProfile(server);

    const { body } = await joinEvent(member, event);

    expect(body).toMatchObject({ role: 'joined', attendeeCount: 2, threadId: event.id, meetupId: event.meetupId });
    expect(await getBalance(member.id)).toBe(15);
  });

  it('returns 409 full when the host and one attendee fill capacity 2', async () => {
    const event = await createTestEvent(server, { capacity: 2 });
    await createTestAttendee(server, event);

    expect(await joinEvent(await createTestProfile(server), event)).toMatchObject({
      status: 409,
      body: { code: 'full' },
    });
  });

  it('returns 409 insufficient_coins and takes no spot', async () => {
    const event = await createTestEvent(server);
    const member = await createTestProfile(server, { balance: 4 });

    expect(await joinEvent(member, event)).toMatchObject({ status: 409, body: { code: 'insufficient_coins' } });
    expect(await getEvent(member, event)).toMatchObject({ role: 'visitor', attendeeCount: 1 });
  });

  it('creates one debit from 30 concurrent joins with remaining capacity 1', async () => {
    const event = await createTestEvent(server, { capacity: 2 });
    const members = await repeatConcurrently(30, () => createTestProfile(server));

    const responses = await Promise.all(members.map((member) => joinEvent(member, event)));

    expect(countStatuses(responses)).toEqual({ 200: 1, 409: 29 });
    expect(await CoinLedgerEntry.count({ where: { reason: 'join_event' } })).toBe(1);
  });

  it('charges a retried join once', async () => {
    const event = await createTestEvent(server, { capacity: 2 });
    const member = await createTestProfile(server);

    await repeatConcurrently(3, () => joinEvent(member, event).expect(200));

    expect(await getBalance(member.id)).toBe(15);
  });

  it.each([
    ['event_started', (event) => server.clock.setTime(event.startsAt)],
    ['event_finished', (event) => server.clock.setTime(event.endsAt)],
    ['event_cancelled', (event) => cancelEvent(event.host, event)],
  ])('returns 409 %s', async (code, changeStatus) => {
    const event = await createTestEvent(server);
    await changeStatus(event);

    expect(await joinEvent(await createTestProfile(server), event)).toMatchObject({ status: 409, body: { code } });
  });

  it('rejects a minor who turns 18 before the end', async () => {
    const event = await createTestEvent(server, { host: await createTestProfile(server, { age: 17 }) });
    const member = await createTestProfile(server, { birthDate: '2009-01-14', intent: 'friends' });

    expect((await joinEvent(member, event)).body.code).toBe('event_ends_after_adult_age');
  });

  it('emits event:update to the host', async () => {
    const event = await createTestEvent(server);
    const update = waitForEvent(await server.connectSocket(event.host), 'event:update');

    await createTestAttendee(server, event);

    expect(await update).toEqual({ eventId: event.id });
  });
});

describe('POST /events/:id/leave', () => {
  it('frees the spot without a refund', async () => {
    const event = await createTestEvent(server);
    const attendee = await createTestAttendee(server, event);

    await leaveEvent(attendee, event).expect(204);

    expect(await getEvent(attendee, event)).toMatchObject({ role: 'visitor', attendeeCount: 1, threadId: null });
    expect(await getBalance(attendee.id)).toBe(15);
  });

  it('returns 403 to the host', async () => {
    const event = await createTestEvent(server);

    await leaveEvent(event.host, event).expect(403);
  });
});

describe('DELETE /events/:id/attendees/:profileId', () => {
  async function createRemovedAttendee() {
    const event = await createTestEvent(server);
    const attendee = await createTestAttendee(server, event);
    await removeAttendee(event, attendee).expect(200);
    return { event, attendee };
  }

  it('refunds and notifies the attendee once', async () => {
    const { event, attendee } = await createRemovedAttendee();

    await removeAttendee(event, attendee).expect(200);

    expect(await getBalance(attendee.id)).toBe(20);
    expect(await listNotifications(attendee, 'event_removed')).toHaveLength(1);
  });

  it('prevents a rejoin', async () => {
    const { event, attendee } = await createRemovedAttendee();

    expect((await joinEvent(attendee, event)).body.code).toBe('removed_from_event');
  });

  it('prevents a check-in', async () => {
    const { event, attendee } = await createRemovedAttendee();
    server.clock.setTime(event.startsAt);

    await createCheckin(attendee, event).expect(404);
  });

  it("stops messages to the attendee's open socket", async () => {
    const event = await createTestEvent(server);
    const attendee = await createTestAttendee(server, event);
    const [hostSocket, attendeeSocket] = await Promise.all([event.host, attendee].map(server.connectSocket));
    const chatLock = waitForEvent(attendeeSocket, 'chat:locked');
    await removeAttendee(event, attendee);
    await chatLock;
    const handleMessage = vi.fn();
    attendeeSocket.on('message:new', handleMessage);

    await Promise.all([waitForEvent(hostSocket, 'message:new'), sendMessage(hostSocket, event)]);
    // A socket's packets arrive in order, so this acknowledgement would follow the host's message.
    await sendMessage(attendeeSocket, event);

    expect(handleMessage).not.toHaveBeenCalled();
  });

  it('returns 403 to another attendee', async () => {
    const event = await createTestEvent(server);
    const [caller, attendee] = await repeatConcurrently(2, () => createTestAttendee(server, event));

    await removeAttendee({ ...event, host: caller }, attendee).expect(403);
  });
});
