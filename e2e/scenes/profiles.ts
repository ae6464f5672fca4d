import { createTestLike } from '../../server/test/factories/matches.ts';
import type { Scene } from '../harness/scene.ts';

export const scenes: Scene[] = [
  {
    name: 'person',
    path: (demo) => `/person/${demo.members.emma.id}`,
    ready: (page) => page.getByRole('button', { name: 'Pass' }),
    loadsData: true,
  },
  {
    name: 'person-liked',
    path: (demo) => `/person/${demo.members.emma.id}`,
    async setUp({ server, demo }) {
      await createTestLike(server, demo.members.sofia, demo.members.emma);
    },
    ready: (page) => page.getByText('You liked'),
  },
  {
    name: 'person-matched',
    path: (demo) => `/person/${demo.members.aino.id}`,
    ready: (page) => page.getByRole('button', { name: 'Open chat' }),
  },
  {
    name: 'preview',
    path: '/settings/preview',
    ready: (page) => page.getByRole('heading', { name: 'Sofia' }),
    loadsData: true,
  },
];
