import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import type { ThreadDetail } from '@/api/generated';
import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/layout';
import { BackButton, HeaderBar } from '@/components/ScreenHeader';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useDisclosure } from '@/components/useDisclosure';
import { createThemedStyles } from '@/design/theme';
import { sizes } from '@/design/tokens';
import { MAX_BAR_FONT_SCALE } from '@/design/typography';
import { SafetyMenu } from '@/features/moderation/SafetyMenu';
import { INTENT_STYLES } from '@/features/profiles/profileLabels';
import { formatCount, joinDetails } from '@/lib/text';
import { getThreadTitle } from '../chatLabels';
import { ThreadAvatar } from '../ThreadAvatar';

function formatSubtitle({ kind, intent, place, memberCount }: ThreadDetail): string {
  if (kind === 'event') return joinDetails(formatCount(memberCount, 'person', 'people'), place?.name);
  return joinDetails(INTENT_STYLES[intent].label, place && `matched at ${place.name}`);
}

function ThreadIdentity({ thread }: { thread: ThreadDetail }) {
  return (
    <Row gap="sm" style={{ flexGrow: 1, flexShrink: 1 }}>
      <ThreadAvatar thread={thread} size={sizes.touchTarget} />
      <Column isFlexible>
        <Text variant="bodyBold" numberOfLines={1} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {getThreadTitle(thread)}
        </Text>
        <Text variant="small" color="textSecondary" numberOfLines={1} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {formatSubtitle(thread)}
        </Text>
      </Column>
    </Row>
  );
}

function ThreadLink({ thread, label, onPress }: { thread: ThreadDetail; label: string; onPress: () => void }) {
  return (
    <Touchable aria-label={`${getThreadTitle(thread)}, ${label}`} onPress={onPress} style={{ flex: 1 }}>
      <ThreadIdentity thread={thread} />
    </Touchable>
  );
}

function HeaderContent({ thread }: { thread: ThreadDetail }) {
  const navigation = useNavigation();
  const menu = useDisclosure();
  const { id, kind, partner } = thread;

  if (kind === 'event') {
    return (
      <>
        <ThreadLink
          thread={thread}
          label="view event"
          onPress={() => navigation.navigate('EventDetail', { eventId: id }, { pop: true })}
        />
        <IconButton
          icon="people-outline"
          label="Who's going"
          onPress={() => navigation.navigate('EventAttendees', { eventId: id })}
        />
      </>
    );
  }
  if (!partner) return <ThreadIdentity thread={thread} />;
  return (
    <>
      <ThreadLink
        thread={thread}
        label="view profile"
        onPress={() => navigation.navigate('Person', { profileId: partner.id })}
      />
      <IconButton icon="ellipsis-horizontal" label="More options" onPress={menu.open} />
      <SafetyMenu isOpen={menu.isOpen} onClose={menu.close} person={partner} matchId={id} />
    </>
  );
}

export function ChatHeader({ thread }: { thread: ThreadDetail | undefined }) {
  return (
    <View style={useStyles().header}>
      <HeaderBar>
        <BackButton />
        {thread ? (
          <HeaderContent thread={thread} />
        ) : (
          <Text role="heading" variant="heading">
            Chat
          </Text>
        )}
      </HeaderBar>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { borderBottomWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
}));
