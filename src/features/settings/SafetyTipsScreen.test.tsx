import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { renderScreen } from '@test/renderScreen';
import { SafetyTipsScreen } from './SafetyTipsScreen';

it('shows the tips on a cold start offline', async () => {
  await renderScreen(SafetyTipsScreen, { isOffline: true });

  expect(screen.getByText('Stay in public')).toBeVisible();
});

it('shows the support address when the phone has no mail app', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('no handler for mailto'));
  const { user } = await renderScreen(SafetyTipsScreen);

  await user.press(screen.getByRole('button', { name: 'Contact us' }));

  expect(await screen.findByText(/Write to support@example.com/)).toBeOnTheScreen();
});
