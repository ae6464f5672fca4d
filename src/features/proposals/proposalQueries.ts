import { useMutation, useQuery } from '@tanstack/react-query';
import { getData } from '@/api/client';
import {
  acceptProposal,
  counterProposal,
  createProposal,
  declineProposal,
  getProposalDefaults,
  withdrawProposal,
  type Proposal,
  type ProposalTerms,
} from '@/api/generated';
import type { OperationId } from '@/api/queryClient';
import { PROPOSAL_ERROR_MESSAGES } from './proposalErrorMessages';

const PROPOSAL_OPERATIONS: OperationId[] = ['listMessages', 'getThread', 'listThreads', 'listUpcomingMeetups'];

const ANSWER_OPERATIONS = { accept: acceptProposal, decline: declineProposal, withdraw: withdrawProposal };

export type ProposalAnswer = keyof typeof ANSWER_OPERATIONS;

export function useProposalDefaults(matchId: string) {
  return useQuery({
    queryKey: ['getProposalDefaults', matchId],
    queryFn: () => getData(getProposalDefaults({ path: { id: matchId } })),
    // The form reads its defaults once, and a cached start time can have become too soon.
    gcTime: 0,
  });
}

/** Creates a proposal, which replaces the one with `counteredId` if that is given. */
export function useSendProposal(matchId: string, counteredId: string | undefined) {
  return useMutation({
    mutationFn: (terms: ProposalTerms) =>
      counteredId
        ? getData(counterProposal({ path: { id: counteredId }, body: terms }))
        : getData(createProposal({ body: { matchId, ...terms } })),
    meta: { invalidates: PROPOSAL_OPERATIONS, handlesError: true },
  });
}

/** `onAnswered` runs even if the caller has unmounted, as the buttons of an answered proposal do. */
export function useAnswerProposal(proposalId: string, onAnswered: (proposal: Proposal) => void) {
  return useMutation({
    mutationFn: (answer: ProposalAnswer) => getData(ANSWER_OPERATIONS[answer]({ path: { id: proposalId } })),
    onSuccess: onAnswered,
    meta: { invalidates: PROPOSAL_OPERATIONS, errorMessages: PROPOSAL_ERROR_MESSAGES },
  });
}
