import type { Context } from '../../context.ts';
import { buildTimeKeysetClauses, getTimeKeysetBindings } from '../../db/timeKeyset.ts';
import type { TimeCursor } from '../../http/pagination.ts';
import { buildInterestedCondition } from '../likes/likeConditions.ts';
import { buildPlaceSummarySubquery } from '../places/placeSummarySubquery.ts';
import { buildProfileSummaryJson, type ProfileSummaryRow } from '../profiles/profile.serializer.ts';
import { buildVisibilityCondition } from '../profiles/visibility.ts';
import type { MemberNotification, NotificationCategory } from './notification.schemas.ts';

export interface NotificationRow extends Omit<
  MemberNotification,
  'actor' | 'startsAt' | 'createdAt' | 'messagePreview'
> {
  recipientId: string;
  actor: ProfileSummaryRow | null;
  startsAt: Date | null;
  createdAt: Date;
}

const NOTIFICATION_COLUMNS = `
  notification.id, notification.kind, notification.recipient_id AS "recipientId",
  CASE WHEN actor.id IS NOT NULL THEN ${buildProfileSummaryJson('actor')} END AS actor,
  ${buildPlaceSummarySubquery('notification.place_id')} AS place, notification.starts_at AS "startsAt",
  notification.match_id AS "threadId", notification.meetup_id AS "meetupId", notification.event_id AS "eventId",
  notification.event_title AS "eventTitle", notification.is_read AS "isRead", notification.created_at AS "createdAt"`;

const FROM_VISIBLE_NOTIFICATIONS = `
  FROM notifications notification
  JOIN profiles recipient ON recipient.id = notification.recipient_id
  LEFT JOIN profiles actor ON actor.id = notification.actor_id
  WHERE CASE
    WHEN notification.kind = 'like'
      THEN EXISTS (SELECT FROM likes received WHERE ${buildInterestedCondition('received', 'recipient', 'actor')})
    ELSE actor.id IS NULL OR ${buildVisibilityCondition('recipient', 'actor')}
  END`;

/** The member whose id is the SQL expression `profileId` has switched `category` off. */
export function buildMutedCondition(profileId: string, category: NotificationCategory): string {
  return `EXISTS (SELECT FROM notification_mutes mute WHERE mute.profile_id = ${profileId} AND mute.category = '${category}')`;
}

export function selectNotificationsToDeliver(
  { database, clock }: Context,
  ids: string[],
  category: NotificationCategory,
) {
  return database.selectPreparedRows<NotificationRow & { isMuted: boolean }>(
    `SELECT ${NOTIFICATION_COLUMNS}, ${buildMutedCondition('recipient.id', category)} AS "isMuted"
     ${FROM_VISIBLE_NOTIFICATIONS} AND notification.id = ANY ($ids::uuid[])`,
    { ids, now: clock.now() },
  );
}

export function selectNotifications({ database, clock }: Context, viewerId: string, cursor: TimeCursor) {
  return database.selectPreparedRows<NotificationRow>(
    `SELECT ${NOTIFICATION_COLUMNS} ${FROM_VISIBLE_NOTIFICATIONS} AND recipient.id = $viewerId
     AND ${buildTimeKeysetClauses('notification.created_at', 'notification.id', 'DESC')}`,
    { viewerId, now: clock.now(), ...getTimeKeysetBindings(cursor) },
  );
}

export async function countUnreadNotifications({ database, clock }: Context, viewerId: string): Promise<number> {
  const [row] = await database.selectPreparedRows<{ count: number }>(
    `SELECT count(*)::int ${FROM_VISIBLE_NOTIFICATIONS} AND recipient.id = $viewerId AND NOT notification.is_read`,
    { viewerId, now: clock.now() },
  );
  return row?.count ?? 0;
}

export async function findEventTitle({ database }: Context, eventId: string): Promise<string | undefined> {
  const [row] = await database.selectPreparedRows<{ title: string }>('SELECT title FROM events WHERE id = $eventId', {
    eventId,
  });
  return row?.title;
}
