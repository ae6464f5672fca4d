import type { EventDetail, InvitableMatch } from '@/api/generated';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { QueryView } from '@/components/QueryView';
import { Sheet, type SheetProps } from '@/components/Sheet';
import { ShowMoreButton } from '@/components/ShowMoreButton';
import { SkeletonRows } from '@/components/Skeleton';
import { Tag } from '@/components/Tag';
import { sizes } from '@/design/tokens';
import { formatNameAndAge } from '@/features/profiles/profileLabels';
import { useInviteMatch } from '../eventMutations';
import { useInvitableMatches } from '../eventQueries';
import { useShareEvent } from '../hooks/useShareEvent';

function InvitationControl({ eventId, match: { profile, status } }: { eventId: string; match: InvitableMatch }) {
  const invitation = useInviteMatch(eventId, profile.id);
  if (status === 'joined') return <Tag icon="checkmark-circle" label="Going" tone="success" />;
  if (status === 'invited') return <Tag icon="checkmark" label="Invited" />;
  return (
    <Button
      label="Invite"
      accessibilityLabel={`Invite ${profile.firstName}`}
      variant="soft"
      isCompact
      isLoading={invitation.isPending}
      onPress={invitation.mutate}
    />
  );
}

function MatchList({ eventId }: { eventId: string }) {
  const query = useInvitableMatches(eventId);
  if (query.data?.length === 0) {
    const message = 'People nearby can still find your event on the map and under Events.';
    return <EmptyState isCompact icon="people" title="No matches to invite yet" message={message} />;
  }
  return (
    <>
      <QueryView query={query} isCompact skeleton={<SkeletonRows count={3} />}>
        {(matches) =>
          matches.map((match) => (
            <ListRow
              key={match.profile.id}
              leading={<Avatar photo={match.profile.photo} size={sizes.touchTarget} />}
              title={formatNameAndAge(match.profile)}
              trailing={<InvitationControl eventId={eventId} match={match} />}
            />
          ))
        }
      </QueryView>
      <ShowMoreButton query={query} label="More matches" />
    </>
  );
}

export function InviteSheet({ event, ...sheet }: SheetProps & { event: EventDetail }) {
  const shareEvent = useShareEvent(event);
  return (
    <Sheet {...sheet} subtitle={`Invite your matches. Joining costs them ${event.joinCost} coins.`}>
      <Button label="Share a link" icon="share-outline" variant="secondary" onPress={shareEvent} />
      <MatchList eventId={event.id} />
    </Sheet>
  );
}
