import { useNavigation } from '@react-navigation/native';
import type { MeetupDetail } from '@/api/generated';
import { Card } from '@/components/Card';
import { confirmAction } from '@/components/ConfirmationHost';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/layout';
import { Text } from '@/components/Text';
import type { IconName } from '@/design/icons';
import { spacing } from '@/design/tokens';
import { useOpenDirections } from '@/features/places/useOpenDirections';
import { formatMeetupTitle } from '../meetupLabels';
import { useCancelMeetup } from '../meetupQueries';
import { isMeetupOpen } from '../meetupState';
import { useAddToCalendar } from '../useAddToCalendar';

const SHORTCUT_STYLE = {
  flex: 1,
  alignItems: 'center',
  gap: spacing.xxs,
  paddingHorizontal: 0,
  paddingVertical: spacing.sm,
} as const;

function Shortcut({ icon, label, onPress }: { icon: IconName; label: string; onPress: () => void }) {
  return (
    <Card onPress={onPress} style={SHORTCUT_STYLE}>
      <Icon name={icon} size={22} />
      <Text variant="caption" align="center">
        {label}
      </Text>
    </Card>
  );
}

export function MeetupShortcuts({ meetup }: { meetup: MeetupDetail }) {
  const navigation = useNavigation();
  const openDirections = useOpenDirections();
  const addToCalendar = useAddToCalendar();
  const cancellation = useCancelMeetup(meetup.id);
  if (!isMeetupOpen(meetup)) return null;
  const { place, startsAt, event, threadId, allowedActions } = meetup;

  async function confirmCancellation() {
    const isConfirmed = await confirmAction({
      title: 'Cancel this meetup?',
      message: "We'll let them know. You can suggest another time in the chat.",
      confirmLabel: 'Cancel meetup',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (isConfirmed) cancellation.mutate();
  }

  return (
    <Row gap="xs" align="stretch">
      <Shortcut icon="navigate-outline" label="Directions" onPress={() => openDirections(place)} />
      <Shortcut
        icon="calendar-outline"
        label="Calendar"
        onPress={() => addToCalendar({ title: formatMeetupTitle(meetup), place, startsAt, endsAt: event?.endsAt })}
      />
      <Shortcut
        icon="chatbubble-outline"
        label="Chat"
        onPress={() => navigation.navigate('Chat', { threadId }, { pop: true })}
      />
      {allowedActions.includes('cancel') && (
        <Shortcut icon="close-circle-outline" label="Cancel" onPress={() => void confirmCancellation()} />
      )}
    </Row>
  );
}
