import { z } from 'zod';
import { createPageSchema, timeCursorQuerySchema } from '../../http/pagination.ts';
import { createTextSchema, idSchema, timestampSchema } from '../../lib/schemas.ts';
import { photoSchema } from '../media/media.schemas.ts';

const MAX_SEARCH_LENGTH = 255;
const MAX_SUSPENSION_REASON_LENGTH = 300;

export const memberSummarySchema = z
  .object({
    id: idSchema,
    firstName: z.string(),
    email: z.string().nullable(),
    age: z.int().nullable(),
    photo: photoSchema.or(z.null()),
    isMinor: z.boolean(),
    isSuspended: z.boolean(),
    isDeleted: z.boolean(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'MemberSummary', description: 'A deleted member has no email, age or photo.' });
export type MemberSummary = z.output<typeof memberSummarySchema>;

export const memberDetailSchema = z
  .object({
    ...memberSummarySchema.shape,
    bio: z.string(),
    photos: z.array(photoSchema),
    suspensionReason: z.string().nullable(),
  })
  .meta({ id: 'MemberDetail' });
export type MemberDetail = z.output<typeof memberDetailSchema>;

export const memberPageSchema = createPageSchema(memberSummarySchema).meta({ id: 'MemberSummaryPage' });

export const searchQuerySchema = timeCursorQuerySchema.extend({
  q: createTextSchema({ min: 0, max: MAX_SEARCH_LENGTH }).optional(),
});

export const memberQuerySchema = searchQuerySchema.extend({ filter: z.enum(['all', 'suspended']).default('all') });
export type MemberQuery = z.output<typeof memberQuerySchema>;

/** `reportId` names the report that led to an action, which then counts as actioned. */
export const reportReferenceSchema = z.object({ reportId: idSchema.optional() });

export const suspensionSchema = reportReferenceSchema
  .extend({ reason: createTextSchema({ min: 1, max: MAX_SUSPENSION_REASON_LENGTH }) })
  .meta({ id: 'Suspension', description: 'The member is shown `reason`.' });

export const memberPhotoParamsSchema = z.object({ id: idSchema, key: idSchema });
