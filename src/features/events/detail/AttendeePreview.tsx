import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet } from 'react-native';
import type { EventDetail } from '@/api/generated';
import { Avatar } from '@/components/Avatar';
import { Column } from '@/components/layout';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import { Touchable } from '@/components/Touchable';
import { SCREEN_GUTTER, spacing } from '@/design/tokens';
import { scaleWithText } from '@/design/typography';
import { formatAttendeeCount } from '../eventLabels';
import { useOpenAttendee } from '../hooks/useOpenAttendee';

const AVATAR_SIZE = 60;
const MAX_AVATAR_COUNT = 12;

export function AttendeePreview({ event }: { event: EventDetail }) {
  const navigation = useNavigation();
  const openAttendee = useOpenAttendee();
  return (
    <Column>
      <SectionHeader title={formatAttendeeCount(event)}>
        <TextButton label="See all" onPress={() => navigation.navigate('EventAttendees', { eventId: event.id })} />
      </SectionHeader>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scroller}
        contentContainerStyle={styles.content}
      >
        {event.attendees.slice(0, MAX_AVATAR_COUNT).map(({ id, firstName, photo }) => (
          <Touchable
            key={id}
            onPress={() => openAttendee(id)}
            style={{ gap: spacing.xxs, maxWidth: scaleWithText(AVATAR_SIZE) }}
          >
            <Column align="center">
              <Avatar photo={photo} size={AVATAR_SIZE} />
            </Column>
            <Text variant="caption" align="center" numberOfLines={1}>
              {firstName}
            </Text>
          </Touchable>
        ))}
      </ScrollView>
    </Column>
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -SCREEN_GUTTER },
  content: { gap: 12, paddingHorizontal: SCREEN_GUTTER },
});
