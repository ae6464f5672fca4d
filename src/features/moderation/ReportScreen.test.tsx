import { screen, waitFor } from '@testing-library/react-native';
import type { ComponentProps } from 'react';
import { createErrorResponse, mockApi } from '@test/api';
import { buildPage } from '@test/builders/page';
import { renderScreen } from '@test/renderScreen';
import { ReportScreen } from './ReportScreen';

type ReportParams = ComponentProps<typeof ReportScreen>['route']['params'];

const MESSAGE_PARAMS: ReportParams = {
  targetType: 'message',
  targetId: 'message-1',
  person: { id: 'mateo', firstName: 'Mateo' },
};

async function renderReport({ params = MESSAGE_PARAMS, reason = 'Spam or a scam' } = {}) {
  const requests = mockApi('createReport');
  const view = await renderScreen(ReportScreen, { params });
  const pressButton = async (name: string) =>
    view.user.press(await screen.findByRole('button', { name, disabled: false }));
  const enterDetails = (text: string) => view.user.paste(screen.getByLabelText('What happened?'), text);
  const chooseReason = (name: string) => view.user.press(screen.getByRole('button', { name }));
  await chooseReason(reason);
  return { ...view, requests, pressButton, enterDetails, chooseReason, sendReport: () => pressButton('Send report') };
}

it('sends the target, reason and details', async () => {
  const { requests, enterDetails, sendReport } = await renderReport();
  await enterDetails('Asked for money');

  await sendReport();

  await screen.findByText('Report sent');
  const body = { targetType: 'message', targetId: 'message-1', reason: 'spam', details: 'Asked for money' };
  expect(requests).toMatchObject([{ body }]);
});

it('keeps the details when the reason is changed', async () => {
  const { requests, enterDetails, chooseReason, pressButton, sendReport } = await renderReport();
  await enterDetails('Asked for money');

  await pressButton('Change');
  await chooseReason('Fake or misleading');
  await sendReport();

  await screen.findByText('Report sent');
  expect(requests).toMatchObject([{ body: { reason: 'fake_profile', details: 'Asked for money' } }]);
});

it('requires details for "Something else"', async () => {
  const { sendReport } = await renderReport({ reason: 'Something else' });

  await sendReport();

  expect(await screen.findByText('Tell us a little about what happened')).toBeOnTheScreen();
});

it('keeps the details after a failure', async () => {
  const { enterDetails, sendReport } = await renderReport();
  mockApi('createReport', createErrorResponse('network_error'));
  await enterDetails('Asked for money');

  await sendReport();

  await screen.findByText(/can't reach Samespot/);
  expect(screen.getByLabelText('What happened?')).toHaveDisplayValue('Asked for money');
});

it('asks before discarding typed details', async () => {
  const { enterDetails, pressButton } = await renderReport();
  await enterDetails('Asked for money');

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('leaves without a question after sending', async () => {
  const { enterDetails, sendReport, pressButton, hasGoneBack } = await renderReport();
  await enterDetails('Asked for money');
  await sendReport();

  await pressButton('Done');

  expect(hasGoneBack()).toBe(true);
});

it('links to the safety tips after sending', async () => {
  const { sendReport, pressButton, onNavigate } = await renderReport();
  await sendReport();

  await pressButton('Safety tips');

  expect(onNavigate).toHaveBeenCalledWith('SafetyTips');
});

it('disables sending while offline', async () => {
  const { setOnline } = await renderReport();

  await setOnline(false);

  expect(screen.getByRole('button', { name: 'Send report' })).toBeDisabled();
});

it.each<{ params: ReportParams; label: string; body: object }>([
  { params: MESSAGE_PARAMS, label: 'Block Mateo', body: { targetType: 'profile', targetId: 'mateo' } },
  {
    params: { targetType: 'match', targetId: 'match-1' },
    label: 'Block this person',
    body: { targetType: 'match', targetId: 'match-1' },
  },
])('offers "$label" after sending', async ({ params, label, body }) => {
  mockApi('listSharedEvents', buildPage([]));
  const blockRequests = mockApi('createBlock');
  const { sendReport, pressButton } = await renderReport({ params });
  await sendReport();

  await pressButton(label);
  await pressButton('Block');

  await screen.findByText(/^You blocked/);
  expect(blockRequests).toMatchObject([{ body }]);
});

it("goes back to the ended matches after blocking a match's partner", async () => {
  mockApi('createBlock');
  const params: ReportParams = { targetType: 'match', targetId: 'match-1' };
  const { sendReport, pressButton, hasGoneBack } = await renderReport({ params });
  await sendReport();

  await pressButton('Block this person');
  await pressButton('Block');

  await waitFor(() => expect(hasGoneBack()).toBe(true));
});

it('does not offer to block a member who is already blocked', async () => {
  const { sendReport } = await renderReport({ params: { targetType: 'match', targetId: 'match-1', isBlocked: true } });

  await sendReport();

  await screen.findByText('Report sent');
  expect(screen.queryByRole('button', { name: /^Block/ })).not.toBeOnTheScreen();
});
