import { describe, expect, it } from 'vitest';
import { createEventRequests } from '../../../test/eventRequests.ts';
import { buildEventCreation, createTestEvent } from '../../../test/factories/events.ts';
import { createTestMatch } from '../../../test/factories/matches.ts';
import { createTestPhoto } from '../../../test/factories/media.ts';
import { createTestPlace } from '../../../test/factories/places.ts';
import { createTestProfile, type TestMember } from '../../../test/factories/profiles.ts';
import { countStatuses, repeatConcurrently } from '../../../test/requests.ts';
import { setUpTestServer } from '../../../test/setUpTestServer.ts';
import { getBalance } from '../coins/coin.service.ts';
import { MediaFile } from '../media/mediaFile.model.ts';
import { Event } from './event.model.ts';

const server = setUpTestServer();
const { updateEvent } = createEventRequests(server);

async function publishEvent(host: TestMember, overrides = {}) {
  const creation = await buildEventCreation(server, overrides);
  return server.request(host).post('/events').send(creation);
}

describe('POST /events', () => {
  it('counts the host as an attendee', async () => {
    const host = await createTestProfile(server);

    const response = await publishEvent(host);

    expect(response).toMatchObject({ status: 201, body: { role: 'host', status: 'published', attendeeCount: 1 } });
  });

  it('charges 15 coins', async () => {
    const host = await createTestProfile(server, { balance: 15 });

    await publishEvent(host);

    expect(await getBalance(host.id)).toBe(0);
  });

  it("creates the event's meetup", async () => {
    const host = await createTestProfile(server);

    const { body } = await publishEvent(host);

    await server.request(host).get(`/meetups/${body.meetupId}`).expect(200);
  });

  it("creates the event's group chat", async () => {
    const host = await createTestProfile(server);

    const { body } = await publishEvent(host);

    await server.request(host).get(`/threads/${body.threadId}`).expect(200);
  });

  it('creates one debit for a retried publish', async () => {
    const host = await createTestProfile(server, { balance: 100 });
    const creation = await buildEventCreation(server);

    const responses = await repeatConcurrently(5, () => publishEvent(host, creation));

    expect(countStatuses(responses)).toEqual({ 201: 5 });
    expect(await getBalance(host.id)).toBe(85);
  });

  it('returns 409 insufficient_coins and stores no event', async () => {
    const response = await publishEvent(await createTestProfile(server, { balance: 14 }));

    expect(response.body).toMatchObject({ code: 'insufficient_coins', details: { balance: 14, cost: 15 } });
    expect(await Event.count()).toBe(0);
  });

  it.each([
    ["another host's event", createTestEvent],
    ['a match', createTestMatch],
  ])('returns event_id_conflict for the id of %s', async (_name, createOwner) => {
    const { id } = await createOwner(server);

    const response = await publishEvent(await createTestProfile(server), { id });

    expect(response.body.code).toBe('event_id_conflict');
  });

  it.each([
    [{ title: 'ab' }, 'validation_failed'],
    [{ title: 'Two\nlines' }, 'validation_failed'],
    [{ capacity: 1 }, 'validation_failed'],
    [{ capacity: 51 }, 'validation_failed'],
    [{ startsAt: '2027-01-13T08:59:00Z' }, 'event_start_out_of_range'],
    [{ startsAt: '2027-04-13T08:01:00Z' }, 'event_start_out_of_range'],
    [{ endsAt: '2027-01-14T08:00:00Z' }, 'event_duration_out_of_range'],
    [{ endsAt: '2027-01-15T08:01:00Z' }, 'event_duration_out_of_range'],
  ])('rejects %j with %s', async (overrides, expectedCode) => {
    const response = await publishEvent(await createTestProfile(server), overrides);

    expect(response.body.code).toBe(expectedCode);
  });

  it('returns 404 for a hidden place', async () => {
    const place = await createTestPlace(server, { status: 'hidden' });

    expect((await publishEvent(await createTestProfile(server), { placeId: place.id })).status).toBe(404);
  });

  it("returns adults_only for a minor's dating event", async () => {
    const response = await publishEvent(await createTestProfile(server, { age: 17 }), { intent: 'dating' });

    expect(response.body.code).toBe('adults_only');
  });

  it('rejects an event that ends after its host turns 18', async () => {
    const host = await createTestProfile(server, { birthDate: '2009-01-14', intent: 'friends' });

    expect((await publishEvent(host)).body.code).toBe('event_ends_after_adult_age');
  });
});

describe('cover photo', () => {
  it("rejects another member's upload", async () => {
    const coverKey = await createTestPhoto(server, await createTestProfile(server));

    expect((await publishEvent(await createTestProfile(server), { coverKey })).body.code).toBe('invalid_media_key');
  });

  it.each([
    [1, false],
    [2, true],
  ])('after removal from one of %i events that use it, isAttached is %s', async (eventCount, isAttached) => {
    const host = await createTestProfile(server, { balance: 30 });
    const coverKey = await createTestPhoto(server, host);
    const event = await createTestEvent(server, { host, coverKey });
    await repeatConcurrently(eventCount - 1, () => createTestEvent(server, { host, coverKey }));

    await updateEvent(event, { coverKey: null }).expect(200);

    expect(await MediaFile.findByPk(coverKey)).toMatchObject({ isAttached });
  });
});
