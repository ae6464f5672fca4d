import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createEventRequests } from '../../../test/eventRequests.ts';
import { createHourlyTestEvents, createTestAttendee, createTestEvent } from '../../../test/factories/events.ts';
import { createTestProfile } from '../../../test/factories/profiles.ts';
import { getIds } from '../../../test/requests.ts';
import { setUpModerator } from '../../../test/setUpModerator.ts';
import { setUpTestServer } from '../../../test/setUpTestServer.ts';
import { PAGE_SIZE } from '../../http/pagination.ts';
import { getBalance } from '../coins/coin.service.ts';
import { setPlaceStatus } from '../places/place.service.ts';

const server = setUpTestServer();
const moderator = setUpModerator(server);
const { listNotifications } = createEventRequests(server);

const requestEvent = (id: string) => moderator.request().get(`/admin/api/events/${id}`);
const cancelEvent = (id: string) => moderator.request().post(`/admin/api/events/${id}/cancel`);

async function searchEvents(query: object = {}) {
  return (await moderator.request().get('/admin/api/events').query(query).expect(200)).body;
}

const searchEventIds = async (query?: object) => getIds((await searchEvents(query)).items);

describe('GET /admin/api/events', () => {
  it('pages soonest first', async () => {
    const events = await createHourlyTestEvents(server, PAGE_SIZE + 1);

    const { items, nextCursor } = await searchEvents();

    expect([...getIds(items), ...(await searchEventIds({ cursor: nextCursor }))]).toEqual(getIds(events));
  });

  it.each(['c', 'CREPE', 'party crêpe'])('finds a title by %j', async (q) => {
    const { id } = await createTestEvent(server, { title: 'Crêpe party' });
    await createTestEvent(server);

    expect(await searchEventIds({ q })).toEqual([id]);
  });

  it.each(['%', '?'])('finds no title by %j', async (q) => {
    await createTestEvent(server);

    expect(await searchEventIds({ q })).toEqual([]);
  });

  it('filters by host', async () => {
    const { id, host } = await createTestEvent(server);
    await createTestEvent(server);

    expect(await searchEventIds({ hostId: host.id })).toEqual([id]);
  });

  it('filters by a place, even a hidden one', async () => {
    const { id, placeId } = await createTestEvent(server);
    await createTestEvent(server);
    await setPlaceStatus(placeId, 'hidden');

    expect(await searchEventIds({ placeId })).toEqual([id]);
  });

  it.each([
    ['startsAt', [{ status: 'started', canCancel: true }]],
    ['endsAt', []],
  ] as const)('at %s lists %j', async (field, expectedItems) => {
    const event = await createTestEvent(server, { startsAt: server.clock.getTimeAfter({ hours: 2 }).toISOString() });

    server.clock.setTime(event[field]);

    expect((await searchEvents()).items).toMatchObject(expectedItems);
  });

  it('omits a cancelled event', async () => {
    await cancelEvent((await createTestEvent(server)).id);

    expect(await searchEventIds()).toEqual([]);
  });
});

describe('GET /admin/api/events/:id', () => {
  it("shows a minor's event, which no adult member finds", async () => {
    const { id, title } = await createTestEvent(server, { host: await createTestProfile(server, { age: 17 }) });

    expect((await requestEvent(id)).body).toMatchObject({ title, host: { isMinor: true }, attendeeCount: 1 });
  });

  it('names no attendee', async () => {
    const event = await createTestEvent(server);
    const attendee = await createTestAttendee(server, event);

    expect((await requestEvent(event.id).expect(200)).text).not.toContain(attendee.id);
  });

  it('returns 404 for an unknown id', async () => {
    await requestEvent(randomUUID()).expect(404);
  });
});

describe('POST /admin/api/events/:id/cancel', () => {
  async function createCancelledEvent() {
    const event = await createTestEvent(server);
    const attendee = await createTestAttendee(server, event);
    await cancelEvent(event.id).expect(204);
    return { ...event, attendee };
  }

  it('cancels an event that nobody has reported', async () => {
    const { id } = await createCancelledEvent();

    expect((await requestEvent(id)).body).toMatchObject({ status: 'cancelled', canCancel: false });
  });

  it.each([
    ['attendee', 20],
    ['host', 5],
  ] as const)('leaves the %s %i coins', async (role, expectedBalance) => {
    const event = await createCancelledEvent();

    expect(await getBalance(event[role].id)).toBe(expectedBalance);
  });

  it.each(['attendee', 'host'] as const)('notifies the %s', async (role) => {
    const event = await createCancelledEvent();

    expect(await listNotifications(event[role], 'event_cancelled')).toHaveLength(1);
  });

  it('returns 409 for an event that is already cancelled', async () => {
    await cancelEvent((await createCancelledEvent()).id).expect(409);
  });
});
