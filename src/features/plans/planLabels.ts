import type { ActivityType, DayPeriod, OwnPlan } from '@/api/generated';
import type { IconName } from '@/design/icons';
import { appendTimeZone, countDaysUntil, formatDay, formatLocalTime } from '@/lib/dates';

export const ACTIVITY_STYLES: Record<ActivityType, { label: string; icon: IconName }> = {
  coffee: { label: 'Coffee', icon: 'cafe' },
  food: { label: 'Food', icon: 'restaurant' },
  walking: { label: 'Walking', icon: 'footsteps' },
  hiking: { label: 'Hiking', icon: 'trail-sign' },
  running: { label: 'Running', icon: 'walk' },
  gym: { label: 'Gym', icon: 'barbell' },
  sports: { label: 'Sports', icon: 'tennisball' },
  swimming: { label: 'Swimming', icon: 'water' },
  concerts: { label: 'Concerts', icon: 'musical-notes' },
  hangout: { label: 'Hanging out', icon: 'people' },
};

export const ACTIVITY_TYPES = Object.keys(ACTIVITY_STYLES) as ActivityType[];
export const ACTIVITY_OPTIONS = ACTIVITY_TYPES.map((value) => ({ value, ...ACTIVITY_STYLES[value] }));

export const DAY_PERIOD_OPTIONS: { value: DayPeriod; label: string; icon: IconName }[] = [
  { value: 'morning', label: 'Morning', icon: 'partly-sunny-outline' },
  { value: 'afternoon', label: 'Afternoon', icon: 'sunny-outline' },
  { value: 'evening', label: 'Evening', icon: 'moon-outline' },
];

/** All that other members see of a plan's time: "This evening" or "Tomorrow morning". */
export function formatDayPeriod({ date, dayPeriod }: Pick<OwnPlan, 'date' | 'dayPeriod'>, timeZone: string): string {
  return `${countDaysUntil(date, timeZone) === 0 ? 'This' : formatDay(date, timeZone)} ${dayPeriod}`;
}

/** A day inside a sentence: "today", "tomorrow" or "on Monday". */
export function formatDayPhrase(date: string, timeZone: string): string {
  const dayName = formatDay(date, timeZone);
  return Math.abs(countDaysUntil(date, timeZone)) <= 1 ? dayName.toLowerCase() : `on ${dayName}`;
}

/** "10:00–12:00", with the zone's name when the phone's differs. */
export function formatPlanWindow({ windowStart, windowEnd, startsAt, place }: OwnPlan): string {
  return appendTimeZone(`${formatLocalTime(windowStart)}–${formatLocalTime(windowEnd)}`, startsAt, place.timeZone);
}
