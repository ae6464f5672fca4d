import type { Bill, EventSummary } from '@/api/generated';
import { appendTimeZone, countDaysUntil, formatDate, formatDay, formatTime } from '@/lib/dates';
import { formatCount } from '@/lib/text';
import { getLocalDateTime } from '@/lib/timeZones';

const LOW_AVAILABILITY_SPOT_COUNT = 3;

export function hasEventEnded({ status }: EventSummary): boolean {
  return status === 'cancelled' || status === 'finished';
}

/** `YYYY-MM-DD` in the place's time zone. */
export function getStartDate({ startsAt, place }: EventSummary): string {
  return getLocalDateTime(startsAt, place.timeZone).date;
}

export function formatEventDate(event: EventSummary): string {
  return formatDate(getStartDate(event), 'EEEE d MMMM');
}

/** "Yesterday", "Today", "Tomorrow", otherwise the full date. */
export function formatDayHeading(event: EventSummary): string {
  const date = getStartDate(event);
  const { timeZone } = event.place;
  return Math.abs(countDaysUntil(date, timeZone)) <= 1 ? formatDay(date, timeZone) : formatEventDate(event);
}

export function formatTimeRange(event: EventSummary): string {
  const { startsAt, endsAt } = event;
  const { timeZone } = event.place;
  const range = `${formatTime(startsAt, timeZone)} to ${formatTime(endsAt, timeZone)}`;
  const endsNextDay = getLocalDateTime(endsAt, timeZone).date !== getStartDate(event);
  return appendTimeZone(endsNextDay ? `${range} the next day` : range, startsAt, timeZone);
}

export function formatSpotsLeft({ attendeeCount, capacity }: EventSummary): string {
  return attendeeCount >= capacity ? 'Full' : `${formatCount(capacity - attendeeCount, 'spot')} left`;
}

export function formatAttendeeCount(event: EventSummary): string {
  return hasEventEnded(event) ? `${event.attendeeCount} joined` : `${event.attendeeCount} of ${event.capacity} going`;
}

/** The attendee count, or the remaining spots when few are left. */
export function formatAvailability(event: EventSummary): string {
  const isNearlyFull = event.capacity - event.attendeeCount <= LOW_AVAILABILITY_SPOT_COUNT;
  return event.status === 'published' && isNearlyFull ? formatSpotsLeft(event) : formatAttendeeCount(event);
}

/** `bill` is from the viewer's side. `hostName` is undefined when the viewer is the host. */
export function formatEventBill(bill: Bill, hostName: string | undefined): string {
  if (bill === 'split') return 'Everyone pays their own';
  if (hostName === undefined) return bill === 'treat' ? 'Your treat' : 'Your guests treat';
  return bill === 'treat' ? `Guests treat ${hostName}` : `${hostName}'s treat`;
}
