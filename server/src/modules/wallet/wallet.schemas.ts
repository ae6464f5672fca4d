import { z } from 'zod';
import { createPageSchema } from '../../http/pagination.ts';
import { idSchema, timestampSchema } from '../../lib/schemas.ts';
import { ledgerReasonSchema } from '../coins/coin.schemas.ts';

export const walletSchema = z
  .object({
    balance: z.int(),
    inviteCode: z.string(),
    remainingReferralCount: z.int().meta({ description: 'Referrals that can still be rewarded this UTC month.' }),
  })
  .meta({ id: 'Wallet' });
export type Wallet = z.output<typeof walletSchema>;

const ledgerEntrySchema = z
  .object({
    id: idSchema,
    amount: z.int(),
    reason: ledgerReasonSchema,
    createdAt: timestampSchema,
    placeName: z.string().nullable().meta({ description: 'The place of a check-in.' }),
    eventTitle: z.string().nullable().meta({ description: "Null while the event's host is hidden from the caller." }),
    memberFirstName: z.string().nullable().meta({
      description: 'The other member of an active match, or the invitee. Null while hidden from the caller.',
    }),
    activityTitle: z.string().nullable(),
  })
  .meta({ id: 'LedgerEntry' });
export type LedgerEntry = z.output<typeof ledgerEntrySchema>;

export const ledgerPageSchema = createPageSchema(ledgerEntrySchema).meta({ id: 'LedgerPage' });
