import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createTestProfile, type TestMember } from '../../../test/factories/profiles.ts';
import { repeatConcurrently } from '../../../test/requests.ts';
import { setUpTestServer } from '../../../test/setUpTestServer.ts';
import { debitCoins, getBalance, refundCoins } from './coin.service.ts';
import { CoinLedgerEntry } from './coinLedgerEntry.model.ts';

const server = setUpTestServer();

const buildDebit = (member: TestMember) => ({
  profileId: member.id,
  reason: 'unlock_chat' as const,
  refId: randomUUID(),
});

describe('debitCoins', () => {
  it('leaves a non-negative balance after 50 concurrent debits', async () => {
    const member = await createTestProfile(server, { balance: 205 });

    await Promise.allSettled(Array.from({ length: 50 }, () => debitCoins(server.context, buildDebit(member))));

    expect(await getBalance(member.id)).toBe(5);
  });

  it('charges a repeated refId once', async () => {
    const member = await createTestProfile(server, { balance: 10 });
    const debit = buildDebit(member);

    await repeatConcurrently(5, () => debitCoins(server.context, debit));

    expect(await getBalance(member.id)).toBe(0);
  });
});

describe('refundCoins', () => {
  it('refunds a debit once', async () => {
    const member = await createTestProfile(server, { balance: 20 });
    const debit = buildDebit(member);
    await debitCoins(server.context, debit);

    await repeatConcurrently(3, () => refundCoins(server.context, debit));

    expect(await getBalance(member.id)).toBe(20);
  });

  it('ignores a debit that was never charged', async () => {
    const member = await createTestProfile(server, { balance: 20 });

    await refundCoins(server.context, buildDebit(member));

    expect(await getBalance(member.id)).toBe(20);
  });
});

it('rejects an update of a ledger entry', async () => {
  await createTestProfile(server);

  await expect(CoinLedgerEntry.update({ amount: 99 }, { where: {} })).rejects.toThrow('append-only');
});
