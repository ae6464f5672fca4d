import type { Context } from '../../context.ts';
import { createNotFoundError } from '../../http/errors.ts';
import { restoreProfile, suspendProfile } from '../account/suspension.service.ts';
import { removeMessage } from '../chat/messageRemoval.service.ts';
import { cancelEvent } from '../events/cancellation.service.ts';
import { deleteMediaFiles, listMediaKeys } from '../media/media.service.ts';
import { getProfile, lockProfiles } from '../profiles/profile.service.ts';
import { getReport, markReportActioned, resolveReport } from '../reports/report.service.ts';
import type { AuditAction } from '../staff/audit.schemas.ts';
import { recordAction } from '../staff/audit.service.ts';
import { adminErrors } from './admin.errors.ts';
import { getManagedEvent } from './managedEvent.service.ts';
import type { ReportResolution } from './reportReview.schemas.ts';
import { getReportDetail } from './reportReview.service.ts';

interface ModerationTarget {
  profileId: string;
  reportId?: string;
  eventId?: string;
}

/** Writes the audit entry, and resolves the report that led to the action. */
async function recordModeration(context: Context, staffId: string, action: AuditAction, target: ModerationTarget) {
  if (target.reportId) await markReportActioned(context, target.reportId, target.profileId);
  await recordAction(context, staffId, action, target);
}

/** `actioned` is for a report whose cause was already dealt with, such as through another report. */
export function closeReport(context: Context, staffId: string, reportId: string, status: ReportResolution) {
  return context.database.runInTransaction(async () => {
    const { reportedId: profileId } = await getReport(reportId);
    const isResolved = await resolveReport(context, reportId, status);
    if (!isResolved) throw adminErrors.create('action_unavailable', `report (${reportId}) is not open`);
    const action = status === 'dismissed' ? 'dismiss_report' : 'close_report';
    await recordAction(context, staffId, action, { reportId, profileId });
  });
}

export function removeReportedMessage(context: Context, staffId: string, reportId: string, messageId: string) {
  return context.database.runInTransaction(async () => {
    const { reported, removableMessageIds } = await getReportDetail(context, reportId);
    if (!removableMessageIds.includes(messageId)) throw createNotFoundError('message');
    await removeMessage(context, messageId);
    await recordModeration(context, staffId, 'remove_message', { reportId, profileId: reported.id });
  });
}

export function cancelManagedEvent(context: Context, staffId: string, eventId: string, reportId?: string) {
  return context.database.runInTransaction(async () => {
    const { host } = await getManagedEvent(context, eventId);
    const isCancelled = await cancelEvent(context, eventId, 'other');
    if (!isCancelled) throw adminErrors.create('action_unavailable', `event (${eventId}) is cancelled or finished`);
    await recordModeration(context, staffId, 'cancel_event', { reportId, profileId: host.id, eventId });
  });
}

export async function cancelReportedEvent(context: Context, staffId: string, reportId: string): Promise<void> {
  const { targetType, targetId } = await getReport(reportId);
  if (targetType !== 'event') throw createNotFoundError('event');
  await cancelManagedEvent(context, staffId, targetId, reportId);
}

/** A report's snapshot keeps its own copy. */
export function removeMemberPhoto(context: Context, staffId: string, target: ModerationTarget, key: string) {
  return context.database.runInTransaction(async () => {
    const [profile] = await lockProfiles([target.profileId]);
    if (!profile?.authId || !(await listMediaKeys(profile.authId)).includes(key)) throw createNotFoundError('photo');
    await profile.update({ photos: profile.photos.filter((photoKey) => photoKey !== key) });
    await recordModeration(context, staffId, 'remove_photo', target);
    // Last, because a rollback cannot restore files. A foreign key clears the cover of any event that used them.
    await deleteMediaFiles(context, { key });
  });
}

export function suspendMember(context: Context, staffId: string, target: ModerationTarget, reason: string) {
  return context.database.runInTransaction(async () => {
    await suspendProfile(context, target.profileId, reason);
    await recordModeration(context, staffId, 'suspend_member', target);
  });
}

export function restoreMember(context: Context, staffId: string, profileId: string): Promise<void> {
  return context.database.runInTransaction(async () => {
    const { suspendedAt } = await getProfile(profileId);
    if (!suspendedAt) throw adminErrors.create('action_unavailable', `profile (${profileId}) is not suspended`);
    await restoreProfile(context, profileId);
    await recordAction(context, staffId, 'restore_member', { profileId });
  });
}
