import type { Activity, LedgerEntry, Wallet } from '@/api/generated';
import { NOW } from '../clock';

export function buildWallet(overrides: Partial<Wallet> = {}): Wallet {
  return { balance: 20, inviteCode: 'K7QM4XRD', remainingReferralCount: 20, ...overrides };
}

export function buildLedgerEntry(overrides: Partial<LedgerEntry> = {}): LedgerEntry {
  return {
    id: 'entry-1',
    amount: 20,
    reason: 'signup',
    createdAt: NOW,
    placeName: null,
    eventTitle: null,
    memberFirstName: null,
    activityTitle: null,
    ...overrides,
  };
}

/** Completed and not yet claimed. */
export function buildActivity(overrides: Partial<Activity> = {}): Activity {
  return {
    code: 'create_first_plan',
    title: 'Make your first plan',
    reward: 5,
    progressCount: 1,
    targetCount: 1,
    status: 'claimable',
    resetsAt: null,
    ...overrides,
  };
}
