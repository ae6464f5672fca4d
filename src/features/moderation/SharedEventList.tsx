import type { EventSummary } from '@/api/generated';
import { Card } from '@/components/Card';
import { CategoryTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { spacing } from '@/design/tokens';
import { formatDateTime } from '@/lib/dates';

/** A block separates a host from a guest. Two guests both stay, unless one leaves. */
export function isSharedAsGuests(event: EventSummary, memberId: string): boolean {
  return event.role !== 'host' && event.host.id !== memberId;
}

function describeOutcome(event: EventSummary, memberId: string): string {
  if (isSharedAsGuests(event, memberId)) return 'They can still come';
  return event.role === 'host' ? "They'll be removed" : "You'll be removed";
}

export function SharedEventList({ events, memberId }: { events: EventSummary[]; memberId: string }) {
  if (events.length === 0) return null;
  return (
    <Card style={{ marginTop: spacing.xs }}>
      <Text variant="overline" color="textSecondary">
        {"You're both going to"}
      </Text>
      {events.map((event) => (
        <ListRow
          key={event.id}
          leading={<CategoryTile category={event.place.category} />}
          title={event.title}
          subtitle={formatDateTime(event.startsAt, event.place.timeZone)}
        >
          <Text variant="smallBold" color="accentText">
            {describeOutcome(event, memberId)}
          </Text>
        </ListRow>
      ))}
    </Card>
  );
}
