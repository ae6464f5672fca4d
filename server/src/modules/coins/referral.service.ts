import { tz } from '@date-fns/tz';
import { startOfMonth } from 'date-fns';
import { Op } from 'sequelize';
import type { Context } from '../../context.ts';
import { lockProfiles } from '../profiles/profile.service.ts';
import { COIN_REWARDS, LIMITS } from '../rules/rules.constants.ts';
import { creditCoins } from './coin.service.ts';
import { CoinLedgerEntry } from './coinLedgerEntry.model.ts';

/** Rewarded referrals in the current UTC calendar month. */
export function countMonthlyReferrals({ clock }: Context, inviterId: string): Promise<number> {
  const monthStart = new Date(startOfMonth(clock.now(), { in: tz('UTC') }));
  return CoinLedgerEntry.count({
    where: { profileId: inviterId, reason: 'referral', createdAt: { [Op.gte]: monthStart } },
  });
}

/** Credits the inviter unless they have reached the monthly cap. */
export function rewardReferral(context: Context, inviterId: string, inviteeId: string): Promise<void> {
  return context.database.runInTransaction(async () => {
    await lockProfiles([inviterId]);
    if ((await countMonthlyReferrals(context, inviterId)) >= LIMITS.maxMonthlyReferralCount) return;
    await creditCoins(context, { profileId: inviterId, reason: 'referral', refId: inviteeId }, COIN_REWARDS.referral);
  });
}
