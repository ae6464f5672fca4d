import { useSocketInvalidation } from '@/api/useSocketInvalidation';
import { MEETUP_OPERATIONS } from './meetupQueries';
import { useMeetupPrefetch } from './useMeetupPrefetch';
import { useMeetupReminders } from './useMeetupReminders';

export function MeetupSync() {
  useSocketInvalidation('meetup:update', MEETUP_OPERATIONS);
  // Joining or leaving an event adds or removes its meetup.
  useSocketInvalidation('event:update', MEETUP_OPERATIONS);
  useMeetupReminders();
  useMeetupPrefetch();
  return null;
}
