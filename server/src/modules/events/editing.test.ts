import { beforeEach, describe, expect, it } from 'vitest';
import { createEventRequests } from '../../../test/eventRequests.ts';
import { createTestCity } from '../../../test/factories/cities.ts';
import { createTestAttendee, createTestEvent, type TestEvent } from '../../../test/factories/events.ts';
import { createTestPlace } from '../../../test/factories/places.ts';
import { createTestProfile, type TestMember } from '../../../test/factories/profiles.ts';
import { setUpTestServer } from '../../../test/setUpTestServer.ts';

const server = setUpTestServer();
const { createCheckin, listNotifications, updateEvent } = createEventRequests(server);

/** The same UTC date as the default event, but the next day in Helsinki. */
const NEXT_DAY_TIMES = { startsAt: '2027-01-14T22:30:00.000Z', endsAt: '2027-01-14T23:30:00.000Z' };
const SAME_DAY_TIMES = { startsAt: '2027-01-14T16:00:00.000Z', endsAt: '2027-01-14T18:00:00.000Z' };

it('changes the day, intent and bill before anyone has joined', async () => {
  const changes = { ...NEXT_DAY_TIMES, intent: 'both', bill: 'treat' };

  expect((await updateEvent(await createTestEvent(server), changes)).body).toMatchObject(changes);
});

it.each([
  [{ startsAt: '2027-01-13T08:59:00Z', endsAt: '2027-01-13T10:00:00Z' }, 'event_start_out_of_range'],
  [{ endsAt: '2027-01-15T08:01:00Z' }, 'event_duration_out_of_range'],
])('rejects the change %j with %s', async (changes, expectedCode) => {
  expect((await updateEvent(await createTestEvent(server), changes)).body.code).toBe(expectedCode);
});

it('returns adults_only when a minor changes the intent to dating', async () => {
  const event = await createTestEvent(server, { host: await createTestProfile(server, { age: 17 }) });

  expect((await updateEvent(event, { intent: 'dating' })).body.code).toBe('adults_only');
});

it("rejects an end after an attendee's 18th birthday", async () => {
  const event = await createTestEvent(server, { host: await createTestProfile(server, { age: 17 }) });
  await createTestAttendee(server, event, { birthDate: '2009-01-15', intent: 'friends' });

  expect((await updateEvent(event, { endsAt: '2027-01-15T00:30:00Z' })).body.code).toBe('event_ends_after_adult_age');
});

describe('PATCH /events/:id after a member has joined', () => {
  let cityId: number;
  let event: TestEvent;
  let attendee: TestMember;

  beforeEach(async () => {
    cityId = (await createTestCity(server)).id;
    event = await createTestEvent(server, { placeId: (await createTestPlace(server, { cityId })).id });
    attendee = await createTestAttendee(server, event);
  });

  it.each([
    ['startsAt', NEXT_DAY_TIMES],
    ['intent', { intent: 'both' }],
    ['bill', { bill: 'invited' }],
  ])('returns event_terms_locked for %s', async (field, changes) => {
    expect((await updateEvent(event, changes)).body).toMatchObject({ code: 'event_terms_locked', details: { field } });
  });

  it('returns event_terms_locked for a place in another city', async () => {
    const place = await createTestPlace(server, { cityId: (await createTestCity(server, { name: 'Espoo' })).id });

    expect((await updateEvent(event, { placeId: place.id })).body.code).toBe('event_terms_locked');
  });

  it('moves the meetup to the new place and time', async () => {
    const place = await createTestPlace(server, { cityId });

    await updateEvent(event, { placeId: place.id, ...SAME_DAY_TIMES }).expect(200);

    const { body } = await server.request(attendee).get(`/meetups/${event.meetupId}`);
    expect(body).toMatchObject({ place: { id: place.id }, startsAt: SAME_DAY_TIMES.startsAt });
  });

  it('notifies attendees of a new time', async () => {
    await updateEvent(event, SAME_DAY_TIMES);

    expect(await listNotifications(attendee, 'event_updated')).toMatchObject([{ startsAt: SAME_DAY_TIMES.startsAt }]);
  });

  it('accepts a new title with unchanged terms after the start', async () => {
    const { placeId, startsAt, endsAt, intent, bill } = event;
    server.clock.setTime(startsAt);

    const { body } = await updateEvent(event, { title: 'Upstairs table', placeId, startsAt, endsAt, intent, bill });

    expect(body.title).toBe('Upstairs table');
  });

  it('does not notify attendees of a new title', async () => {
    await updateEvent(event, { title: 'Upstairs table' }).expect(200);

    expect(await listNotifications(attendee, 'event_updated')).toEqual([]);
  });

  it('rejects a capacity below the attendee count', async () => {
    await createTestAttendee(server, event);

    expect((await updateEvent(event, { capacity: 2 })).body).toMatchObject({
      code: 'capacity_below_attendee_count',
      details: { attendeeCount: 3 },
    });
  });

  it('returns event_started for a new time after the start', async () => {
    server.clock.setTime(event.startsAt);

    expect((await updateEvent(event, SAME_DAY_TIMES)).body.code).toBe('event_started');
  });

  it('returns event_has_checkins for a new time after the first check-in', async () => {
    server.clock.advanceBy({ hours: 23, minutes: 45 });
    await createCheckin(attendee, event).expect(200);

    expect((await updateEvent(event, SAME_DAY_TIMES)).body.code).toBe('event_has_checkins');
  });

  it('returns 403 to an attendee', async () => {
    await updateEvent({ ...event, host: attendee }, { title: 'Another title' }).expect(403);
  });
});
