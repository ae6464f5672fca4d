import { randomUUID } from 'node:crypto';
import { subDays } from 'date-fns';
import type { Context } from '../../context.ts';
import { copyImageFiles, deleteImageFiles } from '../media/media.service.ts';
import { getAge } from '../profiles/age.ts';
import { getProfile } from '../profiles/profile.service.ts';
import { Report, type PhotoCopy, type StoredSnapshot } from './report.model.ts';
import {
  selectConversation,
  selectEventContent,
  selectExpiredSnapshots,
  type ReportSubject,
} from './snapshot.queries.ts';

/** The privacy page states these limits. */
export const SNAPSHOT_RETENTION_DAYS = { afterDeletion: 30, afterResolution: 180 };
/** Snapshots expire this much earlier, so that a late job still meets the limits. */
const RETENTION_MARGIN_DAYS = 1;

function buildPhotoCopy(sourceKey: string): PhotoCopy {
  return { key: randomUUID(), sourceKey };
}

function listPhotoCopies({ profile, event }: StoredSnapshot): PhotoCopy[] {
  return [...(profile?.photos ?? []), ...(event?.cover ? [event.cover] : [])];
}

async function buildProfileSnapshot({ clock }: Context, profileId: string): Promise<StoredSnapshot['profile']> {
  const { firstName, birthDate, bio, photos, deletedAt } = await getProfile(profileId);
  if (deletedAt) return null;
  return { firstName, age: getAge(birthDate, clock.now()), bio, photos: photos.map(buildPhotoCopy) };
}

async function buildEventSnapshot(context: Context, eventId: string): Promise<StoredSnapshot['event']> {
  const event = await selectEventContent(context, eventId);
  if (!event) return null;
  const { coverKey, startsAt, ...texts } = event;
  return { ...texts, startsAt: startsAt.toISOString(), cover: coverKey ? buildPhotoCopy(coverKey) : null };
}

export async function buildSnapshot(context: Context, subject: ReportSubject): Promise<StoredSnapshot> {
  const profile = await buildProfileSnapshot(context, subject.reportedId);
  if (subject.targetType === 'event') {
    return { profile, event: await buildEventSnapshot(context, subject.targetId), messages: [] };
  }
  const rows = await selectConversation(context, subject);
  const messages = rows.toReversed().map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
  return { profile, event: null, messages };
}

/** A storage failure is only logged: a report without its photos is better than no report. */
export async function copySnapshotPhotos(context: Context, snapshot: StoredSnapshot): Promise<void> {
  try {
    for (const { sourceKey, key } of listPhotoCopies(snapshot)) await copyImageFiles(context, sourceKey, key);
  } catch (error) {
    context.logger.error({ error }, 'snapshot photo copy failed');
  }
}

/** The reporter's details go too, since they can name or quote either member. */
export async function deleteExpiredSnapshots(context: Context): Promise<void> {
  const getCutoffTime = (dayCount: number) => subDays(context.clock.now(), dayCount - RETENTION_MARGIN_DAYS);
  const reports = await selectExpiredSnapshots(context, {
    deletedBefore: getCutoffTime(SNAPSHOT_RETENTION_DAYS.afterDeletion),
    resolvedBefore: getCutoffTime(SNAPSHOT_RETENTION_DAYS.afterResolution),
  });
  for (const { id, snapshot } of reports) {
    for (const { key } of listPhotoCopies(snapshot)) await deleteImageFiles(context, key);
    await Report.update({ snapshot: null, details: '' }, { where: { id } });
  }
}
