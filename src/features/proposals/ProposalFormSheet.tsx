import { useState } from 'react';
import { confirmDiscard } from '@/components/form/useDiscardConfirmation';
import { QueryPlaceholder } from '@/components/QueryView';
import { SheetBody, SheetModal } from '@/components/Sheet';
import { SkeletonCards } from '@/components/Skeleton';
import { ProposalForm, type ProposalFormProps } from './ProposalForm';
import { useProposalDefaults } from './proposalQueries';
import type { ProposalFormValues } from './proposalSchema';
import { useProposalFlowContext } from './useProposalFlow';

function PrefilledProposalForm(props: Omit<ProposalFormProps, 'defaults'>) {
  const query = useProposalDefaults(props.matchId);
  if (query.data) return <ProposalForm {...props} defaults={query.data} />;
  return (
    <SheetBody {...props.header}>
      <QueryPlaceholder query={query} skeleton={<SkeletonCards count={4} height={70} />} isCompact />
    </SheetBody>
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

  const header = {
    title: proposal ? 'Suggest a change' : 'Suggest a meetup',
    subtitle: `${partnerName} can accept it or counter.`,
    onClose: () => void cancelEditing(),
  };
  const formProps = { header, matchId, partnerName, draft, onChange: setDraft, onSent: finishEditing };
  return (
    <SheetModal isOpen={step === 'form'} onClose={header.onClose}>
      {proposal ? (
        <ProposalForm {...formProps} defaults={proposal} counteredId={proposal.id} />
      ) : (
        <PrefilledProposalForm {...formProps} />
      )}
    </SheetModal>
  );
}
