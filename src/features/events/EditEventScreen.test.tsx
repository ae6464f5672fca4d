import { screen, waitFor } from '@testing-library/react-native';
import { createErrorResponse, mockApi } from '@test/api';
import { buildEvent, buildHostedEvent } from '@test/builders/event';
import { addToNow } from '@test/clock';
import { confirmPicker } from '@test/fakes/FakeDateTimePicker';
import { renderScreen } from '@test/renderScreen';
import { EditEventScreen } from './EditEventScreen';

async function renderForm(event = buildHostedEvent()) {
  mockApi('getEvent', event);
  const rendering = await renderScreen(EditEventScreen, { params: { eventId: event.id } });
  const pressButton = async (name: string) => rendering.user.press(await screen.findByRole('button', { name }));
  return { ...rendering, pressButton };
}

it('sends only the changed fields and goes back', async () => {
  const requests = mockApi('updateEvent', buildHostedEvent());
  const { pressButton, hasGoneBack } = await renderForm();

  await pressButton('Increase group size');
  await pressButton('Save changes');

  await waitFor(() => expect(hasGoneBack()).toBe(true));
  expect(requests[0]?.body).toEqual({ capacity: 7 });
});

it('accepts an unchanged start that is less than 60 minutes ahead', async () => {
  mockApi('updateEvent', buildHostedEvent());
  const { pressButton } = await renderForm(buildHostedEvent({ startsAt: addToNow({ minutes: 20 }) }));

  await pressButton('Increase group size');
  await pressButton('Save changes');

  expect(await screen.findByText('Event updated')).toBeOnTheScreen();
});

it('hides the intent and the bill without canChangeTerms', async () => {
  await renderForm(buildHostedEvent({ actions: { canEdit: true, canReschedule: true } }));

  await screen.findByText('People have joined');
  expect(screen.queryAllByRole('radio')).toEqual([]);
});

it('moves the start only within its day without canChangeTerms', async () => {
  const { pressButton } = await renderForm(buildHostedEvent({ actions: { canEdit: true, canReschedule: true } }));

  await pressButton('Starts: Thu 14, 18:00');
  await confirmPicker('19:30');

  expect(screen.getByRole('button', { name: 'Starts: Thu 14, 19:30' })).toBeOnTheScreen();
});

it('keeps an edited bill on the form when a join locks the terms', async () => {
  mockApi('updateEvent', createErrorResponse('event_terms_locked'));
  const { user, pressButton } = await renderForm();
  await user.press(await screen.findByRole('radio', { name: 'My treat' }));
  mockApi('getEvent', buildHostedEvent({ actions: { canEdit: true, canReschedule: true } }));

  await pressButton('Save changes');

  await screen.findByText('People have joined');
  expect(screen.getByRole('radio', { name: 'Split' })).toBeOnTheScreen();
});

it('keeps capacity at or above attendeeCount', async () => {
  await renderForm(buildHostedEvent({ capacity: 4, attendeeCount: 4 }));

  expect(await screen.findByRole('button', { name: 'Decrease group size' })).toBeDisabled();
});

it('shows capacity_below_attendee_count as a field error', async () => {
  mockApi('updateEvent', createErrorResponse('capacity_below_attendee_count', { attendeeCount: 6 }));
  const { pressButton } = await renderForm();

  await pressButton('Decrease group size');
  await pressButton('Save changes');

  expect(await screen.findByText('6 people have already joined.')).toBeOnTheScreen();
  expect(screen.getByText('Check the highlighted fields')).toBeOnTheScreen();
});

it('asks before discarding changes', async () => {
  const { pressButton } = await renderForm();

  await pressButton('Increase group size');
  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('shows no form without canEdit', async () => {
  await renderForm(buildEvent());

  expect(await screen.findByText("This event can't be edited")).toBeOnTheScreen();
});
