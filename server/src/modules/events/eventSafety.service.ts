import type { Context } from '../../context.ts';
import { endAttendance, leaveLockedEvent, refundJoin } from './attendance.service.ts';
import { cancelEvent } from './cancellation.service.ts';
import type { Event } from './event.model.ts';
import { lockEvents } from './event.service.ts';
import { EventAttendee } from './eventAttendee.model.ts';
import { createEventNotification, emitEventUpdate } from './eventNotification.service.ts';
import { getEndedRefusal, getStartedRefusal } from './eventPolicy.ts';

/* The caller holds the profile locks, so no attendance of these members can begin meanwhile. */

interface EventBlock {
  blockerId: string;
  blockedIds: string[];
  leaveEventIds: string[];
}

/** One statement takes every lock: two batches would not be in id order, and could deadlock. */
async function lockMemberEvents(profileId: string): Promise<Event[]> {
  const attendances = await EventAttendee.findAll({ where: { profileId } });
  return lockEvents(attendances.map(({ eventId }) => eventId));
}

/** For suspension and deletion: cancels the member's active events and takes them out of others', without a refund. */
export async function withdrawFromAllEvents(context: Context, profileId: string): Promise<void> {
  const events = await lockMemberEvents(profileId);
  const activeEvents = events.filter((event) => !getEndedRefusal(event, context.clock.now()));

  for (const event of activeEvents) {
    if (event.hostId === profileId) await cancelEvent(context, event.id, 'other');
    else await endAttendance(context, event, profileId, 'left');
  }
  await EventAttendee.destroy({ where: { profileId, status: ['invited', 'waitlisted'] } });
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

/** Separates hosts from guests. An event where both are guests changes only if it is in `leaveEventIds`. */
export async function applyBlockToEvents(
  context: Context,
  { blockerId, blockedIds, leaveEventIds }: EventBlock,
): Promise<void> {
  for (const event of await lockMemberEvents(blockerId)) {
    if (event.hostId === blockerId) {
      for (const guestId of blockedIds) await removeBlockedGuest(context, event, guestId, blockerId);
    } else if (blockedIds.includes(event.hostId)) {
      await removeBlockedGuest(context, event, blockerId, blockerId);
    } else if (leaveEventIds.includes(event.id)) {
      await leaveLockedEvent(context, event, blockerId);
    }
  }
}
