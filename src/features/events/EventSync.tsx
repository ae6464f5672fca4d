import { useSocketInvalidation } from '@/api/useSocketInvalidation';
import { EVENT_OPERATIONS } from './eventQueries';

export function EventSync() {
  useSocketInvalidation('event:update', EVENT_OPERATIONS);
  return null;
}
