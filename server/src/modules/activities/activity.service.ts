import { tz } from '@date-fns/tz';
import { startOfISOWeek } from 'date-fns';
import type { Context } from '../../context.ts';
import { createNotFoundError } from '../../http/errors.ts';
import { getUtcDate } from '../../lib/dates.ts';
import { creditCoins } from '../coins/coin.service.ts';
import { ACTIVITY_DEFINITIONS } from './activity.constants.ts';
import { activityErrors } from './activity.errors.ts';
import { Activity } from './activity.model.ts';
import { selectActivityProgress } from './activity.queries.ts';
import { activityStatusSchema, type ActivityCode, type ActivityProgress } from './activity.schemas.ts';
import { serializeActivity } from './activity.serializer.ts';

function getWeekStart({ clock }: Context): Date {
  return new Date(startOfISOWeek(clock.now(), { in: tz('UTC') }));
}

const getStatusIndex = ({ status }: ActivityProgress) => activityStatusSchema.options.indexOf(status);

export async function listActivities(
  context: Context,
  profileId: string,
  weekStart = getWeekStart(context),
): Promise<ActivityProgress[]> {
  const rows = await selectActivityProgress(context, profileId, weekStart);
  return rows
    .map((row) => serializeActivity(row, weekStart))
    .sort((left, right) => getStatusIndex(left) - getStatusIndex(right));
}

async function findOrCreateActivity(code: ActivityCode, weekStart: Date): Promise<Activity> {
  const { title, reward, isWeekly } = ACTIVITY_DEFINITIONS[code];
  const key = { code, weekStart: isWeekly ? getUtcDate(weekStart) : null };
  await Activity.bulkCreate([{ ...key, title, reward }], { ignoreDuplicates: true });
  return Activity.findOne({ where: key, rejectOnEmpty: true });
}

/** Credits the reward of a completed activity. A repeated claim succeeds without a second credit. */
export async function claimActivity(
  context: Context,
  profileId: string,
  code: ActivityCode,
): Promise<ActivityProgress> {
  const weekStart = getWeekStart(context);
  const progress = (await listActivities(context, profileId, weekStart)).find((item) => item.code === code);
  if (!progress) throw createNotFoundError('activity');

  const { status, progressCount, targetCount, reward } = progress;
  if (status === 'in_progress') {
    const message = `progressCount (${progressCount}) is less than targetCount (${targetCount})`;
    throw activityErrors.create('activity_incomplete', message, { progressCount, targetCount });
  }
  const activity = await findOrCreateActivity(code, weekStart);
  await creditCoins(context, { profileId, reason: 'activity', refId: activity.id }, reward);
  return { ...progress, status: 'claimed' };
}
