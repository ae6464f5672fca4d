import type { Page } from '@playwright/test';
import { createTestCity } from '../server/test/factories/cities.ts';
import { createTestPlace, createTestPlaces } from '../server/test/factories/places.ts';
import { createTestPlan } from '../server/test/factories/plans.ts';
import { createTestProfile } from '../server/test/factories/profiles.ts';
import { restartApp, setOffline } from './harness/device.ts';
import { expect, test } from './harness/fixtures.ts';

const PARK = { name: 'Kaisaniemi Park', category: 'park', lat: 60.172, lng: 24.937 } as const;
const LISBON = { lat: 38.7167, lng: -9.1333, timeZone: 'Europe/Lisbon' };

const getButton = (page: Page, name: string) => page.getByRole('button', { name });

async function searchFor(page: Page, text: string) {
  await getButton(page, 'Search places or cities').click();
  await page.getByRole('textbox', { name: 'Search places or cities' }).fill(text);
}

test("a marker's count equals the Going list under the date and intent filters", async ({ server, openApp }) => {
  const place = await createTestPlace(server);
  const friend = await createTestProfile(server, { firstName: 'Aino', intent: 'friends' });
  const dater = await createTestProfile(server, { firstName: 'Zara', intent: 'dating' });
  const laterFriend = await createTestProfile(server, { firstName: 'Mateo', intent: 'friends' });
  await createTestPlan(server, { place, member: friend });
  await createTestPlan(server, { place, member: dater });
  await createTestPlan(server, { place, member: laterFriend, date: '2027-01-18' });
  const page = await openApp({ member: await createTestProfile(server, { intent: 'both' }) });
  await expect(getButton(page, 'Café Aalto, Café, 3 going')).toBeVisible();

  await page.getByRole('button', { name: 'Any day', exact: true }).click();
  await page.getByRole('radio', { name: 'Tomorrow' }).click();
  await getButton(page, 'Friends or dating').click();
  await page.getByRole('radio', { name: 'Friends', exact: true }).click();
  await getButton(page, 'Café Aalto, Café, 1 going').click();

  await expect(page.getByText(/^(Aino|Zara|Mateo), /)).toHaveText([/^Aino/]);
});

test('a category hides the other places', async ({ server, openApp }) => {
  await createTestPlaces(server, [{}, PARK]);
  const page = await openApp({ member: await createTestProfile(server) });
  await expect(getButton(page, 'Café Aalto')).toBeVisible();

  await page.getByRole('checkbox', { name: 'Parks' }).click();

  await expect(getButton(page, 'Café Aalto')).toBeHidden();
  await expect(getButton(page, PARK.name)).toBeVisible();
});

test('the locate button does not cover a marker', async ({ server, openApp }) => {
  const position = { lat: 60.17, lng: 24.94 };
  await createTestPlace(server, { lat: 60.16665, lng: 24.94665 });
  const page = await openApp({ member: await createTestProfile(server), position });

  const marker = await getButton(page, 'Café Aalto').boundingBox();
  const button = await getButton(page, 'Show my location').boundingBox();

  expect(marker.y + marker.height / 2).toBeLessThan(button.y);
});

test('search opens a place despite a typo', async ({ server, openApp }) => {
  await createTestCity(server);
  const place = await createTestPlace(server, { name: 'Café Ekberg' });
  const page = await openApp({ member: await createTestProfile(server) });

  await searchFor(page, 'ekbreg');
  await getButton(page, 'Café Ekberg').click();

  await expect(page).toHaveURL(`/place/${place.id}`);
});

test('choosing a city shows who is going there', async ({ server, openApp }) => {
  await createTestCity(server, { ...LISBON, name: 'Lisbon', countryCode: 'PT', alternateNames: ['Lisboa'] });
  await createTestPlan(server, { place: await createTestPlace(server, { ...LISBON, name: 'A Brasileira' }) });
  const page = await openApp({ member: await createTestProfile(server) });

  await searchFor(page, 'Lisboa');
  await getButton(page, 'Portugal').click();

  await expect(getButton(page, 'A Brasileira, Café, 1 going')).toBeInViewport();
});

test('the map follows a change of home city', async ({ server, openApp }) => {
  await createTestCity(server, { ...LISBON, name: 'Lisbon', countryCode: 'PT' });
  await createTestPlace(server, { ...LISBON, name: 'A Brasileira' });
  const page = await openApp({ member: await createTestProfile(server) });
  await expect(page.getByText('No places here yet')).toBeVisible();

  await page.getByRole('tab', { name: 'Profile' }).click();
  await getButton(page, 'Home city').click();
  await getButton(page, 'Choose a city').click();
  await page.getByRole('textbox').fill('Lisbon');
  await getButton(page, 'Portugal').click();
  await getButton(page, 'Save').click();
  await page.getByRole('tab', { name: 'Map' }).click();

  await expect(getButton(page, 'A Brasileira, Café')).toBeInViewport();
});

test('dragging the handle expands the sheet', async ({ server, openApp }) => {
  await createTestPlan(server);
  const page = await openApp({ member: await createTestProfile(server) });
  const title = getButton(page, '1 person going nearby');
  await title.hover();
  const { x, y } = await title.boundingBox();

  await page.mouse.move(x, y - 10);
  await page.mouse.down();
  await page.mouse.move(x, y - 400, { steps: 20 });
  await page.mouse.up();

  await expect(page.getByText('Places in this area')).toBeInViewport();
});

test("Android's back button collapses the expanded sheet", async ({ server, openApp }) => {
  await createTestPlan(server);
  const page = await openApp({ member: await createTestProfile(server) });
  await getButton(page, '1 person going nearby').click();
  await expect(page.getByText('Places in this area')).toBeInViewport();

  await page.keyboard.press('Escape');

  await expect(page.getByRole('group', { name: 'Busiest places' })).toBeInViewport();
});

test('the People view finds partners by activity', async ({ server, openApp }) => {
  const place = await createTestPlace(server, PARK);
  const runner = await createTestProfile(server, { firstName: 'Aino' });
  const walker = await createTestProfile(server, { firstName: 'Mateo' });
  await createTestPlan(server, { place, member: runner, activityType: 'running' });
  await createTestPlan(server, { place, member: walker, activityType: 'walking' });
  const page = await openApp({ member: await createTestProfile(server) });
  const partnerNames = page.getByText(/^(Aino|Mateo), /);

  await getButton(page, '2 people going nearby').click();
  await page.getByRole('radio', { name: 'People' }).click();
  await expect(partnerNames).toHaveCount(2);
  await page.getByRole('radio', { name: 'Running' }).click();

  await expect(partnerNames).toHaveText([/^Aino/]);
});

test('the last markers show with a banner after a restart offline', async ({ server, openApp }) => {
  await createTestPlan(server);
  const page = await openApp({ member: await createTestProfile(server) });
  await expect(getButton(page, 'Café Aalto, Café, 1 going')).toBeVisible();
  // The query cache, which holds the account, is written at most once a second.
  await page.clock.runFor(1000);

  await setOffline(page, true);
  await restartApp(page);

  await expect(page.getByText("You're offline. Showing pins from 10:00")).toBeVisible();
  await expect(getButton(page, 'Café Aalto, Café, 1 going')).toBeInViewport();
});
