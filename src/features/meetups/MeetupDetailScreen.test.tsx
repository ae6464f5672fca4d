import { screen } from '@testing-library/react-native';
import type { MeetupDetail } from '@/api/generated';
import { createErrorResponse, createPendingResponse, mockApi } from '@test/api';
import { setAppState } from '@test/appState';
import { buildMeetup } from '@test/builders/meetup';
import { buildProfileSummary } from '@test/builders/profile';
import { addToNow } from '@test/clock';
import { advanceTime, type DeviceOptions } from '@test/device';
import { renderScreen } from '@test/renderScreen';
import { MeetupDetailScreen } from './MeetupDetailScreen';

const POSITION_INTERVAL_MS = 15_000;
const CHECKED_IN_AT = '2027-01-13T10:00:00.000Z';
const EVENT_FIELDS = { partner: null, event: { id: 'event-1', title: 'Jazz night', endsAt: addToNow({ hours: 2 }) } };

async function renderMeetup(overrides: Partial<MeetupDetail> = {}, options: DeviceOptions = {}) {
  mockApi('getMeetup', buildMeetup(overrides));
  const result = await renderScreen(MeetupDetailScreen, { params: { meetupId: 'meetup-1' }, ...options });
  await screen.findByRole('heading', { name: 'Café Aalto' });
  return result;
}

const getCheckinButton = () => screen.getByRole('button', { name: 'Check in and earn 10 coins' });

it.each([
  [12, 'Starts in 12 minutes'],
  [0, 'Starts now'],
  [-5, 'Started 5 minutes ago'],
])('describes a start in %i minutes as "%s"', async (minutes, expectedText) => {
  await renderMeetup({ startsAt: addToNow({ minutes }) });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it("shows the partner's check-in", async () => {
  await renderMeetup({ otherParticipants: [{ profile: buildProfileSummary(), isOrganizer: true, isCheckedIn: true }] });

  expect(screen.getByText('Checked in')).toBeOnTheScreen();
});

it.each([
  { status: 'completed', checkedInAt: CHECKED_IN_AT, expectedText: 'You met!' },
  { status: 'missed', checkedInAt: CHECKED_IN_AT, expectedText: 'Only you checked in' },
  { status: 'missed', checkedInAt: null, expectedText: 'Check-in has closed' },
  { status: 'cancelled', checkedInAt: null, expectedText: 'This meetup was cancelled' },
] as const)('shows "$expectedText" for a $status meetup', async ({ expectedText, ...state }) => {
  await renderMeetup({ ...state, allowedActions: ['open_chat'] });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it("adds a calendar entry with the place's time zone and address", async () => {
  const { user, services } = await renderMeetup();

  await user.press(screen.getByRole('button', { name: 'Calendar' }));

  expect(services.addCalendarEntry).toHaveBeenCalledWith(
    expect.objectContaining({ timeZone: 'Europe/Helsinki', location: 'Café Aalto, Pohjoisesplanadi 39' }),
  );
});

it('shares who, where and when', async () => {
  const { user, services } = await renderMeetup();

  await user.press(screen.getByRole('button', { name: /Tell someone you trust/ }));

  expect(services.shareSheet.shareText).toHaveBeenCalledWith(
    "I'm meeting Aino (27) from Samespot.\nWhere: Café Aalto, Pohjoisesplanadi 39\nWhen: Wednesday 13 January, 12:12 (Helsinki time)",
  );
});

it('cancels after a confirmation', async () => {
  const requests = mockApi('cancelMeetup', buildMeetup({ status: 'cancelled' }));
  const { user } = await renderMeetup();

  await user.press(screen.getByRole('button', { name: 'Cancel' }));
  await user.press(screen.getByRole('button', { name: 'Cancel meetup' }));

  expect(requests).toHaveLength(1);
});

it('keeps the meetup when the confirmation is declined', async () => {
  const requests = mockApi('cancelMeetup', buildMeetup({ status: 'cancelled' }));
  const { user } = await renderMeetup();

  await user.press(screen.getByRole('button', { name: 'Cancel' }));
  await user.press(screen.getByRole('button', { name: 'Keep it' }));

  expect(requests).toEqual([]);
});

describe("an event's meetup", () => {
  it('words the bill as the event does', async () => {
    await renderMeetup({ ...EVENT_FIELDS, bill: 'treat' });

    expect(screen.getByText('Guests treat Aino')).toBeOnTheScreen();
  });

  it('stays under way after two check-ins have completed it', async () => {
    await renderMeetup({
      ...EVENT_FIELDS,
      status: 'completed',
      checkedInAt: CHECKED_IN_AT,
      allowedActions: ['open_chat'],
    });

    expect(screen.getByText('Starts in 12 minutes')).toBeOnTheScreen();
  });
});

describe("the member's own position", () => {
  it('shows on the map while check-in is open', async () => {
    await renderMeetup();

    expect(await screen.findByLabelText('You are here')).toBeOnTheScreen();
  });

  it('is read again after the interval', async () => {
    const { services } = await renderMeetup();

    await advanceTime(POSITION_INTERVAL_MS);

    expect(services.location.getPosition).toHaveBeenCalledTimes(2);
  });

  it('is not read before check-in opens', async () => {
    const { services } = await renderMeetup({ allowedActions: ['open_chat', 'cancel'] });

    expect(services.location.getPosition).not.toHaveBeenCalled();
  });

  it('is not read in the background', async () => {
    const { services } = await renderMeetup();

    await setAppState('background');
    await advanceTime(POSITION_INTERVAL_MS);

    expect(services.location.getPosition).toHaveBeenCalledTimes(1);
  });

  it('causes no permission prompt', async () => {
    const { services } = await renderMeetup();

    expect(services.location.requestPosition).not.toHaveBeenCalled();
  });
});

describe('check-in', () => {
  it('shows the reward after the server accepts the position', async () => {
    mockApi('createCheckin', buildMeetup({ checkedInAt: CHECKED_IN_AT }));
    const { user } = await renderMeetup();

    await user.press(getCheckinButton());

    expect(await screen.findByText(/10 coins are in your wallet/)).toBeOnTheScreen();
  });

  it('is disabled with a reason before the window opens', async () => {
    await renderMeetup({ allowedActions: ['open_chat', 'cancel'] });

    expect(getCheckinButton()).toBeDisabled();
    expect(screen.getByText('Check-in opens 30 minutes before the start.')).toBeOnTheScreen();
  });

  it('is disabled with a reason while offline', async () => {
    const { setOnline } = await renderMeetup();

    await setOnline(false);

    expect(getCheckinButton()).toBeDisabled();
    expect(screen.getByText('Checking in needs a connection.')).toBeOnTheScreen();
  });

  it.each([
    ['checkin_too_early', /too early/],
    ['checkin_too_late', /too late/],
    ['checkin_too_far', /within 150 m/],
    ['checkin_inaccurate', /isn't precise enough/],
  ] as const)('explains the error %s', async (code, expectedText) => {
    mockApi('createCheckin', createErrorResponse(code, { radiusMeters: 150 }));
    const { user } = await renderMeetup();

    await user.press(getCheckinButton());

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it.each([
    ['approximate_only', /Turn on Precise Location/],
    ['unavailable', /Location is turned on/],
    ['timeout', /took too long/],
  ] as const)('explains the position failure %s', async (failure, expectedText) => {
    const { user } = await renderMeetup({}, { services: { location: { requestPosition: async () => ({ failure }) } } });

    await user.press(getCheckinButton());

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('keeps the dialog open during a retry', async () => {
    mockApi('createCheckin', createErrorResponse('checkin_inaccurate'));
    const { user } = await renderMeetup();
    await user.press(getCheckinButton());
    const retryButton = await screen.findByRole('button', { name: 'Try again', busy: false });
    mockApi('createCheckin', createPendingResponse);

    await user.press(retryButton);

    expect(await screen.findByRole('button', { name: 'Try again', busy: true })).toBeOnTheScreen();
  });

  it('opens Settings when the permission is denied', async () => {
    const location = { requestPosition: async () => ({ failure: 'permission_denied' as const }) };
    const { user, services } = await renderMeetup({}, { services: { location } });

    await user.press(getCheckinButton());
    await user.press(await screen.findByRole('button', { name: 'Open Settings' }));

    expect(services.openSettings).toHaveBeenCalled();
  });
});
