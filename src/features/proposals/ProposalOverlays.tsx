import { useEffect } from 'react';
import type { Proposal } from '@/api/generated';
import { QueryView } from '@/components/QueryView';
import { Sheet } from '@/components/Sheet';
import { SkeletonCards } from '@/components/Skeleton';
import { CalendarOffer } from './CalendarOffer';
import { ProposalCard } from './ProposalCard';
import { ProposalForm } from './ProposalForm';
import { useProposalDefaults } from './proposalQueries';
import { ProposalFlowContext, useProposalFlowContext } from './useProposalFlow';

function PrefilledProposalForm(props: { matchId: string; partnerName: string; onSent: () => void }) {
  return (
    <QueryView query={useProposalDefaults(props.matchId)} skeleton={<SkeletonCards count={4} height={70} />} isCompact>
      {(defaults) => <ProposalForm {...props} defaults={defaults} />}
    </QueryView>
  );
}

/** The sheets of the enclosing proposal flow. */
export function ProposalOverlays({ matchId, pendingProposal }: { matchId: string; pendingProposal: Proposal | null }) {
  const flow = useProposalFlowContext();
  const { step, proposal, partnerName, closeStep } = flow;
  const formProps = { matchId, partnerName, onSent: closeStep };

  useEffect(() => {
    if (step === 'review' && !pendingProposal) closeStep();
  }, [step, pendingProposal, closeStep]);

  return (
    <>
      <Sheet
        isOpen={step === 'form'}
        onClose={closeStep}
        title={proposal ? 'Suggest a change' : 'Suggest a meetup'}
        subtitle={`${partnerName} can accept it or counter.`}
      >
        {proposal ? (
          <ProposalForm {...formProps} defaults={proposal} counteredId={proposal.id} />
        ) : (
          <PrefilledProposalForm {...formProps} />
        )}
      </Sheet>
      <Sheet
        isOpen={step === 'review'}
        onClose={closeStep}
        title="Open suggestion"
        subtitle="A chat has one at a time."
      >
        {/* A sheet renders its content at the app's root, outside this context. */}
        <ProposalFlowContext value={flow}>
          {pendingProposal && <ProposalCard proposal={pendingProposal} />}
        </ProposalFlowContext>
      </Sheet>
      <Sheet isOpen={step === 'accepted'} onClose={closeStep} title="It's a plan!">
        {proposal && <CalendarOffer proposal={proposal} partnerName={partnerName} onClose={closeStep} />}
      </Sheet>
    </>
  );
}
