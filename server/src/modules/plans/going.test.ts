import { beforeEach, describe, expect, it } from 'vitest';
import { createTestLike, createTestMatch } from '../../../test/factories/matches.ts';
import { createTestPlace } from '../../../test/factories/places.ts';
import { createTestPlan } from '../../../test/factories/plans.ts';
import { createTestProfile } from '../../../test/factories/profiles.ts';
import { repeatConcurrently } from '../../../test/requests.ts';
import { setUpTestServer } from '../../../test/setUpTestServer.ts';

const server = setUpTestServer();

const evening = { windowStart: '19:00', windowEnd: '21:00' };
let viewer;
let place;

beforeEach(async () => {
  viewer = await createTestProfile(server, { interests: ['coffee', 'running'] });
  place = await createTestPlace(server);
});

async function createGoingMember(profileOverrides, planOptions = {}) {
  const member = await createTestProfile(server, profileOverrides);
  await createTestPlan(server, { member, place, ...planOptions });
  return member;
}

async function createPass(actor, member) {
  const like = await createTestLike(server, actor, member);
  await like.update({ kind: 'pass', intent: null });
}

const getPage = async (path, query) => (await server.request(viewer).get(path).query(query).expect(200)).body;
const getGoingPage = (query = {}) => getPage(`/places/${place.id}/going`, query);
const getPartnerPage = (query = {}) => getPage('/partners', { bbox: '24.9,60.15,25,60.2', ...query });
const listNames = (page) => page.items.map(({ profile }) => profile.firstName);

describe('GET /places/:id/going', () => {
  it('gives the day and day period of a plan, and not its window', async () => {
    const { id } = await createGoingMember({});

    expect((await getGoingPage()).items).toEqual([
      {
        profile: { id, firstName: 'Aino', age: 28, intent: 'both', billPref: 'split', photo: expect.any(Object) },
        date: '2027-01-14',
        dayPeriod: 'morning',
        activityType: 'coffee',
        overlap: 'none',
        sharedInterests: ['coffee'],
        relation: 'none',
      },
    ]);
  });

  it('sorts by overlap, which comes from day periods and not from windows', async () => {
    await createTestPlan(server, { member: viewer, place });
    await createGoingMember({ firstName: 'Zara' }, { date: '2027-01-13' });
    await createGoingMember({ firstName: 'Mateo' }, evening);
    await createGoingMember({ firstName: 'Aino' }, { windowStart: '07:00', windowEnd: '08:00' });

    const page = await getGoingPage();

    expect(listNames(page)).toEqual(['Aino', 'Mateo', 'Zara']);
    expect(page.items.map(({ overlap }) => overlap)).toEqual(['same_period', 'same_day', 'none']);
  });

  it('lists a member with two plans once, with the overlapping plan', async () => {
    const member = await createGoingMember({});
    await createTestPlan(server, { member, place, date: '2027-01-20' });
    await createTestPlan(server, { member: viewer, place, date: '2027-01-20' });

    expect((await getGoingPage()).items).toMatchObject([{ date: '2027-01-20' }]);
  });

  it('sorts a passed member last', async () => {
    await createPass(viewer, await createGoingMember({}));
    await createTestLike(server, viewer, await createGoingMember({}, { date: '2027-01-20' }));

    expect((await getGoingPage()).items).toMatchObject([{ relation: 'liked' }, { relation: 'passed' }]);
  });

  it('does not reveal that a member passed the viewer', async () => {
    await createPass(await createGoingMember({}), viewer);

    expect((await getGoingPage()).items).toMatchObject([{ relation: 'none' }]);
  });

  it('marks a match', async () => {
    await createTestMatch(server, { members: [viewer, await createGoingMember({})] });

    expect((await getGoingPage()).items).toMatchObject([{ relation: 'matched' }]);
  });

  it.each([{ date: '2027-01-20' }, { dayPeriod: 'evening' }, { intent: 'dating' }])('filters by %j', async (query) => {
    await createGoingMember({ firstName: 'Aino', intent: 'friends' });
    await createGoingMember({ firstName: 'Zara' }, { date: '2027-01-20', ...evening });

    expect(listNames(await getGoingPage(query))).toEqual(['Zara']);
  });

  it("does not reveal a member's dating preferences through the intent filter", async () => {
    await createGoingMember({ firstName: 'Zara', datingGenders: ['man'] });

    expect(listNames(await getGoingPage({ intent: 'dating' }))).toEqual(['Zara']);
  });

  it.each([
    ['2027-01-15T01:59+02:00', 1],
    ['2027-01-15T02:00+02:00', 0],
  ])('at %s lists %i members with a window from 22:00 to 02:00', async (time, expectedCount) => {
    await createGoingMember({}, { windowStart: '22:00', windowEnd: '02:00' });

    server.clock.setTime(time);

    expect((await getGoingPage()).items).toHaveLength(expectedCount);
  });

  it('pages through every member once', async () => {
    const members = await repeatConcurrently(23, (index) => createGoingMember({}, index % 2 ? evening : {}));

    const firstPage = await getGoingPage();
    const secondPage = await getGoingPage({ cursor: firstPage.nextCursor });

    const listedIds = [...firstPage.items, ...secondPage.items].map(({ profile }) => profile.id);
    expect(listedIds.sort()).toEqual(members.map(({ id }) => id).sort());
    expect(secondPage.nextCursor).toBeNull();
  });
});

describe('GET /partners', () => {
  it('lists members with a plan in the area, with their place', async () => {
    await createGoingMember({});
    await createGoingMember({}, { place: await createTestPlace(server, { lat: 61.5, lng: 23.76 }) });

    expect((await getPartnerPage()).items).toMatchObject([{ place: { id: place.id }, distanceKm: 0.5 }]);
  });

  it('ends a page early when its texts are long, and continues from there', async () => {
    await place.update({ name: '𠮷'.repeat(255), address: '𠮷'.repeat(120) });
    await repeatConcurrently(20, () => createGoingMember({ firstName: '𠮷'.repeat(30) }));

    const firstPage = await getPartnerPage();
    const secondPage = await getPartnerPage({ cursor: firstPage.nextCursor });

    expect(Buffer.byteLength(JSON.stringify(firstPage))).toBeLessThan(40_000);
    expect([...firstPage.items, ...secondPage.items]).toHaveLength(20);
  });

  it('sorts by overlap, then by shared interests', async () => {
    await createTestPlan(server, { member: viewer, place, date: '2027-01-20' });
    await createGoingMember({ firstName: 'Zara', interests: ['coffee'] });
    await createGoingMember({ firstName: 'Mateo', interests: ['coffee', 'running'] }, evening);
    await createGoingMember({ firstName: 'Aino', interests: [] }, { date: '2027-01-20' });

    expect(listNames(await getPartnerPage())).toEqual(['Aino', 'Mateo', 'Zara']);
  });

  it.each([{ activityType: 'hiking' }, { date: '2027-01-20' }, { intent: 'dating' }, { category: 'park' }])(
    'filters by %j',
    async (query) => {
      const park = await createTestPlace(server, { category: 'park' });
      await createGoingMember({ firstName: 'Aino', intent: 'friends' });
      await createGoingMember({ firstName: 'Zara' }, { place: park, date: '2027-01-20', activityType: 'hiking' });

      expect(listNames(await getPartnerPage(query))).toEqual(['Zara']);
    },
  );

  it('omits plans at a place that was hidden', async () => {
    await createGoingMember({});

    await place.update({ status: 'hidden' });

    expect((await getPartnerPage()).items).toEqual([]);
  });
});
