import { expect, type Page } from '@playwright/test';
import { createTestPlaces } from '../../server/test/factories/places.ts';
import type { Scene } from '../harness/scene.ts';

/** Open sea, away from the bundled places. */
const REMOTE_POSITION = { lat: 60.1, lng: 24.94 };

const pressButton = (page: Page, name: string | RegExp) => page.getByRole('button', { name }).first().click();
const searchFor = (page: Page, text: string) => page.getByRole('textbox', { name: 'Search places' }).fill(text);

async function expandSheet(page: Page) {
  // Before the sheet is laid out, a click would scroll its clipped container.
  await expect(page.getByText('See all')).toBeInViewport();
  await pressButton(page, 'See all');
}

const pressMapKey = (page: Page, key: string) => page.locator('.leaflet-container').press(key);

async function zoomOut(page: Page) {
  await page.getByText('going nearby').waitFor();
  await Promise.all([page.waitForResponse(/\/places\?/), pressMapKey(page, 'Minus')]);
}

async function zoomBeyondCity(page: Page) {
  await page.getByText('going nearby').waitFor();
  // Shift makes it three levels. The map ignores a key while it is still zooming.
  await expect(async () => {
    await pressMapKey(page, 'Shift+Minus');
    await expect(page.getByText('Find a city')).toBeVisible({ timeout: 1000 });
  }).toPass();
}

async function openPeople(page: Page) {
  await expandSheet(page);
  await page.getByRole('radio', { name: 'People' }).click();
}

export const scenes: Scene[] = [
  { name: 'map', ready: (page) => page.getByText('going nearby'), loadsData: true, hasEmptyState: true },
  { name: 'zoomed-out', steps: zoomOut, ready: (page) => page.getByText('going nearby') },
  { name: 'beyond-city', steps: zoomBeyondCity, ready: (page) => page.getByText('Find a city') },
  {
    name: 'category',
    steps: (page) => page.getByRole('checkbox', { name: 'Parks' }).click(),
    ready: (page) => page.getByRole('checkbox', { name: 'Parks', checked: true }),
  },
  {
    name: 'date-filter',
    steps: (page) => pressButton(page, /^Any day$/),
    ready: (page) => page.getByText('Which day?'),
  },
  {
    name: 'intent-filter',
    steps: (page) => pressButton(page, 'Friends or dating'),
    ready: (page) => page.getByText('What are you up for?'),
  },
  {
    name: 'places',
    steps: expandSheet,
    ready: (page) => page.getByText('Places in this area'),
    loadsData: true,
    hasEmptyState: true,
  },
  {
    name: 'people',
    steps: openPeople,
    ready: (page) => page.getByText(/ at .*\skm/),
    loadsData: /^\/partners/,
    hasEmptyState: true,
  },
  {
    name: 'location-denied',
    device: { locationAccess: 'denied' },
    steps: (page) => pressButton(page, 'Show my location'),
    ready: (page) => page.getByText('Location is off'),
  },
  {
    name: 'no-plans',
    device: { position: REMOTE_POSITION },
    setUp: async ({ server }) => void (await createTestPlaces(server, [{ ...REMOTE_POSITION, lng: 24.943 }])),
    steps: (page) => pressButton(page, 'Show my location'),
    ready: (page) => page.getByText('Get things started'),
  },
  {
    name: 'same-spot',
    device: { position: REMOTE_POSITION },
    async setUp({ server }) {
      const position = { ...REMOTE_POSITION, lng: 24.943 };
      await createTestPlaces(server, [position, { ...position, name: 'Rooftop Gym', category: 'gym' }]);
    },
    async steps(page) {
      await pressButton(page, 'Show my location');
      await page.getByText('Get things started').waitFor();
      await pressButton(page, '2 places, zoom in');
      await pressButton(page, '2 places, show list');
    },
    ready: (page) => page.getByText('Rooftop Gym'),
  },
  {
    name: 'search-recent',
    async steps(page) {
      await pressButton(page, 'Search places');
      await searchFor(page, 'Lisboa');
      await pressButton(page, 'Lisbon');
      await pressButton(page, 'Search places');
    },
    ready: (page) => page.getByText('Recent'),
  },
  {
    name: 'search-results',
    path: '/search',
    steps: (page) => searchFor(page, 'kais'),
    ready: (page) => page.getByRole('heading', { name: 'Places' }),
    loadsData: /^\/geocode/,
  },
  {
    name: 'search-no-results',
    path: '/search',
    steps: (page) => searchFor(page, 'qqqxxzz'),
    ready: (page) => page.getByText('Nothing by that name'),
  },
  {
    name: 'place-picker',
    path: '/new-event',
    steps: (page) => pressButton(page, /^Place: /),
    ready: (page) => page.getByRole('button', { name: /^\d+ places, / }),
  },
  {
    name: 'place-picker-selection',
    path: (demo) => `/new-event?placeId=${demo.places.cafeAalto.id}`,
    steps: (page) => pressButton(page, 'Place: Café Aalto'),
    ready: (page) => page.getByRole('button', { name: 'Choose this place' }),
  },
  { name: 'suggest-place', path: '/suggest-place', ready: (page) => page.getByText('Kind of place') },
  {
    name: 'suggestion-sent',
    path: '/suggest-place?name=Sompasauna',
    async steps(page) {
      await page.getByRole('radio', { name: 'Beach' }).click();
      await pressButton(page, 'Send suggestion');
    },
    ready: (page) => page.getByText('Thanks for the tip'),
  },
];
