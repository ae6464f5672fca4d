import type { Page } from '@playwright/test';
import { createTestMessage, createTestMessageHistory } from '../server/test/factories/chat.ts';
import { createTestMatch, type TestMatch } from '../server/test/factories/matches.ts';
import { createTestProposal } from '../server/test/factories/meetups.ts';
import { pickDateTime, restartApp, setOffline } from './harness/device.ts';
import { expect, test as base } from './harness/fixtures.ts';
import { trackRequests, waitUntilStable } from './harness/stability.ts';

const PENDING_STATUS = "Sends when you're back online";
const CACHE_WRITE_DELAY_MS = 2000;

interface ChatFixtures {
  match: TestMatch;
  /** Opens the chat of `match` on a new phone. */
  openChat: (member: TestMatch['members'][number]) => Promise<Page>;
}

const getComposer = (page: Page) => page.getByRole('textbox', { name: 'Message' });
const getBubbles = (page: Page) => page.getByTestId('timeline').getByRole('button');

const test = base.extend<ChatFixtures>({
  async match({ server }, provide) {
    await provide(await createTestMatch(server, { isUnlocked: true }));
  },
  async openChat({ openApp, match }, provide) {
    await provide(async (member) => {
      const page = await openApp({ member, path: `/chat/${match.id}` });
      await getComposer(page).waitFor();
      return page;
    });
  },
});

async function sendMessage(page: Page, text: string): Promise<void> {
  await getComposer(page).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

test('shows a message written offline as pending, and delivers it on reconnect', async ({ match, openChat }) => {
  const senderPage = await openChat(match.members[0]);
  const recipientPage = await openChat(match.members[1]);
  await setOffline(senderPage, true);
  await sendMessage(senderPage, 'On my way');
  await expect(senderPage.getByText(PENDING_STATUS)).toBeVisible();

  await setOffline(senderPage, false);

  await expect(getBubbles(recipientPage)).toHaveText(['On my way']);
  await expect(senderPage.getByText(/^(Sent$|Seen )/)).toBeVisible();
});

test('delivers pending messages in order after a restart while offline', async ({ match, openChat }) => {
  const senderPage = await openChat(match.members[0]);
  const recipientPage = await openChat(match.members[1]);
  await setOffline(senderPage, true);
  for (const text of ['One', 'Two', 'Three']) await sendMessage(senderPage, text);
  await senderPage.clock.runFor(CACHE_WRITE_DELAY_MS);
  await restartApp(senderPage, `/chat/${match.id}`);
  await expect(senderPage.getByText(PENDING_STATUS)).toHaveCount(3);

  await setOffline(senderPage, false);

  // The list is inverted, so the newest message comes first.
  await expect(getBubbles(recipientPage)).toHaveText(['Three', 'Two', 'One']);
});

test('opens a listed chat for the first time while offline', async ({ server, match, openApp }) => {
  const [sender, member] = match.members;
  await createTestMessage(server, { threadId: match.id, sender, body: 'Merikannontie 8' });
  const page = await openApp({ member, path: '/chats', beforeLoad: async (newPage) => trackRequests(newPage) });
  const row = page.getByRole('button', { name: 'Merikannontie 8' });
  await row.waitFor();
  await waitUntilStable(page);
  await setOffline(page, true);

  await row.click();

  await expect(getBubbles(page)).toHaveText(['Merikannontie 8']);
});

test('shows that the other member is typing', async ({ match, openChat }) => {
  const [typist, reader] = match.members;
  const typistPage = await openChat(typist);
  const readerPage = await openChat(reader);
  // A read receipt proves that both sockets are connected.
  await sendMessage(readerPage, 'Coffee tomorrow?');
  await readerPage.getByText(/^Seen /).waitFor();

  await getComposer(typistPage).fill('Ye');

  await expect(readerPage.getByText(`${typist.firstName} is typing…`)).toBeVisible();
});

test('changes Sent to Seen when the recipient opens the chat', async ({ match, openChat }) => {
  const senderPage = await openChat(match.members[0]);
  await sendMessage(senderPage, 'Coffee tomorrow?');
  await expect(senderPage.getByText('Sent', { exact: true })).toBeVisible();

  await openChat(match.members[1]);

  await expect(senderPage.getByText(/^Seen /)).toBeVisible();
});

test("keeps unread counts equal on a member's two devices", async ({ server, match, openApp }) => {
  const [sender, member] = match.members;
  const phone = await openApp({ member, path: '/chats' });
  const tablet = await openApp({ member, path: '/chats' });
  const getUnreadRow = (page: Page) => page.getByRole('button', { name: `${sender.firstName}, 2 unread` });
  for (const body of ['One', 'Two']) await createTestMessage(server, { threadId: match.id, sender, body });
  for (const page of [phone, tablet]) {
    await expect(page.getByRole('tab', { name: 'Chats, 2 new' })).toBeVisible();
    await expect(getUnreadRow(page)).toBeVisible();
  }

  await getUnreadRow(phone).click();

  await expect(tablet.getByRole('tab', { name: 'Chats', exact: true })).toBeVisible();
  await expect(getUnreadRow(tablet)).toBeHidden();
});

test('catches up on a gap of more than one page', async ({ server, match, openChat }) => {
  const [sender, member] = match.members;
  const page = await openChat(member);
  await setOffline(page, true);
  await createTestMessageHistory(server, { threadId: match.id, sender, count: 45 });

  await setOffline(page, false);

  await expect(async () => {
    await getBubbles(page).last().scrollIntoViewIfNeeded();
    expect(await getBubbles(page).count()).toBe(45);
  }).toPass();
});

test('counters a proposal that later messages have pushed out of view', async ({ server, match, openChat }) => {
  const { proposer, recipient } = await createTestProposal(server, { match });
  await createTestMessageHistory(server, { threadId: match.id, sender: proposer, count: 100 });
  const page = await openChat(recipient);

  await page.getByRole('button', { name: 'View the open suggestion' }).click();
  await page.getByRole('button', { name: 'Counter' }).click();
  await pickDateTime(page.getByRole('button', { name: /^Time:/ }), '19:30');
  await page.getByRole('button', { name: 'Send suggestion' }).click();

  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page.getByTestId('timeline').getByText('Today, 19:30')).toBeInViewport();
});
