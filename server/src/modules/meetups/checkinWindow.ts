import { addMinutes, subMinutes } from 'date-fns';
import { LIMITS } from '../rules/rules.constants.ts';
import type { MeetupStatus } from './meetup.schemas.ts';

/** Both ends are inclusive. */
export function getCheckinWindow(startsAt: Date): { opensAt: Date; closesAt: Date } {
  return {
    opensAt: subMinutes(startsAt, LIMITS.checkinOpensMinutesBefore),
    closesAt: addMinutes(startsAt, LIMITS.checkinClosesMinutesAfter),
  };
}

/** The check-in window of a meetup that starts before the returned time has closed. */
export function getEarliestOpenStart(now: Date): Date {
  return subMinutes(now, LIMITS.checkinClosesMinutesAfter);
}

/** The status at `now`, which is ahead of the stored one until the closing job has run. */
export function getMeetupStatus(
  { status, startsAt }: { status: MeetupStatus; startsAt: Date },
  now: Date,
): MeetupStatus {
  return status === 'scheduled' && startsAt < getEarliestOpenStart(now) ? 'missed' : status;
}
