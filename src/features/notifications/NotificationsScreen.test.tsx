import { screen } from '@testing-library/react-native';
import type { MemberNotification } from '@/api/generated';
import { mockApi } from '@test/api';
import { buildPage } from '@test/builders/page';
import { buildPlaceSummary } from '@test/builders/place';
import { renderScreen } from '@test/renderScreen';
import { buildTestNotification } from '../../../dev/fakes/FakePushGateway';
import { NotificationsScreen } from './NotificationsScreen';

function renderNotification(overrides: Partial<MemberNotification> = {}) {
  mockApi(
    'listNotifications',
    buildPage([
      buildTestNotification({ id: 'notification-1', place: buildPlaceSummary({ name: 'Café Aalto' }), ...overrides }),
    ]),
  );
  return renderScreen(NotificationsScreen);
}

it('shows the place and time of a cancelled meetup', async () => {
  await renderNotification({ kind: 'meetup_cancelled', startsAt: '2027-01-14T17:00:00Z' });

  expect(await screen.findByText('Tomorrow, 19:00 · Café Aalto')).toBeOnTheScreen();
});

it.each([
  [{ kind: 'like' }, ['Tabs', { screen: 'Interested' }]],
  [{ kind: 'match', threadId: 'thread-1' }, ['Chat', { threadId: 'thread-1' }]],
  [
    { kind: 'proposal_accepted', threadId: 'thread-1', meetupId: 'meetup-1' },
    ['MeetupDetail', { meetupId: 'meetup-1' }],
  ],
  [{ kind: 'event_updated', threadId: 'event-1', eventId: 'event-1' }, ['EventDetail', { eventId: 'event-1' }]],
])('opens the target of %j', async (overrides, expectedRoute) => {
  const { user, onNavigate } = await renderNotification({ ...overrides, isRead: true });

  await user.press(await screen.findByRole('button', { name: /Café Aalto/ }));

  expect(onNavigate).toHaveBeenCalledWith(...expectedRoute);
});

it('marks a pressed notification as read', async () => {
  const requests = mockApi('markNotificationsRead', undefined);
  const { user } = await renderNotification();

  await user.press(await screen.findByRole('button', { name: /Café Aalto/ }));

  expect(requests).toMatchObject([{ body: { ids: ['notification-1'] } }]);
});

it('marks every notification as read', async () => {
  mockApi('getBadgeCounts', { unreadMessageCount: 0, interestedCount: 0, unreadNotificationCount: 1 });
  const requests = mockApi('markNotificationsRead');
  const { user } = await renderNotification();

  await user.press(await screen.findByRole('button', { name: 'Mark all as read' }));

  expect(requests.map(({ body }) => body)).toEqual([{}]);
});

it('shows an empty state', async () => {
  mockApi('listNotifications', buildPage([]));
  await renderScreen(NotificationsScreen);

  expect(await screen.findByRole('heading', { name: 'Nothing new yet' })).toBeOnTheScreen();
});
