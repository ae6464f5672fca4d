import { screen, waitFor } from '@testing-library/react-native';
import type { ProposalDefaults } from '@/api/generated';
import { createErrorResponse, mockApi } from '@test/api';
import { buildMessage, buildProposal, THREAD_ID } from '@test/builders/chat';
import { buildPlaceSummary } from '@test/builders/place';
import { addToNow } from '@test/clock';
import { confirmPicker } from '@test/fakes/FakeDateTimePicker';
import { renderChat } from '@test/renderChat';

const STARTS_AT = addToNow({ hours: 6 });

const findButton = (name: string | RegExp) => screen.findByRole('button', { name });

async function openForm(defaults: Partial<ProposalDefaults> = {}) {
  mockApi('getProposalDefaults', { place: buildPlaceSummary(), startsAt: STARTS_AT, bill: 'treat', ...defaults });
  const requests = mockApi('createProposal', buildProposal());
  const { user } = await renderChat();
  await user.press(await findButton('Suggest a meetup'));

  return {
    user,
    requests,
    submitForm: async () => user.press(await findButton('Send suggestion')),
    async pickTime(time: string) {
      await user.press(await findButton(/^Time:/));
      await confirmPicker(time);
    },
  };
}

it("proposes the server's defaults in two taps", async () => {
  const { requests, submitForm } = await openForm();

  await submitForm();

  const expected = { matchId: THREAD_ID, placeId: 'place-1', startsAt: STARTS_AT, bill: 'treat' };
  await waitFor(() => expect(requests.map(({ body }) => body)).toEqual([expected]));
});

it('closes after sending', async () => {
  const { submitForm } = await openForm();

  await submitForm();

  await waitFor(() => expect(screen.queryByText('Send suggestion')).not.toBeOnTheScreen());
});

it("reads the time in the place's time zone", async () => {
  const { requests, pickTime, submitForm } = await openForm({
    place: buildPlaceSummary({ timeZone: 'Europe/Lisbon' }),
  });

  await pickTime('19:30');
  await submitForm();

  await waitFor(() => expect(requests[0]?.body.startsAt).toBe('2027-01-13T19:30:00.000Z'));
});

it.each([
  ['Choose a time at least 1 hour from now', { startsAt: addToNow({ minutes: 59 }) }],
  ['Choose a time within 30 days', { startsAt: addToNow({ days: 30, minutes: 1 }) }],
  ['Choose where to meet', { place: null, startsAt: null }],
])('sends nothing and shows "%s"', async (expected, defaults) => {
  const { requests, submitForm } = await openForm(defaults);

  await submitForm();

  expect(await screen.findByText(expected)).toBeOnTheScreen();
  expect(requests).toEqual([]);
});

it('keeps its input after a refusal', async () => {
  const { pickTime, submitForm } = await openForm();
  mockApi('createProposal', createErrorResponse('meetup_overlap'));
  await pickTime('19:30');

  await submitForm();

  await screen.findByText('You two already have a meetup around that time.');
  expect(await findButton('Time: 19:30')).toBeOnTheScreen();
});

it('closes an unedited form without a question', async () => {
  const { user } = await openForm();
  await findButton('Send suggestion');

  await user.press(await findButton('Close'));

  expect(screen.queryByText('Discard your changes?')).not.toBeOnTheScreen();
});

it('restores an edited form on Keep editing', async () => {
  const { user, pickTime } = await openForm();
  await pickTime('19:30');
  await user.press(await findButton('Close'));

  await user.press(await findButton('Keep editing'));

  expect(await findButton('Time: 19:30')).toBeOnTheScreen();
});

it('starts from the defaults again after Discard', async () => {
  const { user, pickTime } = await openForm();
  await pickTime('19:30');
  await user.press(await findButton('Close'));
  await user.press(await findButton('Discard'));

  await user.press(await findButton('Suggest a meetup'));

  expect(await findButton('Time: 18:00')).toBeOnTheScreen();
});

it('counters with the original terms, apart from what was changed', async () => {
  const proposal = buildProposal();
  const requests = mockApi('counterProposal', proposal);
  const { user } = await renderChat({ messages: [buildMessage({ kind: 'proposal', body: null, proposal })] });

  await user.press(await findButton('Counter'));
  await user.press(screen.getByRole('radio', { name: "Aino's treat" }));
  await user.press(await findButton('Send suggestion'));

  const body = { placeId: 'place-1', startsAt: proposal.startsAt, bill: 'invited' };
  await waitFor(() => expect(requests).toMatchObject([{ path: { id: proposal.id }, body }]));
});
