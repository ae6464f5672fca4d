import { z } from 'zod';
import { createPageSchema } from '../../http/pagination.ts';
import { idSchema, timestampSchema } from '../../lib/schemas.ts';
import { placeSummarySchema } from '../places/place.schemas.ts';
import { sharedPlanSchema } from '../profileCards/sharedPlans.ts';
import { profileSummarySchema, singleIntentSchema } from '../profiles/profile.schemas.ts';

export const matchSummarySchema = z
  .object({
    id: idSchema,
    partner: profileSummarySchema,
    intent: singleIntentSchema,
    place: placeSummarySchema.or(z.null()),
    sharedPlan: sharedPlanSchema.or(z.null()),
    isLocked: z.boolean(),
    unlockCost: z.int(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Match', description: "`id` is also the id of its thread. `place` is the like's place." });
export type MatchSummary = z.output<typeof matchSummarySchema>;

export const matchPageSchema = createPageSchema(matchSummarySchema).meta({ id: 'MatchPage' });

const endedMatchSchema = z
  .object({
    id: idSchema,
    place: placeSummarySchema.or(z.null()),
    createdAt: timestampSchema,
    endedAt: timestampSchema,
    isBlocked: z.boolean().meta({ description: 'The caller has blocked the other member. Never the reverse.' }),
  })
  .meta({ id: 'EndedMatch', description: 'Names neither the other member nor how the match ended.' });
export type EndedMatch = z.output<typeof endedMatchSchema>;

export const endedMatchPageSchema = createPageSchema(endedMatchSchema).meta({ id: 'EndedMatchPage' });
