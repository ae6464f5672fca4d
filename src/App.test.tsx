import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { startSession } from '@/api/sessionStore';
import { createErrorResponse, mockApi } from '@test/api';
import { renderApp } from '@test/renderApp';
import { disconnectSockets } from '@test/socket';
import * as tabBarModule from './navigation/TabBar';

const findMapTab = () => screen.findByRole('tab', { name: 'Map' });

it('switches tabs', async () => {
  const { user } = await renderApp();
  await user.press(await screen.findByRole('tab', { name: 'Events' }));
  expect(screen.getByRole('tab', { name: 'Events' })).toBeSelected();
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
