import { createProfile } from '../server/src/modules/ownProfile/onboarding.service.ts';
import { createTestOffer } from '../server/test/factories/offers.ts';
import { buildProfileCreation, createTestAccount, createTestProfile } from '../server/test/factories/profiles.ts';
import { expect, test } from './harness/fixtures.ts';

test('the inviter earns 30 when a friend completes onboarding with their code', async ({ server, openApp }) => {
  const page = await openApp({ member: await createTestProfile(server), path: '/wallet' });
  const inviteCode = await page
    .getByRole('button', { name: 'Copy invite code' })
    .getByText(/^\w{8}$/)
    .innerText();
  const invitee = await createTestAccount(server);

  await createProfile(server.context, invitee, {
    ...(await buildProfileCreation(server, invitee)),
    firstName: 'Noor',
    inviteCode,
  });

  await expect(page.getByLabel('Noor joined with your invite, +30 coins')).toBeVisible();
  await expect(page.getByLabel('You have 50 coins')).toBeVisible();
});

test('claiming a completed activity adds its reward', async ({ server, openApp }) => {
  const page = await openApp({ member: await createTestProfile(server, { bio: 'New in town' }), path: '/wallet' });

  await page.getByRole('button', { name: 'Claim 5 coins: Say a little about yourself' }).click();

  await expect(page.getByLabel('You have 25 coins')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Claim/ })).toBeHidden();
});

test('an offer leads to its place, which shows it too', async ({ server, openApp }) => {
  const offer = await createTestOffer(server);
  const page = await openApp({ member: await createTestProfile(server), path: '/offers' });

  await page.getByRole('button', { name: offer.title }).click();

  await expect(page.getByRole('heading', { name: 'Café Aalto' })).toBeVisible();
  await expect(page.getByText(`${offer.details} · Until 27 Jan`)).toBeVisible();
});
