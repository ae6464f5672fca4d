import { useState, type ComponentProps } from 'react';
import { confirmDiscard } from '@/components/form/useDiscardConfirmation';
import { QueryView } from '@/components/QueryView';
import { Sheet } from '@/components/Sheet';
import { SkeletonCards } from '@/components/Skeleton';
import { ProposalForm } from './ProposalForm';
import { useProposalDefaults } from './proposalQueries';
import type { ProposalFormValues } from './proposalSchema';
import { useProposalFlowContext } from './useProposalFlow';

function PrefilledProposalForm(props: Omit<ComponentProps<typeof ProposalForm>, 'defaults'>) {
  return (
    <QueryView query={useProposalDefaults(props.matchId)} skeleton={<SkeletonCards count={4} height={70} />} isCompact>
      {(defaults) => <ProposalForm {...props} defaults={defaults} />}
    </QueryView>
  );
}

/** The form of a new proposal, or of a counter to the flow's proposal. */
export function ProposalFormSheet({ matchId }: { matchId: string }) {
  const { step, proposal, partnerName, openStep, closeStep } = useProposalFlowContext();
  // Unsent changes are kept here, since a swipe unmounts the form before the member can be asked.
  const [draft, setDraft] = useState<ProposalFormValues>();

  async function cancelEditing() {
    closeStep();
    if (draft && !(await confirmDiscard())) openStep('form', proposal);
    else setDraft(undefined);
  }

  function finishEditing() {
    closeStep();
    setDraft(undefined);
  }

  const formProps = { matchId, partnerName, draft, onChange: setDraft, onSent: finishEditing };
  return (
    <Sheet
      isOpen={step === 'form'}
      onClose={() => void cancelEditing()}
      title={proposal ? 'Suggest a change' : 'Suggest a meetup'}
      subtitle={`${partnerName} can accept it or counter.`}
    >
      {proposal ? (
        <ProposalForm {...formProps} defaults={proposal} counteredId={proposal.id} />
      ) : (
        <PrefilledProposalForm {...formProps} />
      )}
    </Sheet>
  );
}
