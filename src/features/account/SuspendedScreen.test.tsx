import { screen } from '@testing-library/react-native';
import { renderScreen } from '@test/renderScreen';
import { SuspendedScreen } from './SuspendedScreen';

function renderSuspended() {
  const options = { profile: null, account: { suspensionReason: 'Spam' }, rules: { supportEmail: 'help@example.com' } };
  return renderScreen(SuspendedScreen, options);
}

it('shows the reason', async () => {
  await renderSuspended();

  expect(screen.getByText('Spam')).toBeOnTheScreen();
});

it('names the address to contact', async () => {
  await renderSuspended();

  expect(screen.getByText(/Write to help@example\.com/)).toBeOnTheScreen();
});

it.each([/Sign out/, /Download my data/, /Delete my account/])('offers %s', async (name) => {
  await renderSuspended();

  expect(screen.getByRole('button', { name })).toBeEnabled();
});

it('removes the reminders of the cancelled meetups', async () => {
  const { services } = await renderSuspended();

  expect(services.reminders.clearReminders).toHaveBeenCalledTimes(1);
});
