import { beforeEach, describe, expect, it } from 'vitest';
import { createTestPlaces } from '../../../test/factories/places.ts';
import { createTestPlan } from '../../../test/factories/plans.ts';
import { createTestProfile } from '../../../test/factories/profiles.ts';
import { setUpTestServer } from '../../../test/setUpTestServer.ts';

const server = setUpTestServer();

/** Centred on latitude 60.17. */
const CITY_BBOX = '24.74,60.07,25.14,60.27';
let viewer;

beforeEach(async () => {
  viewer = await createTestProfile(server);
});

async function listAllPlaces(query = {}) {
  const request = server.request(viewer).get('/area-places');
  const { items, nextCursor } = (await request.query({ bbox: CITY_BBOX, ...query }).expect(200)).body;
  return nextCursor ? [...items, ...(await listAllPlaces({ ...query, cursor: nextCursor }))] : items;
}

describe('GET /area-places', () => {
  it('lists the places in bbox from its centre outwards', async () => {
    await createTestPlaces(server, [{ lat: 60.25 }, { lat: 60.171 }, { lat: 60.3 }, { lat: 60.15 }]);

    expect((await listAllPlaces()).map(({ lat }) => lat)).toEqual([60.171, 60.15, 60.25]);
  });

  it('pages through the nearest 200 places', async () => {
    const lats = Array.from({ length: 210 }, (_, index) => 60.17 + index * 0.0001);
    await createTestPlaces(
      server,
      lats.map((lat) => ({ lat })),
    );

    expect((await listAllPlaces()).map(({ lat }) => lat)).toEqual(lats.slice(0, 200));
  });

  it('filters by category', async () => {
    const [gym] = await createTestPlaces(server, [{ category: 'gym' }, { category: 'cafe' }]);

    expect(await listAllPlaces({ category: 'gym' })).toMatchObject([{ id: gym.id }]);
  });

  it('counts only the members going on date', async () => {
    const [place] = await createTestPlaces(server, [{}]);
    await createTestPlan(server, { place, date: '2027-01-20' });
    await createTestPlan(server, { place, date: '2027-01-21' });

    expect(await listAllPlaces({ date: '2027-01-20' })).toMatchObject([{ goingCount: 1 }]);
  });

  it('returns validation_failed for a bbox larger than a city', async () => {
    const response = await server.request(viewer).get('/area-places').query({ bbox: '20,59,30,65' });

    expect(response.body.code).toBe('validation_failed');
  });

  it('omits a hidden place', async () => {
    await createTestPlaces(server, [{ status: 'hidden' }]);

    expect(await listAllPlaces()).toEqual([]);
  });
});
