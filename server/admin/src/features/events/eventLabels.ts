import type { EventStatus, Intent, ManagedEvent } from '../../api/generated';
import type { TagProps } from '../../components/Tag.tsx';

export const STATUS_TAGS: Record<EventStatus, TagProps> = {
  published: { label: 'Upcoming', tone: 'success' },
  started: { label: 'Happening now', tone: 'accent' },
  cancelled: { label: 'Cancelled', tone: 'danger' },
  finished: { label: 'Over' },
};

export const INTENT_LABELS: Record<Intent, string> = {
  friends: 'Friends',
  dating: 'Dating',
  both: 'Friends or dating',
};

export function formatAttendance({ attendeeCount, capacity }: ManagedEvent): string {
  return `${attendeeCount} of ${capacity} spots taken`;
}
