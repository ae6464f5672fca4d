import { beforeEach, expect, it } from 'vitest';
import { createEventRequests } from '../../../test/eventRequests.ts';
import {
  createTestAttendee,
  createTestEvent,
  createTestWaitlistedMember,
  type TestEvent,
} from '../../../test/factories/events.ts';
import type { TestMember } from '../../../test/factories/profiles.ts';
import { setUpTestServer } from '../../../test/setUpTestServer.ts';
import { getBalance } from '../coins/coin.service.ts';

const server = setUpTestServer();
const { getEvent, joinEvent, joinWaitlist, leaveEvent, listNotifications, removeAttendee, updateEvent } =
  createEventRequests(server);

let event: TestEvent;
let attendee: TestMember;
let member: TestMember;

beforeEach(async () => {
  event = await createTestEvent(server, { capacity: 2 });
  attendee = await createTestAttendee(server, event);
  member = await createTestWaitlistedMember(server, event);
});

it('takes no spot', async () => {
  expect(await getEvent(member, event)).toMatchObject({ role: 'waitlisted', attendeeCount: 2, waitlistCount: 1 });
});

it('is free', async () => {
  expect(await getBalance(member.id)).toBe(20);
});

it('returns event_not_full while a spot is free', async () => {
  expect((await joinWaitlist(member, await createTestEvent(server))).body.code).toBe('event_not_full');
});

it('returns removed_from_event to a removed attendee', async () => {
  await removeAttendee(event, attendee);
  await joinEvent(member, event).expect(200);

  expect((await joinWaitlist(attendee, event)).body.code).toBe('removed_from_event');
});

it.each([
  ['an attendee leaves', () => leaveEvent(attendee, event)],
  ['an attendee is removed', () => removeAttendee(event, attendee)],
  ['the capacity grows', () => updateEvent(event, { capacity: 3 })],
])('notifies its members when %s', async (_cause, openSpot) => {
  await openSpot();

  expect(await listNotifications(member, 'event_spot_opened')).toMatchObject([{ eventId: event.id }]);
});

it('sends no notification for a spot that opens after the start', async () => {
  server.clock.setTime(event.startsAt);

  await leaveEvent(attendee, event).expect(204);

  expect(await listNotifications(member, 'event_spot_opened')).toEqual([]);
});

it('takes a member who joins off the waitlist', async () => {
  await leaveEvent(attendee, event);

  expect((await joinEvent(member, event)).body).toMatchObject({ role: 'joined', waitlistCount: 0 });
});

it('charges a waitlisted member who takes an open spot', async () => {
  await leaveEvent(attendee, event);

  await joinEvent(member, event);

  expect(await getBalance(member.id)).toBe(15);
});

it('lets a member leave the waitlist', async () => {
  await server.request(member).delete(`/events/${event.id}/waitlist`).expect(204);

  expect(await getEvent(member, event)).toMatchObject({
    role: 'visitor',
    joinRefusal: 'full',
    actions: { canJoinWaitlist: true },
  });
});

it('keeps the spot of an attendee who sends a stale request to leave the waitlist', async () => {
  await server.request(attendee).delete(`/events/${event.id}/waitlist`).expect(204);

  expect((await getEvent(attendee, event)).role).toBe('joined');
});
