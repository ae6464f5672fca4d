import type { Context } from '../../context.ts';
import { notificationSettingsSchema, type NotificationSettings } from './notification.schemas.ts';
import { NotificationMute } from './notificationMute.model.ts';
import { PushToken } from './pushToken.model.ts';

const CATEGORIES = notificationSettingsSchema.keyof().options;

export async function getNotificationSettings(profileId: string): Promise<NotificationSettings> {
  const settings = { likes: true, matches: true, messages: true, proposals: true, meetups: true, events: true };
  for (const { category } of await NotificationMute.findAll({ where: { profileId } })) settings[category] = false;
  return settings;
}

export function updateNotificationSettings(
  context: Context,
  profileId: string,
  changes: Partial<NotificationSettings>,
): Promise<NotificationSettings> {
  const enabledCategories = CATEGORIES.filter((category) => changes[category] === true);
  const mutes = CATEGORIES.filter((category) => changes[category] === false).map((category) => ({
    profileId,
    category,
  }));
  return context.database.runInTransaction(async () => {
    await NotificationMute.destroy({ where: { profileId, category: enabledCategories } });
    await NotificationMute.bulkCreate(mutes, { ignoreDuplicates: true });
    return getNotificationSettings(profileId);
  });
}

/** The token is deleted with its session. Delivery does not read it, because pushes go through the socket. */
export async function registerPushToken(sessionId: string, token: string): Promise<void> {
  await PushToken.upsert({ sessionId, token });
}
