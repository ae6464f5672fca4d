import type { EventDetail, ProfileSummary } from '@/api/generated';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Column, Row } from '@/components/layout';
import { Chevron, ListRow } from '@/components/ListRow';
import { Tag } from '@/components/Tag';
import { scaleWithText } from '@/design/typography';
import { formatNameAndAge } from '@/features/profiles/profileLabels';
import { IntentTag } from '@/features/profiles/ProfileTags';
import { useRemoveAttendee } from '../eventMutations';
import { useOpenAttendee } from '../hooks/useOpenAttendee';

export const ATTENDEE_AVATAR_SIZE = 56;
const MIN_PROFILE_WIDTH = 120;

interface AttendeeRowProps {
  event: EventDetail;
  attendee: ProfileSummary;
}

export function AttendeeRow({ event, attendee }: AttendeeRowProps) {
  const openAttendee = useOpenAttendee();
  const removal = useRemoveAttendee(event, attendee);
  const isHost = attendee.id === event.host.id;
  const canRemove = event.actions.canRemoveAttendees && !isHost;
  return (
    <Row gap="xs" justify="flex-end" isWrapping>
      <Column isFlexible style={{ minWidth: scaleWithText(MIN_PROFILE_WIDTH) }}>
        <ListRow
          leading={<Avatar photo={attendee.photo} size={ATTENDEE_AVATAR_SIZE} />}
          title={formatNameAndAge(attendee)}
          trailing={!canRemove && <Chevron />}
          onPress={() => openAttendee(attendee.id)}
        >
          <Row gap="xxs" isWrapping>
            {isHost && <Tag icon="star" label="Host" tone="accent" />}
            <IntentTag intent={attendee.intent} />
          </Row>
        </ListRow>
      </Column>
      {canRemove && (
        <Button
          label="Remove"
          accessibilityLabel={`Remove ${attendee.firstName}`}
          variant="secondary"
          isCompact
          isLoading={removal.isPending}
          onPress={removal.confirmAndMutate}
        />
      )}
    </Row>
  );
}
