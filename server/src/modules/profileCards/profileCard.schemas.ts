import { z } from 'zod';
import { idSchema } from '../../lib/schemas.ts';
import { likeKindSchema } from '../likes/like.schemas.ts';
import { photoSchema } from '../media/media.schemas.ts';
import { genderSchema, profileSummarySchema, singleIntentSchema } from '../profiles/profile.schemas.ts';
import { sharedPlanSchema } from './sharedPlans.ts';

const profileActionSchema = z
  .enum(['like', 'pass', 'open_chat', 'unmatch', 'report', 'block'])
  .meta({ id: 'ProfileAction' });
export type ProfileAction = z.output<typeof profileActionSchema>;

export const profileCardSchema = z
  .object({
    ...profileSummarySchema.shape,
    gender: genderSchema,
    bio: z.string(),
    photos: z.array(photoSchema),
    interests: z.array(z.string()),
    commonInterests: z.array(z.string()),
    sharedPlans: z.array(sharedPlanSchema),
    ownLike: z.object({ kind: likeKindSchema, intent: singleIntentSchema.or(z.null()) }).nullable(),
    receivedLikeIntent: singleIntentSchema.or(z.null()),
    match: z.object({ id: idSchema, intent: singleIntentSchema }).nullable(),
    allowedLikeIntents: z.array(singleIntentSchema),
    allowedActions: z.array(profileActionSchema),
  })
  .meta({ id: 'ProfileCard' });
export type ProfileCard = z.output<typeof profileCardSchema>;
