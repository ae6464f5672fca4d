import { createRequire } from 'node:module';
import type { Page } from '@playwright/test';
import { Session } from '../server/src/modules/auth/session.model.ts';
import { revokeAccountSessions } from '../server/src/modules/auth/session.service.ts';
import { createTestMessage } from '../server/test/factories/chat.ts';
import { createTestMatch } from '../server/test/factories/matches.ts';
import { createTestProfile } from '../server/test/factories/profiles.ts';
import type * as SessionStore from '../src/api/sessionStore.ts';
import type * as SocketClient from '../src/api/socket.ts';
import { signIn } from './flows/onboarding.ts';
import { restartApp, setOffline } from './harness/device.ts';
import { expect, test } from './harness/fixtures.ts';

// The app's package is CommonJS, whose TypeScript files Playwright compiles only for `require`.
const require = createRequire(import.meta.url);
const { startSession } = require('../src/api/sessionStore.ts') as typeof SessionStore;
const { openSocket } = require('../src/api/socket.ts') as typeof SocketClient;

async function signOut(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('textbox', { name: 'Email' }).waitFor();
}

/** react-native-web derives `AppState` from the document's visibility. */
function setVisibility(page: Page, state: DocumentVisibilityState): Promise<void> {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, state);
}

test('opens the map for a member who signs out and in again', async ({ server, openApp, readEmailedCode }) => {
  const member = await createTestProfile(server);
  const page = await openApp({ member, path: '/profile' });
  await signOut(page);

  await signIn(page, readEmailedCode, member.email);

  await expect(page.getByRole('tab', { name: 'Map', selected: true })).toBeVisible();
});

test('revokes the session of an offline sign-out after a restart and a reconnect', async ({ server, openApp }) => {
  const page = await openApp({ member: await createTestProfile(server), path: '/profile' });
  await page.getByRole('button', { name: 'Edit profile' }).waitFor();
  await setOffline(page, true);
  await signOut(page);
  await restartApp(page);
  expect(await Session.count()).toBe(1);

  await setOffline(page, false);

  await expect.poll(() => Session.count()).toBe(0);
});

test('shows a message that was sent while the app was in the background', async ({ server, openApp }) => {
  const { id: threadId, members } = await createTestMatch(server, { isUnlocked: true });
  const page = await openApp({ member: members[0], path: `/chat/${threadId}` });
  const listConnectedSessionIds = () => server.context.realtime.listLocalSessionIds();
  await expect.poll(listConnectedSessionIds).toHaveLength(1);
  await setVisibility(page, 'hidden');
  await expect.poll(listConnectedSessionIds).toHaveLength(0);
  await createTestMessage(server, { threadId, sender: members[1], body: 'On my way' });

  await setVisibility(page, 'visible');

  await expect(page.getByTestId('timeline')).toContainText('On my way');
});

test("authenticates the socket's reconnect with the current token", async ({ server }) => {
  const previousMember = await createTestProfile(server);
  const currentMember = await createTestProfile(server);
  const listConnectedSessionIds = () => server.context.realtime.listLocalSessionIds();
  startSession(previousMember.token);
  const closeSocket = openSocket(server.url, { onConnect() {}, onRejection() {} });

  try {
    await expect.poll(listConnectedSessionIds).toHaveLength(1);
    startSession(currentMember.token);
    await revokeAccountSessions(server.context, previousMember.accountId);

    const currentSession = await Session.findOne({ where: { accountId: currentMember.accountId } });
    await expect.poll(listConnectedSessionIds).toEqual([currentSession?.id]);
  } finally {
    closeSocket();
  }
});
