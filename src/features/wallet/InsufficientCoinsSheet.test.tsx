import { screen } from '@testing-library/react-native';
import { ApiError, type ApiErrorCode } from '@/api/apiError';
import { mockApi } from '@test/api';
import { buildActivity, buildWallet } from '@test/builders/wallet';
import { renderScreen } from '@test/renderScreen';
import { InsufficientCoinsSheet } from './InsufficientCoinsSheet';

async function renderSheet(code: ApiErrorCode = 'insufficient_coins') {
  const error = new ApiError({ code, message: code, details: { balance: 5, cost: 10 } });
  const onClose = jest.fn();
  const rendering = await renderScreen(() => (
    <InsufficientCoinsSheet error={error} onClose={onClose} actionLabel="Unlocking" />
  ));
  return { ...rendering, onClose };
}

it('states the cost and the balance of the refusal', async () => {
  await renderSheet();

  expect(screen.getByText(/Unlocking costs 10 and you have 5\./)).toBeOnTheScreen();
});

it('stays closed for another error code', async () => {
  await renderSheet('full');

  expect(screen.queryByText('Not enough coins')).toBeNull();
});

it('closes and opens the Wallet', async () => {
  const { user, onClose, onNavigate } = await renderSheet();

  await user.press(screen.getByRole('button', { name: 'See ways to earn' }));

  expect(onClose).toHaveBeenCalled();
  expect(onNavigate).toHaveBeenCalledWith('Wallet');
});

it('offers Continue once a claim covers the cost', async () => {
  mockApi('getWallet', buildWallet({ balance: 5 }));
  mockApi('listActivities', { items: [buildActivity()] });
  mockApi('claimActivity', buildActivity({ status: 'claimed' }));
  const { user } = await renderSheet();
  const claimButton = await screen.findByRole('button', { name: /^Claim 5 coins/ });
  mockApi('getWallet', buildWallet({ balance: 10 }));

  await user.press(claimButton);

  expect(await screen.findByRole('button', { name: 'Continue' })).toBeOnTheScreen();
});
