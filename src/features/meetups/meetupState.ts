import type { MeetupDetail } from '@/api/generated';

/** The viewer can still attend. Two check-ins complete an event's meetup while the others are on their way. */
export function isMeetupOpen({ status, allowedActions }: MeetupDetail): boolean {
  return status === 'scheduled' || allowedActions.includes('check_in');
}
