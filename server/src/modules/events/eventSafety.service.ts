import type { Context } from '../../context.ts';
import { lockProfiles } from '../profiles/profile.service.ts';
import { selectEventIdsBetween } from './attendance.queries.ts';
import { endAttendance, refundJoin } from './attendance.service.ts';
import { cancelEvent } from './cancellation.service.ts';
import type { Event } from './event.model.ts';
import { lockEvents } from './event.service.ts';
import { EventAttendee } from './eventAttendee.model.ts';
import { createEventNotification, emitEventUpdate } from './eventNotification.service.ts';
import { getEndedRefusal, getStartedRefusal } from './eventPolicy.ts';

/** For suspension and deletion: cancels the member's active events and takes them out of others', without a refund. */
export function withdrawFromAllEvents(context: Context, profileId: string): Promise<void> {
  return context.database.runInTransaction(async () => {
    await lockProfiles([profileId]);
    const where = { profileId, status: 'joined' };
    const events = await lockEvents((await EventAttendee.findAll({ where })).map(({ eventId }) => eventId));
    const activeEvents = events.filter((event) => !getEndedRefusal(event, context.clock.now()));

    for (const event of activeEvents) {
      if (event.hostId === profileId) await cancelEvent(context, event.id, 'other');
      else await endAttendance(context, event, profileId, 'left');
    }
    await EventAttendee.destroy({ where: { profileId, status: ['invited', 'waitlisted'] } });
  });
}

async function removeBlockedGuest(context: Context, event: Event, guestId: string, blockerId: string): Promise<void> {
  const attendee = await EventAttendee.findOne({ where: { eventId: event.id, profileId: guestId } });
  if (!attendee || attendee.status === 'removed') return;
  if (attendee.status !== 'joined') {
    await attendee.destroy();
    await emitEventUpdate(context, event.id, [guestId]);
    return;
  }

  const now = context.clock.now();
  await endAttendance(context, event, guestId, 'removed');
  if (!getStartedRefusal(event, now)) await refundJoin(context, attendee);
  if (guestId !== blockerId && !getEndedRefusal(event, now)) {
    await createEventNotification(context, event, { kind: 'event_removed', recipientIds: [guestId] });
  }
}

/** Removes each of the two from the events that the other hosts. Events where both are guests do not change. */
export function applyBlockToEvents(context: Context, blockerId: string, blockedId: string): Promise<void> {
  return context.database.runInTransaction(async () => {
    await lockProfiles([blockerId, blockedId]);
    for (const event of await lockEvents(await selectEventIdsBetween(context, blockerId, blockedId))) {
      const guestId = event.hostId === blockerId ? blockedId : blockerId;
      await removeBlockedGuest(context, event, guestId, blockerId);
    }
  });
}
