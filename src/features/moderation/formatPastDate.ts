import { formatDate, getDeviceTimeZone } from '@/lib/dates';
import { getLocalDateTime, type Instant } from '@/lib/timeZones';

/** "6 Jan 2027", on the phone's calendar. */
export function formatPastDate(instant: Instant): string {
  return formatDate(getLocalDateTime(instant, getDeviceTimeZone()).date, 'd MMM yyyy');
}
