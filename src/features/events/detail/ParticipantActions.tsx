import { useNavigation } from '@react-navigation/native';
import type { EventDetail } from '@/api/generated';
import { Row } from '@/components/layout';
import { ShortcutTile } from '@/components/ShortcutTile';
import { useAddToCalendar } from '@/features/meetups/useAddToCalendar';
import { useOpenDirections } from '@/features/places/useOpenDirections';
import { hasEventEnded } from '../eventLabels';

/** Renders only for the host and the attendees of an event that has not ended. */
export function ParticipantActions({ event }: { event: EventDetail }) {
  const navigation = useNavigation();
  const openDirections = useOpenDirections();
  const addToCalendar = useAddToCalendar();
  const { id: eventId, meetupId, actions } = event;
  if (!meetupId || hasEventEnded(event)) return null;
  return (
    <Row gap="xs" align="stretch">
      <ShortcutTile
        icon="checkmark-circle-outline"
        label="Check in"
        onPress={() => navigation.navigate('MeetupDetail', { meetupId })}
      />
      <ShortcutTile icon="navigate-outline" label="Directions" onPress={() => openDirections(event.place)} />
      {actions.canAddToCalendar && (
        <ShortcutTile icon="calendar-outline" label="Calendar" onPress={() => addToCalendar(event)} />
      )}
      {actions.canEdit && (
        <ShortcutTile
          icon="create-outline"
          label="Edit"
          onPress={() => navigation.navigate('EditEvent', { eventId })}
        />
      )}
    </Row>
  );
}
