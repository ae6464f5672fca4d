import { getProfile } from '../server/src/modules/profiles/profile.service.ts';
import { createTestProfile } from '../server/test/factories/profiles.ts';
import { pickPhotos } from './harness/device.ts';
import { expect, test } from './harness/fixtures.ts';

const MAIN_PHOTO_CENTER = { x: 135, y: 290 };

test('shows an edited name on the Profile tab', async ({ server, openApp }) => {
  const page = await openApp({ member: await createTestProfile(server), path: '/profile' });
  await page.getByRole('button', { name: 'Edit profile' }).click();
  await page.getByLabel('First name').fill('Ainikki');

  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('Ainikki, 28')).toBeVisible();
});

test('makes a dragged photo the main photo', async ({ server, openApp }) => {
  const member = await createTestProfile(server);
  const page = await openApp({ member, path: '/settings/profile' });
  await pickPhotos(page.getByRole('button', { name: 'Add photo 2' }));
  const newPhoto = page.getByRole('button', { name: 'Edit photo 2' });

  await newPhoto.hover();
  await page.mouse.down();
  await expect(newPhoto.locator('../..'), 'the long press starts the drag').not.toHaveCSS('opacity', '1');
  await page.mouse.move(MAIN_PHOTO_CENTER.x, MAIN_PHOTO_CENTER.y, { steps: 10 });
  await page.mouse.up();
  await page.getByRole('button', { name: 'Save' }).click();

  await page.getByText('Profile saved').waitFor();
  expect((await getProfile(member.id)).photos).toEqual([expect.any(String), ...member.photos]);
});

test('summarizes saved preferences on the Profile tab', async ({ server, openApp }) => {
  const page = await openApp({ member: await createTestProfile(server, { intent: 'friends' }), path: '/profile' });
  const preferencesRow = page.getByRole('button', { name: 'Who I want to meet' });
  await preferencesRow.click();
  await page.getByRole('checkbox', { name: 'Men', exact: true }).click();
  await page.getByRole('checkbox', { name: 'Non-binary' }).click();
  await page.getByLabel('Youngest').fill('25');

  await page.getByRole('button', { name: 'Save' }).click();

  await expect(preferencesRow).toContainText('Women · 25+');
});
