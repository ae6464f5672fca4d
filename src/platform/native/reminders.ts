import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { Reminder, ReminderService } from '../services';
import { getPermissionStatus } from './permissions';

const CHANNEL_ID = 'reminders';
/** The limit of iOS. */
const MAX_SCHEDULED_COUNT = 64;

// Without a handler, a reminder that fires while the app is open is dropped.
Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({ shouldShowBanner: true, shouldShowList: true, shouldPlaySound: true, shouldSetBadge: false }),
});

let lastReplacement: Promise<unknown> = Promise.resolve();

async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Meetup reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function scheduleReminder({ id, title, body, firesAt, path }: Reminder): Promise<string> {
  return Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: { path } },
    trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: firesAt, channelId: CHANNEL_ID },
  });
}

async function replaceScheduledReminders(newReminders: Reminder[]): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  if (newReminders.length === 0 || !(await Notifications.getPermissionsAsync()).granted) return;

  await createAndroidChannel();
  const upcomingReminders = newReminders
    .filter(({ firesAt }) => firesAt.getTime() > Date.now())
    .sort((first, second) => first.firesAt.getTime() - second.firesAt.getTime());
  await Promise.all(upcomingReminders.slice(0, MAX_SCHEDULED_COUNT).map(scheduleReminder));
}

export const reminders: ReminderService = {
  getPermission: async () => getPermissionStatus(await Notifications.getPermissionsAsync()),

  async requestPermission() {
    // Android prompts only once a channel exists.
    await createAndroidChannel();
    return getPermissionStatus(await Notifications.requestPermissionsAsync());
  },

  replaceReminders(newReminders) {
    // Calls run in order, or a reminder could be scheduled after the sign-out that should have cancelled it.
    const replacement = lastReplacement.then(() => replaceScheduledReminders(newReminders));
    lastReplacement = Promise.allSettled([replacement]);
    return replacement;
  },

  async clearReminders() {
    await reminders.replaceReminders([]);
    await Notifications.dismissAllNotificationsAsync();
  },

  onOpen(listener) {
    function handleResponse(response: Notifications.NotificationResponse | null) {
      const path = response?.notification.request.content.data?.path;
      if (typeof path !== 'string') return;
      // Otherwise the next subscriber would open the same reminder again.
      Notifications.clearLastNotificationResponse();
      listener(path);
    }

    handleResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
