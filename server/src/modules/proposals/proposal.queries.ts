import type { Context } from '../../context.ts';
import { createNotFoundError } from '../../http/errors.ts';
import { buildProposalSubquery, type ProposalRow } from './proposal.serializer.ts';

/** Applies no access rule. */
export async function getProposalRow({ database }: Context, proposalId: string): Promise<ProposalRow> {
  const sql = `SELECT ${buildProposalSubquery('$proposalId')} AS proposal`;
  const [row] = await database.selectRows<{ proposal: ProposalRow | null }>(sql, { proposalId });
  if (!row?.proposal) throw createNotFoundError('proposal');
  return row.proposal;
}
