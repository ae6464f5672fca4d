import { tz } from '@date-fns/tz';
import { format, formatDistanceToNowStrict, parseISO } from 'date-fns';

/** Takes a calendar date, or a timestamp, which is shown in the browser's time zone. */
export function formatDate(value: string, pattern = 'd MMM yyyy'): string {
  return format(parseISO(value), pattern);
}

/** Without `timeZone`, the time is shown in the browser's. */
export function formatDateTime(timestamp: string, timeZone?: string): string {
  return new Date(timestamp).toLocaleString('en-GB', { dateStyle: 'medium', timeStyle: 'short', timeZone });
}

export function formatElapsedTime(timestamp: string): string {
  return formatDistanceToNowStrict(timestamp, { addSuffix: true });
}

/** The current calendar date (`YYYY-MM-DD`) in `timeZone`. */
export function getToday(timeZone: string): string {
  return format(Date.now(), 'yyyy-MM-dd', { in: tz(timeZone) });
}
