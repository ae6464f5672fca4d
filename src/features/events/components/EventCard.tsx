import { useNavigation } from '@react-navigation/native';
import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import type { EventRole, EventStatus, EventSummary } from '@/api/generated';
import { AvatarStack } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { DateTile } from '@/components/DateTile';
import { Column, Row } from '@/components/layout';
import { Skeleton } from '@/components/Skeleton';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { radii, spacing } from '@/design/tokens';
import { IntentTag } from '@/features/profiles/ProfileTags';
import { formatZonedTime } from '@/lib/dates';
import { formatDistance, joinDetails } from '@/lib/text';
import { formatAvailability, getStartDate } from '../eventLabels';
import { EventCover } from './EventCover';

const COVER_HEIGHT = 136;

const TAGS: Partial<Record<EventStatus | EventRole, ComponentProps<typeof Tag>>> = {
  started: { label: 'Happening now', icon: 'radio', tone: 'success' },
  cancelled: { label: 'Cancelled', icon: 'close-circle', tone: 'danger' },
  finished: { label: 'Ended', icon: 'flag', tone: 'neutral' },
  host: { label: "You're hosting", icon: 'star', tone: 'brand' },
  joined: { label: "You're going", icon: 'checkmark-circle', tone: 'success' },
  invited: { label: "You're invited", icon: 'mail', tone: 'brand' },
  waitlisted: { label: 'On the waitlist', icon: 'hourglass', tone: 'accent' },
};

export function EventCard({ event, showsDistance }: { event: EventSummary; showsDistance: boolean }) {
  const navigation = useNavigation();
  const { place, startsAt } = event;
  const tag = TAGS[event.status] ?? TAGS[event.role];
  const startTime = formatZonedTime(startsAt, place.timeZone);
  return (
    <Card onPress={() => navigation.navigate('EventDetail', { eventId: event.id })} style={styles.card}>
      <Row gap="xs" align="flex-start" justify="space-between" style={styles.cover}>
        <EventCover cover={event.cover} category={place.category} />
        <DateTile date={getStartDate(event)} heading="weekday" />
        {tag && <Tag {...tag} />}
      </Row>
      <Column gap="xs" style={styles.body}>
        <Column>
          <Text variant="section" numberOfLines={2}>
            {event.title}
          </Text>
          <Text variant="small" color="textSecondary" numberOfLines={2}>
            {joinDetails(startTime, place.name, showsDistance && formatDistance(event.distanceKm))}
          </Text>
        </Column>
        <Row gap="xs" justify="space-between" isWrapping>
          <Row gap="xs">
            <AvatarStack photos={event.attendeePhotos} />
            <Text variant="smallBold">{formatAvailability(event)}</Text>
          </Row>
          <IntentTag intent={event.intent} />
        </Row>
      </Column>
    </Card>
  );
}

export function EventCardSkeleton() {
  return (
    <Card style={styles.card}>
      <Skeleton height={COVER_HEIGHT} radius={0} />
      <Column gap="sm" style={styles.body}>
        <Skeleton width="70%" height={20} />
        <Skeleton width="50%" height={12} />
        <Skeleton width="35%" height={26} />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, borderRadius: radii.xl },
  cover: { minHeight: COVER_HEIGHT, padding: 12 },
  body: { padding: spacing.md, paddingTop: 12 },
});
