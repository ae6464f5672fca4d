import type { Context } from '../../context.ts';
import { createNotFoundError } from '../../http/errors.ts';
import { createSystemMessage } from '../chat/message.service.ts';
import { refundCoins } from '../coins/coin.service.ts';
import { cancelEventMeetup } from '../meetups/eventMeetup.service.ts';
import { refundJoin } from './attendance.service.ts';
import { lockEvents, runWithLockedEvent } from './event.service.ts';
import { EventAttendee } from './eventAttendee.model.ts';
import { createEventNotification, emitEventUpdate } from './eventNotification.service.ts';
import { getEndedRefusal, getScheduleRefusal } from './eventPolicy.ts';
import { assertHost, assertNoRefusal } from './eventValidation.ts';

/** `other` is a moderator's action, or the host's suspension or deletion. */
type CancellationCause = 'host' | 'other';

/**
 * Cancels the event and its meetup, and refunds the attendees. The host is refunded only when `cause` is `host`.
 * Returns false, and does nothing, if the event is already cancelled or finished.
 */
export function cancelEvent(context: Context, eventId: string, cause: CancellationCause): Promise<boolean> {
  return context.database.runInTransaction(async () => {
    const [event] = await lockEvents([eventId]);
    if (!event) throw createNotFoundError('event');
    if (getEndedRefusal(event, context.clock.now())) return false;

    const { hostId } = event;
    const attendees = await EventAttendee.findAll({ where: { eventId, status: 'joined' } });
    await event.update({ status: 'cancelled' });
    await cancelEventMeetup(context, eventId);
    for (const attendee of attendees) await refundJoin(context, attendee);
    if (cause === 'host') await refundCoins(context, { profileId: hostId, reason: 'create_event', refId: eventId });

    const recipientIds = attendees.map(({ profileId }) => profileId).filter((id) => id !== hostId || cause === 'other');
    await createSystemMessage(context, { threadId: eventId, senderId: hostId, systemCode: 'event_cancelled' });
    await createEventNotification(context, event, { kind: 'event_cancelled', recipientIds });
    await emitEventUpdate(context, eventId);
    return true;
  });
}

export function cancelOwnEvent(context: Context, hostId: string, eventId: string): Promise<void> {
  return runWithLockedEvent(context, hostId, eventId, async (event) => {
    assertHost(event, hostId);
    if (event.status === 'cancelled') return;
    assertNoRefusal(getScheduleRefusal(event, context.clock.now()));
    await cancelEvent(context, eventId, 'host');
  });
}
