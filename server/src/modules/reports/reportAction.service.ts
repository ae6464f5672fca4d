import { Op } from 'sequelize';
import type { Context } from '../../context.ts';
import { createNotFoundError } from '../../http/errors.ts';
import { Report } from './report.model.ts';
import { getReport } from './report.service.ts';

/** Records an action against `reportedId`. Unlike `resolveReport`, this also overrides a dismissal. */
export async function markReportActioned({ clock }: Context, reportId: string, reportedId: string): Promise<void> {
  const report = await getReport(reportId);
  if (report.reportedId !== reportedId) throw createNotFoundError('report');
  const where = { id: reportId, status: { [Op.ne]: 'actioned' } };
  await Report.update({ status: 'actioned', resolvedAt: clock.now() }, { where });
}
