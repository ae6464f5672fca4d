import { beforeEach, describe, expect, it } from 'vitest';
import { createTestCity } from '../../../test/factories/cities.ts';
import { createTestOffer } from '../../../test/factories/offers.ts';
import { createTestPlace, createTestPlaces } from '../../../test/factories/places.ts';
import { createTestPlan } from '../../../test/factories/plans.ts';
import { createTestProfile } from '../../../test/factories/profiles.ts';
import { repeatConcurrently } from '../../../test/requests.ts';
import { setUpTestServer } from '../../../test/setUpTestServer.ts';
import { addCalendarDays } from '../plans/planFields.ts';

const server = setUpTestServer();

const STREET_BBOX = '24.93,60.155,24.96,60.185';
let viewer;

beforeEach(async () => {
  viewer = await createTestProfile(server);
});

const requestMap = (query) => server.request(viewer).get('/places').query(query);
const getMap = async (query = {}) => (await requestMap({ bbox: STREET_BBOX, ...query }).expect(200)).body;

/** 30 places at one position, each with two plans for today. They fill the set of candidates. */
async function createBusyPlaces() {
  const members = await repeatConcurrently(2, () => createTestProfile(server));
  const places = await repeatConcurrently(30, () => createTestPlace(server, { lat: 60.18 }));
  const plans = places.flatMap((place) => members.map((member) => ({ place, member, date: '2027-01-13' })));
  await Promise.all(plans.map((plan) => createTestPlan(server, plan)));
}

describe('GET /places', () => {
  it('returns the published places in the viewport', async () => {
    const { id, name, category, lat, lng } = await createTestPlace(server);
    await createTestPlace(server, { lat: 60.3 });
    await createTestPlace(server, { status: 'hidden' });

    const { places, clusters } = await getMap();

    expect(places).toEqual([{ id, name, category, lat, lng, goingCount: 0, hasLabel: false }]);
    expect(clusters).toEqual([]);
  });

  it('filters by category', async () => {
    await createTestPlace(server);
    const gym = await createTestPlace(server, { category: 'gym' });

    expect((await getMap({ category: 'gym' })).places).toMatchObject([{ id: gym.id }]);
  });

  it('gives no label to a place whose label the edge of the screen would cut', async () => {
    await createTestPlan(server, { place: await createTestPlace(server, { lng: 24.949 }) });

    const { places } = await getMap({ bbox: '24.93,60.16,24.95,60.18' });

    expect(places).toMatchObject([{ goingCount: 1, hasLabel: false }]);
  });

  it('lists a place that a busier one covers last, without a label', async () => {
    const [coveredPlace, busierPlace] = await createTestPlaces(server, [{}, {}]);
    for (const place of [coveredPlace, busierPlace, busierPlace]) await createTestPlan(server, { place });

    expect((await getMap()).places).toMatchObject([
      { id: busierPlace.id, goingCount: 2, hasLabel: true },
      { id: coveredPlace.id, goingCount: 1, hasLabel: false },
    ]);
  });

  it("names the viewport's city and its time zone", async () => {
    await createTestCity(server);

    expect(await getMap()).toMatchObject({ cityName: 'Helsinki', timeZone: 'Europe/Helsinki' });
  });

  it.each([
    [{}, 3],
    [{ date: '2027-01-20' }, 1],
    [{ intent: 'dating' }, 2],
  ])('gives a marker the length of the Going list under the filters %j', async (filters, expectedCount) => {
    const place = await createTestPlace(server);
    const overrides = [{}, { intent: 'friends' }, { intent: 'dating' }, { age: 17 }, { visible: false }];
    const members = await Promise.all(overrides.map((fields) => createTestProfile(server, fields)));
    await Promise.all(members.map((member) => createTestPlan(server, { member, place })));
    await createTestPlan(server, { member: members[0], place, date: '2027-01-20' });

    const { places } = await getMap(filters);
    const { body: goingPage } = await server.request(viewer).get(`/places/${place.id}/going`).query(filters);

    expect(places).toMatchObject([{ goingCount: expectedCount, hasLabel: true }]);
    expect(goingPage.items).toHaveLength(expectedCount);
  });

  it('lists the busiest places first, with three photos, the distance and the offer', async () => {
    await createTestPlan(server);
    const place = await createTestPlace(server, { lat: 60.18 });
    await repeatConcurrently(4, () => createTestPlan(server, { place }));
    await createTestOffer(server, { placeId: place.id, title: '2 for 1 coffee' });

    const { busiestPlaces } = await getMap({ lat: 60.162, lng: 24.9435 });

    expect(busiestPlaces).toMatchObject([
      { id: place.id, goingCount: 4, distanceKm: 2, offerTitle: '2 for 1 coffee' },
      { goingCount: 1, offerTitle: null },
    ]);
    expect(busiestPlaces[0].previewPhotos).toHaveLength(3);
  });

  it('counts a member who goes to two places once in the total', async () => {
    const member = await createTestProfile(server);
    await repeatConcurrently(2, () => createTestPlan(server, { member }));

    expect(await getMap()).toMatchObject({ goingCount: 1, isGoingCountPartial: false });
  });

  it('counts the members of a single place that is not among the busiest', async () => {
    await createBusyPlaces();
    const plan = await createTestPlan(server);

    const { places, isGoingCountPartial } = await getMap();

    expect(places.find(({ id }) => id === plan.placeId).goingCount).toBe(1);
    expect(isGoingCountPartial).toBe(true);
  });

  it('counts only the ten busiest places when more would exceed 300 plans', async () => {
    const [member, otherMember] = await repeatConcurrently(2, () => createTestProfile(server));
    const places = await repeatConcurrently(10, () => createTestPlace(server));
    const dates = Array.from({ length: 30 }, (_, index) => addCalendarDays('2027-01-14', index));
    for (const date of dates) await Promise.all(places.map((place) => createTestPlan(server, { place, member, date })));
    await createTestPlan(server, { member: otherMember });

    expect(await getMap()).toMatchObject({ goingCount: 1, isGoingCountPartial: true });
  });

  it('ignores places whose plans have all expired, before any job has run', async () => {
    await createBusyPlaces();
    const plan = await createTestPlan(server);

    server.clock.advanceBy({ hours: 2 });

    expect((await getMap()).busiestPlaces).toMatchObject([{ id: plan.placeId }]);
  });

  it("keeps a place's active plans when its expired ones are archived", async () => {
    const place = await createTestPlace(server);
    await createTestPlan(server, { place, date: '2027-01-13' });
    await createTestPlan(server, { place });
    server.clock.advanceBy({ hours: 2 });

    await server.runScheduledJob('archive_expired_plans');

    expect((await getMap()).busiestPlaces).toMatchObject([{ goingCount: 1 }]);
  });

  it.each(['', '1,2,3', '1,,3,4', 'a,b,c,d', '0,10,1,5', '0,0,181,1', '0,0,Infinity,1'])(
    'returns 400 for bbox "%s"',
    async (bbox) => {
      expect((await requestMap({ bbox })).body.code).toBe('validation_failed');
    },
  );

  it.each(['0,0,0,0', '0,0,-0,0', '180,-90,-180,90', '0,90,0,90', '0,-90,0.001,-89'])(
    'returns no markers for the degenerate bbox %s',
    async (bbox) => {
      expect(await getMap({ bbox })).toMatchObject({ places: [], clusters: [] });
    },
  );
});
