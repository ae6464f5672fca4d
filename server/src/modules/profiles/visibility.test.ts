import { describe, expect, it } from 'vitest';
import { createTestBlock } from '../../../test/factories/blocks.ts';
import { createTestMatch } from '../../../test/factories/matches.ts';
import { createTestPlace } from '../../../test/factories/places.ts';
import { createTestPlan } from '../../../test/factories/plans.ts';
import { createTestProfile, getBirthDate } from '../../../test/factories/profiles.ts';
import { setUpTestServer } from '../../../test/setUpTestServer.ts';
import { Match } from '../matches/match.model.ts';

const server = setUpTestServer();

const DISCOVERED = { goingList: 1, placeDetail: 1, marker: 1, partners: 1 };
const HIDDEN = { goingList: 0, placeDetail: 0, marker: 0, partners: 0 };

/** Two members who go to one place, and a function that counts whom a viewer finds there on each endpoint. */
async function createGoingPair(firstOverrides = {}, secondOverrides = {}) {
  const place = await createTestPlace(server);
  const first = await createTestProfile(server, firstOverrides);
  const second = await createTestProfile(server, secondOverrides);
  for (const member of [first, second]) await createTestPlan(server, { member, place });

  async function countMembers(viewer) {
    const getBody = async (path) => (await server.request(viewer).get(path).query({ bbox: '24.9,60.15,25,60.2' })).body;
    return {
      goingList: (await getBody(`/places/${place.id}/going`)).items.length,
      placeDetail: (await getBody(`/places/${place.id}`)).goingCount,
      marker: (await getBody('/places')).places[0].goingCount,
      partners: (await getBody('/partners')).items.length,
    };
  }
  return { first, second, place, countMembers };
}

async function expectBothDirections({ first, second, countMembers }, expectedCounts) {
  expect([await countMembers(first), await countMembers(second)]).toEqual([expectedCounts, expectedCounts]);
}

describe('discovery', () => {
  it.each([
    ['friends', 'friends', true],
    ['friends', 'dating', false],
    ['friends', 'both', true],
    ['dating', 'friends', false],
    ['dating', 'dating', true],
    ['dating', 'both', true],
    ['both', 'friends', true],
    ['both', 'dating', true],
    ['both', 'both', true],
  ])('intent %s finds intent %s: %s', async (viewerIntent, memberIntent, isDiscovered) => {
    const { first, countMembers } = await createGoingPair({ intent: viewerIntent }, { intent: memberIntent });

    expect(await countMembers(first)).toEqual(isDiscovered ? DISCOVERED : HIDDEN);
  });

  it.each([
    ['2026-02-28T23:59Z', HIDDEN],
    ['2026-03-01T00:00Z', DISCOVERED],
  ])('at %s gives an adult %j for a member born on 29 February 2008', async (time, expectedCounts) => {
    server.clock.setTime(time);

    await expectBothDirections(await createGoingPair({ birthDate: '2008-02-29', intent: 'friends' }), expectedCounts);
  });

  it.each([
    [{ years: 31, days: -1 }, DISCOVERED],
    [{ years: 31 }, HIDDEN],
  ])('with maxAge 30 gives a member aged %j the counts %j', async (age, expectedCounts) => {
    const pair = await createGoingPair({ maxAge: 30 }, { birthDate: getBirthDate(server, age) });

    await expectBothDirections(pair, expectedCounts);
  });

  it('separates a member who turns 18 tomorrow from one who turns 18 today', async () => {
    const minor = { birthDate: getBirthDate(server, { years: 18, days: -1 }), intent: 'friends' };

    await expectBothDirections(await createGoingPair(minor, { age: 18 }), HIDDEN);
  });

  it('shows two 17-year-olds to each other', async () => {
    await expectBothDirections(await createGoingPair({ age: 17 }, { age: 17 }), DISCOVERED);
  });

  it('hides the blocker and the blocked member from each other', async () => {
    const pair = await createGoingPair();

    await createTestBlock(server, pair.first, pair.second);

    await expectBothDirections(pair, HIDDEN);
  });

  it('hides unmatched members from each other', async () => {
    const pair = await createGoingPair();
    const { id } = await createTestMatch(server, { members: [pair.first, pair.second], place: pair.place });

    await Match.update({ status: 'unmatched', endedAt: server.clock.now() }, { where: { id } });

    await expectBothDirections(pair, HIDDEN);
  });

  it.each([
    { intent: 'friends', friendGenders: ['woman'] },
    { intent: 'dating', datingGenders: ['woman'] },
    { minAge: 31 },
    { maxAge: 29 },
  ])('hides a 30-year-old man and a member with %j from each other', async (preferences) => {
    await expectBothDirections(await createGoingPair(preferences, { gender: 'man', age: 30 }), HIDDEN);
  });

  it.each([{ friendGenders: ['woman'] }, { minAge: 30, maxAge: 30 }])(
    'shows a 30-year-old man and a member open to both with %j to each other',
    async (preferences) => {
      await expectBothDirections(await createGoingPair(preferences, { gender: 'man', age: 30 }), DISCOVERED);
    },
  );

  it('hides a member with visible off, who still finds others', async () => {
    const { first, second, countMembers } = await createGoingPair({}, { visible: false });

    expect([await countMembers(first), await countMembers(second)]).toEqual([HIDDEN, DISCOVERED]);
  });

  it.each([
    ['suspended', { suspendedAt: new Date(0), suspensionReason: 'Spam' }],
    ['deleted', { deletedAt: new Date(0) }],
  ])('hides a %s member', async (_state, overrides) => {
    const { first, countMembers } = await createGoingPair({}, overrides);

    expect(await countMembers(first)).toEqual(HIDDEN);
  });
});
