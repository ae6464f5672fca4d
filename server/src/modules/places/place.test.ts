import { describe, expect, it } from 'vitest';
import { createTestCity } from '../../../test/factories/cities.ts';
import { createTestPlace } from '../../../test/factories/places.ts';
import { createTestPlan } from '../../../test/factories/plans.ts';
import { createTestProfile, type TestMember } from '../../../test/factories/profiles.ts';
import { setUpTestServer } from '../../../test/setUpTestServer.ts';
import type { PlaceSummary } from './place.schemas.ts';
import { setPlaceStatus, updatePlace } from './place.service.ts';

const server = setUpTestServer();

const getPlace = (viewer: TestMember, place: PlaceSummary, query = {}) =>
  server.request(viewer).get(`/places/${place.id}`).query(query);

describe('GET /places/:id', () => {
  it('returns the city, the rounded distance and the default activity', async () => {
    const city = await createTestCity(server);
    const place = await createTestPlace(server, { cityId: city.id });

    const { body } = await getPlace(await createTestProfile(server), place, { lat: 60.183, lng: 24.9435 });

    expect(body).toMatchObject({
      name: 'Café Aalto',
      cityName: 'Helsinki',
      distanceKm: 1.5,
      defaultActivityType: 'coffee',
    });
  });

  it("gives the range of plan dates in the place's time zone", async () => {
    const place = await createTestPlace(server, { timeZone: 'Pacific/Honolulu' });

    const { body } = await getPlace(await createTestProfile(server), place);

    expect(body).toMatchObject({ today: '2027-01-12', lastPlanDate: '2027-04-12', canCreatePlan: true });
  });

  it('counts members per day and day period, and each once in the total', async () => {
    const place = await createTestPlace(server);
    const member = await createTestProfile(server);
    await createTestPlan(server, { place, member });
    await createTestPlan(server, { place, member, date: '2027-01-15' });
    await createTestPlan(server, { place, windowStart: '19:00', windowEnd: '21:00' });

    const { body } = await getPlace(await createTestProfile(server), place);

    expect(body.goingCount).toBe(2);
    expect(body.goingDays).toEqual([
      { date: '2027-01-14', goingCount: 2, countByDayPeriod: { morning: 1, afternoon: 0, evening: 1 } },
      { date: '2027-01-15', goingCount: 1, countByDayPeriod: { morning: 1, afternoon: 0, evening: 0 } },
    ]);
  });

  it("lists only the viewer's own plans at this place", async () => {
    const place = await createTestPlace(server);
    const viewer = await createTestProfile(server);
    const plan = await createTestPlan(server, { place, member: viewer });
    await createTestPlan(server, { member: viewer });
    await createTestPlan(server, { place });

    expect((await getPlace(viewer, place)).body.ownPlans).toMatchObject([{ id: plan.id, windowStart: '10:00' }]);
  });

  it('returns 404 for a hidden place', async () => {
    const place = await createTestPlace(server);
    await setPlaceStatus(place.id, 'hidden');

    expect((await getPlace(await createTestProfile(server), place)).status).toBe(404);
  });
});

describe('updatePlace', () => {
  const fields = {
    name: 'A Brasileira',
    category: 'cafe',
    address: 'Rua Garrett 120',
    lat: 38.7107,
    lng: -9.1421,
  } as const;

  it('derives the time zone from the new position', async () => {
    const place = await createTestPlace(server);

    await updatePlace(server.context, place.id, fields);

    const { body } = await getPlace(await createTestProfile(server), place);
    expect(body).toMatchObject({ ...fields, timeZone: 'Europe/Lisbon' });
  });

  it('sets editedAt, which protects the place from imports', async () => {
    const place = await createTestPlace(server);

    await updatePlace(server.context, place.id, fields);

    expect((await place.reload()).editedAt).toEqual(server.clock.now());
  });
});
