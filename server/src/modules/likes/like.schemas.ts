import { z } from 'zod';
import { createPageSchema } from '../../http/pagination.ts';
import { idSchema, timestampSchema } from '../../lib/schemas.ts';
import { matchSummarySchema } from '../matches/match.schemas.ts';
import { placeSummarySchema } from '../places/place.schemas.ts';
import { profileSummarySchema, singleIntentSchema } from '../profiles/profile.schemas.ts';

export const likeKindSchema = z.enum(['like', 'pass']).meta({ id: 'LikeKind' });
export type LikeKind = z.output<typeof likeKindSchema>;

export const likeCreationSchema = z
  .discriminatedUnion('kind', [
    z.object({
      kind: z.literal('like'),
      profileId: idSchema,
      intent: singleIntentSchema,
      placeId: idSchema.optional(),
    }),
    z.object({ kind: z.literal('pass'), profileId: idSchema }),
  ])
  .meta({ id: 'LikeCreation', description: '`placeId` is where the liker found the member.' });
export type LikeCreation = z.output<typeof likeCreationSchema>;

export const likeResultSchema = z.object({ match: matchSummarySchema.or(z.null()) }).meta({ id: 'LikeResult' });
export type LikeResult = z.output<typeof likeResultSchema>;

const receivedLikeSchema = z
  .object({
    profile: profileSummarySchema,
    intent: singleIntentSchema,
    place: placeSummarySchema.or(z.null()),
    allowedLikeIntents: z.array(singleIntentSchema),
    createdAt: timestampSchema,
  })
  .meta({ id: 'ReceivedLike' });
export type ReceivedLike = z.output<typeof receivedLikeSchema>;

export const receivedLikePageSchema = createPageSchema(receivedLikeSchema).meta({ id: 'ReceivedLikePage' });
