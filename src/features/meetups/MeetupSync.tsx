import { useSocketInvalidation } from '@/api/useSocketInvalidation';
import { useMeetupReminders } from './useMeetupReminders';

export function MeetupSync() {
  useSocketInvalidation('meetup:update', ['getMeetup', 'listUpcomingMeetups']);
  // Joining or leaving an event adds or removes its meetup.
  useSocketInvalidation('event:update', ['getMeetup', 'listUpcomingMeetups']);
  useMeetupReminders();
  return null;
}
