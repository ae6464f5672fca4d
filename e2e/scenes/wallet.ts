import type { Scene } from '../harness/scene.ts';

export const scenes: Scene[] = [
  { name: 'wallet', path: '/wallet', loadsData: true, hasEmptyState: true, ready: (page) => page.getByText('History') },
  {
    name: 'all-activities',
    path: '/wallet',
    steps: (page) => page.getByRole('button', { name: 'See all' }).click(),
    ready: (page) => page.getByText('Every check-in'),
  },
  { name: 'offers', path: '/offers', loadsData: true, hasEmptyState: true, ready: (page) => page.getByText(/^Until/) },
];
