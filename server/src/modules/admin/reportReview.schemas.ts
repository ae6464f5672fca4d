import { z } from 'zod';
import { createPageSchema, timeCursorQuerySchema } from '../../http/pagination.ts';
import { idSchema, timestampSchema } from '../../lib/schemas.ts';
import {
  reportReasonSchema,
  reportSnapshotSchema,
  reportStatusSchema,
  reportTargetTypeSchema,
} from '../reports/report.schemas.ts';
import { memberSummarySchema } from './member.schemas.ts';

const reportSummarySchema = z
  .object({
    id: idSchema,
    targetType: reportTargetTypeSchema,
    targetId: idSchema,
    reason: reportReasonSchema,
    details: z.string(),
    status: reportStatusSchema,
    reporter: memberSummarySchema,
    reported: memberSummarySchema,
    createdAt: timestampSchema,
  })
  .meta({ id: 'ReportSummary' });
export type ReportSummary = z.output<typeof reportSummarySchema>;

export const reportDetailSchema = z
  .object({
    ...reportSummarySchema.shape,
    snapshot: reportSnapshotSchema.or(z.null()),
    removableMessageIds: z.array(idSchema),
    removablePhotoKeys: z.array(idSchema),
    canCancelEvent: z.boolean(),
  })
  .meta({ id: 'ReportDetail', description: '`snapshot` is null once its retention period has ended.' });
export type ReportDetail = z.output<typeof reportDetailSchema>;

export const reportPageSchema = createPageSchema(reportSummarySchema).meta({ id: 'ReportSummaryPage' });
export const reportQuerySchema = timeCursorQuerySchema.extend({ status: reportStatusSchema });
export const reportMessageParamsSchema = z.object({ id: idSchema, messageId: idSchema });

export const reportClosingSchema = z.object({ status: z.enum(['actioned', 'dismissed']) });
export type ReportResolution = z.output<typeof reportClosingSchema>['status'];

export const queueCountsSchema = z
  .object({ openReportCount: z.int(), pendingSuggestionCount: z.int() })
  .meta({ id: 'QueueCounts' });
export type QueueCounts = z.output<typeof queueCountsSchema>;
