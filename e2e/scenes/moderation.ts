import type { Page } from '@playwright/test';
import { createBlock } from '../../server/src/modules/blocks/block.service.ts';
import type { Scene, SceneContext } from '../harness/scene.ts';

const BLOCKED_PATH = '/settings/blocked';
const ENDED_MATCHES_PATH = '/settings/ended-matches';

const clickButton = (page: Page, name: string | RegExp) => page.getByRole('button', { name }).first().click();
const openReport = (page: Page) => clickButton(page, 'Report Match');

async function chooseMenuItem(page: Page, name: RegExp) {
  await clickButton(page, 'More options');
  await clickButton(page, name);
}

async function blockMembers({ server, demo: { members, matches } }: SceneContext) {
  await createBlock(server.context, members.sofia.id, { targetType: 'match', targetId: matches.viktor.id });
  for (const { id } of [members.oskar, members.mateo]) {
    await createBlock(server.context, members.sofia.id, { targetType: 'profile', targetId: id });
  }
}

async function chooseReportReason(page: Page) {
  await openReport(page);
  await clickButton(page, 'Spam or a scam');
}

export const scenes: Scene[] = [
  {
    name: 'safety-menu',
    path: (demo) => `/chat/${demo.matches.aino.id}`,
    steps: (page) => clickButton(page, 'More options'),
    ready: (page) => page.getByText('Unmatch'),
  },
  {
    name: 'unmatch',
    path: (demo) => `/chat/${demo.matches.aino.id}`,
    steps: (page) => chooseMenuItem(page, /^Unmatch/),
    ready: (page) => page.getByRole('dialog', { name: 'Unmatch Aino' }),
  },
  {
    name: 'block',
    path: (demo) => `/chat/${demo.matches.aino.id}`,
    steps: (page) => chooseMenuItem(page, /^Block/),
    ready: (page) => page.getByText('Block and leave'),
  },
  {
    name: 'blocked-people',
    path: BLOCKED_PATH,
    setUp: blockMembers,
    ready: (page) => page.getByText('Mateo'),
    loadsData: true,
    hasEmptyState: true,
  },
  {
    name: 'unblock',
    path: BLOCKED_PATH,
    setUp: blockMembers,
    steps: (page) => clickButton(page, 'Unblock Mateo'),
    ready: (page) => page.getByRole('dialog'),
  },
  {
    name: 'ended-matches',
    path: ENDED_MATCHES_PATH,
    ready: (page) => page.getByText('Match at'),
    loadsData: true,
    hasEmptyState: true,
  },
  { name: 'report', path: ENDED_MATCHES_PATH, steps: openReport, ready: (page) => page.getByText("What's wrong?") },
  {
    name: 'report-details',
    path: ENDED_MATCHES_PATH,
    steps: chooseReportReason,
    ready: (page) => page.getByRole('textbox', { name: 'What happened?' }),
  },
  {
    name: 'report-sent',
    path: ENDED_MATCHES_PATH,
    async steps(page) {
      await chooseReportReason(page);
      await clickButton(page, 'Send report');
    },
    ready: (page) => page.getByText('Thanks for telling us'),
  },
];
