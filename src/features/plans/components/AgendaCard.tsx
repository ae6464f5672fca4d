import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import type { MeetupSummary, OwnPlan } from '@/api/generated';
import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { CategoryTile, IconTile } from '@/components/IconTile';
import { Chevron, ListRow } from '@/components/ListRow';
import { spacing } from '@/design/tokens';
import { formatMeetupTitle } from '@/features/meetups/meetupLabels';
import { appendTimeZone, formatTime } from '@/lib/dates';
import { joinDetails } from '@/lib/text';
import { OwnPlanCard } from '../OwnPlanCard';
import type { AgendaEntry } from '../useAgenda';

const LEADING_SIZE = 52;

function MeetupCard({ meetup }: { meetup: MeetupSummary }) {
  const navigation = useNavigation();
  const { id, startsAt, place, partner, event } = meetup;
  const timeText = appendTimeZone(formatTime(startsAt, place.timeZone), startsAt, place.timeZone);
  return (
    <Card onPress={() => navigation.navigate('MeetupDetail', { meetupId: id })} style={styles.card}>
      <ListRow
        leading={
          partner ? (
            <Avatar photo={partner.photo} size={LEADING_SIZE} />
          ) : (
            <IconTile icon="calendar" tone="brand" size={LEADING_SIZE} />
          )
        }
        title={formatMeetupTitle(meetup)}
        subtitle={joinDetails(timeText, event ? `Event at ${place.name}` : 'Meetup')}
        trailing={<Chevron />}
      />
    </Card>
  );
}

export function AgendaCard({ entry, onEditPlan }: { entry: AgendaEntry; onEditPlan: (plan: OwnPlan) => void }) {
  const navigation = useNavigation();
  if (entry.kind === 'meetup') return <MeetupCard meetup={entry} />;
  return (
    <OwnPlanCard
      plan={entry}
      leading={<CategoryTile category={entry.place.category} size={LEADING_SIZE} />}
      title={entry.place.name}
      onPress={() => navigation.navigate('PlaceDetail', { placeId: entry.place.id, date: entry.date })}
      onEdit={onEditPlan}
    />
  );
}

const styles = StyleSheet.create({ card: { padding: spacing.sm } });
