import { createTestProfile } from '../server/test/factories/profiles.ts';
import { restartApp, setOffline } from './harness/device.ts';
import { expect, test } from './harness/fixtures.ts';

test('opens the tab that a deep link names', async ({ server, openApp }) => {
  const page = await openApp({ member: await createTestProfile(server), path: '/chats' });

  await expect(page.getByRole('tab', { name: 'Chats', selected: true })).toBeVisible();
});

test('keeps the session after a restart', async ({ server, openApp }) => {
  const page = await openApp({ member: await createTestProfile(server) });

  await restartApp(page);

  await expect(page.getByRole('tab', { name: 'Map' })).toBeVisible();
});

test('loads the account once a phone that started offline reconnects', async ({ server, openApp }) => {
  const page = await openApp({ member: await createTestProfile(server), isOffline: true });
  await page.getByText('No connection').waitFor();

  await setOffline(page, false);

  await expect(page.getByRole('tab', { name: 'Map' })).toBeVisible();
});

test('shows a banner for a test notification from the panel', async ({ server, openApp }) => {
  const page = await openApp({ member: await createTestProfile(server), viewport: { width: 1200, height: 900 } });
  const phone = page.frameLocator('iframe');
  await phone.getByRole('tab', { name: 'Chats' }).click();

  await page.getByRole('button', { name: 'Send a test notification' }).click();

  await expect(phone.getByRole('button', { name: 'Open notification' })).toBeVisible();
});

test('doubles the size of body text when the panel turns on large text', async ({ openApp }) => {
  const page = await openApp({ viewport: { width: 1200, height: 900 } });
  const emailInput = page.frameLocator('iframe').getByRole('textbox', { name: 'Email' });
  await emailInput.waitFor();

  await page.getByRole('checkbox', { name: 'Large text' }).check();

  await expect(emailInput).toHaveCSS('font-size', '30px');
});
