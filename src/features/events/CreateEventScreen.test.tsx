import { screen, waitFor } from '@testing-library/react-native';
import { createErrorResponse, createPendingResponse, mockApi } from '@test/api';
import { buildHostedEvent } from '@test/builders/event';
import { buildPlaceSummary } from '@test/builders/place';
import { buildPhoto } from '@test/builders/profile';
import { buildWallet } from '@test/builders/wallet';
import { addToNow } from '@test/clock';
import { confirmPicker } from '@test/fakes/FakeDateTimePicker';
import { renderScreen } from '@test/renderScreen';
import { CreateEventScreen } from './CreateEventScreen';
import { getEventDraft, NEW_EVENT_DRAFT_KEY, saveEventDraft } from './form/eventDraftStore';
import { convertEventToValues, type EventFormValues } from './form/eventFormValues';

const PUBLISH_LABEL = 'Publish for 15 coins';
const event = buildHostedEvent();

async function renderForm(
  options: Parameters<typeof renderScreen<{ placeId?: string; sourceEventId?: string }>>[1] = {},
) {
  const rendering = await renderScreen(CreateEventScreen, options);
  const pressButton = async (name: string | RegExp) =>
    rendering.user.press(await screen.findByRole('button', { name }));
  return { ...rendering, pressButton };
}

function renderDraft(overrides: Partial<EventFormValues> = {}) {
  saveEventDraft(NEW_EVENT_DRAFT_KEY, { id: event.id, values: { ...convertEventToValues(event), ...overrides } });
  return renderForm();
}

describe('publishing', () => {
  it('reports a missing title and place beside their fields', async () => {
    const { pressButton } = await renderForm();

    await pressButton(PUBLISH_LABEL);

    expect(await screen.findByText('Give it a title of at least 3 characters')).toBeOnTheScreen();
    expect(screen.getByText('Choose where to meet')).toBeOnTheScreen();
  });

  it('refuses a start less than 60 minutes ahead', async () => {
    const { pressButton } = await renderDraft({ date: '2027-01-13', startTime: '12:30' });

    await pressButton(PUBLISH_LABEL);

    expect(await screen.findByText('Start at least 60 minutes from now')).toBeOnTheScreen();
  });

  it('refuses a start more than 90 days ahead', async () => {
    const { pressButton } = await renderDraft({ date: '2027-04-14' });

    await pressButton(PUBLISH_LABEL);

    expect(await screen.findByText('Choose a day within the next 90 days')).toBeOnTheScreen();
  });

  it('opens the published event and deletes the draft', async () => {
    mockApi('getWallet', buildWallet());
    mockApi('createEvent', event);
    const { pressButton, onNavigate } = await renderDraft();

    await pressButton(PUBLISH_LABEL);

    await waitFor(() =>
      expect(onNavigate).toHaveBeenCalledWith('EventDetail', { eventId: event.id, isJustPublished: true }),
    );
    expect(getEventDraft(NEW_EVENT_DRAFT_KEY)).toBeUndefined();
  });

  it('sends a pasted title as one line', async () => {
    const requests = mockApi('createEvent', event);
    const { pressButton } = await renderDraft({ title: 'Board\n\tgames' });

    await pressButton(PUBLISH_LABEL);

    await waitFor(() => expect(requests[0]?.body.title).toBe('Board games'));
  });

  it('is disabled offline', async () => {
    await renderForm({ isOffline: true });

    expect(screen.getByRole('button', { name: PUBLISH_LABEL })).toBeDisabled();
  });

  it('is disabled while the cover uploads', async () => {
    mockApi('uploadImage', createPendingResponse);
    const { pressButton } = await renderForm();

    await pressButton('Add a cover');

    await screen.findByText('Uploading your cover');
    expect(screen.getByRole('button', { name: PUBLISH_LABEL })).toBeDisabled();
  });

  it('repeats a dating event for friends when the host has become friends-only', async () => {
    mockApi('getEvent', buildHostedEvent({ intent: 'dating' }));
    const requests = mockApi('createEvent', createPendingResponse);
    const { pressButton } = await renderForm({ params: { sourceEventId: event.id }, profile: { intent: 'friends' } });

    await pressButton(PUBLISH_LABEL);

    await waitFor(() => expect(requests[0]?.body.intent).toBe('friends'));
  });

  it('keeps the input after insufficient_coins', async () => {
    mockApi('createEvent', createErrorResponse('insufficient_coins', { balance: 5, cost: 15 }));
    const { pressButton } = await renderDraft();

    await pressButton(PUBLISH_LABEL);
    await pressButton('Not now');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue(event.title);
  });

  it('retries with the same id after a restart', async () => {
    mockApi('getEvent', event);
    const requests = mockApi('createEvent', createErrorResponse('network_error'));

    for (const expectedCount of [1, 2]) {
      const { pressButton, unmount } = await renderForm({ params: { sourceEventId: event.id } });
      await pressButton(PUBLISH_LABEL);
      await waitFor(() => expect(requests).toHaveLength(expectedCount));
      await unmount();
    }

    expect(requests[1]?.body.id).toBe(requests[0]?.body.id);
  });

  it('applies later edits when an earlier attempt already created the event', async () => {
    mockApi('createEvent', event);
    const requests = mockApi('updateEvent', event);
    const { pressButton } = await renderDraft({ capacity: 9 });

    await pressButton(PUBLISH_LABEL);

    await waitFor(() => expect(requests[0]?.body).toEqual({ capacity: 9 }));
  });
});

describe('fields', () => {
  it('keeps the duration when the start moves', async () => {
    const { pressButton } = await renderForm();

    await pressButton('Starts: Thu 14, 18:00');
    await confirmPicker('2027-01-22T23:00');

    expect(screen.getByRole('button', { name: 'Ends: Sat 23, 01:00' })).toBeOnTheScreen();
  });

  it('clears the error of the start when only its day changes', async () => {
    const { pressButton } = await renderDraft({ date: '2027-01-13', startTime: '12:30' });
    await pressButton(PUBLISH_LABEL);
    const error = await screen.findByRole('alert');

    await pressButton(/^Starts/);
    await confirmPicker('2027-01-14T12:30');

    await waitFor(() => expect(error).not.toBeOnTheScreen());
  });

  it('takes a typed group size', async () => {
    const { user } = await renderDraft();

    await user.paste(screen.getByLabelText('Group size'), '40');

    expect(getEventDraft(NEW_EVENT_DRAFT_KEY)?.values.capacity).toBe(40);
  });

  it.each(['', '1', '51'])('refuses the group size "%s"', async (text) => {
    const { user, pressButton } = await renderDraft();
    await user.paste(screen.getByLabelText('Group size'), text);

    await pressButton(PUBLISH_LABEL);

    expect(await screen.findByText('Choose a group of 2 to 50 people')).toBeOnTheScreen();
  });

  it('offers no intent to a friends-only member', async () => {
    await renderForm({ profile: { intent: 'friends' } });

    expect(screen.queryByRole('radio', { name: 'Dating' })).toBeNull();
  });

  it('retries a failed cover upload', async () => {
    mockApi('uploadImage', createErrorResponse('storage_unavailable'));
    const { pressButton } = await renderForm();
    await pressButton('Add a cover');
    await screen.findByText(/couldn't save your photo/);
    mockApi('uploadImage', buildPhoto('cover-1'));

    await pressButton('Retry upload');

    await waitFor(() => expect(getEventDraft(NEW_EVENT_DRAFT_KEY)?.values.cover?.key).toBe('cover-1'));
  });

  it('starts at the place of placeId', async () => {
    mockApi('getPlace', Response.json(buildPlaceSummary()));
    await renderForm({ params: { placeId: 'place-1' } });

    expect(await screen.findByRole('button', { name: 'Place: Café Regatta' })).toBeOnTheScreen();
  });

  it('copies a past event to the next occurrence of its weekday', async () => {
    mockApi('getEvent', buildHostedEvent({ status: 'finished', startsAt: addToNow({ days: -9 }) }));
    await renderForm({ params: { sourceEventId: event.id } });

    expect(await screen.findByRole('button', { name: 'Starts: Mon 18, 12:00' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue(event.title);
  });
});

describe('draft', () => {
  it('is not created by an untouched form', async () => {
    const { pressButton } = await renderForm();

    await pressButton('Close');

    expect(getEventDraft(NEW_EVENT_DRAFT_KEY)).toBeUndefined();
  });

  it('is not restored by an edit after the event was published', async () => {
    mockApi('createEvent', event);
    const { pressButton } = await renderDraft();
    await pressButton(PUBLISH_LABEL);
    await waitFor(() => expect(getEventDraft(NEW_EVENT_DRAFT_KEY)).toBeUndefined());

    await pressButton('Increase group size');

    expect(getEventDraft(NEW_EVENT_DRAFT_KEY)).toBeUndefined();
  });

  it('survives a restart', async () => {
    const { user, unmount } = await renderForm();
    await user.type(screen.getByLabelText('Title'), 'Quiz');
    await unmount();

    await renderForm();

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Quiz');
  });

  it.each([
    ['Save draft', 'Quiz'],
    ['Discard', undefined],
  ])('after leaving with "%s" has the title %s', async (label, expectedTitle) => {
    const { user, pressButton, hasGoneBack } = await renderForm();
    await user.type(screen.getByLabelText('Title'), 'Quiz');

    await pressButton('Close');
    await pressButton(label);

    expect(hasGoneBack()).toBe(true);
    expect(getEventDraft(NEW_EVENT_DRAFT_KEY)?.values.title).toBe(expectedTitle);
  });

  it('is replaced by an empty form on Start over', async () => {
    const { pressButton } = await renderDraft();

    await pressButton('Start over');
    await pressButton('Discard');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
  });
});
