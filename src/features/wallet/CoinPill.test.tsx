import { screen } from '@testing-library/react-native';
import { mockApi } from '@test/api';
import { buildWallet } from '@test/builders/wallet';
import { renderScreen } from '@test/renderScreen';
import { emitServerEvent } from '@test/socket';
import { CoinPill } from './CoinPill';
import { WalletSync } from './WalletSync';

it('opens the Wallet', async () => {
  const { user, onNavigate } = await renderScreen(() => <CoinPill />);

  await user.press(screen.getByRole('button', { name: 'Wallet' }));

  expect(onNavigate).toHaveBeenCalledWith('Wallet');
});

it('refetches the balance on wallet:update', async () => {
  mockApi('getWallet', buildWallet());
  await renderScreen(() => (
    <>
      <WalletSync />
      <CoinPill />
    </>
  ));
  await screen.findByRole('button', { name: 'Wallet, 20 coins' });
  mockApi('getWallet', buildWallet({ balance: 50 }));

  await emitServerEvent('wallet:update', { amount: 30, reason: 'referral' });

  expect(await screen.findByRole('button', { name: 'Wallet, 50 coins' })).toBeOnTheScreen();
});
