import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { createErrorResponse, mockApi } from '@test/api';
import { advanceTime } from '@test/device';
import { renderScreen } from '@test/renderScreen';
import { CodeScreen } from './CodeScreen';

const EMAIL = 'maya@example.com';
const SENT_CODE = { expiresInMinutes: 10, resendAfterSeconds: 30 };
const PARAMS = { email: EMAIL, ...SENT_CODE };

const renderCodeScreen = () => renderScreen(CodeScreen, { isSignedOut: true, params: PARAMS });
const getCodeInput = () => screen.getByLabelText('Six-digit code');

it('verifies a pasted code and stores the token', async () => {
  const requests = mockApi('verifyCode', { token: 'new-token' });
  const { services } = await renderCodeScreen();

  await fireEventAsync.changeText(getCodeInput(), ' 481 072 ');

  await waitFor(() => expect(services.tokenStorage.writeToken).toHaveBeenCalledWith('new-token'));
  expect(requests.map(({ body }) => body)).toEqual([{ email: EMAIL, code: '481072' }]);
});

it("discards what the previous member's requests cached after their sign-out", async () => {
  mockApi('verifyCode', { token: 'new-token' });
  const reportQueryClient = jest.fn<void, [QueryClient]>();
  function CodeScreenWithCacheAccess() {
    reportQueryClient(useQueryClient());
    return <CodeScreen route={{ params: PARAMS }} />;
  }
  const { services } = await renderScreen(CodeScreenWithCacheAccess, { isSignedOut: true });
  const [queryClient] = reportQueryClient.mock.lastCall ?? [];
  queryClient?.setQueryData(['getEvent', 'event-1'], {});

  await fireEventAsync.changeText(getCodeInput(), '481072');

  await waitFor(() => expect(services.tokenStorage.writeToken).toHaveBeenCalled());
  expect(queryClient?.getQueriesData({ queryKey: ['getEvent'] })).toEqual([]);
});

it('reports a refused code', async () => {
  mockApi('verifyCode', createErrorResponse('invalid_code'));
  const { user } = await renderCodeScreen();

  await user.paste(getCodeInput(), '481072');

  expect(await screen.findByRole('alert', { name: 'Wrong or expired code' })).toBeVisible();
});

it('starts a new code when a digit is typed after a refusal', async () => {
  mockApi('verifyCode', createErrorResponse('invalid_code'));
  const { user } = await renderCodeScreen();
  await user.paste(getCodeInput(), '481072');
  await screen.findByRole('alert');

  await user.type(getCodeInput(), '9');

  expect(getCodeInput()).toHaveDisplayValue('9');
});

it('rejects an incomplete code without a request', async () => {
  const { user } = await renderCodeScreen();
  await user.type(getCodeInput(), '481');

  await user.press(screen.getByRole('button', { name: 'Continue' }));

  expect(screen.getByRole('alert', { name: 'Enter all six digits' })).toBeVisible();
});

it('retries the same code after a network error', async () => {
  mockApi('verifyCode', createErrorResponse('network_error'));
  const { user } = await renderCodeScreen();
  await user.paste(getCodeInput(), '481072');
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  const requests = mockApi('verifyCode', { token: 'new-token' });

  await user.press(retryButton);

  await waitFor(() => expect(requests[0]?.body.code).toBe('481072'));
});

it('counts down to the next resend', async () => {
  await renderCodeScreen();

  await advanceTime(6000);

  expect(screen.getByText('Send a new code in 0:24')).toBeVisible();
});

it('counts the time during which timers were suspended', async () => {
  await renderCodeScreen();

  jest.setSystemTime(Date.now() + 60_000);
  await advanceTime(1000);

  expect(screen.getByRole('button', { name: 'Send a new code' })).toBeVisible();
});

it('restarts the countdown after a resend', async () => {
  const requests = mockApi('requestCode', SENT_CODE);
  const { user } = await renderCodeScreen();
  await advanceTime(45_000);

  await user.press(screen.getByRole('button', { name: 'Send a new code' }));

  expect(await screen.findByText('Send a new code in 0:30')).toBeVisible();
  expect(requests.map(({ body }) => body)).toEqual([{ email: EMAIL }]);
});

it('clears the typed digits after a resend', async () => {
  mockApi('requestCode', SENT_CODE);
  const { user } = await renderCodeScreen();
  await user.paste(getCodeInput(), '481');
  await advanceTime(30_000);

  await user.press(screen.getByRole('button', { name: 'Send a new code' }));

  await waitFor(() => expect(getCodeInput()).toHaveDisplayValue(''));
});
