import type { Page } from '@playwright/test';
import type { DemoData } from '../../server/dev/demo/demoData.ts';
import { suspendProfile } from '../../server/src/modules/account/suspension.service.ts';
import { applyLongestTexts } from '../harness/longestTexts.ts';
import type { Scene } from '../harness/scene.ts';
import { addStaffCookie } from '../harness/staffCookie.ts';

const SMALL_VIEWPORT = { width: 360, height: 1400 };
const PAGE_DATA_PATTERN = /^\/admin\/api\/(?!session)/;

const clickButton = (name: string) => (page: Page) => page.getByRole('button', { name }).first().click();
const getText = (text: string) => (page: Page) => page.getByText(text);
const getReportPath = (key: keyof DemoData['reports']) => (demo: DemoData) => `/admin/reports/${demo.reports[key].id}`;
const getMemberPath = (demo: DemoData) => `/admin/members/${demo.members.tomas.id}`;
const getEventPath = (demo: DemoData) => `/admin/events/${demo.events.full.id}`;
const getPlacePath = (demo: DemoData) => `/admin/places/${demo.places.musiikkitalo.id}`;
const getVenuePath = (demo: DemoData) => `/admin/venues/${demo.places.cafeEkberg.id}`;

function defineDialogScene(name: string, path: Scene['path'], buttonName: string): Scene {
  return { name, path, steps: clickButton(buttonName), ready: (page) => page.getByRole('dialog') };
}

function defineSmallScene(name: string, path: Scene['path'], readyText: string): Scene {
  return {
    name,
    path,
    async setUp({ server }) {
      await applyLongestTexts(server.context.database);
      return { viewport: SMALL_VIEWPORT };
    },
    ready: getText(readyText),
  };
}

function signInAs(role: keyof DemoData['staff'], roleScenes: Scene[]): Scene[] {
  return roleScenes.map((scene) => ({
    ...scene,
    async setUp(context) {
      const options = await scene.setUp?.(context);
      return { ...options, beforeLoad: (page) => addStaffCookie(page, context.server, context.demo.staff[role]) };
    },
  }));
}

const signedOutScenes: Scene[] = [
  { name: 'sign-in', path: '/admin', ready: getText('Sign in to the console') },
  {
    name: 'code',
    path: '/admin',
    async steps(page, { demo }) {
      await page.getByLabel('Email').fill(demo.staff.moderator.email);
      await page.getByRole('button', { name: 'Send code' }).click();
      await page.getByRole('button', { name: 'Sign in' }).click();
    },
    ready: getText('Enter the six digits'),
  },
];

const moderatorScenes = signInAs('moderator', [
  { name: 'reports', path: '/admin', loadsData: PAGE_DATA_PATTERN, ready: getText('Threats or danger') },
  { name: 'reports-empty', path: '/admin/reports?filter=actioned', ready: getText('Nothing here yet') },
  { name: 'message-report', path: getReportPath('message'), loadsData: PAGE_DATA_PATTERN, ready: getText('Dismissed') },
  { name: 'event-report', path: getReportPath('event'), ready: getText('Event when reported') },
  defineSmallScene('small-report', getReportPath('message'), 'Reported message'),
  defineDialogScene('dismiss-report', getReportPath('profile'), 'Dismiss'),
  defineDialogScene('remove-message', getReportPath('message'), 'Remove message'),
  defineDialogScene('cancel-event', getReportPath('event'), 'Cancel event'),
  defineDialogScene('remove-photo', getMemberPath, 'Remove photo'),
  defineDialogScene('suspend-member', getMemberPath, 'Suspend account'),
  { name: 'members', path: '/admin/members', ready: getText('Show more') },
  {
    name: 'suspended-member',
    path: getMemberPath,
    setUp: ({ server, demo }) => suspendProfile(server.context, demo.members.tomas.id, 'You asked members for money.'),
    ready: getText('Restore account'),
  },
  { name: 'events', path: '/admin/events', ready: getText('Hosted by Freya') },
  { name: 'event', path: getEventPath, ready: getText('Threats or danger') },
  defineSmallScene('small-events', '/admin/events', 'Cold dip'),
  { name: 'suggestions', path: '/admin/suggestions', ready: getText('Railway Square') },
  defineDialogScene('approve-suggestion', '/admin/suggestions', 'Approve'),
  { name: 'places', path: '/admin/places', ready: getText('Tokoinranta') },
  { name: 'place-search', path: '/admin/places?q=cafe, Helsinki', ready: getText('closest matches') },
  { name: 'place', path: getPlacePath, ready: getText('Hosted by') },
  { name: 'staff', path: '/admin/staff', ready: getText('Venue partner') },
  {
    name: 'edit-staff',
    path: '/admin/staff',
    async steps(page) {
      await page.getByRole('button', { name: 'Edit partner' }).click();
      await page.getByPlaceholder('Search for a place to add').fill('cafe');
    },
    ready: (page) => page.getByRole('option'),
  },
  { name: 'audit-log', path: '/admin/audit-log', ready: getText('Dismissed a report') },
  { name: 'account-menu', path: '/admin/staff', steps: clickButton('Account'), ready: getText('Sign out') },
  {
    name: 'session-ended',
    path: '/admin/staff',
    async steps(page, { server }) {
      await page.getByText('Venue partner').waitFor();
      server.clock.advanceBy({ hours: 12 });
      await page.getByRole('link', { name: 'Members' }).click();
    },
    ready: getText('Your session has ended'),
  },
  { name: 'not-found', path: '/admin/missing', ready: getText("There's no page here") },
]);

const partnerScenes = signInAs('partner', [
  { name: 'venue', path: getVenuePath, loadsData: PAGE_DATA_PATTERN, ready: getText('This week') },
  defineSmallScene('small-venue', getVenuePath, 'This week'),
  defineDialogScene('edit-offer', getVenuePath, 'Edit'),
  defineDialogScene('end-offer', getVenuePath, 'End'),
]);

export const scenes = [...signedOutScenes, ...moderatorScenes, ...partnerScenes].map((scene): Scene => ({
  ...scene,
  member: null,
  isWebPage: true,
}));
