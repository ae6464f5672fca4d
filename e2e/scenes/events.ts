import type { Page } from '@playwright/test';
import type { DemoData } from '../../server/dev/demo/demoData.ts';
import { removeAttendee } from '../../server/src/modules/events/attendance.service.ts';
import { createTestAttendee, createTestEvent } from '../../server/test/factories/events.ts';
import { createTestProfile } from '../../server/test/factories/profiles.ts';
import { pickPhotos, restartApp } from '../harness/device.ts';
import type { Scene } from '../harness/scene.ts';

function buildEventPath(key: keyof DemoData['events'], suffix = '') {
  return (demo: DemoData) => `/event/${demo.events[key].id}${suffix}`;
}

function pressControls(role: 'button' | 'radio', ...names: string[]) {
  return async (page: Page) => {
    for (const name of names) await page.getByRole(role, { name, exact: true }).click();
  };
}

const findText = (text: string | RegExp) => (page: Page) => page.getByText(text);

export const scenes: Scene[] = [
  { name: 'nearby', path: '/events', loadsData: true, hasEmptyState: true, ready: findText('invited you') },
  {
    name: 'joined',
    path: '/events',
    hasEmptyState: true,
    steps: pressControls('radio', 'Joined'),
    ready: findText("You're going"),
  },
  {
    name: 'past',
    path: '/events',
    steps: pressControls('radio', 'Joined', 'Past and cancelled'),
    ready: findText(/^(Ended|Cancelled)$/),
  },
  {
    name: 'hosting',
    path: '/events',
    hasEmptyState: true,
    steps: pressControls('radio', 'Hosting'),
    ready: findText("You're hosting"),
  },
  { name: 'detail-visitor', path: buildEventPath('open'), loadsData: true, ready: findText('Join for') },
  { name: 'detail-invited', path: buildEventPath('invited'), ready: findText('Decline') },
  { name: 'detail-joined', path: buildEventPath('joined'), ready: findText("You're going") },
  { name: 'detail-host', path: buildEventPath('hosted'), ready: findText("You're hosting") },
  { name: 'detail-full', path: buildEventPath('full'), ready: findText('Join waitlist') },
  { name: 'detail-waitlisted', path: buildEventPath('waitlisted'), ready: findText("You're on the waitlist") },
  { name: 'detail-finished', path: buildEventPath('past'), ready: findText('This event has ended') },
  { name: 'detail-cancelled', member: 'arjun', path: buildEventPath('cancelled'), ready: findText('Host again') },
  {
    name: 'detail-started',
    async setUp({ server }) {
      const event = await createTestEvent(server);
      const member = await createTestAttendee(server, event);
      server.clock.setTime(event.startsAt);
      return { member, path: `/event/${event.id}` };
    },
    ready: findText('Happening now'),
  },
  {
    name: 'detail-removed',
    async setUp({ server }) {
      const event = await createTestEvent(server);
      const member = await createTestAttendee(server, event);
      await removeAttendee(server.context, event.host.id, event.id, member.id);
      return { member, path: `/event/${event.id}` };
    },
    ready: findText('The host removed you'),
  },
  { name: 'detail-unavailable', member: 'venla', path: buildEventPath('open'), ready: findText('Open wallet') },
  {
    name: 'insufficient-coins',
    path: buildEventPath('open'),
    setUp: async ({ server }) => ({ member: await createTestProfile(server, { balance: 0 }) }),
    steps: pressControls('button', 'Join for 5 coins'),
    ready: findText('Add three photos'),
  },
  {
    name: 'menu',
    path: buildEventPath('hosted'),
    steps: pressControls('button', 'Event options'),
    ready: findText('Cancel event'),
  },
  {
    name: 'cancel-dialog',
    path: buildEventPath('hosted'),
    steps: pressControls('button', 'Event options', 'Cancel event'),
    ready: findText('Cancel this event?'),
  },
  {
    name: 'leave-dialog',
    path: buildEventPath('joined'),
    steps: pressControls('button', 'Event options', 'Leave event'),
    ready: findText('Leave this event?'),
  },
  {
    name: 'invite',
    path: buildEventPath('hosted'),
    steps: pressControls('button', 'Invite'),
    ready: findText('Share a link'),
  },
  { name: 'attendees', path: buildEventPath('hosted', '/attendees'), loadsData: true, ready: findText('Remove') },
  {
    name: 'remove-dialog',
    path: buildEventPath('hosted', '/attendees'),
    steps: (page) => page.getByRole('button', { name: 'Remove' }).first().click(),
    ready: findText('Remove and refund'),
  },
  {
    name: 'create',
    path: (demo) => `/new-event?placeId=${demo.places.cafeAalto.id}`,
    loadsData: true,
    ready: findText('Group size'),
  },
  {
    name: 'create-invalid',
    path: '/new-event',
    steps: pressControls('button', 'Publish for 15 coins'),
    ready: findText('Choose where to meet'),
  },
  {
    name: 'draft-dialog',
    path: '/new-event',
    steps: pressControls('button', 'Increase group size', 'Close'),
    ready: findText('Save your draft?'),
  },
  {
    name: 'restart-dialog',
    path: '/new-event',
    async steps(page) {
      await page.getByLabel('Title').fill('Portrait sketching');
      await restartApp(page, '/new-event');
      await page.getByRole('button', { name: 'Start over' }).click();
    },
    ready: findText('Discard this draft?'),
  },
  {
    name: 'published',
    path: (demo) => `/new-event?placeId=${demo.places.cafeAalto.id}`,
    async steps(page) {
      await page.getByLabel('Title').fill('Portrait sketching');
      await pickPhotos(page.getByRole('button', { name: 'Add a cover' }));
      await page.getByRole('button', { name: 'Publish for 15 coins' }).click();
    },
    ready: findText('Your event is live'),
    hasEmptyState: true,
  },
  { name: 'edit', path: buildEventPath('hosted', '/edit'), loadsData: true, ready: findText('Save changes') },
];
