import { minutesInDay, minutesInHour } from 'date-fns/constants';
import { getLocalDate } from '../../lib/dates.ts';
import { LIMITS } from '../rules/rules.constants.ts';
import { planErrors } from './plan.errors.ts';
import type { PlanUpdate } from './plan.schemas.ts';
import { addCalendarDays } from './planFields.ts';

/** The first and last date that a new plan can have at a place in `timeZone`. */
export function getPlanDateRange(now: Date, timeZone: string) {
  const today = getLocalDate(now, timeZone);
  return { today, lastPlanDate: addCalendarDays(today, LIMITS.planMaxDaysAhead) };
}

function getMinuteOfDay(time: string): number {
  return parseInt(time) * minutesInHour + parseInt(time.slice(3));
}

/** The length is read from the clock face, so a window is equally valid on a day with a daylight-saving change. */
export function assertWindowAllowed(plan: PlanUpdate & { expiresAt: Date }, timeZone: string, now: Date): void {
  const { date, windowStart, windowEnd, expiresAt } = plan;
  const durationMinutes = (getMinuteOfDay(windowEnd) - getMinuteOfDay(windowStart) + minutesInDay) % minutesInDay;
  if (durationMinutes > LIMITS.planMaxHours * minutesInHour) {
    const message = `window (${windowStart} to ${windowEnd}) exceeds ${LIMITS.planMaxHours} hours`;
    throw planErrors.create('plan_too_long', message);
  }
  if (expiresAt <= now) {
    throw planErrors.create('plan_in_past', `windowEnd (${windowEnd}) on date (${date}) has passed in ${timeZone}`);
  }
  const { lastPlanDate } = getPlanDateRange(now, timeZone);
  if (date > lastPlanDate) throw planErrors.create('plan_too_far_ahead', `date (${date}) is after ${lastPlanDate}`);
}
