import type { Context } from '../../context.ts';
import { serializeProfileSummary } from '../profiles/profile.serializer.ts';
import type { NotificationRow } from './notification.queries.ts';
import type { MemberNotification } from './notification.schemas.ts';

export function serializeNotification(context: Context, row: NotificationRow): MemberNotification {
  return {
    id: row.id,
    kind: row.kind,
    actor: row.actor && serializeProfileSummary(context, row.actor),
    place: row.place,
    startsAt: row.startsAt?.toISOString() ?? null,
    threadId: row.threadId,
    meetupId: row.meetupId,
    eventId: row.eventId,
    eventTitle: row.eventTitle,
    messagePreview: null,
    isRead: row.isRead,
    createdAt: row.createdAt.toISOString(),
  };
}
