import { useSocketInvalidation } from '@/api/useSocketInvalidation';
import { EVENT_OPERATIONS } from './eventQueries';

export function EventSync() {
  useSocketInvalidation('event:update', EVENT_OPERATIONS);
  // The first check-in ends the host's ability to cancel or reschedule.
  useSocketInvalidation('meetup:update', ['getEvent']);
  return null;
}
