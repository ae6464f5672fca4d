import { listOwnPlans } from '../server/src/modules/plans/plan.service.ts';
import { createTestPlace } from '../server/test/factories/places.ts';
import { createTestPlan } from '../server/test/factories/plans.ts';
import { createTestProfile } from '../server/test/factories/profiles.ts';
import { pickDateTime } from './harness/device.ts';
import { expect, test } from './harness/fixtures.ts';

test.describe('a phone in New York', () => {
  test.use({ timezoneId: 'America/New_York' });

  test('plans 19:00 in Helsinki', async ({ server, openApp }) => {
    const member = await createTestProfile(server);
    const place = await createTestPlace(server);
    const page = await openApp({ member, path: `/place/${place.id}` });

    await page.getByRole('button', { name: "I'm going" }).click();
    await page.getByRole('radio', { name: 'Thursday 14 January' }).click();
    await pickDateTime(page.getByRole('button', { name: 'From:' }), '19:00');
    await page.getByRole('button', { name: 'Add my plan' }).click();

    await expect(page.getByRole('button', { name: "You're going tomorrow" })).toContainText(
      '19:00–21:00 (Helsinki time)',
    );
    expect(await listOwnPlans(server.context, member.id)).toMatchObject([{ startsAt: '2027-01-14T17:00:00.000Z' }]);
  });
});

test('a member edits a plan in My plans', async ({ server, openApp }) => {
  const member = await createTestProfile(server);
  await createTestPlan(server, { member });
  const page = await openApp({ member, path: '/plans' });

  await page.getByRole('button', { name: 'Plan options' }).click();
  await page.getByRole('button', { name: 'Edit plan' }).click();
  await page.getByRole('radio', { name: 'Saturday 16 January' }).click();
  await page.getByRole('radio', { name: 'Evening' }).click();
  await page.getByRole('button', { name: 'Save changes' }).click();

  await expect(page.getByRole('heading', { name: 'Saturday' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Café Aalto/ })).toContainText('18:00–20:00');
});

test('a member deletes a plan in My plans', async ({ server, openApp }) => {
  const member = await createTestProfile(server);
  await createTestPlan(server, { member });
  const page = await openApp({ member, path: '/plans' });

  await page.getByRole('button', { name: 'Plan options' }).click();
  await page.getByRole('button', { name: 'Delete plan' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(page.getByRole('heading', { name: 'No plans yet' })).toBeVisible();
});

test('closing the edited sheet by mistake loses nothing', async ({ server, openApp }) => {
  const place = await createTestPlace(server);
  const page = await openApp({ member: await createTestProfile(server), path: `/place/${place.id}` });
  await page.getByRole('button', { name: "I'm going" }).click();
  await page.getByRole('radio', { name: 'Saturday 16 January' }).click();

  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await page.getByRole('button', { name: 'Add my plan' }).click();

  await expect(page.getByText("You're going on Saturday")).toBeVisible();
});

test("the sheet's button is in view on a small phone", async ({ server, openApp }) => {
  const place = await createTestPlace(server);
  const viewport = { width: 320, height: 568 };
  const page = await openApp({ member: await createTestProfile(server), path: `/place/${place.id}`, viewport });

  await page.getByRole('button', { name: "I'm going" }).click();

  await expect(page.getByRole('button', { name: 'Add my plan' })).toBeInViewport({ ratio: 1 });
});
