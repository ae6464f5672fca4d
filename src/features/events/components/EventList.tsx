import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';
import type { EventSummary } from '@/api/generated';
import { EmptyState, type EmptyStateProps } from '@/components/EmptyState';
import { Column } from '@/components/layout';
import { PagedList } from '@/components/PagedList';
import { SectionHeader } from '@/components/SectionHeader';
import { ShowMoreButton } from '@/components/ShowMoreButton';
import { Skeleton } from '@/components/Skeleton';
import { useTabScrollRef } from '@/components/useTabScrollRef';
import { SCREEN_GUTTER, spacing } from '@/design/tokens';
import { formatDayHeading, getStartDate } from '../eventLabels';
import { useOwnEvents } from '../eventQueries';
import { EventCard, EventCardSkeleton } from './EventCard';
import { EventRow } from './EventRow';

type EventListQuery = UseInfiniteQueryResult<EventSummary[]>;

function Invitations({ query }: { query: EventListQuery }) {
  return (
    <Column gap="sm" style={styles.invitations}>
      <SectionHeader title="Invitations" />
      {query.data?.map((event) => (
        <EventRow key={event.id} event={event} note={`${event.host.firstName} invited you`} />
      ))}
      <ShowMoreButton query={query} label="More invitations" />
    </Column>
  );
}

interface EventListItemProps {
  event: EventSummary;
  previousEvent: EventSummary | undefined;
  showsDistance: boolean;
}

function EventListItem({ event, previousEvent, showsDistance }: EventListItemProps) {
  const isFirstOfDay = !previousEvent || getStartDate(previousEvent) !== getStartDate(event);
  return (
    <Column gap="sm">
      {isFirstOfDay && (
        <View style={previousEvent && styles.laterDay}>
          <SectionHeader title={formatDayHeading(event)} />
        </View>
      )}
      <EventCard event={event} showsDistance={showsDistance} />
    </Column>
  );
}

function EventListSkeleton() {
  return (
    <Column gap="sm">
      <Skeleton width="30%" height={24} />
      <EventCardSkeleton />
      <EventCardSkeleton />
    </Column>
  );
}

interface EventListProps {
  query: EventListQuery;
  emptyState: EmptyStateProps;
  /** Puts the member's open invitations on top. */
  showsInvitations: boolean;
  showsDistance: boolean;
}

/** Events grouped by day. */
export function EventList({ query, emptyState, showsInvitations, showsDistance }: EventListProps) {
  const listRef = useTabScrollRef();
  const invitations = useOwnEvents({ role: 'invited', period: 'upcoming' });
  return (
    <PagedList
      ref={listRef}
      query={query}
      keyExtractor={({ id }) => id}
      renderItem={(event, previousEvent) => (
        <EventListItem event={event} previousEvent={previousEvent} showsDistance={showsDistance} />
      )}
      header={showsInvitations && invitations.data?.length ? <Invitations query={invitations} /> : undefined}
      skeleton={<EventListSkeleton />}
      emptyState={<EmptyState {...emptyState} />}
      onRefresh={invitations.refetch}
    />
  );
}

const styles = StyleSheet.create({
  invitations: { paddingHorizontal: SCREEN_GUTTER, paddingBottom: spacing.lg },
  laterDay: { marginTop: spacing.xs },
});
