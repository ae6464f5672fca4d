import { tz } from '@date-fns/tz';
import { format, parseISO } from 'date-fns';

/** Returns the calendar date (`YYYY-MM-DD`) of `instant` in UTC. */
export function getUtcDate(instant: Date): string {
  return instant.toISOString().slice(0, 10);
}

/** Returns the calendar date (`YYYY-MM-DD`) of `instant` in `timeZone`. */
export function getLocalDate(instant: Date, timeZone: string): string {
  return format(instant, 'yyyy-MM-dd', { in: tz(timeZone) });
}

/** Returns the instant at which clocks in `timeZone` show `date` (`YYYY-MM-DD`) and `time` (`HH:mm`). */
export function parseLocalDateTime(date: string, time: string, timeZone: string): Date {
  return new Date(parseISO(`${date}T${time}`, { in: tz(timeZone) }).getTime());
}
