import type { Scene } from '../harness/scene.ts';

export const scenes: Scene[] = [
  { name: 'first-screen', loadsData: /^\/me$/, ready: (page) => page.getByRole('tab', { name: 'Map' }) },
  { name: 'no-connection', device: { isOffline: true }, ready: (page) => page.getByText('No connection') },
  {
    name: 'crash',
    path: '/settings/preferences',
    // The screen throws on rules that have no limits.
    setUp: () =>
      Promise.resolve({ beforeLoad: (page) => page.route('**/rules', (route) => route.fulfill({ json: {} })) }),
    ready: (page) => page.getByRole('button', { name: 'Start again' }),
  },
];
