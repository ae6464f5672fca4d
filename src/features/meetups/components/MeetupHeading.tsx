import type { MeetupDetail } from '@/api/generated';
import { Column } from '@/components/layout';
import { Subtitle } from '@/components/Subtitle';
import { Text } from '@/components/Text';
import { useNow } from '@/components/useNow';
import { formatCountdown } from '../meetupLabels';
import { isMeetupOpen } from '../meetupState';

const STATUS_LABELS = { scheduled: 'Scheduled', completed: 'Completed', missed: 'Missed', cancelled: 'Cancelled' };

export function MeetupHeading({ meetup }: { meetup: MeetupDetail }) {
  const now = useNow();
  const isOpen = isMeetupOpen(meetup);
  return (
    <Column>
      <Text variant="overline" color={isOpen ? 'brandText' : 'textSecondary'}>
        {isOpen ? formatCountdown(meetup.startsAt, now) : STATUS_LABELS[meetup.status]}
      </Text>
      <Text role="heading" variant="title">
        {meetup.place.name}
      </Text>
      <Subtitle>{meetup.place.address}</Subtitle>
    </Column>
  );
}
