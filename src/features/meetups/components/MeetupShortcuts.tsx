import { useNavigation } from '@react-navigation/native';
import type { MeetupDetail } from '@/api/generated';
import { Row } from '@/components/layout';
import { ShortcutTile } from '@/components/ShortcutTile';
import { useOpenDirections } from '@/features/places/useOpenDirections';
import { formatMeetupTitle } from '../meetupLabels';
import { useCancelMeetup } from '../meetupQueries';
import { isMeetupOpen } from '../meetupState';
import { useAddToCalendar } from '../useAddToCalendar';

export function MeetupShortcuts({ meetup }: { meetup: MeetupDetail }) {
  const navigation = useNavigation();
  const openDirections = useOpenDirections();
  const addToCalendar = useAddToCalendar();
  const cancellation = useCancelMeetup(meetup.id);
  if (!isMeetupOpen(meetup)) return null;
  const { place, startsAt, event, threadId, allowedActions } = meetup;

  return (
    <Row gap="xs" align="stretch">
      <ShortcutTile icon="navigate-outline" label="Directions" onPress={() => openDirections(place)} />
      <ShortcutTile
        icon="calendar-outline"
        label="Calendar"
        onPress={() => addToCalendar({ title: formatMeetupTitle(meetup), place, startsAt, endsAt: event?.endsAt })}
      />
      <ShortcutTile
        icon="chatbubble-outline"
        label="Chat"
        onPress={() => navigation.navigate('Chat', { threadId }, { pop: true })}
      />
      {allowedActions.includes('cancel') && (
        <ShortcutTile icon="close-circle-outline" label="Cancel" onPress={cancellation.confirmAndMutate} />
      )}
    </Row>
  );
}
