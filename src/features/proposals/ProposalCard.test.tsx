import { screen, waitFor } from '@testing-library/react-native';
import type { Proposal } from '@/api/generated';
import { createErrorResponse, mockApi } from '@test/api';
import { buildMessage, buildMessagePage, buildProposal, buildThread } from '@test/builders/chat';
import { TIME_ZONE } from '@test/clock';
import { renderChat } from '@test/renderChat';
import { emitServerEvent } from '@test/socket';

const ACCEPTED = buildProposal({
  status: 'accepted',
  meetup: { id: 'meetup-1', status: 'scheduled' },
  allowedActions: [],
});

const getButton = (name: string) => screen.getByRole('button', { name });
const buildHistory = (proposal: Proposal) => [buildMessage({ kind: 'proposal', body: null, proposal })];

function renderProposal(overrides: Partial<Proposal> = {}) {
  return renderChat({ messages: buildHistory(buildProposal(overrides)) });
}

it.each([
  ['treat', 'Your treat'],
  ['split', 'You split the bill'],
  ['invited', "Aino's treat"],
] as const)("words the bill %s from the viewer's side", async (bill, expected) => {
  await renderProposal({ bill });

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it.each<[string, Partial<Proposal>]>([
  ['Waiting for an answer', { isOwn: true }],
  ['Countered', { status: 'countered' }],
  ['Declined', { status: 'declined' }],
  ['Withdrawn', { status: 'withdrawn' }],
  ['Expired', { status: 'expired' }],
  ['Meetup cancelled', { status: 'accepted', meetup: { id: 'meetup-1', status: 'cancelled' } }],
])('shows the status "%s"', async (expected, overrides) => {
  await renderProposal({ ...overrides, allowedActions: [] });

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it("offers the calendar after Accept, with the place's time zone and address", async () => {
  mockApi('acceptProposal', ACCEPTED);
  const { user, services } = await renderProposal();
  mockApi('listMessages', buildMessagePage(buildHistory(ACCEPTED)));

  await user.press(getButton('Accept'));
  await user.press(await screen.findByRole('button', { name: 'Add to calendar' }));

  expect(services.addCalendarEntry).toHaveBeenCalledWith(
    expect.objectContaining({
      startsAt: new Date(ACCEPTED.startsAt),
      timeZone: TIME_ZONE,
      location: expect.stringContaining('Merikannontie 8'),
    }),
  );
});

it('explains a refused answer', async () => {
  mockApi('acceptProposal', createErrorResponse('proposal_not_pending', { status: 'expired' }));
  const { user } = await renderProposal();

  await user.press(getButton('Accept'));

  expect(await screen.findByText('That time has passed. Suggest a new one.')).toBeOnTheScreen();
});

it('declines after a confirmation', async () => {
  const requests = mockApi('declineProposal', buildProposal({ status: 'declined' }));
  const { user } = await renderProposal();

  await user.press(getButton('Not this time'));
  await user.press(getButton('Turn it down'));

  await waitFor(() => expect(requests).toMatchObject([{ path: { id: 'proposal-1' } }]));
});

it('withdraws after a confirmation', async () => {
  const requests = mockApi('withdrawProposal', buildProposal({ status: 'withdrawn' }));
  const { user } = await renderProposal({ isOwn: true, allowedActions: ['withdraw'] });

  await user.press(getButton('Withdraw'));
  await user.press(getButton('Withdraw suggestion'));

  await waitFor(() => expect(requests).toMatchObject([{ path: { id: 'proposal-1' } }]));
});

it("shows the other member's answer live", async () => {
  await renderProposal({ isOwn: true, allowedActions: ['withdraw'] });
  mockApi('listMessages', buildMessagePage(buildHistory(ACCEPTED)));

  await emitServerEvent('proposal:update', ACCEPTED);

  expect(await screen.findByText('Accepted')).toBeOnTheScreen();
});

it('leads from an accepted proposal to its meetup', async () => {
  const { user, onNavigate } = await renderProposal(ACCEPTED);

  await user.press(getButton('View meetup'));

  expect(onNavigate).toHaveBeenCalledWith('MeetupDetail', { meetupId: 'meetup-1' });
});

it('disables Accept offline', async () => {
  const { setOnline } = await renderProposal();

  await setOnline(false);

  expect(getButton('Accept')).toBeDisabled();
});

it('opens a pending proposal that is outside the loaded history', async () => {
  const { user } = await renderChat({ thread: buildThread({ pendingProposal: buildProposal() }) });

  await user.press(getButton('View the open suggestion'));

  expect(getButton('Accept')).toBeOnTheScreen();
});
