import { screen, waitFor } from '@testing-library/react-native';
import type { ProfileCard } from '@/api/generated';
import { RemotePhoto } from '@/components/RemotePhoto';
import { createErrorResponse, createPendingResponse, mockApi } from '@test/api';
import { buildProfileCard, buildSharedPlan } from '@test/builders/like';
import { TOMORROW } from '@test/builders/plan';
import { buildPhoto } from '@test/builders/profile';
import type { DeviceOptions } from '@test/device';
import { renderScreen } from '@test/renderScreen';
import { PersonScreen } from './PersonScreen';

const PARAMS = { profileId: 'profile-1', placeId: 'place-1' };

const getButton = (name: string | RegExp) => screen.getByRole('button', { name });

async function renderPerson(card: Partial<ProfileCard> = {}, device: DeviceOptions = {}) {
  mockApi('getProfileCard', buildProfileCard(card));
  const view = await renderScreen(PersonScreen, { params: PARAMS, ...device });
  await screen.findByRole('heading', { name: 'Aino, 27' });
  return view;
}

describe('card', () => {
  it.each([
    ['Next photo', 'Aino, photo 2 of 3'],
    ['Previous photo', 'Aino, photo 3 of 3'],
  ])('pages with "%s"', async (buttonName, expectedLabel) => {
    const { user } = await renderPerson({ photos: ['first', 'second', 'third'].map((key) => buildPhoto(key)) });

    await user.press(getButton(buttonName));

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  it('loads one photo ahead', async () => {
    const photos = ['first', 'second', 'third'].map((key) => buildPhoto(key));

    await renderPerson({ photos });

    expect(screen.UNSAFE_getAllByType(RemotePhoto)).toHaveLength(2);
  });

  it('has no paging buttons for one photo', async () => {
    await renderPerson();

    expect(screen.queryByRole('button', { name: 'Next photo' })).toBeNull();
  });

  it('counts the common interests', async () => {
    await renderPerson({ interests: ['coffee', 'running', 'live_music'], commonInterests: ['coffee', 'running'] });

    expect(screen.getByText('2 in common')).toBeOnTheScreen();
  });

  it('opens a shared place', async () => {
    const { user, onNavigate } = await renderPerson({ sharedPlans: [buildSharedPlan()] });

    await user.press(getButton(/Café Regatta/));

    expect(onNavigate).toHaveBeenCalledWith('PlaceDetail', { placeId: 'place-1', date: TOMORROW });
  });

  it("notes a shared place whose day differs from the viewer's", async () => {
    await renderPerson({ sharedPlans: [buildSharedPlan({ isSameDay: false })] });

    expect(screen.getByText(/you go another day/)).toBeOnTheScreen();
  });

  it('shows a friends-only viewer no other intent', async () => {
    await renderPerson({ intent: 'both' }, { profile: { intent: 'friends' } });

    expect(screen.getByText('Friends')).toBeOnTheScreen();
    expect(screen.queryByText('Open to both')).toBeNull();
  });

  it('opens Report from the safety menu', async () => {
    const { user, onNavigate } = await renderPerson();

    await user.press(getButton('Safety options'));
    await user.press(getButton(/^Report/));

    expect(onNavigate).toHaveBeenCalledWith('Report', expect.objectContaining({ targetId: 'profile-1' }));
  });

  it('reports an unavailable profile', async () => {
    mockApi('getProfileCard', createErrorResponse('not_found'));

    await renderScreen(PersonScreen, { params: PARAMS });

    expect(await screen.findByRole('heading', { name: 'Not available' })).toBeOnTheScreen();
  });
});

describe('actions', () => {
  it('likes at once when one intent is allowed', async () => {
    const requests = mockApi('createLike', { match: null });
    const { user } = await renderPerson();

    await user.press(getButton('Like as a friend'));
    await screen.findByText('Like sent');

    expect(requests.map(({ body }) => body)).toEqual([{ kind: 'like', intent: 'friends', ...PARAMS }]);
  });

  it('asks for the intent when two are allowed', async () => {
    const requests = mockApi('createLike', { match: null });
    const { user } = await renderPerson({ allowedLikeIntents: ['friends', 'dating'] });

    await user.press(getButton('Like'));
    await user.press(getButton(/Like as a date/));
    await screen.findByText('Like sent');

    expect(requests.map(({ body }) => body)).toEqual([{ kind: 'like', intent: 'dating', ...PARAMS }]);
  });

  it('shows the liked state after a like', async () => {
    mockApi('createLike', { match: null });
    const { user } = await renderPerson();
    mockApi(
      'getProfileCard',
      buildProfileCard({ ownLike: { kind: 'like', intent: 'friends' }, allowedActions: ['pass'] }),
    );

    await user.press(getButton('Like as a friend'));

    expect(await screen.findByText(/You liked Aino as a friend/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Like/ })).toBeNull();
  });

  it('ignores Pass while a like is being sent', async () => {
    const requests = mockApi('createLike', createPendingResponse);
    const { user } = await renderPerson();
    await user.press(getButton('Like as a friend'));

    await user.press(getButton('Pass'));

    expect(requests).toMatchObject([{ body: { kind: 'like' } }]);
  });

  it('leaves the screen after a pass', async () => {
    const requests = mockApi('createLike', { match: null });
    const { user, hasGoneBack } = await renderPerson();

    await user.press(getButton('Pass'));

    await waitFor(() => expect(hasGoneBack()).toBe(true));
    expect(requests.map(({ body }) => body)).toEqual([{ kind: 'pass', profileId: 'profile-1' }]);
  });

  it('stays on the screen after a failed pass', async () => {
    mockApi('createLike', createErrorResponse('network_error'));
    const { user, hasGoneBack } = await renderPerson();

    await user.press(getButton('Pass'));

    expect(await screen.findByText(/We can't reach Samespot/)).toBeOnTheScreen();
    expect(hasGoneBack()).toBe(false);
  });

  it('offers only Like for a passed member', async () => {
    await renderPerson({ ownLike: { kind: 'pass', intent: null }, allowedActions: ['like'] });

    expect(getButton('Like as a friend')).toBeEnabled();
    expect(screen.queryByRole('button', { name: /^Pass/ })).toBeNull();
  });

  it('opens the chat of a match', async () => {
    const match = { id: 'match-1', intent: 'friends' } as const;
    const { user, onNavigate } = await renderPerson({ match, allowedActions: ['open_chat'] });

    await user.press(getButton('Open chat'));

    expect(onNavigate).toHaveBeenCalledWith('Chat', { threadId: 'match-1' });
  });
});
