import type { Page } from '@playwright/test';
import { Report } from '../server/src/modules/reports/report.model.ts';
import { createTestMessage } from '../server/test/factories/chat.ts';
import { createTestAttendee, createTestEvent } from '../server/test/factories/events.ts';
import { createTestMatch } from '../server/test/factories/matches.ts';
import { createTestPlan } from '../server/test/factories/plans.ts';
import { createTestProfile } from '../server/test/factories/profiles.ts';
import type { TemporaryServer } from '../server/test/temporaryServer.ts';
import { expect, test } from './harness/fixtures.ts';

async function createMatchWithPlans(server: TemporaryServer) {
  const { id, members, place } = await createTestMatch(server, { isUnlocked: true });
  const [aino, mateo] = members;
  for (const member of members) await createTestPlan(server, { member, place });
  await createTestMessage(server, { threadId: id, sender: mateo, body: 'Coffee tomorrow?' });
  return { aino, mateo, chatPath: `/chat/${id}`, placePath: `/place/${place.id}` };
}

async function clickButtons(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) await page.getByRole('button', { name, exact: true }).click();
}

test("A blocks B; B disappears from A's Going lists and chats, and A from B's", async ({ server, openApp }) => {
  const { aino, mateo, placePath } = await createMatchWithPlans(server);
  const ainoChats = await openApp({ member: aino, path: '/chats' });
  const mateoChatRow = ainoChats.getByRole('button', { name: 'Mateo' });
  const entries = [
    mateoChatRow,
    (await openApp({ member: aino, path: placePath })).getByText('Mateo, 28'),
    (await openApp({ member: mateo, path: placePath })).getByText('Aino, 28'),
    (await openApp({ member: mateo, path: '/chats' })).getByRole('button', { name: 'Aino' }),
  ];
  for (const entry of entries) await expect(entry).toBeVisible();

  await mateoChatRow.click();
  await clickButtons(ainoChats, 'More options', /^Block/, 'Block');

  await expect(ainoChats.getByRole('heading', { name: 'Chats', exact: true })).toBeVisible();
  for (const entry of entries) await expect(entry).toBeHidden();
});

test("a block from the Person card removes the blocker from the other's open group chat", async ({
  server,
  openApp,
}) => {
  const event = await createTestEvent(server);
  const blocker = await createTestAttendee(server, event);
  const blocked = await createTestAttendee(server, event);
  await createTestMessage(server, { threadId: event.id, sender: blocker, body: 'See you there' });
  const groupChat = await openApp({ member: blocked, path: `/chat/${event.id}` });
  const personCard = await openApp({ member: blocker, path: `/person/${blocked.id}` });
  await expect(groupChat.getByText('See you there')).toBeVisible();

  await clickButtons(personCard, 'Safety options', /^Block/, 'Block and still go');

  await expect(groupChat.getByText('See you there')).toBeHidden();
});

test('a report reaches the moderators and leads to a block', async ({ server, openApp }) => {
  const { aino, mateo, chatPath } = await createMatchWithPlans(server);
  const page = await openApp({ member: aino, path: chatPath });

  await clickButtons(page, 'More options', /^Report/, /^Spam or a scam/);
  await page.getByRole('textbox', { name: 'What happened?' }).fill('Asked for money');
  await clickButtons(page, 'Send report', 'Block Mateo', 'Block');

  await expect(page.getByText('You blocked Mateo')).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Chats' })).toBeVisible();
  const expectedReport = { reportedId: mateo.id, reason: 'spam', details: 'Asked for money' };
  expect(await Report.findAll({ raw: true })).toMatchObject([expectedReport]);
});

test("deleting an account signs out and erases its messages from a match's open chat", async ({ server, openApp }) => {
  const { aino, mateo, chatPath } = await createMatchWithPlans(server);
  const ainoChat = await openApp({ member: aino, path: chatPath });
  const page = await openApp({ member: mateo, path: '/settings/account' });
  await expect(ainoChat.getByText('Coffee tomorrow?')).toBeVisible();

  await clickButtons(page, /^Delete my account/, 'Delete for good');

  await expect(page.getByText('Your account has been deleted')).toBeVisible();
  await expect(page.getByText(mateo.email)).toBeHidden();
  await expect(ainoChat.getByText('Coffee tomorrow?')).toBeHidden();
  await expect(ainoChat.getByText(/deleted user/i).first()).toBeVisible();
});

test('the web page deletes an account after an emailed code', async ({ server, openPage, readEmailedCode }) => {
  const { email } = await createTestProfile(server);
  const page = await openPage();
  await page.goto('/delete-account');

  await page.getByLabel('The email you sign in with').fill(email);
  await clickButtons(page, 'Email me a code');
  await page.getByLabel('Code').fill(await readEmailedCode(email));
  await clickButtons(page, 'Delete my account for good');

  await expect(page.getByRole('heading', { name: 'Your account is deleted' })).toBeVisible();
});
