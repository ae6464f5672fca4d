import type { Context } from '../../context.ts';
import { getMeetupStatus } from '../meetups/checkinWindow.ts';
import { buildPublishedPlaceCondition } from '../places/placeConditions.ts';
import { buildPlaceSummarySubquery } from '../places/placeSummarySubquery.ts';
import { getViewerBill } from './bill.ts';
import type { ProposalCard } from './proposal.schemas.ts';
import { getProposalStatus, listPendingProposalActions } from './proposalRules.ts';

export type ProposalRow = Omit<ProposalCard, 'isOwn' | 'allowedActions'> & {
  proposerId: string;
  isPlacePublished: boolean;
};

/** SQL for the `ProposalRow` of the proposal whose id is the expression `proposalId`, or NULL when that is NULL. */
export function buildProposalSubquery(proposalId: string): string {
  return `(
    SELECT json_build_object(
      'id', proposal.id, 'matchId', proposal.match_id, 'proposerId', proposal.proposer_id,
      'place', ${buildPlaceSummarySubquery('proposal.place_id')},
      'startsAt', proposal.starts_at, 'bill', proposal.bill, 'status', proposal.status,
      'isPlacePublished', ${buildPublishedPlaceCondition('proposal.place_id')},
      'meetup', (SELECT json_build_object('id', id, 'status', status) FROM meetups WHERE proposal_id = proposal.id)
    )
    FROM proposals proposal WHERE proposal.id = ${proposalId}
  )`;
}

export function serializeProposal({ clock }: Context, row: ProposalRow, viewerId: string): ProposalCard {
  const isOwn = row.proposerId === viewerId;
  const startsAt = new Date(row.startsAt);
  const status = getProposalStatus({ status: row.status, startsAt }, clock.now());
  const actions = status === 'pending' ? listPendingProposalActions(isOwn) : [];
  return {
    id: row.id,
    matchId: row.matchId,
    isOwn,
    place: row.place,
    startsAt: startsAt.toISOString(),
    bill: getViewerBill(row.bill, isOwn),
    status,
    meetup: row.meetup && { id: row.meetup.id, status: getMeetupStatus({ ...row.meetup, startsAt }, clock.now()) },
    allowedActions: actions.filter((action) => action !== 'accept' || row.isPlacePublished),
  };
}
