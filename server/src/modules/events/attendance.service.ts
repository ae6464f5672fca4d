import { randomUUID } from 'node:crypto';
import type { Context } from '../../context.ts';
import { commonErrors, createNotFoundError } from '../../http/errors.ts';
import { createSystemMessage } from '../chat/message.service.ts';
import { addThreadMember, removeThreadMember } from '../chat/thread.service.ts';
import { debitCoins, refundCoins } from '../coins/coin.service.ts';
import type { Viewer } from '../profiles/viewer.ts';
import { runWithLockedEvent } from './event.service.ts';
import { EventAttendee } from './eventAttendee.model.ts';
import {
  createEventNotification,
  emitEventUpdate,
  notifyWaitlist,
  type EventFields,
} from './eventNotification.service.ts';
import { getEndedRefusal, getJoinRefusal, isParticipant } from './eventPolicy.ts';
import { assertHost, assertNoRefusal } from './eventValidation.ts';

function assertNotHost(event: EventFields, profileId: string): void {
  if (profileId === event.hostId) {
    throw commonErrors.create('forbidden', "the host's attendance ends only by cancellation");
  }
}

/** Charges the viewer and adds them to the group chat. A retry by an attendee does nothing. */
export function joinEvent(context: Context, viewer: Viewer, eventId: string): Promise<void> {
  const profileId = viewer.id;
  return runWithLockedEvent(context, profileId, eventId, async (event) => {
    if (isParticipant(event)) return;
    const now = context.clock.now();
    assertNoRefusal(getJoinRefusal(event, viewer, now));

    const joinId = randomUUID();
    await debitCoins(context, { profileId, reason: 'join_event', refId: joinId, eventId });
    await EventAttendee.upsert({ eventId, profileId, status: 'joined', joinId, joinedAt: now });
    await addThreadMember(context, eventId, profileId);
    await createSystemMessage(context, { threadId: eventId, senderId: profileId, systemCode: 'event_joined' });
    await createEventNotification(context, event, {
      kind: 'event_attendee_joined',
      recipientIds: [event.hostId],
      actorId: profileId,
    });
    await emitEventUpdate(context, eventId);
  });
}

export async function refundJoin(context: Context, { profileId, joinId }: EventAttendee): Promise<void> {
  if (joinId) await refundCoins(context, { profileId, reason: 'join_event', refId: joinId });
}

/** Frees the member's spot in a locked event, without a refund. Returns false if they had not joined. */
export async function endAttendance(
  context: Context,
  event: EventFields,
  profileId: string,
  status: 'left' | 'removed',
): Promise<boolean> {
  const eventId = event.id;
  const wasFull = (await EventAttendee.count({ where: { eventId, status: 'joined' } })) >= event.capacity;
  const [updatedCount] = await EventAttendee.update({ status }, { where: { eventId, profileId, status: 'joined' } });
  if (updatedCount === 0) return false;

  await removeThreadMember(context, eventId, profileId);
  if (wasFull) await notifyWaitlist(context, event);
  await emitEventUpdate(context, eventId, [profileId]);
  return true;
}

export async function leaveLockedEvent(context: Context, event: EventFields, profileId: string): Promise<void> {
  assertNotHost(event, profileId);
  const hasLeft = await endAttendance(context, event, profileId, 'left');
  if (!hasLeft || getEndedRefusal(event, context.clock.now())) return;
  await createSystemMessage(context, { threadId: event.id, senderId: profileId, systemCode: 'event_left' });
}

export function leaveEvent(context: Context, viewerId: string, eventId: string): Promise<void> {
  return runWithLockedEvent(context, viewerId, eventId, (event) => leaveLockedEvent(context, event, viewerId));
}

/** Refunds the attendee, who cannot rejoin. */
export function removeAttendee(context: Context, hostId: string, eventId: string, profileId: string): Promise<void> {
  return runWithLockedEvent(context, hostId, eventId, async (event) => {
    assertHost(event, hostId);
    assertNotHost(event, profileId);
    assertNoRefusal(getEndedRefusal(event, context.clock.now()));
    const attendee = await EventAttendee.findOne({ where: { eventId, profileId, status: ['joined', 'removed'] } });
    if (!attendee) throw createNotFoundError('attendee');
    if (attendee.status === 'removed') return;

    await endAttendance(context, event, profileId, 'removed');
    await refundJoin(context, attendee);
    await createEventNotification(context, event, { kind: 'event_removed', recipientIds: [profileId] });
  });
}

/** Leaves the waitlist or declines an invitation, and does nothing unless that is still the viewer's `status`. */
export function withdrawPendingAttendance(
  context: Context,
  viewerId: string,
  eventId: string,
  status: 'waitlisted' | 'invited',
): Promise<void> {
  return runWithLockedEvent(context, viewerId, eventId, async (event) => {
    if (event.attendanceStatus !== status) return;
    await EventAttendee.update({ status: 'left' }, { where: { eventId, profileId: viewerId } });
    await emitEventUpdate(context, eventId, [viewerId]);
  });
}
