import type { Context } from '../../context.ts';
import { getEndedRefusal, getEventStatus } from '../events/eventPolicy.ts';
import { serializePhoto } from '../media/media.serializer.ts';
import type { ManagedEventRow } from './managedEvent.queries.ts';
import type { ManagedEvent } from './managedEvent.schemas.ts';
import { serializeMemberSummary } from './member.serializer.ts';

export function serializeManagedEvent(context: Context, row: ManagedEventRow): ManagedEvent {
  const now = context.clock.now();
  return {
    id: row.id,
    title: row.title,
    description: row.description,
    cover: row.coverKey ? serializePhoto(context, row.coverKey) : null,
    place: row.place,
    startsAt: row.startsAt.toISOString(),
    endsAt: row.endsAt.toISOString(),
    intent: row.intent,
    status: getEventStatus(row, now),
    capacity: row.capacity,
    host: serializeMemberSummary(context, row.host),
    attendeeCount: row.attendeeCount,
    canCancel: !getEndedRefusal(row, now),
  };
}
