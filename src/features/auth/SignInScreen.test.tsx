import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { API_URL, createErrorResponse, createPendingResponse, mockApi } from '@test/api';
import { advanceTime } from '@test/device';
import { renderScreen } from '@test/renderScreen';
import { SignInScreen } from './SignInScreen';

const SENT_CODE = { expiresInMinutes: 10, resendAfterSeconds: 30 };

async function submitEmail(email = 'maya@example.com') {
  const view = await renderScreen(SignInScreen, { isSignedOut: true });
  await view.user.paste(screen.getByLabelText('Email'), email);
  await view.user.press(screen.getByRole('button', { name: 'Email me a code' }));
  return view;
}

it('opens the code screen with the normalized email', async () => {
  mockApi('requestCode', SENT_CODE);

  const { onNavigate } = await submitEmail(' Maya@Example.com ');

  await waitFor(() => expect(onNavigate).toHaveBeenCalledWith('Code', { email: 'maya@example.com', ...SENT_CODE }));
});

it.each([
  ['', 'Enter your email'],
  ['maya@', "That doesn't look like an email address"],
  ['maya@gmail', "That doesn't look like an email address"],
])('rejects the email %j without a request', async (email, expectedMessage) => {
  await submitEmail(email);

  expect(await screen.findByRole('alert', { name: expectedMessage })).toBeVisible();
});

it('marks the button as busy while the request is pending', async () => {
  mockApi('requestCode', createPendingResponse);

  await submitEmail();

  expect(await screen.findByRole('button', { name: 'Email me a code', busy: true })).toBeDisabled();
});

it("ignores the keyboard's send key while the request is pending", async () => {
  const requests = mockApi('requestCode', createPendingResponse);
  await submitEmail();
  await screen.findByRole('button', { busy: true });

  await fireEventAsync(screen.getByLabelText('Email'), 'submitEditing');
  await advanceTime(1000);

  expect(requests).toHaveLength(1);
});

it('keeps the email and offers a retry when the server is unreachable', async () => {
  mockApi('requestCode', createErrorResponse('network_error'));

  await submitEmail();

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeEnabled();
  expect(screen.getByRole('alert', { name: /can't reach Samespot/ })).toBeVisible();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('maya@example.com');
});

it('shows the remaining delay of a rate limit', async () => {
  mockApi('requestCode', createErrorResponse('rate_limited', { retryAfterSeconds: 400 }));

  await submitEmail();

  expect(await screen.findByRole('alert', { name: /Try again in 7 minutes/ })).toBeVisible();
});

it.each([
  ['Terms', '/terms'],
  ['Privacy Policy', '/privacy'],
])('opens %s on the server', async (name, path) => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const { user } = await renderScreen(SignInScreen, { isSignedOut: true });

  await user.press(screen.getByRole('link', { name }));

  expect(openUrl).toHaveBeenCalledWith(API_URL + path);
});
