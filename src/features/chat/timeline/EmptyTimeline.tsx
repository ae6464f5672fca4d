import { ScrollView, StyleSheet } from 'react-native';
import type { Message, ThreadDetail } from '@/api/generated';
import { EmptyState } from '@/components/EmptyState';
import { QueryView, type QueryState } from '@/components/QueryView';
import { SCREEN_GUTTER } from '@/design/tokens';
import { useProposalFlowContext } from '@/features/proposals/useProposalFlow';
import { formatMessage } from '../chatLabels';
import { CenteredNote } from './CenteredNote';
import { TimelineSkeleton } from './TimelineSkeleton';
import { TypingIndicator } from './TypingIndicator';

const FIRST_MESSAGE_HINTS = {
  match: 'Write a message, or suggest a time and a place.',
  event: 'Everyone who joins the event can read this chat.',
};

interface EmptyTimelineProps {
  thread: ThreadDetail;
  query: QueryState<Message[]>;
  viewerId: string;
}

/** Replaces the timeline while its history is loading, unavailable, or holds nothing but the unlock. */
export function EmptyTimeline({ thread, query, viewerId }: EmptyTimelineProps) {
  const { openStep } = useProposalFlowContext();
  const proposalAction = { label: 'Plan a meetup', icon: 'calendar', onPress: () => openStep('form') } as const;
  return (
    <QueryView query={query} skeleton={<TimelineSkeleton />} isCompact>
      {([unlockMessage]) => (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {unlockMessage && <CenteredNote text={formatMessage(unlockMessage, viewerId)} />}
          <EmptyState
            isCompact
            icon="chatbubble-ellipses"
            title="Say hello"
            message={FIRST_MESSAGE_HINTS[thread.kind]}
            action={thread.allowedActions.includes('propose') ? proposalAction : undefined}
          />
          <TypingIndicator threadId={thread.id} />
        </ScrollView>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, padding: SCREEN_GUTTER } });
