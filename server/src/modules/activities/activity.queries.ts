import type { Context } from '../../context.ts';
import { getUtcDate } from '../../lib/dates.ts';
import { activityCodeSchema, type ActivityCode } from './activity.schemas.ts';

const CHECKED_IN_MEETUPS = `
  coin_ledger_entries entry JOIN meetups meetup
    ON meetup.id = entry.ref_id AND entry.profile_id = $profileId AND entry.reason = 'checkin'`;

const PROGRESS_QUERIES: Record<ActivityCode, string> = {
  add_three_photos: 'SELECT cardinality(photos) FROM profiles WHERE id = $profileId',
  write_bio: "SELECT count(*) FROM profiles WHERE id = $profileId AND bio <> ''",
  create_first_plan: 'SELECT count(*) FROM place_plans WHERE profile_id = $profileId',
  create_weekly_plan: 'SELECT count(*) FROM place_plans WHERE profile_id = $profileId AND created_at >= $weekStart',
  get_first_match: 'SELECT count(*) FROM matches WHERE a_id = $profileId OR b_id = $profileId',
  attend_first_event: `
    SELECT count(*) FROM ${CHECKED_IN_MEETUPS} WHERE meetup.event_id IS NOT NULL AND meetup.organizer_id <> $profileId`,
  host_first_event: `
    SELECT count(*) FROM events event JOIN meetups meetup ON meetup.event_id = event.id
    WHERE event.host_id = $profileId AND meetup.checkins - event.host_id::text <> '{}'`,
  check_in_three_places: `SELECT count(DISTINCT meetup.place_id) FROM ${CHECKED_IN_MEETUPS}`,
};

export interface ProgressRow {
  code: ActivityCode;
  progressCount: number;
  isClaimed: boolean;
}

/** One row per activity code, in the order of `activityCodeSchema`. */
export function selectActivityProgress({ database }: Context, profileId: string, weekStart: Date) {
  const progressValues = activityCodeSchema.options.map(
    (code, index) => `(${index}, '${code}', (${PROGRESS_QUERIES[code]})::int)`,
  );
  return database.selectPreparedRows<ProgressRow>(
    `SELECT progress.code, progress.count AS "progressCount", EXISTS (
       SELECT FROM activities activity JOIN coin_ledger_entries entry ON entry.ref_id = activity.id
       WHERE activity.code = progress.code AND (activity.week_start IS NULL OR activity.week_start = $weekStartDate)
         AND entry.profile_id = $profileId AND entry.reason = 'activity'
     ) AS "isClaimed"
     FROM (VALUES ${progressValues.join(', ')}) AS progress (index, code, count)
     ORDER BY progress.index`,
    { profileId, weekStart, weekStartDate: getUtcDate(weekStart) },
  );
}
