import type { Page } from '@playwright/test';
import type { Scene } from '../harness/scene.ts';

const openIntentSheet = (page: Page) => page.getByRole('button', { name: 'Like back: Mateo' }).click();

export const scenes: Scene[] = [
  {
    name: 'interested',
    path: '/interested',
    ready: (page) => page.getByRole('button', { name: 'Like back' }),
    loadsData: true,
    hasEmptyState: true,
  },
  {
    name: 'intent-sheet',
    path: '/interested',
    steps: openIntentSheet,
    ready: (page) => page.getByRole('button', { name: 'Like as a date' }),
  },
  {
    name: 'match-prompt',
    path: '/interested',
    async steps(page) {
      await openIntentSheet(page);
      await page.getByRole('button', { name: 'Like as a friend' }).click();
    },
    ready: (page) => page.getByRole('button', { name: 'Plan meetup' }),
  },
];
