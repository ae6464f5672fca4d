import { describe, expect, it } from 'vitest';
import { createEventRequests } from '../../../test/eventRequests.ts';
import { createTestMessage } from '../../../test/factories/chat.ts';
import { createTestAttendee, createTestEvent, type TestEvent } from '../../../test/factories/events.ts';
import { createTestProfile } from '../../../test/factories/profiles.ts';
import { countStatuses, repeatConcurrently } from '../../../test/requests.ts';
import { setUpTestServer } from '../../../test/setUpTestServer.ts';
import { recordSocketEvents } from '../../../test/socketRecorder.ts';
import { waitForEvent } from '../../../test/sockets.ts';
import { getBalance } from '../coins/coin.service.ts';
import { CoinLedgerEntry } from '../coins/coinLedgerEntry.model.ts';

const server = setUpTestServer();
const { cancelEvent, createCheckin, getEvent, joinEvent, leaveEvent, listNotifications, removeAttendee } =
  createEventRequests(server);

describe('POST /events/:id/join', () => {
  it('gives the member the group chat and the meetup', async () => {
    const event = await createTestEvent(server);
    const member = await createTestProfile(server);

    const { body } = await joinEvent(member, event);

    expect(body).toMatchObject({ role: 'joined', attendeeCount: 2, threadId: event.id, meetupId: event.meetupId });
  });

  it('charges 5 coins', async () => {
    const event = await createTestEvent(server);
    const member = await createTestProfile(server);

    await joinEvent(member, event);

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
    ['event_started', (event: TestEvent) => server.clock.setTime(event.startsAt)],
    ['event_finished', (event: TestEvent) => server.clock.setTime(event.endsAt)],
    ['event_cancelled', (event: TestEvent) => cancelEvent(event.host, event)],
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

  it('notifies the host', async () => {
    const event = await createTestEvent(server);

    const { id } = await createTestAttendee(server, event);

    expect(await listNotifications(event.host, 'event_attendee_joined')).toMatchObject([{ actor: { id } }]);
  });

  it('emits event:update to the host', async () => {
    const event = await createTestEvent(server);
    const update = waitForEvent(await server.connectSocket(event.host), 'event:update');

    await createTestAttendee(server, event);

    expect(await update).toEqual({ eventId: event.id });
  });
});

describe('POST /events/:id/leave', () => {
  it('frees the spot', async () => {
    const event = await createTestEvent(server);
    const attendee = await createTestAttendee(server, event);

    await leaveEvent(attendee, event).expect(204);

    expect(await getEvent(attendee, event)).toMatchObject({ role: 'visitor', attendeeCount: 1, threadId: null });
  });

  it('refunds nothing', async () => {
    const event = await createTestEvent(server);
    const attendee = await createTestAttendee(server, event);

    await leaveEvent(attendee, event).expect(204);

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

  it('refunds the attendee once when repeated', async () => {
    const { event, attendee } = await createRemovedAttendee();

    await removeAttendee(event, attendee).expect(200);

    expect(await getBalance(attendee.id)).toBe(20);
  });

  it('notifies the attendee once when repeated', async () => {
    const { event, attendee } = await createRemovedAttendee();

    await removeAttendee(event, attendee).expect(200);

    expect(await listNotifications(attendee, 'event_removed')).toHaveLength(1);
  });

  it('prevents a rejoin', async () => {
    const { event, attendee } = await createRemovedAttendee();

    expect((await joinEvent(attendee, event)).body.code).toBe('removed_from_event');
  });

  it("takes the event off the attendee's nearby list", async () => {
    const { attendee } = await createRemovedAttendee();

    expect((await server.request(attendee).get('/events')).body.items).toEqual([]);
  });

  it('prevents a check-in', async () => {
    const { event, attendee } = await createRemovedAttendee();
    server.clock.setTime(event.startsAt);

    await createCheckin(attendee, event).expect(404);
  });

  it("stops messages to the attendee's open socket", async () => {
    const event = await createTestEvent(server);
    const attendee = await createTestAttendee(server, event);
    const listPayloads = await recordSocketEvents(server, attendee);

    await removeAttendee(event, attendee);
    await createTestMessage(server, { threadId: event.id, sender: event.host });

    expect(await listPayloads('message:new')).not.toContainEqual(expect.objectContaining({ kind: 'text' }));
  });

  it('sends chat:locked to the attendee', async () => {
    const event = await createTestEvent(server);
    const attendee = await createTestAttendee(server, event);
    const payload = waitForEvent(await server.connectSocket(attendee), 'chat:locked');

    await removeAttendee(event, attendee);

    expect(await payload).toEqual({ threadId: event.id });
  });

  it('returns 403 to another attendee', async () => {
    const event = await createTestEvent(server);
    const [caller, attendee] = [await createTestAttendee(server, event), await createTestAttendee(server, event)];

    await removeAttendee({ ...event, host: caller }, attendee).expect(403);
  });
});
