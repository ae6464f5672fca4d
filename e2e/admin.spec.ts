import type { Page } from '@playwright/test';
import { PAGE_SIZE } from '../server/src/http/pagination.ts';
import { removeStaff } from '../server/src/modules/staff/staff.service.ts';
import { createTestEvent } from '../server/test/factories/events.ts';
import { createTestPlace, createTestPlaces } from '../server/test/factories/places.ts';
import { createTestAccount, createTestProfile } from '../server/test/factories/profiles.ts';
import { createTestReport } from '../server/test/factories/reports.ts';
import { createTestModerator, createTestPartner } from '../server/test/factories/staff.ts';
import { expect, test as base, type TestFixtures } from './harness/fixtures.ts';
import { addStaffCookie } from './harness/staffCookie.ts';

const test = base.extend<{ openConsole: (staff: { id: string }, path?: string) => Promise<Page> }>({
  async openConsole({ openPage, server }, provide) {
    await provide(async (staff, path = '') => {
      const page = await openPage();
      await addStaffCookie(page, server, staff);
      await page.goto(`/admin${path}`);
      return page;
    });
  },
});

function clickButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name }).click();
}

async function submitDialog(page: Page, name: string): Promise<void> {
  await page.getByRole('dialog').getByRole('button', { name }).click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

async function signIn(page: Page, email: string, readEmailedCode: TestFixtures['readEmailedCode']): Promise<void> {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await clickButton(page, 'Send code');
  await page.getByLabel('Code').fill(await readEmailedCode(email));
  await clickButton(page, 'Sign in');
}

test('opens the linked page after signing in with an emailed code', async ({ server, openPage, readEmailedCode }) => {
  const { email } = await createTestModerator(server);
  const page = await openPage();
  await page.goto('/admin/audit-log');

  await signIn(page, email, readEmailedCode);

  await expect(page.getByRole('heading', { name: 'Audit log' })).toBeVisible();
});

test('answers an unknown API path with 404 instead of the web app', async ({ server, request }) => {
  const response = await request.get(`${server.url}/admin/api/missing`);

  expect(response.status()).toBe(404);
});

test('returns to the sign-in page after signing out', async ({ server, openConsole }) => {
  const page = await openConsole(await createTestModerator(server));

  await clickButton(page, 'Account');
  await page.getByRole('menuitem', { name: 'Sign out' }).click();

  await expect(page.getByRole('heading', { name: 'Sign in to the console' })).toBeVisible();
});

test('signs out of a session that has already expired', async ({ server, openConsole }) => {
  const page = await openConsole(await createTestModerator(server));
  await page.getByText('All caught up').waitFor();
  await clickButton(page, 'Account');
  server.clock.advanceBy({ hours: 12 });

  await page.getByRole('menuitem', { name: 'Sign out' }).click();

  await expect(page.getByLabel('Email')).toBeEmpty();
});

test('returns to the sign-in page once access is removed', async ({ server, openConsole }) => {
  const [moderator, colleague] = [await createTestModerator(server), await createTestModerator(server)];
  const page = await openConsole(moderator);
  await page.getByText('All caught up').waitFor();

  await removeStaff(server.context, colleague.id, moderator.id);
  await page.getByRole('link', { name: 'Members' }).click();

  await expect(page.getByRole('heading', { name: 'Sign in to the console' })).toBeVisible();
});

test("shows a partner's new offer in the app", async ({ server, openConsole, openApp }) => {
  const partner = await createTestPartner(server);
  const page = await openConsole(partner);

  await clickButton(page, 'New offer');
  await page.getByLabel('Title').fill('Free refill');
  await page.getByLabel('Details').fill('With any bun');
  await submitDialog(page, 'Publish offer');

  const appPage = await openApp({ member: await createTestProfile(server), path: `/place/${partner.placeId}` });
  await expect(appPage.getByText('Free refill').last()).toBeVisible();
  await expect(appPage.getByText('With any bun · Until 27 Jan')).toBeVisible();
});

test('shows a reported member the reason for their suspension', async ({ server, openConsole, openApp }) => {
  const member = await createTestProfile(server, { firstName: 'Mateo' });
  await createTestReport(server, { targetId: member.id });
  const page = await openConsole(await createTestModerator(server));

  await page.getByRole('link', { name: 'Harassment or hate' }).click();
  await clickButton(page, 'Suspend account');
  await page.getByLabel('Reason').fill('You insulted another member.');
  await submitDialog(page, 'Suspend account');

  const appPage = await openApp({ member: await createTestAccount(server, member.email) });
  await expect(appPage.getByText('Your account is suspended')).toBeVisible();
  await expect(appPage.getByText('You insulted another member.')).toBeVisible();
});

test("cancels an unreported event from its host's page", async ({ server, openConsole }) => {
  const { host, title } = await createTestEvent(server);
  const page = await openConsole(await createTestModerator(server), `/members/${host.id}`);

  await page.getByRole('link', { name: title }).click();
  await clickButton(page, 'Cancel event');
  await submitDialog(page, 'Cancel event');

  await expect(page.getByText('Cancelled', { exact: true })).toBeVisible();
});

test("lists an event in its place's time zone", async ({ server, openConsole }) => {
  const place = await createTestPlace(server, { timeZone: 'Asia/Tokyo' });
  await createTestEvent(server, { placeId: place.id, startsAt: '2027-01-20T19:00:00+09:00' });

  const page = await openConsole(await createTestModerator(server), '/events');

  await expect(page.getByRole('main')).toContainText('20 Jan 2027, 19:00');
});

test('renders markup in a name, bio, title and report as text', async ({ server, openConsole }) => {
  const texts = {
    firstName: '<mark>Mateo</mark>',
    bio: '<mark>bio</mark> &amp;',
    title: '<mark>title</mark>',
    details: '<img src="" onerror="throw 1">',
  };
  const host = await createTestProfile(server, { firstName: texts.firstName, bio: texts.bio });
  const event = await createTestEvent(server, { host, title: texts.title });
  const report = await createTestReport(server, { targetType: 'event', targetId: event.id, details: texts.details });

  const page = await openConsole(await createTestModerator(server), `/reports/${report.id}`);

  for (const text of Object.values(texts)) await expect(page.getByRole('main')).toContainText(text);
  await expect(page.locator('mark, [onerror]')).toHaveCount(0);
});

test('assigns a searched place to a new partner', async ({ server, openConsole }) => {
  await createTestPlace(server, { name: 'Kappeli' });
  const page = await openConsole(await createTestModerator(server), '/staff');

  await clickButton(page, 'Add staff');
  await page.getByLabel('Email').fill('owner@example.com');
  await page.getByPlaceholder('Search for a place to add').fill('kapp');
  await page.getByRole('option', { name: 'Kappeli' }).click();
  await submitDialog(page, 'Give access');

  await expect(page.getByRole('listitem').filter({ hasText: 'owner@example.com' })).toContainText('Kappeli');
});

test('opens a place after adding it', async ({ server, openConsole }) => {
  const page = await openConsole(await createTestModerator(server), '/places');

  await clickButton(page, 'Add place');
  await page.getByLabel('Name').fill('Nyhavn steps');
  await page.getByLabel('Latitude and longitude').fill('55.6798, 12.5903');
  await submitDialog(page, 'Add place');

  await expect(page.getByRole('region', { name: 'Meeting point' })).toContainText('55.6798, 12.5903');
});

test('appends the next page of a list', async ({ server, openConsole }) => {
  await createTestPlaces(server, Array(PAGE_SIZE + 1).fill({ status: 'hidden' }));
  const page = await openConsole(await createTestModerator(server), '/places?filter=hidden');

  await clickButton(page, 'Show more');

  await expect(page.getByRole('listitem')).toHaveCount(PAGE_SIZE + 1);
});

test('restores a member search after going back', async ({ server, openConsole }) => {
  await createTestProfile(server, { firstName: 'Mateo' });
  const page = await openConsole(await createTestModerator(server), '/members');
  await page.getByRole('searchbox').fill('mat');
  await page.waitForURL(/q=mat/);
  await page.getByRole('link', { name: 'Mateo' }).click();
  await page.getByRole('heading', { name: 'Mateo, 28' }).waitFor();

  await page.goBack();

  await expect(page.getByRole('searchbox')).toHaveValue('mat');
});

test.describe('offer form', () => {
  let page: Page;

  test.beforeEach(async ({ server, openConsole }) => {
    page = await openConsole(await createTestPartner(server));
    await clickButton(page, 'New offer');
    await page.getByLabel('Title').fill('Free refill');
  });

  test('shows an error beside a last day in the past', async () => {
    await page.getByLabel('Last day').fill('2027-01-12');

    await clickButton(page, 'Publish offer');

    await expect(page.getByLabel('Last day')).toHaveAccessibleDescription('Choose today or a later day.');
  });

  test('keeps its input after a failed request', async () => {
    await page.context().setOffline(true);

    await clickButton(page, 'Publish offer');

    await expect(page.getByRole('alert')).toContainText("We couldn't reach Samespot");
    await expect(page.getByLabel('Title')).toHaveValue('Free refill');
  });

  test('asks before discarding its input', async () => {
    await page.keyboard.press('Escape');

    await expect(page.getByRole('alert')).toHaveText('Discard your changes?');
  });
});

test.describe('a suspension reason that is not yet saved', () => {
  const REASON = 'You asked members for money.';
  let page: Page;
  let email: string;

  test.beforeEach(async ({ server, openConsole }) => {
    const moderator = await createTestModerator(server);
    await createTestProfile(server, { firstName: 'Mateo' });
    email = moderator.email;
    page = await openConsole(moderator, '/members');
    await page.getByRole('link', { name: 'Mateo' }).click();
    await clickButton(page, 'Suspend account');
    await page.getByLabel('Reason').fill(REASON);
  });

  test('is kept when going back is declined', async () => {
    await page.evaluate('history.back()');

    await clickButton(page, 'Keep editing');

    await expect(page.getByLabel('Reason')).toHaveValue(REASON);
  });

  test('lets the browser go back once it is discarded', async () => {
    await page.evaluate('history.back()');

    await clickButton(page, 'Discard');

    await expect(page.getByRole('heading', { name: 'Members' })).toBeVisible();
  });

  test('makes the browser ask before the tab closes', async () => {
    const [dialog] = await Promise.all([page.waitForEvent('dialog'), page.close({ runBeforeUnload: true })]);

    expect(dialog.type()).toBe('beforeunload');
  });

  test.describe('when the session expires', () => {
    test.beforeEach(async ({ server }) => {
      await page.getByText('No upcoming events').waitFor();
      await page.getByText('No reports').waitFor();
      server.clock.advanceBy({ hours: 12 });
      await page.getByRole('dialog').getByRole('button', { name: 'Suspend account' }).click();
      await page.getByText('Your session has ended').waitFor();
    });

    test('is hidden with its page', async () => {
      await expect(page.getByText('Mateo').filter({ visible: true })).toHaveCount(0);
    });

    test('can be saved after signing in an hour later', async ({ readEmailedCode }) => {
      await page.clock.fastForward('01:00:00');
      await signIn(page, email, readEmailedCode);

      await submitDialog(page, 'Suspend account');

      await expect(page.getByRole('main')).toContainText(REASON);
    });

    test('is dropped when someone else signs in', async ({ server, readEmailedCode }) => {
      await signIn(page, (await createTestModerator(server)).email, readEmailedCode);
      await page.getByRole('heading', { name: 'Mateo, 28' }).waitFor();

      await expect(page.getByLabel('Reason')).toHaveCount(0);
    });
  });
});
