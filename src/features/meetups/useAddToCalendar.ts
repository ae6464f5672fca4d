import { addHours } from 'date-fns/addHours';
import type { PlaceSummary } from '@/api/generated';
import { confirmAction } from '@/components/ConfirmationHost';
import { showErrorToast } from '@/components/ToastHost';
import { useServices } from '@/platform/services';
import { formatPlaceWithAddress } from './meetupLabels';

const DEFAULT_DURATION_HOURS = 1;

interface CalendarItem {
  title: string;
  place: PlaceSummary;
  startsAt: string;
  endsAt?: string;
}

/** Returns a function that opens the calendar's editor, and explains a refusal or a failure. */
export function useAddToCalendar() {
  const { addCalendarEntry, openSettings } = useServices();

  async function openCalendarEditor({ title, place, startsAt, endsAt }: CalendarItem) {
    const result = await addCalendarEntry({
      title,
      startsAt: new Date(startsAt),
      endsAt: endsAt ? new Date(endsAt) : addHours(startsAt, DEFAULT_DURATION_HOURS),
      timeZone: place.timeZone,
      location: formatPlaceWithAddress(place),
    });
    if (result !== 'permission_denied') return;

    const shouldOpenSettings = await confirmAction({
      title: 'Calendar access is off',
      message: 'Allow Samespot to use your calendar in Settings, then try again.',
      confirmLabel: 'Open Settings',
    });
    if (shouldOpenSettings) await openSettings();
  }

  return (item: CalendarItem) => {
    openCalendarEditor(item).catch(() => showErrorToast("We couldn't open your calendar."));
  };
}
