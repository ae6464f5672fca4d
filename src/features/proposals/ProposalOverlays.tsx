import { useEffect } from 'react';
import type { Proposal } from '@/api/generated';
import { Sheet } from '@/components/Sheet';
import { CalendarOffer } from './CalendarOffer';
import { ProposalCard } from './ProposalCard';
import { ProposalFormSheet } from './ProposalFormSheet';
import { ProposalFlowContext, useProposalFlowContext } from './useProposalFlow';

/** The sheets of the enclosing proposal flow. */
export function ProposalOverlays({ matchId, pendingProposal }: { matchId: string; pendingProposal: Proposal | null }) {
  const flow = useProposalFlowContext();
  const { step, proposal, partnerName, closeStep } = flow;

  useEffect(() => {
    if (step === 'review' && !pendingProposal) closeStep();
  }, [step, pendingProposal, closeStep]);

  return (
    <>
      <ProposalFormSheet matchId={matchId} />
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
