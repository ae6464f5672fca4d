import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import type { EventSummary } from '@/api/generated';
import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { CategoryTile } from '@/components/IconTile';
import { Chevron, ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { spacing } from '@/design/tokens';
import { formatDateTime } from '@/lib/dates';

const THUMBNAIL_SIZE = 60;

/** A compact card that opens the event. `note` is its highlighted last line. */
export function EventRow({ event, note }: { event: EventSummary; note: string }) {
  const navigation = useNavigation();
  const { id, title, cover, place, startsAt } = event;
  return (
    <Card onPress={() => navigation.navigate('EventDetail', { eventId: id })} style={styles.card}>
      <ListRow
        leading={
          cover ? (
            <Avatar photo={cover} size={THUMBNAIL_SIZE} />
          ) : (
            <CategoryTile category={place.category} size={THUMBNAIL_SIZE} />
          )
        }
        title={title}
        subtitle={formatDateTime(startsAt, place.timeZone)}
        trailing={<Chevron />}
      >
        <Text variant="smallBold" color="brandText">
          {note}
        </Text>
      </ListRow>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: spacing.sm } });
