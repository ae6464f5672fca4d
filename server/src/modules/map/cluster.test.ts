import { beforeEach, describe, expect, it } from 'vitest';
import { createTestPlaces } from '../../../test/factories/places.ts';
import { createTestPlan } from '../../../test/factories/plans.ts';
import { createTestProfile } from '../../../test/factories/profiles.ts';
import { setUpTestServer } from '../../../test/setUpTestServer.ts';
import { getDistanceMeters } from '../../lib/geo.ts';

const server = setUpTestServer();

/** 3.3 km wide, so that a marker of 44 points covers about 400 m. */
const DISTRICT_BBOX = '24.91,60.14,24.97,60.2';
const WORLD_BBOX = '-180,-90,180,90';
let viewer;

beforeEach(async () => {
  viewer = await createTestProfile(server);
});

const formatBbox = ({ west, south, east, north }) => [west, south, east, north].join();
const getBody = async (path, query) => (await server.request(viewer).get(path).query(query).expect(200)).body;
const getMap = (bbox) => getBody('/places', { bbox });
const countPlaces = ({ places, clusters }) => clusters.reduce((sum, { placeCount }) => sum + placeCount, places.length);

function createPlaceGrid() {
  const positions = Array.from({ length: 900 }, (_, index) => ({
    lat: 60.141 + Math.floor(index / 30) * 0.002,
    lng: 24.911 + (index % 30) * 0.002,
  }));
  return createTestPlaces(server, positions);
}

async function createPlannedGrid() {
  const member = await createTestProfile(server);
  const plannedPlaces = (await createPlaceGrid()).filter((_, index) => index % 23 === 0);
  await Promise.all(plannedPlaces.map((place) => createTestPlan(server, { member, place })));
}

/** Taps the first cluster until none has a zoom target. */
async function followZoomTargets(bbox) {
  const map = await getMap(bbox);
  const zoomTarget = map.clusters[0]?.zoomTarget;
  return zoomTarget ? followZoomTargets(formatBbox(zoomTarget)) : map;
}

describe('clusters of GET /places', () => {
  it('account for every place of a dense viewport', async () => {
    await createPlaceGrid();

    expect(countPlaces(await getMap(DISTRICT_BBOX))).toBe(900);
  });

  it('leave at most 80 markers', async () => {
    await createPlannedGrid();

    const { places, clusters } = await getMap(DISTRICT_BBOX);

    expect(places.length + clusters.length).toBeLessThanOrEqual(80);
  });

  it('overlap no other marker', async () => {
    await createPlannedGrid();

    const { places, clusters } = await getMap(DISTRICT_BBOX);

    const distances = clusters.flatMap((from, index) =>
      [...places, ...clusters.slice(0, index)].map((to) => getDistanceMeters(from, to)),
    );
    expect(Math.min(...distances)).toBeGreaterThan(400);
  });

  it('cover each quadrant of the viewport', async () => {
    await createPlaceGrid();

    const { clusters } = await getMap(DISTRICT_BBOX);

    expect(new Set(clusters.map(({ lat, lng }) => `${lat > 60.17},${lng > 24.94}`)).size).toBe(4);
  });

  it('leave out a place where someone is going', async () => {
    const [place] = await createTestPlaces(server, [{}, {}, {}]);
    await createTestPlan(server, { place });

    expect(await getMap(DISTRICT_BBOX)).toMatchObject({ places: [{ id: place.id }], clusters: [{ placeCount: 2 }] });
  });

  it('do not change for an adult when a minor makes a plan', async () => {
    const [place] = await createTestPlaces(server, [{}, {}, {}]);
    const mapBeforePlan = await getMap(DISTRICT_BBOX);

    await createTestPlan(server, { place, member: await createTestProfile(server, { age: 17 }) });

    expect(await getMap(DISTRICT_BBOX)).toEqual(mapBeforePlan);
  });

  it("are the only markers beyond a city's size", async () => {
    await createTestPlan(server);

    expect(await getMap(WORLD_BBOX)).toMatchObject({ isBeyondCity: true, places: [], clusters: [{ placeCount: 1 }] });
  });

  it('cover both sides of a viewport from longitude 177 to -178', async () => {
    await createTestPlaces(
      server,
      [178.4, -178.8, 170, 0].map((lng) => ({ lat: -18, lng })),
    );

    const { clusters } = await getMap('177,-20,-178,-16');

    expect(clusters.map(({ lng }) => lng.toFixed(1)).sort()).toEqual(['-178.8', '178.4']);
  });

  it('lead to two places that the antimeridian separates', async () => {
    await createTestPlaces(
      server,
      [179.999, -179.999].map((lng) => ({ lat: -16.8, lng })),
    );

    expect((await followZoomTargets('177,-20,-178,-16')).places).toHaveLength(2);
  });

  it('lead from the world to the list of places at the same coordinates', async () => {
    const names = Array.from({ length: 22 }, (_, index) => `Stall ${index + 10}`);
    await createTestPlaces(
      server,
      names.map((name) => ({ name })),
    );

    const bbox = formatBbox((await followZoomTargets(WORLD_BBOX)).clusters[0].bounds);
    const firstPage = await getBody('/area-places', { bbox });
    const secondPage = await getBody('/area-places', { bbox, cursor: firstPage.nextCursor });

    expect([...firstPage.items, ...secondPage.items].map(({ name }) => name)).toEqual(names);
  });

  it('keep a place reachable that a place marker covers at the closest zoom', async () => {
    const [place] = await createTestPlaces(server, [{}, {}]);
    await createTestPlan(server, { place });

    const { clusters } = await getMap('24.9425,60.1675,24.9445,60.1685');

    expect(clusters).toMatchObject([{ placeCount: 1, zoomTarget: null }]);
  });

  it.each([
    ['hidden', (place) => place.update({ status: 'hidden' })],
    ['moved away', (place) => place.update({ lat: 61.5 })],
    ['deleted', (place) => place.destroy()],
  ])('lose a place that is %s', async (_change, changePlace) => {
    const [changedPlace, remainingPlace] = await createTestPlaces(server, [{}, { lat: 60.1681 }]);

    await changePlace(changedPlace);

    expect(await getMap(DISTRICT_BBOX)).toMatchObject({ places: [{ id: remainingPlace.id }], clusters: [] });
  });
});
