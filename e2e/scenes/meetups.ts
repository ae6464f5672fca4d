import type { Page } from '@playwright/test';
import type { DemoData } from '../../server/dev/demo/demoData.ts';
import { setPosition } from '../harness/device.ts';
import type { Scene } from '../harness/scene.ts';

const getOpenMeetupPath = (demo: DemoData) => `/meetup/${demo.meetups.open.id}`;
const getUpcomingMeetupPath = (demo: DemoData) => `/meetup/${demo.meetups.upcoming.id}`;
const getCheckinButton = (page: Page) => page.getByRole('button', { name: 'Check in and earn' });
const pressCancel = (page: Page) => page.getByRole('button', { name: 'Cancel', exact: true }).click();

export const scenes: Scene[] = [
  {
    name: 'open',
    path: getOpenMeetupPath,
    async setUp({ demo }) {
      const { lat, lng } = demo.places.cafeAalto;
      return { position: { lat: lat - 0.0006, lng: lng + 0.0012 } };
    },
    ready: (page) => page.getByLabel('You are here'),
    loadsData: true,
  },
  { name: 'upcoming', path: getUpcomingMeetupPath, ready: getCheckinButton },
  {
    name: 'event',
    path: (demo) => `/event/${demo.events.joined.id}`,
    steps: (page) => page.getByRole('button', { name: 'Check in', exact: true }).click(),
    ready: getCheckinButton,
  },
  {
    name: 'checkin-reward',
    path: getOpenMeetupPath,
    async steps(page, { demo }) {
      await setPosition(page, demo.places.cafeAalto);
      await getCheckinButton(page).click();
    },
    ready: (page) => page.getByText('You made it!'),
  },
  {
    name: 'checkin-refusal',
    path: getOpenMeetupPath,
    device: { locationAccess: 'denied' },
    steps: (page) => getCheckinButton(page).click(),
    ready: (page) => page.getByText('Not checked in yet'),
  },
  {
    name: 'calendar-refusal',
    path: getUpcomingMeetupPath,
    device: { calendarPermission: 'denied' },
    steps: (page) => page.getByRole('button', { name: 'Calendar' }).click(),
    ready: (page) => page.getByText('Calendar access is off'),
  },
  {
    name: 'cancel-dialog',
    path: getUpcomingMeetupPath,
    steps: pressCancel,
    ready: (page) => page.getByText('Cancel this meetup?'),
  },
  {
    name: 'cancelled',
    path: getUpcomingMeetupPath,
    async steps(page) {
      await pressCancel(page);
      await page.getByRole('button', { name: 'Cancel meetup' }).click();
    },
    ready: (page) => page.getByText('This meetup was cancelled'),
  },
  {
    name: 'completed',
    path: (demo) => `/meetup/${demo.meetups.completed.id}`,
    ready: (page) => page.getByText('You met!'),
  },
  {
    name: 'missed',
    path: (demo) => `/meetup/${demo.meetups.missed.id}`,
    ready: (page) => page.getByText('Missed', { exact: true }),
  },
];
