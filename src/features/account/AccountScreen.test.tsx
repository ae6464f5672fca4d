import { screen, waitFor } from '@testing-library/react-native';
import { useIsSignedIn, useSessionStore } from '@/api/sessionStore';
import { API_URL, createErrorResponse, mockApi } from '@test/api';
import { renderScreen } from '@test/renderScreen';
import { AccountScreen } from './AccountScreen';

const getToken = () => useSessionStore.getState().token;

/** The app's navigator removes the screen on sign-out. */
function SignedInAccountScreen() {
  return useIsSignedIn() ? <AccountScreen /> : null;
}

async function renderAccount() {
  const view = await renderScreen(SignedInAccountScreen);
  async function answerDialog(rowLabel: string, answer: string) {
    await view.user.press(screen.getByText(rowLabel));
    await view.user.press(screen.getByLabelText(answer));
  }
  return { ...view, answerDialog };
}

it("shows the member's email address", async () => {
  await renderAccount();

  expect(screen.getByText('maya@example.com')).toBeOnTheScreen();
});

const SIGN_OUT = { row: 'Sign out', answer: 'Sign out', operationId: 'deleteSession' } as const;
const SERVER_ACTIONS = [
  { row: 'Sign out everywhere', answer: 'Sign out everywhere', operationId: 'deleteAllSessions' },
  { row: 'Delete my account', answer: 'Delete for good', operationId: 'deleteOwnAccount' },
] as const;

it.each([SIGN_OUT, ...SERVER_ACTIONS])('"$row" calls $operationId and ends the session', async (action) => {
  const requests = mockApi(action.operationId);
  const { answerDialog } = await renderAccount();

  await answerDialog(action.row, action.answer);

  await waitFor(() => expect(getToken()).toBeNull());
  await waitFor(() => expect(requests).toHaveLength(1));
});

it('signs out without a connection', async () => {
  const { answerDialog, setOnline } = await renderAccount();
  await setOnline(false);

  await answerDialog('Sign out', 'Sign out');

  await waitFor(() => expect(getToken()).toBeNull());
});

it.each(SERVER_ACTIONS)('keeps the session when "$row" fails', async ({ row, answer, operationId }) => {
  mockApi(operationId, createErrorResponse('network_error'));
  const { answerDialog } = await renderAccount();

  await answerDialog(row, answer);

  await screen.findByText(/can't reach Samespot/);
  expect(getToken()).not.toBeNull();
});

it('deletes nothing when the confirmation is declined', async () => {
  const requests = mockApi('deleteOwnAccount');
  const { answerDialog } = await renderAccount();

  await answerDialog('Delete my account', 'Keep my account');

  expect(requests).toEqual([]);
});

it('shares the data export, downloaded with the token', async () => {
  const { user, services } = await renderAccount();

  await user.press(screen.getByText('Download my data'));

  expect(services.shareSheet.shareDownload).toHaveBeenCalledWith({
    url: `${API_URL}/me/export`,
    headers: { Authorization: `Bearer ${getToken()}` },
    fileName: 'samespot-data.zip',
  });
});

it('reports a failed download', async () => {
  const { user, services } = await renderAccount();
  jest.mocked(services.shareSheet.shareDownload).mockRejectedValue(new Error('response has status 429'));

  await user.press(screen.getByText('Download my data'));

  expect(await screen.findByText(/couldn't download your data/)).toBeOnTheScreen();
});
