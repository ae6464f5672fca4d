import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { API_URL } from '@test/api';
import { renderScreen } from '@test/renderScreen';
import { AboutScreen } from './AboutScreen';

it('shows the app version', async () => {
  await renderScreen(AboutScreen);

  expect(screen.getByText('Version 1.0.0')).toBeVisible();
});

it.each([
  ['Contact us', 'mailto:support@example.com'],
  ['Terms', `${API_URL}/terms`],
  ['Privacy Policy', `${API_URL}/privacy`],
  ['Child safety', `${API_URL}/child-safety`],
  ['Places', 'https://www.openstreetmap.org/copyright'],
])('links "%s" to %s', async (name, expectedUrl) => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const { user } = await renderScreen(AboutScreen);

  await user.press(screen.getByRole('button', { name }));

  expect(openUrl).toHaveBeenCalledWith(expectedUrl);
});
