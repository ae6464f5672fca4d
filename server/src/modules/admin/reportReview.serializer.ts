import type { Context } from '../../context.ts';
import { serializeSnapshot } from '../reports/snapshot.serializer.ts';
import { serializeMemberSummary } from './member.serializer.ts';
import type { ReportDetailRow, ReportRow } from './reportReview.queries.ts';
import type { ReportDetail, ReportSummary } from './reportReview.schemas.ts';

export function serializeReportSummary(context: Context, row: ReportRow): ReportSummary {
  return {
    id: row.id,
    targetType: row.targetType,
    targetId: row.targetId,
    reason: row.reason,
    details: row.details,
    status: row.status,
    reporter: serializeMemberSummary(context, row.reporter),
    reported: serializeMemberSummary(context, row.reported),
    createdAt: row.createdAt.toISOString(),
  };
}

export function serializeReportDetail(context: Context, row: ReportDetailRow): ReportDetail {
  return {
    ...serializeReportSummary(context, row),
    snapshot: row.snapshot && serializeSnapshot(context, row.snapshot),
    removableMessageIds: row.removableMessageIds,
    removablePhotoKeys: row.removablePhotoKeys,
    canCancelEvent: row.canCancelEvent,
  };
}
