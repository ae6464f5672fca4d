import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import type { EventDetail, EventJoinRefusal } from '@/api/generated';
import { useIsOnline } from '@/api/useIsOnline';
import { ActionBar } from '@/components/ActionBar';
import { Button, type ButtonProps } from '@/components/Button';
import { Column, Row } from '@/components/layout';
import { Text } from '@/components/Text';
import { MAX_BAR_FONT_SCALE } from '@/design/typography';
import { formatSpotsLeft } from '../eventLabels';
import { useJoinWaitlist } from '../eventMutations';

/** `EventStatusNotice` explains the other refusals. */
const REFUSAL_NOTES: Partial<Record<EventJoinRefusal, string>> = {
  full: 'This event is full',
  event_started: 'Joining closed when the event started',
  event_ends_after_adult_age: "You turn 18 before this event ends, so you can't join it",
};

function CaptionedAction({ title, caption, ...button }: ButtonProps & { title: string; caption: string }) {
  const isOnline = useIsOnline();
  return (
    <ActionBar>
      <Row gap="sm">
        <Column isFlexible>
          <Text variant="bodyBold" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {title}
          </Text>
          <Text variant="small" color="textSecondary" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {isOnline ? caption : 'Go online to join'}
          </Text>
        </Column>
        <Button {...button} isDisabled={!isOnline} style={styles.button} />
      </Row>
    </ActionBar>
  );
}

/** The action bar of a member who has not joined. */
export function JoinBar({ event, isJoining, onJoin }: { event: EventDetail; isJoining: boolean; onJoin: () => void }) {
  const navigation = useNavigation();
  const waitlist = useJoinWaitlist(event.id);

  if (event.actions.canJoin) {
    return (
      <CaptionedAction
        title={formatSpotsLeft(event)}
        caption="Includes the group chat"
        label="Join for"
        coinAmount={event.joinCost}
        isLoading={isJoining}
        onPress={onJoin}
      />
    );
  }
  if (event.actions.canJoinWaitlist) {
    return (
      <CaptionedAction
        title="This event is full"
        caption="The waitlist is free"
        label="Join waitlist"
        isLoading={waitlist.isPending}
        onPress={waitlist.mutate}
      />
    );
  }
  return (
    <ActionBar note={event.joinRefusal ? REFUSAL_NOTES[event.joinRefusal] : undefined}>
      <Button
        label="Find another event"
        variant="secondary"
        onPress={() => navigation.navigate('Tabs', { screen: 'Events' }, { pop: true })}
      />
    </ActionBar>
  );
}

const styles = StyleSheet.create({ button: { minWidth: '50%', maxWidth: '60%' } });
