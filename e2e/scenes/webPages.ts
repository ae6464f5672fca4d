import type { Page } from '@playwright/test';
import type { Scene } from '../harness/scene.ts';

/** These pages are mostly opened on a phone. */
const PHONE_OPTIONS = { viewport: { width: 390, height: 844 } };

const getTitle = (page: Page) => page.getByRole('heading', { level: 1 });

function buildWebScene(name: string, path: Scene['path']): Scene {
  return { name, path, isWebPage: true, member: null, setUp: () => Promise.resolve(PHONE_OPTIONS), ready: getTitle };
}

async function requestDeletionCode(page: Page, email: string): Promise<void> {
  await page.getByRole('textbox').fill(email);
  await page.getByRole('button', { name: 'Email me a code' }).click();
}

async function submitDeletionCode(page: Page, code: string): Promise<void> {
  await page.getByLabel('Code').fill(code);
  await page.getByRole('button', { name: 'Delete my account for good' }).click();
}

export const scenes: Scene[] = [
  buildWebScene('terms', '/terms'),
  buildWebScene('privacy', '/privacy'),
  buildWebScene('child-safety', '/child-safety'),
  buildWebScene('delete-account', '/delete-account'),
  {
    ...buildWebScene('delete-account-code', '/delete-account'),
    async steps(page, { demo }) {
      await requestDeletionCode(page, demo.members.sofia.email);
      await submitDeletionCode(page, '1');
    },
    ready: (page) => page.getByRole('alert'),
  },
  {
    ...buildWebScene('delete-account-result', '/delete-account'),
    async steps(page, { demo, readEmailedCode }) {
      const { email } = demo.members.sofia;
      await requestDeletionCode(page, email);
      await submitDeletionCode(page, await readEmailedCode(email));
    },
    ready: (page) => page.getByText('signed out everywhere'),
  },
  buildWebScene('broken-link', '/link/place'),
  buildWebScene('invite-link', '/link/invite/K7QM4XRD'),
  buildWebScene('place-link', (demo) => `/link/place/${demo.places.cafeAalto.id}`),
];
