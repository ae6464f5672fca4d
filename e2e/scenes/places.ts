import { expect } from '@playwright/test';
import { createTestPlace } from '../../server/test/factories/places.ts';
import type { Scene } from '../harness/scene.ts';

const path: Scene['path'] = (demo) => `/place/${demo.places.cafeAalto.id}`;

export const scenes: Scene[] = [
  { name: 'detail', path, ready: (page) => page.getByRole('radio', { name: 'All' }), loadsData: true },
  {
    name: 'going-list',
    path: (demo) => `${path(demo)}?intent=friends`,
    async steps(page) {
      await page.getByRole('radio', { name: 'Tomorrow' }).click();
      await page
        .getByRole('button', { name: /Tomorrow (morning|afternoon|evening).*Friends/ })
        .first()
        .hover();
      await page.mouse.wheel(0, 400);
    },
    ready: (page) => page.getByRole('heading', { name: 'Aalto' }).nth(1),
  },
  {
    name: 'nobody-going',
    async setUp({ server }) {
      const place = await createTestPlace(server, {
        name: 'Ruttopuisto',
        category: 'park',
        address: 'Lönnrotinkatu 6',
      });
      return { path: `/place/${place.id}` };
    },
    ready: (page) => page.getByText('Nobody yet'),
  },
  {
    name: 'plan-sheet',
    path,
    async steps(page) {
      await page.getByRole('button', { name: 'Add a day' }).click();
      // While the sheet rises, a click would scroll its clipped container.
      await expect(page.getByRole('button', { name: 'Add my plan' })).toBeInViewport({ ratio: 1 });
      await page.getByRole('radio', { name: 'Thursday 14 January' }).click();
    },
    ready: (page) => page.getByRole('button', { name: 'Add my plan' }),
  },
];
