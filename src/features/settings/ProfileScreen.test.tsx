import { screen, waitFor } from '@testing-library/react-native';
import { createErrorResponse, createPendingResponse, mockApi } from '@test/api';
import { buildOwnPlan } from '@test/builders/plan';
import { buildOwnAccount, buildOwnProfile } from '@test/builders/profile';
import { advanceTime } from '@test/device';
import { renderScreen } from '@test/renderScreen';
import { ProfileScreen } from './ProfileScreen';

const getVisibilitySwitch = () => screen.getByRole('switch', { name: 'Show me on Going lists' });

it.each([
  ['Preview', 'ProfilePreview'],
  ['Edit profile', 'EditProfile'],
  ['My plans', 'MyPlans'],
  ['Who I want to meet', 'Preferences'],
  ['Home city', 'HomeCity'],
  ['Coins and invites', 'Wallet'],
  ['Notifications', 'NotificationSettings'],
  ['Safety tips', 'SafetyTips'],
  ['Blocked people', 'BlockedPeople'],
  ['Ended matches', 'EndedMatches'],
  ['Account and data', 'Account'],
  ['About and contact', 'About'],
])('navigates from "%s" to %s', async (name, expectedRoute) => {
  const { user, onNavigate } = await renderScreen(ProfileScreen);

  await user.press(screen.getByRole('button', { name }));

  expect(onNavigate).toHaveBeenCalledWith(expectedRoute);
});

it('shows the count of upcoming plans', async () => {
  mockApi('listOwnPlans', { items: [buildOwnPlan({ id: 'plan-1' }), buildOwnPlan({ id: 'plan-2' })] });

  await renderScreen(ProfileScreen);

  expect(await screen.findByText('2 upcoming')).toBeVisible();
});

it('turns visibility off', async () => {
  const requests = mockApi('updateProfile', buildOwnAccount({ profile: buildOwnProfile({ visible: false }) }));
  const { user } = await renderScreen(ProfileScreen);

  await user.press(getVisibilitySwitch());

  await waitFor(() => expect(requests[0]?.body).toEqual({ visible: false }));
  expect(getVisibilitySwitch()).not.toBeChecked();
});

it('ignores the visibility switch while a change is being saved', async () => {
  const requests = mockApi('updateProfile', createPendingResponse);
  const { user } = await renderScreen(ProfileScreen);
  await user.press(getVisibilitySwitch());
  await waitFor(() => expect(getVisibilitySwitch()).not.toBeChecked());

  await user.press(getVisibilitySwitch());
  await advanceTime(1000);

  expect(requests).toHaveLength(1);
});

it('refetches other data after a change of the profile', async () => {
  mockApi('updateProfile', buildOwnAccount());
  mockApi('listOwnPlans', { items: [buildOwnPlan()] });
  const { user } = await renderScreen(ProfileScreen);
  await screen.findByText('1 upcoming');
  const requests = mockApi('listOwnPlans', { items: [] });

  await user.press(getVisibilitySwitch());

  await waitFor(() => expect(requests).toHaveLength(1));
});

it('restores the visibility switch after a failed save', async () => {
  mockApi('updateProfile', createErrorResponse('network_error'));
  const { user } = await renderScreen(ProfileScreen);

  await user.press(getVisibilitySwitch());

  await screen.findByText(/can't reach Samespot/);
  await waitFor(() => expect(getVisibilitySwitch()).toBeChecked());
});

it('keeps the selected appearance after a restart', async () => {
  const { user, unmount } = await renderScreen(ProfileScreen);
  await user.press(screen.getByRole('button', { name: 'Appearance' }));
  await user.press(screen.getByRole('radio', { name: 'Dark' }));

  await unmount();
  await renderScreen(ProfileScreen);

  expect(screen.getByRole('button', { name: 'Appearance' })).toHaveTextContent(/Dark/);
});

it('leads a member without photos to the editor', async () => {
  const { user, onNavigate } = await renderScreen(ProfileScreen, { profile: { photo: null, photos: [] } });

  await user.press(screen.getByRole('button', { name: /Add a new photo/ }));

  expect(onNavigate).toHaveBeenCalledWith('EditProfile');
});
