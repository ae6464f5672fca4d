import type { Context } from '../../context.ts';
import { buildBoundedPage } from '../../http/boundedPage.ts';
import { createNotFoundError } from '../../http/errors.ts';
import type { Page, TimeCursor } from '../../http/pagination.ts';
import { getCreationSortKey } from '../../http/pagination.ts';
import { selectReportDetail, selectReports, type ReportFilter } from './reportReview.queries.ts';
import type { ReportDetail, ReportSummary } from './reportReview.schemas.ts';
import { serializeReportDetail, serializeReportSummary } from './reportReview.serializer.ts';

export async function listReports(
  context: Context,
  filter: ReportFilter,
  cursor: TimeCursor,
): Promise<Page<ReportSummary>> {
  const rows = await selectReports(context, filter, cursor);
  const reports = rows.map((row) => serializeReportSummary(context, row));
  return buildBoundedPage(reports, getCreationSortKey);
}

export async function getReportDetail(context: Context, reportId: string): Promise<ReportDetail> {
  const row = await selectReportDetail(context, reportId);
  if (!row) throw createNotFoundError('report');
  return serializeReportDetail(context, row);
}
