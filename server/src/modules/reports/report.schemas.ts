import { z } from 'zod';
import { createTextSchema, idSchema, timestampSchema } from '../../lib/schemas.ts';
import { photoSchema } from '../media/media.schemas.ts';
import { LIMITS } from '../rules/rules.constants.ts';

export const reportTargetTypeSchema = z.enum(['profile', 'event', 'message']).meta({ id: 'ReportTargetType' });
export type ReportTargetType = z.output<typeof reportTargetTypeSchema>;

export const reportReasonSchema = z
  .enum(['harassment', 'inappropriate_content', 'spam', 'fake_profile', 'underage', 'safety_threat', 'other'])
  .meta({ id: 'ReportReason' });
export type ReportReason = z.output<typeof reportReasonSchema>;

export const reportStatusSchema = z.enum(['open', 'actioned', 'dismissed']).meta({ id: 'ReportStatus' });
export type ReportStatus = z.output<typeof reportStatusSchema>;

export const reportCreationSchema = z
  .object({
    targetType: z.enum([...reportTargetTypeSchema.options, 'match']),
    targetId: idSchema,
    reason: reportReasonSchema,
    details: createTextSchema({ min: 0, max: LIMITS.reportDetailsMaxLength }),
  })
  .meta({ id: 'ReportCreation', description: "A `match` target reports the profile of the match's other member." });
export type ReportCreation = z.output<typeof reportCreationSchema>;

const snapshotPhotoSchema = z
  .object({ sourceKey: idSchema, photo: photoSchema })
  .meta({ id: 'SnapshotPhoto', description: '`photo` is a copy of the upload whose key is `sourceKey`.' });

const snapshotMessageSchema = z
  .object({ id: idSchema, author: z.enum(['reported', 'reporter']), body: z.string(), createdAt: timestampSchema })
  .meta({ id: 'SnapshotMessage' });
export type SnapshotMessage = z.output<typeof snapshotMessageSchema>;

export const reportSnapshotSchema = z
  .object({
    profile: z
      .object({ firstName: z.string(), age: z.int(), bio: z.string(), photos: z.array(snapshotPhotoSchema) })
      .nullable(),
    event: z
      .object({
        title: z.string(),
        description: z.string(),
        placeName: z.string(),
        startsAt: timestampSchema,
        cover: snapshotPhotoSchema.or(z.null()),
      })
      .nullable(),
    messages: z.array(snapshotMessageSchema),
  })
  .meta({
    id: 'ReportSnapshot',
    description: '`profile` is null if the member was already deleted. `messages` are oldest first.',
  });
export type ReportSnapshot = z.output<typeof reportSnapshotSchema>;
