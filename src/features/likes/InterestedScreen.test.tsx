import { screen } from '@testing-library/react-native';
import { createErrorResponse, mockApi } from '@test/api';
import { buildMatch, buildReceivedLike } from '@test/builders/like';
import { buildPage } from '@test/builders/page';
import { buildOwnAccount } from '@test/builders/profile';
import type { DeviceOptions } from '@test/device';
import { renderScreen } from '@test/renderScreen';
import { emitServerEvent } from '@test/socket';
import { InterestedScreen } from './InterestedScreen';
import { LikeSync } from './LikeSync';

const LIKE = buildReceivedLike();

function InterestedWithSync() {
  return (
    <>
      <InterestedScreen />
      <LikeSync />
    </>
  );
}

function mockLikes(likes = [LIKE]) {
  mockApi('listInterested', buildPage(likes));
  mockApi('getBadgeCounts', { interestedCount: likes.length, unreadMessageCount: 0, unreadNotificationCount: 0 });
}

function renderInterested(likes = [LIKE], device: DeviceOptions = {}) {
  mockLikes(likes);
  return renderScreen(InterestedWithSync, device);
}

it('counts the received likes', async () => {
  await renderInterested();

  expect(await screen.findByText('1 person liked you. Always free to see.')).toBeOnTheScreen();
});

it("opens a liker's card", async () => {
  const { user, onNavigate } = await renderInterested();

  await user.press(await screen.findByRole('button', { name: /Aino, 27/ }));

  expect(onNavigate).toHaveBeenCalledWith('Person', { profileId: 'profile-1' });
});

it('shows the match prompt after a like back', async () => {
  mockApi('createLike', { match: buildMatch() });
  const { user } = await renderInterested();

  await user.press(await screen.findByRole('button', { name: 'Like back: Aino' }));

  expect(await screen.findByRole('heading', { name: 'Same spot!' })).toBeOnTheScreen();
});

it('removes a passed member', async () => {
  mockApi('createLike', () => {
    mockLikes([]);
    return { match: null };
  });
  const { user } = await renderInterested();

  await user.press(await screen.findByRole('button', { name: 'Pass on Aino' }));

  expect(await screen.findByRole('heading', { name: 'No likes yet' })).toBeOnTheScreen();
});

it('reports a like back of a member who has become unavailable', async () => {
  mockApi('createLike', createErrorResponse('not_found'));
  const { user } = await renderInterested();

  await user.press(await screen.findByRole('button', { name: 'Like back: Aino' }));

  expect(await screen.findByText("Aino isn't available any more.")).toBeOnTheScreen();
});

it('lists a new like on like:new', async () => {
  await renderInterested([]);
  await screen.findByRole('heading', { name: 'No likes yet' });
  mockLikes();

  await emitServerEvent('like:new', { profileId: 'profile-1' });

  expect(await screen.findByText('Aino, 27')).toBeOnTheScreen();
});

it('refreshes the list without a prompt on match:new', async () => {
  await renderInterested();
  await screen.findByText('Aino, 27');
  mockLikes([]);

  await emitServerEvent('match:new', buildMatch());

  expect(await screen.findByRole('heading', { name: 'No likes yet' })).toBeOnTheScreen();
  expect(screen.queryByRole('heading', { name: 'Same spot!' })).toBeNull();
});

it('opens the map from the empty state', async () => {
  const { user, onNavigate } = await renderInterested([]);

  await user.press(await screen.findByRole('button', { name: 'Explore the map' }));

  expect(onNavigate).toHaveBeenCalledWith('Tabs', { screen: 'Map' });
});

it('lets a hidden member become visible from the empty state', async () => {
  const requests = mockApi('updateProfile', buildOwnAccount());
  const { user } = await renderInterested([], { profile: { visible: false } });

  await user.press(await screen.findByRole('button', { name: 'Show me on Going lists' }));
  await screen.findByRole('heading', { name: 'No likes yet' });

  expect(requests.map(({ body }) => body)).toEqual([{ visible: true }]);
});
