import { expect } from '@playwright/test';
import { createNotification } from '../../server/src/modules/notifications/notification.service.ts';
import type { Scene } from '../harness/scene.ts';

const getBanner: Scene['ready'] = (page) => page.getByRole('button', { name: 'Open notification' });

export const scenes: Scene[] = [
  {
    name: 'list',
    path: '/notifications',
    ready: (page) => page.getByText('would like to meet you').first(),
    loadsData: true,
    hasEmptyState: true,
  },
  {
    name: 'settings',
    path: '/settings/notifications',
    ready: (page) => page.getByRole('switch', { name: 'Likes' }),
    loadsData: true,
  },
  {
    name: 'reminders-off',
    path: '/settings/notifications',
    device: { reminderPermission: 'denied' },
    ready: (page) => page.getByText('Meetup reminders are off'),
  },
  {
    name: 'banner',
    path: '/interested',
    // A push that precedes the socket's connection is not delivered, so it is repeated until one arrives.
    steps: (page, { server, demo }) =>
      expect(async () => {
        const { sofia, jonas } = demo.members;
        const placeId = demo.places.cafeAalto.id;
        await createNotification(server.context, {
          kind: 'proposal_received',
          recipientIds: [sofia.id],
          actorId: jonas.id,
          placeId,
        });
        await expect(getBanner(page)).toBeVisible({ timeout: 1000 });
      }).toPass(),
    ready: getBanner,
  },
];
