import { expect, it, onTestFinished } from 'vitest';
import { createTestPlace } from '../../../test/factories/places.ts';
import { createTestPlan } from '../../../test/factories/plans.ts';
import { createTestProfile } from '../../../test/factories/profiles.ts';
import { waitForLockContention } from '../../../test/lockContention.ts';
import { setUpTestServer } from '../../../test/setUpTestServer.ts';

const server = setUpTestServer();
const ZONE_CHANGE = { timeZone: 'Europe/Stockholm' };

async function createPlannedPlace(member: { id: string }, id?: string) {
  const place = await createTestPlace(server, { id });
  return { place, plan: await createTestPlan(server, { member, place }) };
}

it("does not deadlock a profile update with an import that changes the time zones of the member's places", async () => {
  const member = await createTestProfile(server);
  // The update locks the plans in the order of either their insertion or their places' ids.
  const first = await createPlannedPlace(member, '00000000-0000-4000-8000-000000000001');
  const second = await createPlannedPlace(member, '00000000-0000-4000-8000-000000000002');

  const { pendingResponse } = await server.context.database.runInTransaction(async () => {
    await second.place.update(ZONE_CHANGE);
    const pendingResponse = Promise.resolve(server.request(member).patch('/me').send({ visible: false }));
    await waitForLockContention(server);
    await first.place.update(ZONE_CHANGE);
    return { pendingResponse };
  });

  expect((await pendingResponse).status).toBe(200);
});

it("does not deadlock a plan's deletion with a change of its place's time zone", async () => {
  const member = await createTestProfile(server);
  const { place, plan } = await createPlannedPlace(member);

  const { pendingResponse } = await server.context.database.runInTransaction(async () => {
    await place.reload({ lock: true });
    const pendingResponse = Promise.resolve(server.request(member).delete(`/plans/${plan.id}`));
    await waitForLockContention(server);
    await place.update(ZONE_CHANGE);
    return { pendingResponse };
  });

  expect((await pendingResponse).status).toBe(204);
});

it('archives the expired plans of other places while an import locks one', async () => {
  const member = await createTestProfile(server);
  const [locked, unlocked] = [await createPlannedPlace(member), await createPlannedPlace(member)];
  server.clock.setTime(locked.plan.expiresAt.toISOString());
  // Unmanaged, because the job would join an open `runInTransaction`.
  const transaction = await server.context.database.sequelize.transaction();
  onTestFinished(() => transaction.rollback());
  await locked.place.update({ name: 'Renamed' }, { transaction });

  await server.runScheduledJob('archive_expired_plans');

  expect([await locked.plan.reload(), await unlocked.plan.reload()]).toMatchObject([
    { isArchived: false },
    { isArchived: true },
  ]);
});
