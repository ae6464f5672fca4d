import type { Context } from '../../context.ts';
import type { PlaceSummary } from '../places/place.schemas.ts';
import type { WeeklyTotal } from './weeklyTotal.schemas.ts';

const WEEK_COUNT = 8;

/** Oldest first, ending with the current week. A plan counts in the week that it is for. */
export function selectWeeklyTotals({ database, clock }: Context, { id: placeId, timeZone }: PlaceSummary) {
  return database.selectRows<WeeklyTotal>(
    `WITH weeks AS (
       SELECT date_trunc('week', $now::timestamptz AT TIME ZONE $timeZone) - make_interval(weeks => week_offset) AS start
       FROM generate_series(0, ${WEEK_COUNT - 1}) week_offset
     )
     SELECT start::date::text AS "weekStart",
       (SELECT count(*)::integer FROM place_plans
        WHERE place_id = $placeId AND expires_at >= start AT TIME ZONE $timeZone
          AND date >= start AND date < start + '1 week') AS "planCount",
       (SELECT count(*)::integer FROM meetups, jsonb_object_keys(checkins)
        WHERE place_id = $placeId AND starts_at >= start AT TIME ZONE $timeZone
          AND starts_at < (start + '1 week') AT TIME ZONE $timeZone) AS "checkinCount"
     FROM weeks ORDER BY start`,
    { now: clock.now(), placeId, timeZone },
  );
}
