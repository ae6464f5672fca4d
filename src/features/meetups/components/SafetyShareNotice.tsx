import type { MeetupDetail } from '@/api/generated';
import { Icon } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { formatDate, formatLocalTime, formatTimeZone } from '@/lib/dates';
import { getLocalDateTime } from '@/lib/timeZones';
import { useServices } from '@/platform/services';
import { formatPlaceWithAddress } from '../meetupLabels';
import { isMeetupOpen } from '../meetupState';

/** Has the full date and the zone, because its reader can be elsewhere and can read it later. */
function buildSafetyMessage({ partner, event, place, startsAt }: MeetupDetail): string {
  const { date, time } = getLocalDateTime(startsAt, place.timeZone);
  return [
    partner && `I'm meeting ${partner.firstName} (${partner.age}) from Samespot.`,
    event && `I'm going to "${event.title}" with people from Samespot.`,
    `Where: ${formatPlaceWithAddress(place)}`,
    `When: ${formatDate(date, 'EEEE d MMMM')}, ${formatLocalTime(time)} (${formatTimeZone(place.timeZone)})`,
  ]
    .filter(Boolean)
    .join('\n');
}

export function SafetyShareNotice({ meetup }: { meetup: MeetupDetail }) {
  const { shareSheet } = useServices();
  if (!isMeetupOpen(meetup)) return null;
  return (
    <Notice
      icon="shield-checkmark"
      tone="friends"
      title="Tell someone you trust"
      subtitle="Share who, where and when"
      trailing={<Icon name="share-outline" color="intentFriendsText" />}
      onPress={() => void shareSheet.shareText(buildSafetyMessage(meetup))}
    />
  );
}
