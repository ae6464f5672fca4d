import type { Page } from '@playwright/test';
import { STORAGE_KEYS } from '../../dev/preview/deviceState.ts';
import type { DemoData } from '../../server/dev/demo/demoData.ts';
import { deleteAccount } from '../../server/src/modules/account/deletion.service.ts';
import { createTestAccount } from '../../server/test/factories/profiles.ts';
import { setOffline } from '../harness/device.ts';
import type { AppOptions } from '../harness/fixtures.ts';
import type { Scene, SceneContext } from '../harness/scene.ts';

const getButton = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const getComposer = (page: Page) => page.getByRole('textbox', { name: 'Message' });
const getMatchPath = (partner: keyof DemoData['matches']) => (demo: DemoData) => `/chat/${demo.matches[partner].id}`;

async function storeFailedMessage({ demo, server }: SceneContext): Promise<AppOptions> {
  const message = {
    threadId: demo.matches.priya.id,
    clientId: 'failed-message',
    body: 'Finished it. We need to talk.',
    createdAt: server.clock.now(),
    failureReason: 'Something went wrong. Please try again.',
  };
  const outbox = JSON.stringify({ version: 1, state: { messages: [message] } });
  const key = `${STORAGE_KEYS.appPrefix}outbox`;
  return {
    beforeLoad: (page) => page.addInitScript(({ key, outbox }) => sessionStorage.setItem(key, outbox), { key, outbox }),
  };
}

async function deletePartnerAccount({ server, demo }: SceneContext): Promise<void> {
  const { email } = demo.members.jonas;
  const { accountId } = await createTestAccount(server, email);
  await deleteAccount(server.context, { id: accountId, email });
}

export const scenes: Scene[] = [
  {
    name: 'list',
    path: '/chats',
    ready: (page) => page.getByRole('heading', { name: 'New matches' }),
    loadsData: true,
    hasEmptyState: true,
  },
  { name: 'locked', path: getMatchPath('zara'), ready: (page) => page.getByText('You have'), loadsData: true },
  {
    name: 'unlocked',
    path: getMatchPath('zara'),
    steps: (page) => getButton(page, 'Unlock for 10 coins').click(),
    ready: (page) => getButton(page, 'Plan a meetup'),
  },
  { name: 'match', path: getMatchPath('aino'), ready: (page) => getButton(page, 'View meetup') },
  {
    name: 'group',
    path: (demo) => `/chat/${demo.events.joined.id}`,
    ready: (page) => page.getByText('How easy is easy?'),
    loadsData: /\/messages$/,
  },
  {
    name: 'pending-message',
    path: getMatchPath('jonas'),
    async steps(page) {
      await getButton(page, 'Accept').waitFor();
      await setOffline(page, true);
      await getComposer(page).fill('Checking my calendar, one sec');
      await getButton(page, 'Send').click();
    },
    ready: (page) => page.getByText("Sends when you're back online"),
  },
  {
    name: 'failed-message',
    path: getMatchPath('priya'),
    setUp: storeFailedMessage,
    ready: (page) => getButton(page, 'Retry'),
  },
  {
    name: 'delete-message-dialog',
    path: getMatchPath('priya'),
    setUp: storeFailedMessage,
    steps: (page) => getButton(page, 'Delete').click(),
    ready: (page) => getButton(page, 'Delete message'),
  },
  {
    name: 'long-draft',
    path: getMatchPath('priya'),
    steps: (page) => getComposer(page).fill('That ending! I did not see it coming. '.repeat(27)),
    ready: (page) => page.getByText('Too long to send'),
  },
  {
    name: 'message-menu',
    path: getMatchPath('aino'),
    steps: (page) => page.getByText('See you at the window table!').click({ delay: 700 }),
    ready: (page) => page.getByText('Report message'),
  },
  {
    name: 'deleted-member',
    path: getMatchPath('jonas'),
    setUp: deletePartnerAccount,
    ready: (page) => page.getByText('Message from a deleted user'),
  },
  {
    name: 'remove-chat-dialog',
    path: getMatchPath('jonas'),
    setUp: deletePartnerAccount,
    steps: (page) => getButton(page, 'Remove chat').click(),
    ready: (page) => page.getByText('Remove this chat?'),
  },
  { name: 'ended', path: getMatchPath('viktor'), ready: (page) => page.getByText('This chat has closed') },
  { name: 'proposal-received', path: getMatchPath('jonas'), ready: (page) => getButton(page, 'Accept') },
  {
    name: 'proposal-review',
    path: getMatchPath('leo'),
    steps: (page) => getButton(page, 'View the open suggestion').click(),
    ready: (page) => page.getByRole('dialog').getByText('Withdraw'),
  },
  {
    name: 'proposal-form',
    path: getMatchPath('aino'),
    steps: (page) => getButton(page, 'Suggest a meetup').click(),
    ready: (page) => getButton(page, 'Send suggestion'),
    loadsData: /proposal-defaults$/,
  },
  {
    name: 'proposal-counter',
    path: getMatchPath('jonas'),
    steps: (page) => getButton(page, 'Counter').click(),
    ready: (page) => getButton(page, 'Send suggestion'),
  },
  {
    name: 'proposal-discard',
    path: getMatchPath('jonas'),
    async steps(page) {
      await getButton(page, 'Counter').click();
      await page.getByRole('radio', { name: 'Split' }).click();
      await getButton(page, 'Close').click();
    },
    ready: (page) => getButton(page, 'Keep editing'),
  },
  {
    name: 'proposal-decline',
    path: getMatchPath('jonas'),
    steps: (page) => getButton(page, 'Not this time').click(),
    ready: (page) => getButton(page, 'Turn it down'),
  },
  {
    name: 'proposal-withdraw',
    path: getMatchPath('leo'),
    steps: (page) => getButton(page, 'Withdraw').click(),
    ready: (page) => getButton(page, 'Withdraw suggestion'),
  },
  {
    name: 'proposal-accepted',
    path: getMatchPath('jonas'),
    steps: (page) => getButton(page, 'Accept').click(),
    ready: (page) => getButton(page, 'Add to calendar'),
  },
];
