import { screen } from '@testing-library/react-native';
import { Text } from '@/components/Text';
import { mockApi } from '@test/api';
import { setAppState } from '@test/appState';
import { openSockets } from '@test/fakes/socketClient';
import { renderScreen } from '@test/renderScreen';
import { useBadgeCounts } from './badgeCountsQuery';

function UnreadCountScreen() {
  return <Text>{`${useBadgeCounts().unreadMessageCount} unread`}</Text>;
}

function mockUnreadCount(unreadMessageCount: number) {
  mockApi('getBadgeCounts', { unreadMessageCount, interestedCount: 0, unreadNotificationCount: 0 });
}

it.each([
  { state: 'background', expectedCount: 0 },
  { state: 'inactive', expectedCount: 1 },
] as const)('has $expectedCount open sockets in the $state state', async ({ state, expectedCount }) => {
  await renderScreen(UnreadCountScreen);

  await setAppState(state);

  expect(openSockets.size).toBe(expectedCount);
});

it('closes the socket when the phone goes offline', async () => {
  const { setOnline } = await renderScreen(UnreadCountScreen);

  await setOnline(false);

  expect(openSockets.size).toBe(0);
});

it('refetches data that is not yet stale when the app resumes', async () => {
  mockUnreadCount(1);
  await renderScreen(UnreadCountScreen);
  await screen.findByText('1 unread');
  await setAppState('background');
  mockUnreadCount(2);

  await setAppState('active');

  expect(await screen.findByText('2 unread')).toBeVisible();
});
