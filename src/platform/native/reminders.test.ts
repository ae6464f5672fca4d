import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { buildPermission } from '@test/builders/permission';
import { addToNow } from '@test/clock';
import type { Reminder } from '../services';
import { reminders } from './reminders';

jest.mock('expo-notifications', () => jest.requireActual('@test/fakes/notifications'));
const notifications = jest.mocked(Notifications);
const scheduledIds = new Set<string>();

function buildReminder(id: string, minutes = 60): Reminder {
  return {
    id,
    title: 'Meetup soon',
    body: 'Café Regatta',
    firesAt: new Date(addToNow({ minutes })),
    path: '/meetup/1',
  };
}

function buildResponse(data: object) {
  return { notification: { request: { content: { data } } } } as Notifications.NotificationResponse;
}

beforeEach(() => {
  scheduledIds.clear();
  notifications.getPermissionsAsync.mockResolvedValue(buildPermission());
  notifications.getLastNotificationResponse.mockReturnValue(null);
  notifications.cancelAllScheduledNotificationsAsync.mockImplementation(async () => scheduledIds.clear());
  notifications.scheduleNotificationAsync.mockImplementation(async ({ identifier = '' }) => {
    scheduledIds.add(identifier);
    return identifier;
  });
});

it('schedules a reminder with its path on the reminders channel', async () => {
  const reminder = buildReminder('first');
  await reminders.replaceReminders([reminder]);
  expect(notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'first',
    content: { title: 'Meetup soon', body: 'Café Regatta', sound: true, data: { path: '/meetup/1' } },
    trigger: { type: 'date', date: reminder.firesAt, channelId: 'reminders' },
  });
});

it('leaves only the later of two overlapping replacements', async () => {
  await Promise.all([
    reminders.replaceReminders([buildReminder('first')]),
    reminders.replaceReminders([buildReminder('second')]),
  ]);
  expect([...scheduledIds]).toEqual(['second']);
});

it('replaces reminders after an earlier replacement has failed', async () => {
  notifications.scheduleNotificationAsync.mockRejectedValueOnce(new Error('scheduling failed'));
  await expect(reminders.replaceReminders([buildReminder('first')])).rejects.toThrow('scheduling failed');
  await reminders.replaceReminders([buildReminder('second')]);
  expect([...scheduledIds]).toEqual(['second']);
});

it('skips a reminder whose time has passed', async () => {
  await reminders.replaceReminders([buildReminder('past', -1), buildReminder('future', 1)]);
  expect([...scheduledIds]).toEqual(['future']);
});

it('keeps the 64 earliest reminders', async () => {
  const earlyReminders = Array.from({ length: 64 }, (_, index) => buildReminder(`early-${index}`));
  await reminders.replaceReminders([buildReminder('latest', 600), ...earlyReminders]);
  expect([...scheduledIds]).toEqual(earlyReminders.map(({ id }) => id));
});

it('schedules nothing without permission', async () => {
  notifications.getPermissionsAsync.mockResolvedValue(buildPermission({ granted: false }));
  await reminders.replaceReminders([buildReminder('first')]);
  expect(scheduledIds.size).toBe(0);
});

it('clears scheduled reminders', async () => {
  await reminders.replaceReminders([buildReminder('first')]);
  await reminders.clearReminders();
  expect(scheduledIds.size).toBe(0);
});

it('clears delivered reminders', async () => {
  await reminders.clearReminders();
  expect(notifications.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
});

it('creates a channel for the permission request only on Android', async () => {
  expect(await reminders.requestPermission()).toBe('granted');
  expect(notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

it('reports and clears the tap that launched the app', () => {
  notifications.getLastNotificationResponse.mockReturnValue(buildResponse({ path: '/meetup/1' }));
  const listener = jest.fn();
  reminders.onOpen(listener);
  expect(listener).toHaveBeenCalledWith('/meetup/1');
  expect(notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});

it.each([
  [{ path: '/meetup/2' }, [['/meetup/2']]],
  [{}, []],
])('reports a tap on a notification with the data %j as %j', (data, expectedCalls) => {
  const listener = jest.fn();
  reminders.onOpen(listener);
  notifications.addNotificationResponseReceivedListener.mock.lastCall?.[0](buildResponse(data));
  expect(listener.mock.calls).toEqual(expectedCalls);
});
