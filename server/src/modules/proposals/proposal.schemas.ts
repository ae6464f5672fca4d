import { z } from 'zod';
import { idSchema, timestampSchema } from '../../lib/schemas.ts';
import { meetupStatusSchema } from '../meetups/meetup.schemas.ts';
import { placeSummarySchema } from '../places/place.schemas.ts';
import { billSchema } from '../profiles/profile.schemas.ts';

const proposalStatusSchema = z
  .enum(['pending', 'accepted', 'countered', 'declined', 'withdrawn', 'expired'])
  .meta({ id: 'ProposalStatus' });
export type ProposalStatus = z.output<typeof proposalStatusSchema>;

const proposalActionSchema = z.enum(['accept', 'counter', 'decline', 'withdraw']).meta({ id: 'ProposalAction' });
export type ProposalAction = z.output<typeof proposalActionSchema>;

export const proposalCardSchema = z
  .object({
    id: idSchema,
    matchId: idSchema,
    isOwn: z.boolean(),
    place: placeSummarySchema,
    startsAt: timestampSchema,
    bill: billSchema,
    status: proposalStatusSchema,
    meetup: z.object({ id: idSchema, status: meetupStatusSchema }).nullable(),
    allowedActions: z.array(proposalActionSchema),
  })
  .meta({ id: 'Proposal', description: "`bill` is from the viewer's side: `treat` means that the viewer pays." });
export type ProposalCard = z.output<typeof proposalCardSchema>;

export const proposalTermsSchema = z
  .object({ placeId: idSchema, startsAt: timestampSchema, bill: billSchema })
  .meta({ id: 'ProposalTerms' });
export type ProposalTerms = z.output<typeof proposalTermsSchema>;

export const proposalCreationSchema = z
  .object({ matchId: idSchema, ...proposalTermsSchema.shape })
  .meta({ id: 'ProposalCreation' });
export type ProposalCreation = z.output<typeof proposalCreationSchema>;

export const proposalDefaultsSchema = z
  .object({ place: placeSummarySchema.or(z.null()), startsAt: timestampSchema.nullable(), bill: billSchema })
  .meta({ id: 'ProposalDefaults', description: '`place` and `startsAt` are null when the two share no place.' });
export type ProposalDefaults = z.output<typeof proposalDefaultsSchema>;
