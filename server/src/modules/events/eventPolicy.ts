import { getAge } from '../profiles/age.ts';
import type { Viewer } from '../profiles/viewer.ts';
import { LIMITS } from '../rules/rules.constants.ts';
import type { EventDetailRow, EventRow } from './event.queries.ts';
import type { EventActions, EventRole, EventStatus, JoinRefusal } from './event.schemas.ts';

/* What a viewer may do with an event. The responses' allowed actions and the services' checks both come from here. */

type EventTiming = Pick<EventRow, 'status' | 'startsAt' | 'endsAt'>;
export type EventRefusal = JoinRefusal | 'event_has_checkins';

export function getEventStatus(event: EventTiming, now: Date): EventStatus {
  if (event.status !== 'published') return event.status;
  if (now >= event.endsAt) return 'finished';
  return now >= event.startsAt ? 'started' : 'published';
}

export function getEventRole({ hostId, attendanceStatus }: EventRow, viewerId: string): EventRole {
  if (hostId === viewerId) return 'host';
  return attendanceStatus === null || attendanceStatus === 'left' ? 'visitor' : attendanceStatus;
}

/** True for the host too. */
export const isParticipant = (event: EventRow) => event.attendanceStatus === 'joined';
export const isFull = (event: EventRow) => event.attendeeCount >= event.capacity;
export const hasGuests = (event: EventRow) => event.attendeeCount > 1;

export function becomesAdultBefore(birthDate: string, now: Date, endsAt: Date): boolean {
  const lastInstant = new Date(endsAt.getTime() - 1);
  return getAge(birthDate, now) < LIMITS.adultAge && getAge(birthDate, lastInstant) >= LIMITS.adultAge;
}

/** For an action that is allowed until the event starts. */
export function getStartedRefusal(event: EventTiming, now: Date): JoinRefusal | null {
  const status = getEventStatus(event, now);
  return status === 'published' ? null : `event_${status}`;
}

/** For an action that is allowed until the event ends. */
export function getEndedRefusal(event: EventTiming, now: Date): EventRefusal | null {
  const refusal = getStartedRefusal(event, now);
  return refusal === 'event_started' ? null : refusal;
}

/** For the host's cancelling and rescheduling. */
export function getScheduleRefusal(event: EventDetailRow, now: Date): EventRefusal | null {
  return getStartedRefusal(event, now) ?? (event.hasCheckins ? 'event_has_checkins' : null);
}

/** `full` comes last, so it means that only the capacity stops the viewer. */
export function getJoinRefusal(event: EventRow, viewer: Viewer, now: Date): JoinRefusal | null {
  if (isParticipant(event)) return null;
  const startedRefusal = getStartedRefusal(event, now);
  if (startedRefusal) return startedRefusal;
  if (event.attendanceStatus === 'removed') return 'removed_from_event';
  if (becomesAdultBefore(viewer.birthDate, now, event.endsAt)) return 'event_ends_after_adult_age';
  return isFull(event) ? 'full' : null;
}

export function getEventActions(event: EventDetailRow, viewer: Viewer, now: Date): EventActions {
  const role = getEventRole(event, viewer.id);
  const isHost = role === 'host';
  const isUpcoming = !getStartedRefusal(event, now);
  const isActive = !getEndedRefusal(event, now);
  const canReschedule = isHost && !getScheduleRefusal(event, now);
  const joinRefusal = getJoinRefusal(event, viewer, now);
  return {
    canJoin: !isParticipant(event) && !joinRefusal,
    canLeave: role === 'joined',
    canJoinWaitlist: joinRefusal === 'full' && role !== 'waitlisted',
    canLeaveWaitlist: role === 'waitlisted' && isUpcoming,
    canDeclineInvitation: role === 'invited' && isUpcoming,
    canAddToCalendar: isParticipant(event) && isUpcoming,
    canReport: !isHost,
    canInvite: isHost && isUpcoming,
    canEdit: isHost && isActive,
    canReschedule,
    canChangeTerms: canReschedule && !hasGuests(event),
    canRemoveAttendees: isHost && isActive,
    canCancel: canReschedule,
    canHostAgain: isHost && !isActive,
  };
}
