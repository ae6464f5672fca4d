import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { EventDetail } from '@/api/generated';
import { Celebration } from '@/components/Celebration';
import { useHeroScroll } from '@/components/HeroHeader';
import { HeroPanel } from '@/components/HeroPanel';
import { Column, Row } from '@/components/layout';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { useRefreshControl } from '@/components/useRefreshControl';
import { spacing } from '@/design/tokens';
import { IntentTag } from '@/features/profiles/ProfileTags';
import { InsufficientCoinsSheet } from '@/features/wallet/InsufficientCoinsSheet';
import { formatEventBill } from '../eventLabels';
import { useJoinEvent } from '../eventMutations';
import { AttendeePreview } from './AttendeePreview';
import { EventFacts } from './EventFacts';
import { EventHeader } from './EventHeader';
import { EventHero, HERO_HEIGHT } from './EventHero';
import { EventStatusNotice } from './EventStatusNotice';
import { InviteSheet } from './InviteSheet';
import { JoinBar } from './JoinBar';
import { ParticipantActions } from './ParticipantActions';
import { ParticipantBar } from './ParticipantBar';

interface EventDetailViewProps {
  event: EventDetail;
  isJustPublished: boolean;
  onRefresh: () => Promise<unknown>;
}

export function EventDetailView({ event, isJustPublished, onRefresh }: EventDetailViewProps) {
  const refreshControl = useRefreshControl(onRefresh);
  const [isInviteSheetOpen, setIsInviteSheetOpen] = useState(isJustPublished);
  const { isHeroHidden, onScroll } = useHeroScroll(HERO_HEIGHT);
  const join = useJoinEvent(event.id);
  const hostName = event.role === 'host' ? undefined : event.host.firstName;
  const notice = <EventStatusNotice event={event} />;
  return (
    <>
      <ScrollView
        onScroll={onScroll}
        scrollEventThrottle={16}
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}
      >
        <HeroPanel hero={<EventHero event={event} />} heroHeight={HERO_HEIGHT}>
          <Column gap="xs">
            <Row gap="xxs" isWrapping>
              <IntentTag intent={event.intent} />
              <Tag icon="receipt-outline" label={formatEventBill(event.bill, hostName)} />
            </Row>
            <Text role="heading" variant="title">
              {event.title}
            </Text>
          </Column>
          {join.isSuccess && event.role === 'joined' ? <Celebration>{notice}</Celebration> : notice}
          <EventFacts event={event} />
          <ParticipantActions event={event} />
          {event.description ? <Text selectable>{event.description}</Text> : null}
          <AttendeePreview event={event} />
        </HeroPanel>
      </ScrollView>
      <EventHeader event={event} isHeroHidden={isHeroHidden} />
      {event.threadId ? (
        <ParticipantBar event={event} threadId={event.threadId} onInvite={() => setIsInviteSheetOpen(true)} />
      ) : (
        <JoinBar event={event} isJoining={join.isPending} onJoin={join.mutate} />
      )}
      <InviteSheet
        event={event}
        title={isJustPublished ? 'Your event is live' : 'Invite people'}
        isOpen={isInviteSheetOpen && event.actions.canInvite}
        onClose={() => setIsInviteSheetOpen(false)}
      />
      <InsufficientCoinsSheet error={join.error} onClose={join.reset} actionLabel="Joining" />
    </>
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: spacing.lg } });
