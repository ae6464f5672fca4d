import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ThreadDetail } from '@/api/generated';
import { ProposalOverlays } from '@/features/proposals/ProposalOverlays';
import { ProposalFlowContext, useProposalFlow } from '@/features/proposals/useProposalFlow';
import { getThreadTitle } from '../chatLabels';
import { Timeline } from '../timeline/Timeline';
import { ClosedChatBar } from './ClosedChatBar';
import { Composer } from './Composer';

/** An unlocked chat. */
export function Conversation({ thread, shouldPropose }: { thread: ThreadDetail; shouldPropose: boolean }) {
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const proposalFlow = useProposalFlow(getThreadTitle(thread));

  // A screen above this chat can return to it with `shouldPropose` again, so the param is cleared after each use.
  const handleProposalRequest = useEffectEvent(() => {
    if (thread.allowedActions.includes('propose')) proposalFlow.openStep('form');
    navigation.dispatch(CommonActions.setParams({ shouldPropose: undefined }));
  });
  useEffect(() => {
    if (shouldPropose) handleProposalRequest();
  }, [shouldPropose]);

  return (
    <ProposalFlowContext value={proposalFlow}>
      <Timeline thread={thread} />
      {thread.allowedActions.includes('send') ? (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <Composer thread={thread} />
        </KeyboardStickyView>
      ) : (
        <ClosedChatBar thread={thread} />
      )}
      <ProposalOverlays matchId={thread.id} pendingProposal={thread.pendingProposal} />
    </ProposalFlowContext>
  );
}
