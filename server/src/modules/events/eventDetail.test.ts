import { describe, expect, it } from 'vitest';
import { createEventRequests } from '../../../test/eventRequests.ts';
import {
  createTestAttendee,
  createTestEvent,
  createTestInvitee,
  type TestEvent,
} from '../../../test/factories/events.ts';
import { createTestProfile, type ProfileOverrides, type TestMember } from '../../../test/factories/profiles.ts';
import { setUpTestServer } from '../../../test/setUpTestServer.ts';
import type { Intent } from '../profiles/profile.schemas.ts';
import { Event } from './event.model.ts';

const server = setUpTestServer();
const { getEvent, removeAttendee, requestEvent } = createEventRequests(server);

const listAttendeeIds = async (member: TestMember, event: TestEvent) =>
  (await getEvent(member, event)).attendees.map(({ id }) => id);

async function listAllowedActions(member: TestMember, event: TestEvent) {
  const { actions } = await getEvent(member, event);
  return Object.entries(actions).flatMap(([name, isAllowed]) => (isAllowed ? [name] : []));
}

describe('who finds an event', () => {
  it.each<[Intent, ProfileOverrides, ProfileOverrides, number]>([
    ['friends', {}, { intent: 'friends' }, 200],
    ['both', {}, { intent: 'dating' }, 200],
    ['friends', {}, { intent: 'dating' }, 404],
    ['dating', {}, { intent: 'friends' }, 404],
    ['friends', {}, { age: 17 }, 404],
    ['friends', { age: 17 }, {}, 404],
    ['friends', { age: 17 }, { age: 17 }, 200],
    ['friends', { friendGenders: ['woman'] }, { gender: 'man' }, 404],
    ['dating', { friendGenders: ['woman'] }, { gender: 'man' }, 200],
    ['friends', { maxAge: 30 }, { age: 31 }, 404],
    ['friends', { visible: false }, {}, 200],
  ])('intent %s, host %j, viewer %j: %i', async (intent, hostFields, viewerFields, expectedStatus) => {
    const event = await createTestEvent(server, { intent, host: await createTestProfile(server, hostFields) });

    await requestEvent(await createTestProfile(server, viewerFields), event).expect(expectedStatus);
  });

  it('keeps hosted and joined events accessible after a change of intent', async () => {
    const event = await createTestEvent(server, { intent: 'dating' });

    for (const member of [await createTestAttendee(server, event), event.host]) {
      await server.request(member).patch('/me').send({ intent: 'friends' }).expect(200);
      await requestEvent(member, event).expect(200);
    }
  });
});

describe('attendees', () => {
  it('shows a visitor the host, the true count and only discoverable attendees', async () => {
    const event = await createTestEvent(server);
    const discoverableAttendee = await createTestAttendee(server, event);
    await createTestAttendee(server, event, { visible: false });

    expect(await getEvent(await createTestProfile(server), event)).toMatchObject({
      attendeeCount: 3,
      attendees: [{ id: event.host.id }, { id: discoverableAttendee.id }],
      attendeePhotos: [{ key: event.host.photos[0] }, { key: discoverableAttendee.photos[0] }],
    });
  });

  it('shows an attendee the undiscoverable attendees too', async () => {
    const event = await createTestEvent(server);
    const hiddenAttendee = await createTestAttendee(server, event, { visible: false });

    expect(await listAttendeeIds(await createTestAttendee(server, event), event)).toContain(hiddenAttendee.id);
  });

  it('shows a removed member only the host', async () => {
    const event = await createTestEvent(server);
    await createTestAttendee(server, event);
    const removedMember = await createTestAttendee(server, event);
    await removeAttendee(event, removedMember);

    expect(await listAttendeeIds(removedMember, event)).toEqual([event.host.id]);
  });
});

describe('allowed actions', () => {
  const createMemberByRole = {
    visitor: () => createTestProfile(server),
    invited: (event: TestEvent) => createTestInvitee(server, event),
    joined: (event: TestEvent) => createTestAttendee(server, event),
    host: (event: TestEvent) => event.host,
  };

  it.each([
    ['visitor', 0, ['canJoin', 'canReport']],
    ['visitor', 24, ['canReport']],
    ['invited', 0, ['canJoin', 'canDeclineInvitation', 'canReport']],
    ['joined', 0, ['canLeave', 'canAddToCalendar', 'canReport']],
    [
      'host',
      0,
      [
        'canAddToCalendar',
        'canInvite',
        'canEdit',
        'canReschedule',
        'canChangeTerms',
        'canRemoveAttendees',
        'canCancel',
      ],
    ],
    ['host', 24, ['canEdit', 'canRemoveAttendees']],
    ['host', 26, ['canHostAgain']],
  ] as const)('role %s, %i hours after publishing', async (role, hours, expectedActions) => {
    const event = await createTestEvent(server);
    const member = await createMemberByRole[role](event);
    server.clock.advanceBy({ hours });

    expect(await listAllowedActions(member, event)).toEqual(expectedActions);
  });
});

it("gives the bill from the viewer's side", async () => {
  const event = await createTestEvent(server, { bill: 'treat' });

  expect((await getEvent(event.host, event)).bill).toBe('treat');
  expect((await getEvent(await createTestProfile(server), event)).bill).toBe('invited');
});

it('reports an ended event as finished before the job runs', async () => {
  const event = await createTestEvent(server);
  server.clock.setTime(event.endsAt);

  expect(await getEvent(event.host, event)).toMatchObject({ status: 'finished', hostedEventCount: 1 });
});

it.each([
  ['startsAt', 'published'],
  ['endsAt', 'finished'],
] as const)('finish_events at %s stores the status %s', async (field, status) => {
  const event = await createTestEvent(server);
  server.clock.setTime(event[field]);

  await server.runScheduledJob('finish_events');

  expect(await Event.findByPk(event.id)).toMatchObject({ status });
});
