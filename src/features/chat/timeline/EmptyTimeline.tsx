import type { ThreadDetail } from '@/api/generated';
import { CategoryPin } from '@/components/CategoryPin';
import { EmptyState } from '@/components/EmptyState';
import { Logo } from '@/components/Logo';
import { useProposalFlowContext } from '@/features/proposals/useProposalFlow';
import { getThreadTitle } from '../chatLabels';
import { MATCH_BADGE_SIZE, MatchIllustration } from '../MatchIllustration';

/** Invites the first message. */
export function EmptyTimeline({ thread }: { thread: ThreadDetail }) {
  const { openStep } = useProposalFlowContext();
  const { kind, place, allowedActions } = thread;
  if (!allowedActions.includes('send')) {
    return <EmptyState icon="chatbubbles" title="No messages" message="This chat closed before it got going." />;
  }
  if (kind === 'event') {
    return (
      <EmptyState icon="chatbubbles" title="Say hello" message="Everyone who joins the event can read this chat." />
    );
  }

  const badge = place ? (
    <CategoryPin category={place.category} size={MATCH_BADGE_SIZE} />
  ) : (
    <Logo size={MATCH_BADGE_SIZE} />
  );
  const proposalAction = { label: 'Plan a meetup', icon: 'calendar', onPress: () => openStep('form') } as const;
  return (
    <EmptyState
      icon={<MatchIllustration partner={thread.partner} badge={badge} />}
      title={`Say hello to ${getThreadTitle(thread)}`}
      message="Write a message, or go straight to suggesting a time and a place."
      action={allowedActions.includes('propose') ? proposalAction : undefined}
    />
  );
}
