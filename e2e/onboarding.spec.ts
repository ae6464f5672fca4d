import type { Page } from '@playwright/test';
import { getBalance } from '../server/src/modules/coins/coin.service.ts';
import { Profile } from '../server/src/modules/profiles/profile.model.ts';
import { createTestCity } from '../server/test/factories/cities.ts';
import { createTestAccount, createTestProfile } from '../server/test/factories/profiles.ts';
import { fillBasics, fillSteps, finishOnboarding, pressContinue, requestCode, signIn } from './flows/onboarding.ts';
import { restartApp } from './harness/device.ts';
import { expect, test } from './harness/fixtures.ts';

const REQUEST_TIMEOUT_MS = 15_000;

const openProfileTab = (page: Page) => page.getByRole('tab', { name: 'Profile' }).click();

test('refuses a 16-year-old and creates no profile', async ({ openApp, readEmailedCode }) => {
  const page = await openApp();
  await signIn(page, readEmailedCode);
  await fillBasics(page, '2010-01-14');

  await pressContinue(page);

  await expect(page.getByText('You need to be 17 or older to use Samespot')).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Step 1 of 5' })).toBeVisible();
  expect(await Profile.count()).toBe(0);
});

test('gives a new member 20 coins in one signup entry', async ({ openApp, readEmailedCode }) => {
  const page = await openApp();
  await signIn(page, readEmailedCode);
  await fillSteps(page);
  await finishOnboarding(page);
  await expect(page.getByRole('tab', { name: 'Map', selected: true })).toBeVisible();

  await openProfileTab(page);
  await page.getByRole('button', { name: 'Coins and invites' }).click();

  await expect(page.getByRole('status', { name: 'You have 20 coins' })).toBeVisible();
  await expect(page.getByRole('group', { name: /\d coins, / })).toHaveText([/Welcome to Samespot.*\+20/]);
});

test('restores the draft after a restart', async ({ server, openApp }) => {
  const page = await openApp({ member: await createTestAccount(server) });
  await fillSteps(page);
  await page.getByText('Your area').waitFor();

  await restartApp(page);
  await finishOnboarding(page);

  await openProfileTab(page);
  await expect(page.getByText('Maya, 28')).toBeVisible();
});

test('uses the selected city when location permission is denied', async ({ server, openApp }) => {
  await createTestCity(server, { name: 'Tampere', lat: 61.5, lng: 23.79 });
  const page = await openApp({ member: await createTestAccount(server), locationAccess: 'denied' });
  await fillSteps(page);

  await page.getByRole('textbox', { name: 'City' }).fill('Tamp');
  await page.getByRole('button', { name: 'Tampere' }).click();
  await finishOnboarding(page);

  await openProfileTab(page);
  await expect(page.getByRole('button', { name: 'Home city' })).toContainText('Tampere');
});

test("carries an invite link's code through sign-in", async ({ server, openApp, readEmailedCode }) => {
  const inviter = await createTestProfile(server);
  const page = await openApp({ path: `/invite/${inviter.inviteCode}` });
  await signIn(page, readEmailedCode);
  await fillSteps(page);
  await expect(page.getByLabel('Invite code')).toHaveValue(inviter.inviteCode);

  await finishOnboarding(page);

  expect(await getBalance(inviter.id)).toBe(50);
});

test('offers a retry when the code request times out', async ({ openApp }) => {
  const page = await openApp();
  await page.route('**/auth/code', () => {}, { times: 1 });
  await requestCode(page);

  // The browser times the request itself, so the page's clock cannot shorten the wait.
  await page.getByRole('button', { name: 'Try again' }).click({ timeout: 2 * REQUEST_TIMEOUT_MS });

  await expect(page.getByRole('heading', { name: 'Check your email' })).toBeVisible();
});
