import type { Context } from '../../context.ts';
import { buildTimeKeysetClauses, getTimeKeysetBindings } from '../../db/timeKeyset.ts';
import type { TimeCursor } from '../../http/pagination.ts';
import { ACTIVE_CONDITION } from '../events/eventList.queries.ts';
import type { Report } from '../reports/report.model.ts';
import type { ReportStatus } from '../reports/report.schemas.ts';
import { buildMemberSubquery, type MemberRow } from './member.queries.ts';
import type { QueueCounts, ReportDetail } from './reportReview.schemas.ts';

export interface ReportRow extends Pick<
  Report,
  'id' | 'targetType' | 'targetId' | 'reason' | 'details' | 'status' | 'createdAt'
> {
  reporter: MemberRow;
  reported: MemberRow;
}

export type ReportDetailRow = ReportRow &
  Pick<Report, 'snapshot'> &
  Pick<ReportDetail, 'removableMessageIds' | 'removablePhotoKeys' | 'canCancelEvent'>;

export type ReportFilter = { status: ReportStatus } | { reportedId: string };

const REPORT_COLUMNS = `
  report.id, report.target_type AS "targetType", report.target_id AS "targetId", report.reason, report.details,
  report.status, report.created_at AS "createdAt",
  ${buildMemberSubquery('report.reporter_id')} AS reporter, ${buildMemberSubquery('report.reported_id')} AS reported`;

/** The queue of open reports is oldest first. Every other list is a history, newest first. */
export function selectReports({ database }: Context, filter: ReportFilter, cursor: TimeCursor) {
  const isQueue = 'status' in filter && filter.status === 'open';
  return database.selectRows<ReportRow>(
    `SELECT ${REPORT_COLUMNS} FROM reports report
     WHERE ${'status' in filter ? 'report.status = $status' : 'report.reported_id = $reportedId'}
       AND ${buildTimeKeysetClauses('report.created_at', 'report.id', isQueue ? 'ASC' : 'DESC')}`,
    { ...filter, ...getTimeKeysetBindings(cursor) },
  );
}

export async function selectReportDetail({ database, clock }: Context, reportId: string) {
  const [row] = await database.selectRows<ReportDetailRow>(
    `SELECT ${REPORT_COLUMNS}, report.snapshot,
       ARRAY(
         SELECT id FROM jsonb_to_recordset(report.snapshot -> 'messages') AS snapshot_message (id uuid)
         JOIN messages USING (id) WHERE sender_id = report.reported_id AND removal_reason IS NULL
       ) AS "removableMessageIds",
       ARRAY(
         SELECT key FROM media_files JOIN profiles ON auth_id = account_id
         WHERE profiles.id = report.reported_id AND is_attached
       ) AS "removablePhotoKeys",
       report.target_type = 'event' AND EXISTS (
         SELECT FROM events event WHERE event.id = report.target_id AND ${ACTIVE_CONDITION}
       ) AS "canCancelEvent"
     FROM reports report WHERE report.id = $reportId`,
    { reportId, now: clock.now() },
  );
  return row;
}

export async function selectQueueCounts({ database }: Context): Promise<QueueCounts> {
  const [counts] = await database.selectRows<QueueCounts>(
    `SELECT (SELECT count(*)::integer FROM reports WHERE status = 'open') AS "openReportCount",
       (SELECT count(*)::integer FROM place_suggestions WHERE status = 'pending') AS "pendingSuggestionCount"`,
    {},
  );
  return counts ?? { openReportCount: 0, pendingSuggestionCount: 0 };
}
