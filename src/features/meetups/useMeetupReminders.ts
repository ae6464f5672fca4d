import { isFuture } from 'date-fns/isFuture';
import { subHours } from 'date-fns/subHours';
import { useEffect } from 'react';
import type { MeetupSummary } from '@/api/generated';
import { formatZonedTime } from '@/lib/dates';
import { useServices, type Reminder } from '@/platform/services';
import { formatMeetupTitle, formatPlaceWithAddress } from './meetupLabels';
import { useUpcomingMeetups } from './meetupQueries';
import { useReminderPermission } from './useReminderPermission';

const REMINDER_LEAD_HOURS = 1;

function buildReminder(meetup: MeetupSummary): Reminder {
  const { id, startsAt, place } = meetup;
  return {
    id,
    title: formatMeetupTitle(meetup),
    body: `In an hour, at ${formatZonedTime(startsAt, place.timeZone)}. ${formatPlaceWithAddress(place)}`,
    firesAt: subHours(startsAt, REMINDER_LEAD_HOURS),
    path: `/meetup/${id}`,
  };
}

/** Keeps one local reminder for each upcoming meetup. Permission is first requested when there is one to schedule. */
export function useMeetupReminders(): void {
  const { reminders: reminderService } = useServices();
  const { data: meetups } = useUpcomingMeetups();
  const permission = useReminderPermission();

  useEffect(() => {
    if (!meetups || !permission) return;
    const reminders = meetups.map(buildReminder).filter(({ firesAt }) => isFuture(firesAt));
    let isSuperseded = false;

    async function scheduleReminders() {
      if (reminders.length > 0 && permission === 'undetermined') await reminderService.requestPermission();
      if (!isSuperseded) await reminderService.replaceReminders(reminders);
    }

    void scheduleReminders();
    return () => {
      isSuperseded = true;
    };
  }, [meetups, permission, reminderService]);
}
