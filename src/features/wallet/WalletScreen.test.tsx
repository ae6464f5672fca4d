import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { API_URL, createErrorResponse, mockApi } from '@test/api';
import { buildPage } from '@test/builders/page';
import { buildActivity, buildLedgerEntry, buildWallet } from '@test/builders/wallet';
import { renderScreen } from '@test/renderScreen';
import { WalletScreen } from './WalletScreen';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

const photoActivity = buildActivity({
  code: 'add_three_photos',
  title: 'Add three photos',
  status: 'in_progress',
  targetCount: 3,
});

beforeEach(() => {
  mockApi('getWallet', buildWallet());
  mockApi('listLedgerEntries', buildPage([buildLedgerEntry()]));
  mockApi('listActivities', { items: [buildActivity(), photoActivity] });
});

it('shows the balance', async () => {
  await renderScreen(WalletScreen);

  expect(await screen.findByLabelText('You have 20 coins')).toBeOnTheScreen();
});

it('lists ledger entries with signed amounts', async () => {
  mockApi('listLedgerEntries', buildPage([buildLedgerEntry({ reason: 'join_event', amount: -5, eventTitle: 'Quiz' })]));
  await renderScreen(WalletScreen);

  expect(await screen.findByText('Joined Quiz')).toBeOnTheScreen();
  expect(screen.getByText('−5')).toBeOnTheScreen();
});

it('copies the invite code', async () => {
  const { user } = await renderScreen(WalletScreen);

  await user.press(await screen.findByRole('button', { name: 'Copy invite code K7QM4XRD' }));

  expect(setStringAsync).toHaveBeenCalledWith('K7QM4XRD');
});

it('shares the invite link', async () => {
  const { user, services } = await renderScreen(WalletScreen);

  await user.press(await screen.findByRole('button', { name: 'Share' }));

  expect(services.shareSheet.shareText).toHaveBeenCalledWith(
    expect.stringContaining(`${API_URL}/link/invite/K7QM4XRD`),
  );
});

it('promises no referral reward once the monthly limit is reached', async () => {
  mockApi('getWallet', buildWallet({ remainingReferralCount: 0 }));
  await renderScreen(WalletScreen);

  expect(await screen.findByText(/Rewards start again next month/)).toBeOnTheScreen();
  expect(screen.queryByText(/earn 30/)).toBeNull();
});

it('shows the new balance after a claim', async () => {
  const requests = mockApi('claimActivity', buildActivity({ status: 'claimed' }));
  const { user } = await renderScreen(WalletScreen);
  const claimButton = await screen.findByRole('button', { name: /^Claim 5 coins/ });
  mockApi('getWallet', buildWallet({ balance: 25 }));

  await user.press(claimButton);

  expect(await screen.findByLabelText('You have 25 coins')).toBeOnTheScreen();
  expect(requests).toMatchObject([{ path: { code: 'create_first_plan' } }]);
});

it('opens the screen that completes an unfinished activity', async () => {
  const { user, onNavigate } = await renderScreen(WalletScreen);

  await user.press(await screen.findByRole('button', { name: /1 of 3/ }));

  expect(onNavigate).toHaveBeenCalledWith('EditProfile');
});

it('shows claimed activities only after See all', async () => {
  const claimedActivity = buildActivity({ code: 'write_bio', status: 'claimed' });
  mockApi('listActivities', { items: [buildActivity(), photoActivity, claimedActivity] });
  const { user } = await renderScreen(WalletScreen);
  await screen.findByText('Add three photos');
  expect(screen.queryByText('Claimed')).toBeNull();

  await user.press(screen.getByRole('button', { name: 'See all' }));

  expect(screen.getByText('Claimed')).toBeOnTheScreen();
});

it('shows every claimable activity without See all', async () => {
  const codes = ['write_bio', 'create_first_plan', 'get_first_match'] as const;
  mockApi('listActivities', { items: codes.map((code) => buildActivity({ code })) });

  await renderScreen(WalletScreen);

  expect(await screen.findAllByRole('button', { name: /^Claim/ })).toHaveLength(3);
});

it('disables Claim offline', async () => {
  const { setOnline } = await renderScreen(WalletScreen);
  const claimButton = await screen.findByRole('button', { name: /^Claim 5 coins/ });

  await setOnline(false);

  expect(claimButton).toBeDisabled();
});

it('offers Retry when the wallet fails to load', async () => {
  mockApi('getWallet', createErrorResponse('internal_error'));
  await renderScreen(WalletScreen);

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});
