import type { Context } from '../../context.ts';
import { lockProfiles } from '../profiles/profile.service.ts';
import { COIN_COSTS } from '../rules/rules.constants.ts';
import { coinErrors } from './coin.errors.ts';
import { walletUpdateEvent } from './coin.events.ts';
import type { CreditReason, DebitReason, LedgerReason } from './coin.schemas.ts';
import { CoinLedgerEntry } from './coinLedgerEntry.model.ts';

/** Operations with the same `profileId`, `reason` and `refId` create one ledger entry. */
interface CoinOperation<Reason> {
  profileId: string;
  reason: Reason;
  refId: string | null;
  eventId?: string | null;
}

export async function getBalance(profileId: string): Promise<number> {
  return (await CoinLedgerEntry.sum('amount', { where: { profileId } })) || 0;
}

function findEntry({ profileId, reason, refId }: CoinOperation<LedgerReason>): Promise<CoinLedgerEntry | null> {
  return CoinLedgerEntry.findOne({ where: { profileId, reason, refId } });
}

async function insertEntry(context: Context, operation: CoinOperation<LedgerReason>, amount: number): Promise<void> {
  const entry = { ...operation, amount, createdAt: context.clock.now() };
  await CoinLedgerEntry.bulkCreate([entry], { ignoreDuplicates: true });
  context.realtime.emit(walletUpdateEvent, [operation.profileId], { amount, reason: operation.reason });
}

export async function creditCoins(
  context: Context,
  operation: CoinOperation<CreditReason>,
  amount: number,
): Promise<void> {
  if (!(await findEntry(operation))) await insertEntry(context, operation, amount);
}

/** Charges the cost of `operation.reason`, or throws `insufficient_coins`. Locks the profile. */
export function debitCoins(context: Context, operation: CoinOperation<DebitReason>): Promise<void> {
  return context.database.runInTransaction(async () => {
    // The sum must be a later statement than the lock, or its snapshot would miss the previous lock holder's debit.
    await lockProfiles([operation.profileId]);
    if (await findEntry(operation)) return;

    const cost = COIN_COSTS[operation.reason];
    const balance = await getBalance(operation.profileId);
    if (balance < cost) {
      const message = `balance (${balance}) is less than cost (${cost})`;
      throw coinErrors.create('insufficient_coins', message, { balance, cost });
    }
    await insertEntry(context, operation, -cost);
  });
}

/** Returns exactly what `debit` charged, once. Does nothing if it was never charged. */
export async function refundCoins(context: Context, debit: CoinOperation<DebitReason>): Promise<void> {
  const entry = await findEntry(debit);
  if (entry) await insertEntry(context, { ...debit, reason: 'refund', eventId: entry.eventId }, -entry.amount);
}
