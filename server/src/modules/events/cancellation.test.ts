import { describe, expect, it } from 'vitest';
import { createEventRequests } from '../../../test/eventRequests.ts';
import { createTestAttendee, createTestEvent } from '../../../test/factories/events.ts';
import { createTestProfile } from '../../../test/factories/profiles.ts';
import { repeatConcurrently } from '../../../test/requests.ts';
import { setUpTestServer } from '../../../test/setUpTestServer.ts';
import { waitForEvent } from '../../../test/sockets.ts';
import { getBalance } from '../coins/coin.service.ts';
import { cancelEvent as cancelEventByCause } from './cancellation.service.ts';

const server = setUpTestServer();
const { cancelEvent, createCheckin, joinEvent, leaveEvent, listNotifications } = createEventRequests(server);

describe('POST /events/:id/cancel', () => {
  it('refunds the attendee 5 and the host 15, once', async () => {
    const event = await createTestEvent(server, { host: await createTestProfile(server, { balance: 15 }) });
    const attendee = await createTestAttendee(server, event, { balance: 5 });

    await repeatConcurrently(2, () => cancelEvent(event.host, event).expect(200));

    expect(await getBalance(attendee.id)).toBe(5);
    expect(await getBalance(event.host.id)).toBe(15);
  });

  it('refunds only the latest join after join, leave and rejoin', async () => {
    const event = await createTestEvent(server);
    const attendee = await createTestAttendee(server, event, { balance: 10 });
    await leaveEvent(attendee, event).expect(204);
    await joinEvent(attendee, event).expect(200);

    await cancelEvent(event.host, event);

    expect(await getBalance(attendee.id)).toBe(5);
  });

  it("leaves the member's balance unchanged after a concurrent join", async () => {
    const events = await repeatConcurrently(8, () => createTestEvent(server));
    const member = await createTestProfile(server);

    for (const event of events) {
      const [joinResponse] = await Promise.all([joinEvent(member, event), cancelEvent(event.host, event).expect(200)]);
      expect([200, 409]).toContain(joinResponse.status);
    }

    expect(await getBalance(member.id)).toBe(20);
  });

  it('notifies attendees of the place and time', async () => {
    const event = await createTestEvent(server);
    const attendee = await createTestAttendee(server, event);

    await cancelEvent(event.host, event);

    expect(await listNotifications(attendee, 'event_cancelled')).toMatchObject([
      { place: event.place, startsAt: event.startsAt, actor: null },
    ]);
  });

  it('emits the cancellation of the meetup, from which reminders are scheduled', async () => {
    const event = await createTestEvent(server);
    const update = waitForEvent(await server.connectSocket(await createTestAttendee(server, event)), 'meetup:update');

    await cancelEvent(event.host, event);

    expect(await update).toMatchObject({ meetupId: event.meetupId, status: 'cancelled' });
  });

  it('returns event_started from the start', async () => {
    const event = await createTestEvent(server);
    server.clock.setTime(event.startsAt);

    expect((await cancelEvent(event.host, event)).body.code).toBe('event_started');
  });

  it('returns event_has_checkins after an early check-in', async () => {
    const event = await createTestEvent(server);
    server.clock.advanceBy({ hours: 23, minutes: 45 });
    await createCheckin(event.host, event).expect(200);

    expect((await cancelEvent(event.host, event)).body.code).toBe('event_has_checkins');
  });

  it('returns 403 to an attendee', async () => {
    const event = await createTestEvent(server);

    await cancelEvent(await createTestAttendee(server, event), event).expect(403);
  });
});

describe("cancelEvent with cause 'other'", () => {
  it.each([
    ['startsAt', 20],
    ['endsAt', 15],
  ] as const)('at %s leaves the attendee %i coins', async (field, expectedBalance) => {
    const event = await createTestEvent(server);
    const attendee = await createTestAttendee(server, event);
    server.clock.setTime(event[field]);

    await cancelEventByCause(server.context, event.id, 'other');

    expect(await getBalance(attendee.id)).toBe(expectedBalance);
  });
});
