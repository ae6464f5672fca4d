import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import type { Bill, MeetupSummary, PlaceSummary } from '@/api/generated';

/** `bill` is from the viewer's side. */
export function formatBill(bill: Bill, partnerFirstName: string): string {
  return { treat: 'Your treat', split: 'You split the bill', invited: `${partnerFirstName}'s treat` }[bill];
}

/** "Café Aalto with Aino", or the event's title. */
export function formatMeetupTitle({ event, partner, place }: MeetupSummary): string {
  if (event) return event.title;
  return partner ? `${place.name} with ${partner.firstName}` : place.name;
}

export function formatPlaceWithAddress({ name, address }: PlaceSummary): string {
  return address ? `${name}, ${address}` : name;
}

/** "Starts in 12 minutes" or "Started 1 hour ago". */
export function formatCountdown(startsAt: string, now: Date): string {
  const minuteCount = differenceInMinutes(startsAt, now);
  if (minuteCount === 0) return 'Starts now';
  const distance = formatDistanceStrict(startsAt, now);
  return minuteCount > 0 ? `Starts in ${distance}` : `Started ${distance} ago`;
}
