import { Op } from 'sequelize';
import type { Context } from '../../context.ts';
import { createNotFoundError } from '../../http/errors.ts';
import { getMatchPartnerId } from '../matches/match.service.ts';
import { lockProfiles } from '../profiles/profile.service.ts';
import { Report } from './report.model.ts';
import { selectAuthorId } from './report.queries.ts';
import type { ReportCreation, ReportStatus } from './report.schemas.ts';
import type { ReportSubject } from './snapshot.queries.ts';
import { buildSnapshot, copySnapshotPhotos } from './snapshot.service.ts';

async function getSubject(
  context: Context,
  reporterId: string,
  { targetType, targetId }: ReportCreation,
): Promise<ReportSubject> {
  if (targetType === 'match') {
    const partnerId = await getMatchPartnerId(reporterId, targetId);
    return { reporterId, reportedId: partnerId, targetType: 'profile', targetId: partnerId };
  }
  const reportedId = await selectAuthorId(context, reporterId, targetType, targetId);
  if (!reportedId) throw createNotFoundError(targetType);
  return { reporterId, reportedId, targetType, targetId };
}

/** Idempotent: repeating an open report with the same reason and details returns that report. */
export async function createReport(context: Context, reporterId: string, creation: ReportCreation): Promise<Report> {
  const subject = await getSubject(context, reporterId, creation);
  const fields = { ...subject, reason: creation.reason, details: creation.details, status: 'open' } as const;

  return context.database.runInTransaction(async () => {
    await lockProfiles([reporterId, subject.reportedId]);
    const duplicate = await Report.findOne({ where: fields });
    if (duplicate) return duplicate;

    const snapshot = await buildSnapshot(context, subject);
    const report = await Report.create({ ...fields, snapshot, createdAt: context.clock.now() });
    await copySnapshotPhotos(context, snapshot);
    return report;
  });
}

export async function getReport(reportId: string): Promise<Report> {
  const report = await Report.findByPk(reportId);
  if (!report) throw createNotFoundError('report');
  return report;
}

/** Returns false, and does nothing, unless the report is open. */
export async function resolveReport(
  { clock }: Context,
  reportId: string,
  status: Exclude<ReportStatus, 'open'>,
): Promise<boolean> {
  const where = { id: reportId, status: 'open' };
  const [updatedCount] = await Report.update({ status, resolvedAt: clock.now() }, { where });
  return updatedCount === 1;
}

/** Records an action against `reportedId`. Unlike `resolveReport`, this also overrides a dismissal. */
export async function markReportActioned({ clock }: Context, reportId: string, reportedId: string): Promise<void> {
  const report = await getReport(reportId);
  if (report.reportedId !== reportedId) throw createNotFoundError('report');
  const where = { id: reportId, status: { [Op.ne]: 'actioned' } };
  await Report.update({ status: 'actioned', resolvedAt: clock.now() }, { where });
}
