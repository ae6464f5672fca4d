import type { Context } from '../../context.ts';
import type { Notification } from '../notifications/notification.model.ts';
import { createNotification } from '../notifications/notification.service.ts';
import { selectSubscriberIds } from './attendance.queries.ts';
import { eventUpdateEvent } from './event.events.ts';
import type { EventRow } from './event.queries.ts';
import { getStartedRefusal } from './eventPolicy.ts';

/** The fields that an `Event` and an `EventRow` have in common. */
export type EventFields = Pick<EventRow, 'id' | 'hostId' | 'placeId' | 'startsAt' | 'endsAt' | 'capacity' | 'status'>;

/** `formerSubscriberIds` are the members whose attendance the change ended. */
export async function emitEventUpdate(
  context: Context,
  eventId: string,
  formerSubscriberIds: string[] = [],
): Promise<void> {
  const subscriberIds = await selectSubscriberIds(context, eventId, ['joined', 'invited', 'waitlisted']);
  context.realtime.emit(eventUpdateEvent, [...subscriberIds, ...formerSubscriberIds], { eventId });
}

export async function createEventNotification(
  context: Context,
  { id, placeId, startsAt }: EventFields,
  notification: { kind: Notification['kind']; recipientIds: string[]; actorId?: string },
): Promise<void> {
  await createNotification(context, { ...notification, eventId: id, placeId, startsAt });
}

/** Call when a full event gains a free spot. */
export async function notifyWaitlist(context: Context, event: EventFields): Promise<void> {
  if (getStartedRefusal(event, context.clock.now())) return;
  const recipientIds = await selectSubscriberIds(context, event.id, ['waitlisted']);
  await createEventNotification(context, event, { kind: 'event_spot_opened', recipientIds, actorId: event.hostId });
}
