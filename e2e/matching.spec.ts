import type { Page } from '@playwright/test';
import { createTestMatch } from '../server/test/factories/matches.ts';
import { createTestPlace } from '../server/test/factories/places.ts';
import { createTestPlan } from '../server/test/factories/plans.ts';
import { createTestProfile } from '../server/test/factories/profiles.ts';
import { restartApp } from './harness/device.ts';
import { expect, test } from './harness/fixtures.ts';

const getUnlockButton = (page: Page) => page.getByRole('button', { name: 'Unlock for 10 coins' });

async function sendMessage(page: Page, text: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

async function expectBalance(page: Page, balance: number): Promise<void> {
  await restartApp(page, '/interested');
  await expect(page.getByRole('button', { name: `Wallet, ${balance} coins` })).toBeVisible();
}

test("a plan for tomorrow shows its member on the café's Going list", async ({ server, openApp }) => {
  const path = `/place/${(await createTestPlace(server)).id}`;
  const ainoPage = await openApp({ member: await createTestProfile(server, { firstName: 'Aino' }), path });

  await ainoPage.getByRole('button', { name: "I'm going" }).click();
  await ainoPage.getByRole('radio', { name: 'Thursday 14 January' }).click();
  await ainoPage.getByRole('radio', { name: 'Morning' }).click();
  await ainoPage.getByRole('button', { name: 'Add my plan' }).click();
  await ainoPage.getByText("You're going tomorrow").waitFor();

  const mateoPage = await openApp({ member: await createTestProfile(server, { firstName: 'Mateo' }), path });
  await expect(mateoPage.getByRole('button', { name: 'Aino, 28' })).toContainText('Tomorrow morning');
});

test('a mutual like gives both members a match whose chat is locked at 10 coins', async ({ server, openApp }) => {
  const aino = await createTestProfile(server, { firstName: 'Aino' });
  const mateo = await createTestProfile(server, { firstName: 'Mateo', intent: 'friends' });
  const { placeId } = await createTestPlan(server, { member: mateo });
  const mateoPage = await openApp({ member: mateo, path: '/interested' });
  const ainoPage = await openApp({ member: aino, path: `/place/${placeId}` });

  await ainoPage.getByRole('button', { name: 'Mateo, 28' }).click();
  await ainoPage.getByRole('button', { name: 'Like as a friend' }).click();
  await mateoPage.getByRole('button', { name: 'Like back: Aino' }).click();

  await expect(mateoPage.getByText('You and Aino matched as friends at Café Aalto.')).toBeVisible();
  await mateoPage.getByRole('button', { name: 'Plan meetup' }).click();
  await expect(getUnlockButton(mateoPage)).toBeVisible();
  await expect(ainoPage.getByText('You and Mateo matched as friends.')).toBeVisible();
  await ainoPage.getByRole('button', { name: 'Open chat' }).click();
  await expect(getUnlockButton(ainoPage)).toBeVisible();
});

test('Unlock with 5 coins is refused and leaves the balance unchanged', async ({ server, openApp }) => {
  const aino = await createTestProfile(server, { balance: 5 });
  const match = await createTestMatch(server, { members: [aino, await createTestProfile(server)] });
  const page = await openApp({ member: aino, path: `/chat/${match.id}` });

  await getUnlockButton(page).click();

  await expect(page.getByRole('heading', { name: 'Not enough coins' })).toBeVisible();
  await expectBalance(page, 5);
});

test('Unlock with 20 coins leaves 10 and lets both members send messages', async ({ server, openApp }) => {
  const { id, members } = await createTestMatch(server);
  const ainoPage = await openApp({ member: members[0], path: `/chat/${id}` });
  const mateoPage = await openApp({ member: members[1], path: `/chat/${id}` });

  await getUnlockButton(ainoPage).click();
  await sendMessage(ainoPage, 'Coffee tomorrow?');
  await sendMessage(mateoPage, 'Yes, please');

  await expect(mateoPage.getByText('Coffee tomorrow?', { exact: true })).toBeVisible();
  await expect(ainoPage.getByText('Yes, please', { exact: true })).toBeVisible();
  await expectBalance(ainoPage, 10);
});
