import { addHours } from 'date-fns';
import { getUtcDate, parseLocalDateTime } from '../../lib/dates.ts';
import type { PlaceCategory, PlaceSummary } from '../places/place.schemas.ts';
import { LIMITS } from '../rules/rules.constants.ts';
import type { ActivityType, DayPeriod, PlanUpdate } from './plan.schemas.ts';

export const DEFAULT_ACTIVITY_TYPES: Record<PlaceCategory, ActivityType> = {
  cafe: 'coffee',
  park: 'walking',
  restaurant: 'food',
  gym: 'gym',
  beach: 'swimming',
  running_route: 'running',
  activity: 'sports',
  concert: 'concerts',
  community: 'hangout',
};

/** Adds to a `YYYY-MM-DD` date in UTC, where every day has 24 hours. */
export function addCalendarDays(date: string, dayCount: number): string {
  return getUtcDate(addHours(new Date(date), dayCount * 24));
}

function getDayPeriod(windowStart: string): DayPeriod {
  const hour = parseInt(windowStart);
  if (hour < LIMITS.afternoonStartHour) return 'morning';
  return hour < LIMITS.eveningStartHour ? 'afternoon' : 'evening';
}

function getWindowEnd({ date, windowStart, windowEnd }: PlanUpdate, timeZone: string): Date {
  const endDate = windowEnd < windowStart ? addCalendarDays(date, 1) : date;
  return parseLocalDateTime(endDate, windowEnd, timeZone);
}

/** The columns of a plan that follow from the member's input and the place. */
export function buildPlanFields(place: Pick<PlaceSummary, 'id' | 'category' | 'timeZone'>, input: PlanUpdate) {
  const { date, windowStart, windowEnd } = input;
  return {
    placeId: place.id,
    date,
    windowStart,
    windowEnd,
    dayPeriod: getDayPeriod(windowStart),
    activityType: input.activityType ?? DEFAULT_ACTIVITY_TYPES[place.category],
    expiresAt: getWindowEnd(input, place.timeZone),
  };
}
