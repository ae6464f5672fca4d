import type { Page } from '@playwright/test';
import { pickDateTime } from '../harness/device.ts';
import type { Scene } from '../harness/scene.ts';

const path = '/plans';

const openMenu = (page: Page) => page.getByRole('button', { name: 'Plan options' }).last().click();

async function chooseMenuItem(page: Page, name: string) {
  await openMenu(page);
  await page.getByRole('button', { name }).click();
}

export const scenes: Scene[] = [
  {
    name: 'my-plans',
    path,
    ready: (page) => page.getByRole('button', { name: 'Plan options' }),
    loadsData: true,
    hasEmptyState: true,
  },
  { name: 'menu', path, steps: openMenu, ready: (page) => page.getByRole('button', { name: 'Edit plan' }) },
  {
    name: 'edit-invalid',
    path,
    async steps(page) {
      await chooseMenuItem(page, 'Edit plan');
      await page.getByRole('radio', { name: 'Evening' }).click();
      await pickDateTime(page.getByRole('button', { name: 'Until:' }), '09:00');
    },
    ready: (page) => page.getByText('A plan can last up to'),
  },
  {
    name: 'delete-dialog',
    path,
    steps: (page) => chooseMenuItem(page, 'Delete plan'),
    ready: (page) => page.getByRole('heading', { name: 'Delete this plan?' }),
  },
];
