import type { Scene } from '../harness/scene.ts';

export const scenes: Scene[] = [
  { name: 'first-screen', loadsData: /^\/me$/, ready: (page) => page.getByRole('tab', { name: 'Map' }) },
  { name: 'no-connection', device: { isOffline: true }, ready: (page) => page.getByText('No connection') },
];
