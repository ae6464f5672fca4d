import { isFuture } from 'date-fns/isFuture';
import type { MeetupDetail } from '@/api/generated';

/** The meetup is ahead of the viewer or under way. Two check-ins complete an event's meetup while the event goes on. */
export function isMeetupOpen({ status, allowedActions, event, checkedInAt }: MeetupDetail): boolean {
  const isAtEvent = status === 'completed' && checkedInAt !== null && event !== null && isFuture(event.endsAt);
  return status === 'scheduled' || allowedActions.includes('check_in') || isAtEvent;
}
