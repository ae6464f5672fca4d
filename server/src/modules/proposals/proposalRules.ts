import { addHours, addMinutes } from 'date-fns';
import { LIMITS } from '../rules/rules.constants.ts';
import { proposalErrors } from './proposal.errors.ts';
import type { ProposalAction, ProposalStatus } from './proposal.schemas.ts';

/** The status at `now`, which is ahead of the stored one until the expiry job has run. */
export function getProposalStatus(
  { status, startsAt }: { status: ProposalStatus; startsAt: Date },
  now: Date,
): ProposalStatus {
  return status === 'pending' && startsAt <= now ? 'expired' : status;
}

export function listPendingProposalActions(isProposer: boolean): ProposalAction[] {
  return isProposer ? ['withdraw'] : ['accept', 'counter', 'decline'];
}

/** Both bounds are inclusive. */
export function getStartTimeRange(now: Date): { earliest: Date; latest: Date } {
  return {
    earliest: addMinutes(now, LIMITS.proposalMinLeadMinutes),
    latest: addHours(now, LIMITS.proposalMaxDaysAhead * 24),
  };
}

export function assertStartTimeInRange(startsAt: Date, now: Date): void {
  const { earliest, latest } = getStartTimeRange(now);
  if (startsAt < earliest) {
    const message = `startsAt (${startsAt.toISOString()}) is less than ${LIMITS.proposalMinLeadMinutes} minutes ahead`;
    throw proposalErrors.create('proposal_too_soon', message, { earliest: earliest.toISOString() });
  }
  if (startsAt > latest) {
    const message = `startsAt (${startsAt.toISOString()}) is more than ${LIMITS.proposalMaxDaysAhead} days ahead`;
    throw proposalErrors.create('proposal_too_far_ahead', message, { latest: latest.toISOString() });
  }
}
