import { addDays } from 'date-fns/addDays';
import { daysInWeek } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameMonth } from 'date-fns/isSameMonth';
import { parseISO } from 'date-fns/parseISO';
import { getCalendars } from 'expo-localization';
import { getLocalDateTime, type Instant, type LocalDateTime } from './timeZones';

/* A `date` parameter is `YYYY-MM-DD` and a `time` parameter is `HH:mm`. `timeZone` defaults to the phone's. */

const RELATIVE_DAY_NAMES: Partial<Record<number, string>> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

export function getDeviceTimeZone(): string {
  return getCalendars()[0].timeZone ?? 'UTC';
}

export function getToday(timeZone = getDeviceTimeZone()): string {
  return getLocalDateTime(Date.now(), timeZone).date;
}

/** `pattern` is a date-fns format string. */
export function formatDate(date: string, pattern: string): string {
  return format(parseISO(date), pattern);
}

export function addDaysToDate(date: string, dayCount: number): string {
  return format(addDays(parseISO(date), dayCount), 'yyyy-MM-dd');
}

/** Negative for a past date. */
export function countDaysUntil(date: string, timeZone?: string): number {
  return differenceInCalendarDays(parseISO(date), parseISO(getToday(timeZone)));
}

/** "Today", "Tomorrow", "Yesterday", a weekday within the coming week, otherwise "Sat 23 Jan". */
export function formatDay(date: string, timeZone?: string): string {
  const dayCount = countDaysUntil(date, timeZone);
  const isInComingWeek = dayCount > 0 && dayCount < daysInWeek;
  return RELATIVE_DAY_NAMES[dayCount] ?? formatDate(date, isInComingWeek ? 'EEEE' : 'EEE d MMM');
}

/** "19:00" or "7:00 PM", following the phone's setting. */
export function formatLocalTime(time: string): string {
  return formatDate(`2000-01-01T${time}`, getCalendars()[0].uses24hourClock === false ? 'h:mm a' : 'HH:mm');
}

/** "Thu 14, 17:30" in the current month, otherwise "4 Feb, 17:30". */
export function formatShortDateTime({ date, time }: LocalDateTime): string {
  const isInCurrentMonth = isSameMonth(parseISO(date), parseISO(getToday()));
  return `${formatDate(date, isInCurrentMonth ? 'EEE d' : 'd MMM')}, ${formatLocalTime(time)}`;
}

export function formatTime(instant: Instant, timeZone = getDeviceTimeZone()): string {
  return formatLocalTime(getLocalDateTime(instant, timeZone).time);
}

export function formatInstantDay(instant: Instant, timeZone = getDeviceTimeZone()): string {
  return formatDay(getLocalDateTime(instant, timeZone).date, timeZone);
}

/** "Helsinki time" for `Europe/Helsinki`. */
export function formatTimeZone(timeZone: string): string {
  return `${timeZone.replace(/.*\//, '').replaceAll('_', ' ')} time`;
}

/** Appends "(Helsinki time)" to `text` if the phone's clock differs from that of `timeZone` at `instant`. */
export function appendTimeZone(text: string, instant: Instant, timeZone: string): string {
  const local = getLocalDateTime(instant, timeZone);
  const device = getLocalDateTime(instant, getDeviceTimeZone());
  return local.date === device.date && local.time === device.time ? text : `${text} (${formatTimeZone(timeZone)})`;
}

/** "10:30", with the zone's name when the phone's differs. */
export function formatZonedTime(instant: Instant, timeZone: string): string {
  return appendTimeZone(formatTime(instant, timeZone), instant, timeZone);
}

/** "Tomorrow, 10:30", with the zone's name when the phone's differs. */
export function formatDateTime(instant: Instant, timeZone: string): string {
  return `${formatInstantDay(instant, timeZone)}, ${formatZonedTime(instant, timeZone)}`;
}
