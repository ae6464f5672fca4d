import { createContext, use, useMemo, useState } from 'react';
import type { Proposal } from '@/api/generated';

type ProposalStep = 'form' | 'review' | 'accepted';

interface FlowState {
  step: ProposalStep | null;
  /** The proposal that the form counters, or that was accepted. It outlasts the step, for the closing animation. */
  proposal?: Proposal;
}

/** Which of a chat's proposal overlays is open. */
export function useProposalFlow(partnerName: string) {
  const [state, setState] = useState<FlowState>({ step: null });
  return useMemo(
    () => ({
      ...state,
      partnerName,
      openStep: (step: ProposalStep, proposal?: Proposal) => setState({ step, proposal }),
      closeStep: () => setState((current) => ({ ...current, step: null })),
    }),
    [state, partnerName],
  );
}

type ProposalFlow = ReturnType<typeof useProposalFlow>;

export const ProposalFlowContext = createContext<ProposalFlow | null>(null);

export function useProposalFlowContext(): ProposalFlow {
  const flow = use(ProposalFlowContext);
  if (!flow) throw new Error('useProposalFlowContext requires a ProposalFlowContext provider');
  return flow;
}
