import { z } from 'zod';

const CREDIT_REASONS = ['signup', 'referral', 'checkin', 'activity'] as const;
const DEBIT_REASONS = ['unlock_chat', 'join_event', 'create_event'] as const;

export const ledgerReasonSchema = z.enum([...CREDIT_REASONS, ...DEBIT_REASONS, 'refund']).meta({ id: 'LedgerReason' });

export type LedgerReason = z.output<typeof ledgerReasonSchema>;
export type CreditReason = (typeof CREDIT_REASONS)[number];
export type DebitReason = (typeof DEBIT_REASONS)[number];
