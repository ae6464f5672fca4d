import { describe, expect, it } from 'vitest';
import { createEventRequests } from '../../../test/eventRequests.ts';
import {
  createHourlyTestEvents,
  createTestAttendee,
  createTestEvent,
  createTestInvitee,
  createTestWaitlistedMember,
  type TestEvent,
} from '../../../test/factories/events.ts';
import { createTestPhoto } from '../../../test/factories/media.ts';
import { createTestPlace, type PlaceOverrides } from '../../../test/factories/places.ts';
import { createTestProfile, type TestMember } from '../../../test/factories/profiles.ts';
import { getIds, repeatConcurrently } from '../../../test/requests.ts';
import { setUpTestServer } from '../../../test/setUpTestServer.ts';

const server = setUpTestServer();
const { cancelEvent, joinEvent } = createEventRequests(server);

const MARKER_PATH = '/event-markers?bbox=24.9,60.1,25,60.2';

async function listIds(member: TestMember, path: string, query = {}) {
  const { body } = await server.request(member).get(path).query(query).expect(200);
  return getIds(body.items);
}

async function createEventAt(placeFields: PlaceOverrides, eventFields = {}) {
  return createTestEvent(server, { placeId: (await createTestPlace(server, placeFields)).id, ...eventFields });
}

describe.each(['/events', '/places/:id/events', MARKER_PATH])('GET %s', (pathPattern) => {
  const listIdsAround = async (event: TestEvent, viewerFields = {}) =>
    listIds(await createTestProfile(server, viewerFields), pathPattern.replace(':id', event.placeId));

  it('omits an event elsewhere', async () => {
    const event = await createTestEvent(server);
    await createEventAt({ lat: 51.5, lng: -0.1 });

    expect(await listIdsAround(event)).toEqual([event.id]);
  });

  it('omits an event that the viewer does not find', async () => {
    expect(await listIdsAround(await createTestEvent(server), { age: 17 })).toEqual([]);
  });

  it('omits a cancelled event', async () => {
    const event = await createTestEvent(server);
    await cancelEvent(event.host, event);

    expect(await listIdsAround(event)).toEqual([]);
  });

  it('omits a started event', async () => {
    const event = await createTestEvent(server);
    server.clock.setTime(event.startsAt);

    expect(await listIdsAround(event)).toEqual([]);
  });
});

describe('GET /events', () => {
  it('follows a place that has moved to lat and lng', async () => {
    const place = await createTestPlace(server);
    const event = await createTestEvent(server, { placeId: place.id });
    await place.update({ lat: 51.5, lng: -0.1 });

    expect(await listIds(event.host, '/events', { lat: 51.5, lng: -0.1 })).toEqual([event.id]);
  });

  it('omits an event over 50 km away in a corner of the bounding square', async () => {
    const event = await createEventAt({ lat: 60.57, lng: 24.94 });
    await createEventAt({ lat: 60.57, lng: 25.74 });

    expect(await listIds(event.host, '/events')).toEqual([event.id]);
  });

  it('pages soonest first', async () => {
    const events = await createHourlyTestEvents(server, 23);
    const member = await createTestProfile(server);

    const { body } = await server.request(member).get('/events');
    const laterIds = await listIds(member, '/events', { cursor: body.nextCursor });

    expect([...getIds(body.items), ...laterIds]).toEqual(getIds(events));
  });

  it('stays under 40,000 bytes with the longest texts', async () => {
    const host = await createTestProfile(server, { firstName: '🎲'.repeat(30), balance: 300 });
    const coverKey = await createTestPhoto(server, host);
    await repeatConcurrently(20, () =>
      createEventAt({ name: '🎲'.repeat(255) }, { host, coverKey, title: '🎲'.repeat(80) }),
    );

    const response = await server.request(host).get('/events').expect(200);

    expect(Buffer.byteLength(response.text)).toBeLessThan(40_000);
  });
});

describe('GET /event-markers', () => {
  it.each([
    [{ category: 'park' }, { category: 'park' }, {}],
    [{ intent: 'dating' }, {}, { intent: 'both' }],
    [{ date: '2027-01-15' }, {}, { startsAt: '2027-01-14T22:30:00Z' }],
    [{ date: '2027-01-20' }, { timeZone: 'Pacific/Kiritimati' }, { startsAt: '2027-01-20T00:00:00+14:00' }],
    [{ date: '2027-01-20' }, { timeZone: 'Pacific/Pago_Pago' }, { startsAt: '2027-01-20T23:59:00-11:00' }],
  ] as const)('applies the filter %j', async (filter, placeFields, eventFields) => {
    await createTestEvent(server);
    const event = await createEventAt(placeFields, eventFields);

    expect(await listIds(event.host, MARKER_PATH, filter)).toEqual([event.id]);
  });

  it('gives a place one marker, for its soonest event', async () => {
    const event = await createTestEvent(server);
    await createTestEvent(server, { placeId: event.placeId, startsAt: '2027-01-20T10:00:00Z' });

    expect(await listIds(event.host, MARKER_PATH)).toEqual([event.id]);
  });

  it('returns only the 20 soonest events', async () => {
    const events = await createHourlyTestEvents(server, 21);

    const markerIds = await listIds(await createTestProfile(server), MARKER_PATH);

    expect(markerIds.toSorted()).toEqual(getIds(events.slice(0, 20)).toSorted());
  });

  it('covers a viewport across the antimeridian', async () => {
    const event = await createEventAt({ lat: -16.8, lng: -179.9 });

    expect(await listIds(event.host, '/event-markers?bbox=179.8,-17,-179.8,-16.6')).toEqual([event.id]);
  });

  it('returns no markers for a viewport that is larger than a city', async () => {
    const event = await createTestEvent(server);

    expect(await listIds(event.host, '/event-markers?bbox=20,58,30,62')).toEqual([]);
  });

  it("follows a change of the place's category", async () => {
    const place = await createTestPlace(server, { category: 'cafe' });
    const event = await createTestEvent(server, { placeId: place.id });

    await place.update({ category: 'park' });

    expect(await listIds(event.host, MARKER_PATH, { category: 'park' })).toEqual([event.id]);
  });
});

describe('GET /me/events', () => {
  async function listRoles(member: TestMember) {
    const roles = ['host', 'joined', 'invited'];
    const idLists = await Promise.all(roles.map((role) => listIds(member, '/me/events', { role })));
    return roles.filter((_role, index) => idLists[index]?.length);
  }

  it.each([
    ['host', 'host'],
    ['attendee', 'joined'],
    ['waitlistedMember', 'joined'],
    ['invitee', 'invited'],
  ] as const)('lists an event for its %s only under %s', async (memberName, expectedRole) => {
    const event = await createTestEvent(server, { capacity: 2 });
    const members = {
      host: event.host,
      attendee: await createTestAttendee(server, event),
      waitlistedMember: await createTestWaitlistedMember(server, event),
      invitee: await createTestInvitee(server, event),
    };

    expect(await listRoles(members[memberName])).toEqual([expectedRole]);
  });

  it('drops an invitation at the start', async () => {
    const event = await createTestEvent(server);
    const invitee = await createTestInvitee(server, event);
    server.clock.setTime(event.startsAt);

    expect(await listRoles(invitee)).toEqual([]);
  });

  it('lists finished and cancelled events as past, latest first', async () => {
    const host = await createTestProfile(server, { balance: 45 });
    const finishedEvent = await createTestEvent(server, { host });
    const cancelledEvent = await createTestEvent(server, { host, startsAt: '2027-01-20T10:00:00Z' });
    await createTestEvent(server, { host, startsAt: '2027-01-21T10:00:00Z' });
    await cancelEvent(host, cancelledEvent);
    server.clock.setTime(finishedEvent.endsAt);

    expect(await listIds(host, '/me/events?role=host&period=past')).toEqual([cancelledEvent.id, finishedEvent.id]);
  });
});

it('lists only the events that two members share', async () => {
  const [sharedEvent, otherEvent] = [await createTestEvent(server), await createTestEvent(server)];
  const viewer = await createTestAttendee(server, sharedEvent);
  const member = await createTestAttendee(server, sharedEvent);
  await joinEvent(member, otherEvent).expect(200);

  expect(await listIds(viewer, `/profiles/${member.id}/shared-events`)).toEqual([sharedEvent.id]);
});
