import { subDays } from 'date-fns';
import { Op } from 'sequelize';
import type { Context } from '../../context.ts';
import { buildBoundedPage } from '../../http/boundedPage.ts';
import type { Page, TimeCursor } from '../../http/pagination.ts';
import { getCreationSortKey } from '../../http/pagination.ts';
import { newNotificationEvent, notificationUpdateEvent } from './notification.events.ts';
import { Notification } from './notification.model.ts';
import { findEventTitle, selectNotifications, selectNotificationsToDeliver } from './notification.queries.ts';
import type { MemberNotification, NotificationCategory } from './notification.schemas.ts';
import { serializeNotification } from './notification.serializer.ts';

const RETENTION_DAYS = 90;

const CATEGORY_BY_KIND: Record<Notification['kind'], NotificationCategory> = {
  like: 'likes',
  match: 'matches',
  chat_unlocked: 'matches',
  proposal_received: 'proposals',
  proposal_countered: 'proposals',
  proposal_accepted: 'proposals',
  proposal_declined: 'proposals',
  proposal_withdrawn: 'proposals',
  meetup_checkin: 'meetups',
  meetup_completed: 'meetups',
  meetup_cancelled: 'meetups',
  event_invitation: 'events',
  event_updated: 'events',
  event_cancelled: 'events',
  event_removed: 'events',
  event_spot_opened: 'events',
  event_attendee_joined: 'events',
};

type OptionalField = 'actorId' | 'placeId' | 'startsAt' | 'matchId' | 'meetupId' | 'eventId';

interface NotificationCreation extends Partial<Pick<Notification, OptionalField>> {
  kind: Notification['kind'];
  recipientIds: string[];
}

/** Stores and pushes one notification per recipient. With `actorId`, it shows only while the actor is visible. */
export async function createNotification(
  context: Context,
  { recipientIds, ...fields }: NotificationCreation,
): Promise<void> {
  if (recipientIds.length === 0) return;
  const eventTitle = fields.eventId ? await findEventTitle(context, fields.eventId) : null;
  const notifications = await Notification.bulkCreate(
    recipientIds.map((recipientId) => ({ ...fields, recipientId, eventTitle, createdAt: context.clock.now() })),
    { ignoreDuplicates: true, returning: false },
  );

  const ids = notifications.map(({ id }) => id);
  for (const row of await selectNotificationsToDeliver(context, ids, CATEGORY_BY_KIND[fields.kind])) {
    if (row.isMuted) context.realtime.emit(notificationUpdateEvent, [row.recipientId], {});
    else context.realtime.emit(newNotificationEvent, [row.recipientId], serializeNotification(context, row));
  }
}

export async function listNotifications(
  context: Context,
  viewerId: string,
  cursor: TimeCursor,
): Promise<Page<MemberNotification>> {
  const rows = await selectNotifications(context, viewerId, cursor);
  const notifications = rows.map((row) => serializeNotification(context, row));
  return buildBoundedPage(notifications, getCreationSortKey);
}

export async function markNotificationsRead(context: Context, recipientId: string, ids?: string[]): Promise<void> {
  const where = { recipientId, isRead: false, ...(ids && { id: ids }) };
  const [updatedCount] = await Notification.update({ isRead: true }, { where });
  if (updatedCount > 0) context.realtime.emit(notificationUpdateEvent, [recipientId], {});
}

/** Deletes what two members were told about each other's likes, invitations and match. */
export async function deletePairNotifications(context: Context, profileIds: [string, string]): Promise<void> {
  const where = {
    recipientId: profileIds,
    actorId: profileIds,
    [Op.or]: [{ eventId: null }, { kind: 'event_invitation' }],
  };
  const notifications = await Notification.findAll({ where, attributes: ['recipientId'], group: 'recipientId' });
  await Notification.destroy({ where });
  const recipientIds = notifications.map(({ recipientId }) => recipientId);
  context.realtime.emit(notificationUpdateEvent, recipientIds, {});
}

export async function deleteOldNotifications({ clock }: Context): Promise<void> {
  await Notification.destroy({ where: { createdAt: { [Op.lt]: subDays(clock.now(), RETENTION_DAYS) } } });
}
