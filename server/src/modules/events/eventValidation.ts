import { addHours, addMinutes } from 'date-fns';
import { commonErrors } from '../../http/errors.ts';
import { LIMITS } from '../rules/rules.constants.ts';
import { eventErrors } from './event.errors.ts';
import { becomesAdultBefore, type EventRefusal } from './eventPolicy.ts';

const HOURS_PER_DAY = 24;
const { eventMinLeadMinutes, eventMaxDaysAhead, eventMaxHours } = LIMITS;

const REFUSAL_MESSAGES: Record<EventRefusal, string> = {
  full: 'attendeeCount has reached capacity',
  event_started: 'startsAt has passed',
  event_finished: 'endsAt has passed',
  event_cancelled: 'event status is cancelled',
  event_has_checkins: "the event's meetup has a check-in",
  removed_from_event: 'attendance status is removed',
  event_ends_after_adult_age: `an attendee reaches age ${LIMITS.adultAge} before endsAt`,
};

export function assertNoRefusal(refusal: EventRefusal | null): void {
  if (refusal) throw eventErrors.create(refusal, REFUSAL_MESSAGES[refusal]);
}

export function assertHost(event: { hostId: string }, viewerId: string): void {
  if (event.hostId !== viewerId) throw commonErrors.create('forbidden', "caller is not the event's host");
}

export function assertStartInRange(startsAt: Date, now: Date): void {
  if (startsAt < addMinutes(now, eventMinLeadMinutes) || startsAt > addHours(now, eventMaxDaysAhead * HOURS_PER_DAY)) {
    const message = `startsAt (${startsAt.toISOString()}) must be ${eventMinLeadMinutes} minutes to ${eventMaxDaysAhead} days ahead`;
    throw eventErrors.create('event_start_out_of_range', message, { eventMinLeadMinutes, eventMaxDaysAhead });
  }
}

export function assertDurationInRange(startsAt: Date, endsAt: Date): void {
  if (endsAt <= startsAt || endsAt > addHours(startsAt, eventMaxHours)) {
    const message = `endsAt (${endsAt.toISOString()}) must be after startsAt, by at most ${eventMaxHours} hours`;
    throw eventErrors.create('event_duration_out_of_range', message, { eventMaxHours });
  }
}

export function assertAgeGroupsUnchanged(members: { birthDate: string }[], endsAt: Date, now: Date): void {
  const hasNewAdult = members.some(({ birthDate }) => becomesAdultBefore(birthDate, now, endsAt));
  assertNoRefusal(hasNewAdult ? 'event_ends_after_adult_age' : null);
}
