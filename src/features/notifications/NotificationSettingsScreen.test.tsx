import { screen } from '@testing-library/react-native';
import { createErrorResponse, mockApi } from '@test/api';
import { renderScreen } from '@test/renderScreen';
import { NotificationSettingsScreen } from './NotificationSettingsScreen';

const SETTINGS = { likes: true, matches: true, messages: true, proposals: true, meetups: true, events: true };

beforeEach(() => {
  mockApi('getNotificationSettings', SETTINGS);
});

it('saves only the toggled category', async () => {
  const requests = mockApi('updateNotificationSettings', { ...SETTINGS, likes: false });
  const { user } = await renderScreen(NotificationSettingsScreen);

  await user.press(await screen.findByRole('switch', { name: 'Likes' }));

  expect(requests.map(({ body }) => body)).toEqual([{ likes: false }]);
});

it('restores the switch after a failed save', async () => {
  mockApi('updateNotificationSettings', createErrorResponse('internal_error'));
  const { user } = await renderScreen(NotificationSettingsScreen);

  await user.press(await screen.findByRole('switch', { name: 'Likes' }));

  await screen.findByRole('alert');
  expect(await screen.findByRole('switch', { name: 'Likes', checked: true })).toBeOnTheScreen();
});

it('opens Settings when reminders are denied', async () => {
  const { user, services } = await renderScreen(NotificationSettingsScreen, {
    services: { reminders: { getPermission: async () => 'denied' } },
  });

  await user.press(await screen.findByRole('button', { name: /Meetup reminders are off/ }));

  expect(services.openSettings).toHaveBeenCalled();
});
