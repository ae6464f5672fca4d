import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking, ScrollView } from 'react-native';
import { startSession } from '@/api/sessionStore';
import { useOnboardingDraftStore } from '@/features/onboarding/onboardingStores';
import { createErrorResponse, mockApi } from '@test/api';
import { buildOnboardingValues } from '@test/builders/onboarding';
import { buildOwnAccount } from '@test/builders/profile';
import { renderApp } from '@test/renderApp';
import { disconnectSockets } from '@test/socket';
import * as tabBarModule from './navigation/TabBar';

const findMapTab = () => screen.findByRole('tab', { name: 'Map' });

it('switches tabs', async () => {
  const { user } = await renderApp();
  await user.press(await screen.findByRole('tab', { name: 'Events' }));
  expect(screen.getByRole('tab', { name: 'Events' })).toBeSelected();
});

it('scrolls the current tab to the top when it is pressed', async () => {
  const scrollTo = jest.spyOn(ScrollView.prototype, 'scrollTo');
  const { user } = await renderApp();
  await user.press(await screen.findByRole('tab', { name: 'Profile' }));

  await user.press(screen.getByRole('tab', { name: 'Profile' }));

  await waitFor(() => expect(scrollTo).toHaveBeenCalledWith({ y: 0, animated: true }));
});

it('shows a suspended member the suspension', async () => {
  await renderApp({ account: { suspensionReason: 'Spam' } });
  expect(await screen.findByRole('heading', { name: 'Your account is suspended' })).toBeVisible();
});

it('leaves onboarding when the profile was created and its response was lost', async () => {
  useOnboardingDraftStore.setState({ stepIndex: 4, values: buildOnboardingValues() });
  const { user } = await renderApp({ profile: null });
  const submitButton = await screen.findByRole('button', { name: 'Start exploring' });
  mockApi('createProfile', createErrorResponse('network_error'));
  mockApi('getOwnAccount', buildOwnAccount());

  await user.press(submitButton);

  expect(await screen.findByRole('heading', { name: 'Start with a place' })).toBeVisible();
});

it('opens the map on a cold start without a connection', async () => {
  await renderApp({ isOffline: true });
  expect(await findMapTab()).toBeSelected();
});

it('opens the map once a session starts', async () => {
  await renderApp({ isSignedOut: true });
  expect(screen.queryByRole('tab', { name: 'Map' })).not.toBeOnTheScreen();
  await act(async () => startSession('token'));
  expect(await findMapTab()).toBeSelected();
});

it('signs out when the server revokes the session', async () => {
  await renderApp();
  await findMapTab();
  mockApi('getOwnAccount', createErrorResponse('unauthorized'));
  await disconnectSockets();
  await waitFor(() => expect(screen.queryAllByRole('tab', { name: 'Map' }).length).toBe(0));
});

it('opens the tab that a launch link names', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce('samespot://events');
  await renderApp();
  expect(await screen.findByRole('tab', { name: 'Events' })).toBeSelected();
});

it('recovers from a rendering error', async () => {
  const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const tabBar = jest.spyOn(tabBarModule, 'TabBar').mockImplementation(() => {
    throw new Error('rendering failed');
  });
  const { user } = await renderApp();
  const restartButton = await screen.findByRole('button', { name: 'Start again' });
  tabBar.mockRestore();
  logError.mockRestore();
  await user.press(restartButton);
  expect(await findMapTab()).toBeSelected();
});
