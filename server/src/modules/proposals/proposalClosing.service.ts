import { Op } from 'sequelize';
import type { Context } from '../../context.ts';
import { listThreadMemberIds } from '../chat/thread.service.ts';
import { proposalUpdateEvent } from './proposal.events.ts';
import { Proposal } from './proposal.model.ts';
import { getProposalRow } from './proposal.queries.ts';
import { serializeProposal, type ProposalRow } from './proposal.serializer.ts';

/** Returns the state that was sent. */
export async function emitProposalUpdate(context: Context, proposalId: string): Promise<ProposalRow> {
  const row = await getProposalRow(context, proposalId);
  for (const profileId of await listThreadMemberIds(row.matchId)) {
    context.realtime.emit(proposalUpdateEvent, [profileId], serializeProposal(context, row, profileId));
  }
  return row;
}

/** Stores the expiry that reads already compute, for one match or for all. */
export async function expireProposals(context: Context, filter: { matchId?: string } = {}): Promise<void> {
  const where = { ...filter, status: 'pending', startsAt: { [Op.lte]: context.clock.now() } };
  const [, proposals] = await Proposal.update({ status: 'expired' }, { where, returning: true });
  for (const { id } of proposals) await emitProposalUpdate(context, id);
}

/** For matches whose chats are closing, so no event is sent. The caller holds their row locks. */
export async function withdrawPendingProposals(matchIds: string[]): Promise<void> {
  await Proposal.update({ status: 'withdrawn' }, { where: { matchId: matchIds, status: 'pending' } });
}
