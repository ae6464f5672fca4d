import { suspendProfile } from '../../server/src/modules/account/suspension.service.ts';
import type { Scene } from '../harness/scene.ts';

const ACCOUNT_PATH = '/settings/account';

function buildDialogScene(name: string, rowLabel: string): Scene {
  return {
    name,
    path: ACCOUNT_PATH,
    steps: (page) => page.getByText(rowLabel, { exact: true }).click(),
    ready: (page) => page.getByRole('dialog'),
  };
}

export const scenes: Scene[] = [
  { name: 'account', path: ACCOUNT_PATH, ready: (page) => page.getByText('Download my data') },
  buildDialogScene('sign-out', 'Sign out'),
  buildDialogScene('sign-out-everywhere', 'Sign out everywhere'),
  buildDialogScene('delete', 'Delete my account'),
  {
    name: 'suspended',
    setUp: ({ server, demo }) =>
      suspendProfile(server.context, demo.members.sofia.id, 'Asking other members for money in chats.'),
    ready: (page) => page.getByText('Your account is suspended'),
  },
];
