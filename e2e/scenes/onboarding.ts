import type { Page } from '@playwright/test';
import { createTestAccount } from '../../server/test/factories/profiles.ts';
import { addPhoto, fillBasics, fillSteps, pressContinue, requestCode, submitProfile } from '../flows/onboarding.ts';
import { pickPhotos } from '../harness/device.ts';
import type { Scene } from '../harness/scene.ts';

const newAccount = {
  setUp: async ({ server }) => ({ member: await createTestAccount(server, 'maya@example.com') }),
} satisfies Partial<Scene>;

async function addPendingAndFailedPhotos(page: Page): Promise<void> {
  await page.route('**/media', (route) => route.abort());
  // Takes precedence for one request, which it never answers.
  await page.route('**/media', () => {}, { times: 1 });
  await pickPhotos(page.getByRole('button', { name: 'Add photo 2' }), 2);
}

const introductionScenes = ['plans', 'matches', 'coins'].map((topic, pageIndex): Scene => ({
  ...newAccount,
  name: `introduction-${topic}`,
  async steps(page) {
    await fillSteps(page);
    await submitProfile(page);
    for (let index = 0; index < pageIndex; index++) await page.getByRole('button', { name: 'Next' }).click();
  },
  ready: (page) => page.getByRole('dialog'),
}));

export const scenes: Scene[] = [
  { name: 'sign-in', member: null, ready: (page) => page.getByRole('button', { name: 'Email me a code' }) },
  {
    name: 'sign-in-invited-offline',
    member: null,
    path: '/invite/K7QM4XRD',
    device: { isOffline: true },
    steps: (page) => requestCode(page),
    ready: (page) => page.getByRole('button', { name: 'Try again' }),
  },
  {
    name: 'code',
    member: null,
    async steps(page) {
      await requestCode(page);
      await page.getByLabel('Six-digit code').fill('481072');
    },
    ready: (page) => page.getByText('Wrong or expired code'),
  },
  { ...newAccount, name: 'basics', ready: (page) => page.getByLabel('First name') },
  {
    ...newAccount,
    name: 'leave',
    steps: (page) => page.getByRole('button', { name: 'Leave' }).click(),
    ready: (page) => page.getByText('Delete my account'),
  },
  {
    ...newAccount,
    name: 'underage',
    steps: (page) => fillBasics(page, '2011-03-02'),
    ready: (page) => page.getByText('You need to be 17 or older'),
  },
  {
    ...newAccount,
    name: 'photos',
    async steps(page) {
      await fillSteps(page, 2);
      await addPendingAndFailedPhotos(page);
    },
    ready: (page) => page.getByRole('button', { name: 'Upload failed' }),
  },
  { ...newAccount, name: 'interests', steps: (page) => fillSteps(page, 3), ready: (page) => page.getByText('1 of 10') },
  { ...newAccount, name: 'intent', steps: (page) => fillSteps(page, 4), ready: (page) => page.getByText('4 of 5') },
  {
    ...newAccount,
    name: 'intent-minor',
    async steps(page) {
      await fillBasics(page, '2009-06-01');
      await pressContinue(page);
      await addPhoto(page);
      await pressContinue(page);
      await page.getByText('3 of 5').waitFor();
      await pressContinue(page);
    },
    ready: (page) => page.getByText("Until you're 18"),
  },
  { ...newAccount, name: 'location', steps: (page) => fillSteps(page), ready: (page) => page.getByText('Your area') },
  {
    ...newAccount,
    name: 'location-denied',
    device: { locationAccess: 'denied' },
    steps: (page) => fillSteps(page),
    ready: (page) => page.getByText('Location is off'),
  },
  ...introductionScenes,
];
