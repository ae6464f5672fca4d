import type { Page } from '@playwright/test';
import { getBalance } from '../server/src/modules/coins/coin.service.ts';
import { createTestMatch } from '../server/test/factories/matches.ts';
import { createTestMeetup, createTestProposal } from '../server/test/factories/meetups.ts';
import { createTestPlace } from '../server/test/factories/places.ts';
import { getDeviceLog, getReminders, pickDateTime, restartApp } from './harness/device.ts';
import { expect, test } from './harness/fixtures.ts';

const getButton = (page: Page, name: string | RegExp) => page.getByRole('button', { name });

test('schedules a meetup for both members when a proposal is accepted', async ({ server, openApp }) => {
  const { id, members } = await createTestMatch(server, { isUnlocked: true });
  const pages = await Promise.all(members.map((member) => openApp({ member, path: `/chat/${id}` })));
  const [proposerPage, recipientPage] = pages;

  await getButton(proposerPage, 'Suggest a meetup').last().click();
  await pickDateTime(getButton(proposerPage, /^Date:/), '2027-01-13');
  await pickDateTime(getButton(proposerPage, /^Time:/), '12:00');
  await proposerPage.getByRole('radio', { name: 'Split' }).click();
  await getButton(proposerPage, 'Send suggestion').click();
  await getButton(recipientPage, 'Accept').click();
  await getButton(recipientPage, 'Not now').click();

  for (const page of pages) {
    await getButton(page, 'View meetup').click();
    await expect(page.getByText('Starts in 2 hours')).toBeVisible();
    await expect(page.getByText('You split the bill').filter({ visible: true })).toBeVisible();
  }
});

test('adds an accepted counter-proposal to the calendar', async ({ server, openApp }) => {
  const { match, proposer, recipient } = await createTestProposal(server);
  const proposerPage = await openApp({ member: proposer, path: `/chat/${match.id}` });
  const recipientPage = await openApp({ member: recipient, path: `/chat/${match.id}` });

  await getButton(recipientPage, 'Counter').click();
  await pickDateTime(getButton(recipientPage, /^Time:/), '18:30');
  await getButton(recipientPage, 'Send suggestion').click();
  await getButton(proposerPage, 'Accept').click();
  await getButton(proposerPage, 'Add to calendar').click();

  await expect
    .poll(() => getDeviceLog(proposerPage))
    .toMatchObject([{ type: 'calendar', text: expect.stringContaining('2027-01-13T16:30:00.000Z, Café Aalto') }]);
});

test('proposes another place from the picker', async ({ server, openApp }) => {
  const { match, recipient } = await createTestProposal(server);
  await createTestPlace(server, { name: 'Ekberg', address: 'Bulevardi 9' });
  const page = await openApp({ member: recipient, path: `/chat/${match.id}` });

  await getButton(page, 'Counter').click();
  await getButton(page, /^Place:/).click();
  await page
    .getByRole('dialog')
    .getByPlaceholder(/Search/)
    .fill('Ekberg');
  await page.getByText('Bulevardi 9').click();
  await getButton(page, 'Send suggestion').click();

  await expect(getButton(page, 'Ekberg, view place')).toBeVisible();
});

test("returns to the chat's proposal form from a cancelled meetup", async ({ server, openApp }) => {
  const { match, proposer } = await createTestMeetup(server);
  const page = await openApp({ member: proposer, path: `/chat/${match.id}` });
  for (const name of ['View meetup', /^Cancel$/, 'Cancel meetup']) await getButton(page, name).click();

  await getButton(page, 'Plan another meetup').click();

  await expect(getButton(page, 'Send suggestion')).toBeVisible();
});

test('completes the meetup and credits each member once when both check in', async ({ server, openApp, setTime }) => {
  const { id, match, place, startsAt } = await createTestMeetup(server);
  await setTime(startsAt);
  const options = { path: `/meetup/${id}`, position: { lat: place.lat + 0.001, lng: place.lng } };
  const pages = await Promise.all(match.members.map((member) => openApp({ member, ...options })));

  for (const page of pages) {
    await getButton(page, 'Check in and earn 10 coins').click();
    await getButton(page, 'Done').click();
  }

  for (const page of pages) await expect(page.getByText('You met!')).toBeVisible();
  await restartApp(pages[0], '/wallet');
  await expect(pages[0].getByText('Checked in at Café Aalto')).toHaveCount(1);
  expect(await Promise.all(match.members.map((member) => getBalance(member.id)))).toEqual([30, 30]);
});

test('refuses a check-in from outside the radius', async ({ server, openApp, setTime }) => {
  const { id, proposer, place, startsAt } = await createTestMeetup(server);
  await setTime(startsAt);
  const position = { lat: place.lat + 0.002, lng: place.lng };
  const page = await openApp({ member: proposer, path: `/meetup/${id}`, position });

  await getButton(page, 'Check in and earn 10 coins').click();

  await expect(page.getByText('Get within 150 m')).toBeVisible();
});

test("removes the other member's reminder when a meetup is cancelled", async ({ server, openApp }) => {
  const { id, proposer, recipient } = await createTestMeetup(server);
  const proposerPage = await openApp({ member: proposer, path: `/meetup/${id}` });
  const recipientPage = await openApp({ member: recipient, path: '/notifications' });
  await expect.poll(() => getReminders(recipientPage)).toHaveLength(1);

  await getButton(proposerPage, 'Cancel').click();
  await getButton(proposerPage, 'Cancel meetup').click();

  await expect.poll(() => getReminders(recipientPage)).toEqual([]);
});

test('opens the meetup from a reminder on a cold start', async ({ server, openApp }) => {
  const { id, proposer } = await createTestMeetup(server);

  const page = await openApp({ member: proposer, openedReminderPath: `/meetup/${id}` });

  await expect(page.getByText('Starts in 2 hours')).toBeVisible();
});
