import type { Proposal } from '@/api/generated';
import { useIsOnline } from '@/api/useIsOnline';
import { Button } from '@/components/Button';
import { confirmAction } from '@/components/ConfirmationHost';
import { Hint } from '@/components/Hint';
import { Column, Row } from '@/components/layout';
import { spacing } from '@/design/tokens';
import { useAnswerProposal, type ProposalAnswer } from './proposalQueries';
import { useProposalFlowContext } from './useProposalFlow';

const CONFIRMATIONS = {
  decline: { title: 'Turn down this suggestion?', confirmLabel: 'Turn it down' },
  withdraw: { title: 'Withdraw your suggestion?', confirmLabel: 'Withdraw suggestion' },
};

/** The buttons of a pending proposal. */
export function ProposalActions({ proposal }: { proposal: Proposal }) {
  const { partnerName, openStep } = useProposalFlowContext();
  const isOnline = useIsOnline();
  const mutation = useAnswerProposal(proposal.id, (answered) => {
    if (answered.status === 'accepted') openStep('accepted', answered);
  });
  const areAnswersDisabled = !isOnline || mutation.isPending;
  const { allowedActions } = proposal;

  async function submitAnswer(answer: ProposalAnswer) {
    const message = `We'll let ${partnerName} know. Either of you can suggest another.`;
    const isConfirmed =
      answer === 'accept' || (await confirmAction({ ...CONFIRMATIONS[answer], message, isDestructive: true }));
    if (isConfirmed) mutation.mutate(answer);
  }

  function getButtonProps(answer: ProposalAnswer) {
    const isLoading = mutation.isPending && mutation.variables === answer;
    return {
      isCompact: true,
      isLoading,
      isDisabled: areAnswersDisabled && !isLoading,
      onPress: () => void submitAnswer(answer),
    };
  }

  return (
    <Column gap="xxs" style={{ paddingTop: spacing.xxs }}>
      {!isOnline && <Hint icon="cloud-offline-outline" text="You need a connection for this." />}
      <Row gap="xs" isWrapping>
        {allowedActions.includes('counter') && (
          <Button
            label="Counter"
            variant="secondary"
            isCompact
            isDisabled={areAnswersDisabled}
            onPress={() => openStep('form', proposal)}
            style={{ flexGrow: 1 }}
          />
        )}
        {allowedActions.includes('accept') && (
          <Button label="Accept" {...getButtonProps('accept')} style={{ flexGrow: 2 }} />
        )}
        {allowedActions.includes('withdraw') && (
          <Button label="Withdraw" variant="secondary" {...getButtonProps('withdraw')} style={{ flexGrow: 1 }} />
        )}
      </Row>
      {allowedActions.includes('decline') && (
        <Button
          label="Not this time"
          variant="plain"
          {...getButtonProps('decline')}
          style={{ marginBottom: -spacing.sm }}
        />
      )}
    </Column>
  );
}
