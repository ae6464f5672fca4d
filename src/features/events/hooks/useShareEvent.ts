import type { EventSummary } from '@/api/generated';
import { formatZonedTime } from '@/lib/dates';
import { useServices } from '@/platform/services';
import { formatEventDate } from '../eventLabels';

export function useShareEvent(event: EventSummary) {
  const { apiUrl, shareSheet } = useServices();
  const { id, title, place, startsAt } = event;
  return () => {
    const start = `${formatEventDate(event)}, ${formatZonedTime(startsAt, place.timeZone)}`;
    void shareSheet.shareText(`${title}\n${start} at ${place.name}\n${apiUrl}/link/event/${id}`);
  };
}
