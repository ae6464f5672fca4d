import type { Context } from '../../context.ts';
import { buildPage, getCreationSortKey, mapPage, type Page, type TimeCursor } from '../../http/pagination.ts';
import { getBalance } from '../coins/coin.service.ts';
import { countMonthlyReferrals } from '../coins/referral.service.ts';
import { getProfile } from '../profiles/profile.service.ts';
import { LIMITS } from '../rules/rules.constants.ts';
import { selectLedgerEntries } from './wallet.queries.ts';
import type { LedgerEntry, Wallet } from './wallet.schemas.ts';

export async function getWallet(context: Context, profileId: string): Promise<Wallet> {
  const [balance, { inviteCode }, referralCount] = await Promise.all([
    getBalance(profileId),
    getProfile(profileId),
    countMonthlyReferrals(context, profileId),
  ]);
  return { balance, inviteCode, remainingReferralCount: LIMITS.maxMonthlyReferralCount - referralCount };
}

export async function listLedgerEntries(
  context: Context,
  profileId: string,
  cursor: TimeCursor,
): Promise<Page<LedgerEntry>> {
  const rows = await selectLedgerEntries(context, profileId, cursor);
  const page = buildPage(rows, getCreationSortKey);
  return mapPage(page, (row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
}
