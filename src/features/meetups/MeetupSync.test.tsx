import { screen, waitFor } from '@testing-library/react-native';
import type { MeetupDetail } from '@/api/generated';
import type { ReminderService } from '@/platform/services';
import { mockApi } from '@test/api';
import { setAppState } from '@test/appState';
import { buildMeetup } from '@test/builders/meetup';
import { buildPage } from '@test/builders/page';
import { buildPlaceSummary } from '@test/builders/place';
import { advanceTime } from '@test/device';
import { renderScreen } from '@test/renderScreen';
import { emitServerEvent } from '@test/socket';
import { MeetupDetailScreen } from './MeetupDetailScreen';
import { MeetupSync } from './MeetupSync';

const startsAt = '2027-01-14T17:00:00.000Z';

async function renderSync(meetupOverrides: Partial<MeetupDetail> = {}, reminders: Partial<ReminderService> = {}) {
  mockApi('listUpcomingMeetups', buildPage([buildMeetup({ startsAt, ...meetupOverrides })]));
  const { services } = await renderScreen(MeetupSync, { services: { reminders } });
  await waitFor(() => expect(services.reminders.replaceReminders).toHaveBeenCalled());
  return services.reminders;
}

it('schedules a reminder one hour before a meetup', async () => {
  const reminders = await renderSync();

  expect(reminders.replaceReminders).toHaveBeenLastCalledWith([
    expect.objectContaining({ firesAt: new Date('2027-01-14T16:00:00Z'), path: '/meetup/meetup-1' }),
  ]);
});

it("names the place's time zone in a reminder when it differs from the phone's", async () => {
  const reminders = await renderSync({ place: buildPlaceSummary({ timeZone: 'Europe/London' }) });

  expect(reminders.replaceReminders).toHaveBeenLastCalledWith([
    expect.objectContaining({ body: expect.stringContaining('17:00 (London time)') }),
  ]);
});

it('schedules no reminder for a meetup less than an hour ahead', async () => {
  const reminders = await renderSync({ startsAt: '2027-01-13T10:59:00.000Z' });

  expect(reminders.replaceReminders).toHaveBeenLastCalledWith([]);
});

it('requests the permission for the first reminder', async () => {
  const reminders = await renderSync({}, { getPermission: async () => 'undetermined' });

  expect(reminders.requestPermission).toHaveBeenCalled();
});

it('schedules the reminders again when the permission is granted in Settings', async () => {
  const reminders = await renderSync({}, { getPermission: jest.fn(async () => 'denied') });
  await setAppState('background');
  reminders.getPermission.mockResolvedValue('granted');
  reminders.replaceReminders.mockClear();

  await setAppState('active');

  await waitFor(() =>
    expect(reminders.replaceReminders).toHaveBeenCalledWith([expect.objectContaining({ id: 'meetup-1' })]),
  );
});

it.each([
  ['match', {}],
  ['event', { partner: null, event: { id: 'event-1', title: 'Jazz night', endsAt: startsAt } }],
])("removes the reminder when a %s's meetup is cancelled", async (_kind, overrides) => {
  const reminders = await renderSync(overrides);
  mockApi('listUpcomingMeetups', buildPage([]));

  await emitServerEvent('meetup:update', { meetupId: 'meetup-1', threadId: 'thread-1', status: 'cancelled', startsAt });

  await waitFor(() => expect(reminders.replaceReminders).toHaveBeenLastCalledWith([]));
});

it('keeps a meetup that was never opened for a restart offline', async () => {
  const meetup = buildMeetup({ startsAt });
  mockApi('listUpcomingMeetups', buildPage([meetup]));
  const requests = mockApi('getMeetup', meetup);
  const { unmount } = await renderScreen(MeetupSync);
  await waitFor(() => expect(requests).not.toEqual([]));
  await advanceTime(5000);
  await unmount();

  await renderScreen(MeetupDetailScreen, { params: { meetupId: meetup.id }, isOffline: true });

  expect(await screen.findByRole('heading', { name: meetup.place.name })).toBeOnTheScreen();
});
