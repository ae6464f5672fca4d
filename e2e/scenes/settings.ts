import { getProfile } from '../../server/src/modules/profiles/profile.service.ts';
import type { Scene } from '../harness/scene.ts';

export const scenes: Scene[] = [
  {
    name: 'profile',
    path: '/profile',
    loadsData: true,
    ready: (page) => page.getByRole('button', { name: 'Edit profile' }),
  },
  {
    name: 'profile-without-photos',
    path: '/profile',
    async setUp({ demo }) {
      const profile = await getProfile(demo.members.sofia.id);
      await profile.update({ photos: [] });
    },
    ready: (page) => page.getByText('Add a new photo'),
  },
  {
    name: 'appearance',
    path: '/profile',
    steps: (page) => page.getByRole('button', { name: 'Appearance' }).click(),
    ready: (page) => page.getByRole('radio', { name: 'Dark' }),
  },
  { name: 'edit-profile', path: '/settings/profile', ready: (page) => page.getByText('Main photo') },
  {
    name: 'photo-menu',
    path: '/settings/profile',
    steps: (page) => page.getByRole('button', { name: 'Edit photo' }).last().click(),
    ready: (page) => page.getByRole('dialog'),
  },
  {
    name: 'friends-only-confirmation',
    path: '/settings/profile',
    async steps(page) {
      await page.getByRole('radio', { name: 'Friends' }).click();
      await page.getByRole('button', { name: 'Save' }).click();
    },
    ready: (page) => page.getByText('Switch to friends only?'),
  },
  {
    name: 'discard-confirmation',
    path: '/settings/profile',
    async steps(page) {
      await page.getByLabel('First name').fill('Sofi');
      await page.getByRole('button', { name: 'Back' }).click();
    },
    ready: (page) => page.getByText('Discard your changes?'),
  },
  { name: 'home-city', path: '/settings/home-city', ready: (page) => page.getByText('Uusimaa') },
  {
    name: 'city-search',
    path: '/settings/home-city',
    loadsData: /^\/geocode$/,
    async steps(page) {
      await page.getByRole('button', { name: 'Choose a city' }).click();
      await page.getByRole('textbox', { name: 'City' }).fill('Tamp');
    },
    ready: (page) => page.getByRole('button', { name: 'Tampere' }),
  },
  { name: 'preferences', path: '/settings/preferences', ready: (page) => page.getByText('For friends') },
  { name: 'safety-tips', path: '/settings/safety', ready: (page) => page.getByText('Before you meet') },
  { name: 'about', path: '/settings/about', ready: (page) => page.getByText('Contact us') },
];
