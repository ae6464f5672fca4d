import { useNavigation } from '@react-navigation/native';
import type { MeetupDetail } from '@/api/generated';
import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { CategoryTile, IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Tag } from '@/components/Tag';
import { formatEventBill } from '@/features/events/eventLabels';
import { formatNameAndAge, INTENT_STYLES } from '@/features/profiles/profileLabels';
import { formatDateTime, formatTime } from '@/lib/dates';
import { formatBill } from '../meetupLabels';

function ParticipantsRow({ meetup }: { meetup: MeetupDetail }) {
  const navigation = useNavigation();
  const { event, partner, otherParticipants } = meetup;
  const otherCheckinCount = otherParticipants.filter(({ isCheckedIn }) => isCheckedIn).length;

  if (event) {
    const checkinCount = otherCheckinCount + (meetup.checkedInAt ? 1 : 0);
    return (
      <ListRow
        leading={<CategoryTile category={meetup.place.category} />}
        title={event.title}
        subtitle={checkinCount > 0 ? `${checkinCount} checked in` : 'Group event'}
        onPress={() => navigation.navigate('EventDetail', { eventId: event.id }, { pop: true })}
      />
    );
  }
  if (!partner) return null;
  return (
    <ListRow
      leading={<Avatar photo={partner.photo} size={44} />}
      title={formatNameAndAge(partner)}
      subtitle={INTENT_STYLES[meetup.intent].label}
      trailing={otherCheckinCount > 0 ? <Tag icon="checkmark-circle" tone="success" label="Checked in" /> : undefined}
      onPress={() => navigation.navigate('Person', { profileId: partner.id })}
    />
  );
}

/** Undefined after the match has ended, when there is nobody to name. */
function describeBill({ bill, event, partner, otherParticipants }: MeetupDetail): string | undefined {
  if (partner) return formatBill(bill, partner.firstName);
  if (!event) return undefined;
  const host = otherParticipants.find(({ isOrganizer }) => isOrganizer);
  return formatEventBill(bill, host?.profile.firstName);
}

export function MeetupTerms({ meetup }: { meetup: MeetupDetail }) {
  const { timeZone } = meetup.place;
  const billDescription = describeBill(meetup);
  return (
    <Card>
      <ParticipantsRow meetup={meetup} />
      <ListRow
        leading={<IconTile icon="time-outline" />}
        title={formatDateTime(meetup.startsAt, timeZone)}
        subtitle={`Check in from ${formatTime(meetup.checkinOpensAt, timeZone)} to ${formatTime(meetup.checkinClosesAt, timeZone)}`}
      />
      {billDescription ? (
        <ListRow leading={<IconTile icon="receipt-outline" />} title={billDescription} subtitle="Agreed up front" />
      ) : null}
    </Card>
  );
}
