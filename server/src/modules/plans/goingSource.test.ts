import { beforeEach, expect, it } from 'vitest';
import { createTestPlace } from '../../../test/factories/places.ts';
import { createTestPlan } from '../../../test/factories/plans.ts';
import { createTestProfile } from '../../../test/factories/profiles.ts';
import { waitForLockContention } from '../../../test/lockContention.ts';
import { setUpTestServer } from '../../../test/setUpTestServer.ts';
import { Profile } from '../profiles/profile.model.ts';

const server = setUpTestServer();

let viewer;
let member;
let place;

beforeEach(async () => {
  viewer = await createTestProfile(server, { friendGenders: ['woman'], datingGenders: ['woman'], maxAge: 40 });
  member = await createTestProfile(server);
  place = await createTestPlace(server);
});

const getGoingCount = async (query = {}) =>
  (await server.request(viewer).get(`/places/${place.id}`).query(query).expect(200)).body.goingCount;
const hideMember = () => server.request(member).patch('/me').send({ visible: false }).expect(200);

it.each([
  { visible: false },
  { gender: 'man' },
  { birthDate: '1960-01-01' },
  { minAge: 50 },
  { maxAge: 20 },
  { friendGenders: ['man'], datingGenders: ['man'] },
  { suspendedAt: '2027-01-13', suspensionReason: 'Spam' },
  { deletedAt: '2027-01-13' },
])("stops counting a plan when its member's profile changes to %j", async (changes) => {
  await createTestPlan(server, { member, place });
  const previousCount = await getGoingCount();

  await Profile.update(changes, { where: { id: member.id } });

  expect([previousCount, await getGoingCount()]).toEqual([1, 0]);
});

it("filters a plan by its member's current intent", async () => {
  await createTestPlan(server, { member, place });

  await Profile.update({ intent: 'friends' }, { where: { id: member.id } });

  expect(await getGoingCount({ intent: 'dating' })).toBe(0);
});

it('omits a plan that commits while its member is hiding', async () => {
  const { pendingUpdate } = await server.context.database.runInTransaction(async () => {
    await createTestPlan(server, { member, place });
    const pendingUpdate = Promise.resolve(hideMember());
    await waitForLockContention(server);
    return { pendingUpdate };
  });
  await pendingUpdate;

  expect(await getGoingCount()).toBe(0);
});

it('lets a member hide while an import locks the place of their plan', async () => {
  await createTestPlan(server, { member, place });

  await server.context.database.runInTransaction(async () => {
    await place.update({ name: 'Renamed' });
    await hideMember();
  });

  expect(await getGoingCount()).toBe(0);
});
