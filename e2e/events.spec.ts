import type { Page } from '@playwright/test';
import { createTestAttendee, createTestEvent } from '../server/test/factories/events.ts';
import { createTestPlace } from '../server/test/factories/places.ts';
import { createTestProfile } from '../server/test/factories/profiles.ts';
import { getReminders, pickPhotos, restartApp } from './harness/device.ts';
import { expect, test } from './harness/fixtures.ts';

async function cancelEvent(hostPage: Page) {
  await hostPage.getByRole('button', { name: 'Event options' }).click();
  await hostPage.getByRole('button', { name: 'Cancel event' }).click();
  await hostPage.getByRole('button', { name: 'Cancel and refund' }).click();
  await hostPage.getByText('This event was cancelled').waitFor();
}

test('an event with capacity 2 is full once one member has joined', async ({ server, openApp }) => {
  const place = await createTestPlace(server);
  const hostPage = await openApp({ member: await createTestProfile(server, { balance: 15 }), path: '/events' });
  await hostPage.getByRole('button', { name: 'Create event' }).click();
  await hostPage.getByLabel('Title').fill('Coffee for two');
  await hostPage.getByRole('button', { name: 'Choose a place' }).click();
  await hostPage
    .getByRole('dialog')
    .getByPlaceholder(/Search/)
    .fill('Aalto');
  await hostPage.getByRole('dialog').getByText(place.address).click();
  await hostPage.getByRole('button', { name: 'Decrease group size' }).click({ clickCount: 4 });
  await hostPage.getByRole('button', { name: 'Publish for 15 coins' }).click();
  await hostPage.getByRole('heading', { name: 'Your event is live' }).waitFor();

  async function openEventAsNewMember() {
    const page = await openApp({ member: await createTestProfile(server), path: '/events' });
    await page.getByRole('button', { name: 'Coffee for two' }).click();
    return page;
  }
  const attendeePage = await openEventAsNewMember();
  await attendeePage.getByRole('button', { name: 'Join for 5 coins' }).click();
  await attendeePage.getByRole('button', { name: 'Group chat' }).waitFor();
  const visitorPage = await openEventAsNewMember();

  await expect(visitorPage.getByText('This event is full')).toBeVisible();
  await expect(visitorPage.getByRole('button', { name: 'Join for 5 coins' })).toBeHidden();
});

test('cancelling refunds 5 to the attendee and 15 to the host', async ({ server, openApp }) => {
  const event = await createTestEvent(server);
  const attendeePage = await openApp({ member: await createTestAttendee(server, event), path: '/wallet' });
  const hostPage = await openApp({ member: event.host, path: `/event/${event.id}` });

  await cancelEvent(hostPage);
  await restartApp(hostPage, '/wallet');

  await expect(attendeePage.getByLabel(`Refund for ${event.title}, +5 coins`)).toBeVisible();
  await expect(hostPage.getByLabel(`Refund for ${event.title}, +15 coins`)).toBeVisible();
});

test("cancelling removes an attendee's reminders", async ({ server, openApp }) => {
  const event = await createTestEvent(server);
  const attendeePage = await openApp({ member: await createTestAttendee(server, event), path: '/events' });
  const hostPage = await openApp({ member: event.host, path: `/event/${event.id}` });
  await expect.poll(() => getReminders(attendeePage)).not.toEqual([]);

  await cancelEvent(hostPage);

  await expect.poll(() => getReminders(attendeePage)).toEqual([]);
});

test('a draft with a cover survives a refused publish and a restart', async ({ server, openApp }) => {
  const place = await createTestPlace(server);
  const member = await createTestProfile(server, { balance: 10 });
  const page = await openApp({ member, path: `/new-event?placeId=${place.id}` });
  await page.getByLabel('Title').fill('Sketching hour');
  await pickPhotos(page.getByRole('button', { name: 'Add a cover' }));
  await page.getByRole('button', { name: 'Publish for 15 coins' }).click();
  await page.getByText('Publishing costs 15 and you have 10').waitFor();

  await restartApp(page, '/new-event');

  await expect(page.getByLabel('Title')).toHaveValue('Sketching hour');
  await expect(page.getByRole('button', { name: 'Change cover' })).toBeVisible();
});
