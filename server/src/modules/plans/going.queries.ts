import type { Context } from '../../context.ts';
import type { Bindings } from '../../db/database.ts';
import { PAGE_SIZE } from '../../http/pagination.ts';
import { getBoundingBoxCenter } from '../map/boundingBox.ts';
import { buildAreaBindings, buildPlannedPlaceCondition } from '../map/mapArea.ts';
import type { PlaceSummary } from '../places/place.schemas.ts';
import { buildPlaceSummaryJson } from '../places/place.serializer.ts';
import { buildProfileSummaryJson, type ProfileSummaryRow } from '../profiles/profile.serializer.ts';
import {
  goingMemberSchema,
  type GoingCounts,
  type GoingFilters,
  type GoingMember,
  type GoingQuery,
  type PartnerQuery,
} from './going.schemas.ts';
import { buildActivePlansSubquery, buildGoingBindings, buildGoingSource } from './goingSource.ts';
import { dayPeriodSchema } from './plan.schemas.ts';

/** Keeps the cost of the partner list flat, however many plans the area has. */
const PARTNER_PLACE_COUNT = 100;

export interface GoingRow extends Omit<GoingMember, 'profile'> {
  profile: ProfileSummaryRow;
  place: PlaceSummary;
  sortKey: number[];
}

interface GoingScope {
  /** SQL that selects the ids of the places to list. */
  placeIdQuery: string;
  bindings: Bindings;
  ranksSharedInterests: boolean;
}

function buildDescribedPlanQuery(placeIdQuery: string, filters: GoingFilters): string {
  return `
    SELECT plan.profile_id, plan.place_id, plan.date, plan.day_period, plan.activity_type,
      coalesce((
        SELECT CASE WHEN own.day_period = plan.day_period THEN 'same_period' ELSE 'same_day' END FROM own_plan own
        WHERE own.place_id = plan.place_id AND own.date = plan.date
      ), 'none') AS overlap,
      ARRAY(SELECT code FROM unnest(member.interests) code WHERE code = ANY (viewer.interests)) AS shared_interests,
      (SELECT kind FROM likes WHERE from_id = viewer.id AND to_id = member.id) AS like_kind
    FROM ${buildGoingSource(filters)}
    WHERE plan.place_id = ANY (ARRAY(${placeIdQuery}))`;
}

/** One row a member, for their plan with the lowest sort key. The key holds nothing that the viewer cannot see. */
function selectGoingRows(context: Context, viewerId: string, query: GoingQuery, scope: GoingScope) {
  return context.database.selectPreparedRows<GoingRow>(
    `WITH own_plan AS MATERIALIZED ${buildActivePlansSubquery('$viewerId')},
     described_plan AS MATERIALIZED (${buildDescribedPlanQuery(scope.placeIdQuery, query)}),
     best_plan AS (
       SELECT DISTINCT ON (profile_id) *, ARRAY[
         (like_kind IS NOT DISTINCT FROM 'pass')::integer,
         array_position($overlapOrder::text[], overlap),
         ${scope.ranksSharedInterests ? '-cardinality(shared_interests),' : ''}
         date - DATE '2000-01-01',
         array_position($dayPeriodOrder::text[], day_period)
       ] AS sort_key
       FROM described_plan ORDER BY profile_id, sort_key, place_id
     ),
     page AS (
       SELECT * FROM best_plan
       ${query.cursor ? 'WHERE (sort_key, profile_id) > ($cursorSortKey::integer[], $cursorId::uuid)' : ''}
       ORDER BY sort_key, profile_id LIMIT ${PAGE_SIZE + 1}
     )
     SELECT ${buildProfileSummaryJson('member')} AS profile, ${buildPlaceSummaryJson('place')} AS place,
       page.date, page.day_period AS "dayPeriod", page.activity_type AS "activityType", page.overlap,
       page.shared_interests AS "sharedInterests", page.sort_key AS "sortKey",
       CASE
         WHEN EXISTS (
           SELECT FROM matches WHERE status = 'active'
             AND a_id = least(member.id, $viewerId) AND b_id = greatest(member.id, $viewerId)
         ) THEN 'matched'
         WHEN page.like_kind = 'like' THEN 'liked'
         WHEN page.like_kind = 'pass' THEN 'passed'
         ELSE 'none'
       END AS relation
     FROM page JOIN profiles member ON member.id = page.profile_id JOIN places place ON place.id = page.place_id
     ORDER BY page.sort_key, page.profile_id`,
    {
      ...scope.bindings,
      ...buildGoingBindings(context, viewerId, query),
      overlapOrder: goingMemberSchema.shape.overlap.options,
      dayPeriodOrder: dayPeriodSchema.options,
      cursorSortKey: query.cursor?.sortKey,
      cursorId: query.cursor?.id,
    },
  );
}

export function selectPlaceGoingRows(context: Context, viewerId: string, placeId: string, query: GoingQuery) {
  const scope = { placeIdQuery: 'SELECT $placeId::uuid', bindings: { placeId }, ranksSharedInterests: false };
  return selectGoingRows(context, viewerId, query, scope);
}

/** Covers the planned places nearest to the area's centre, and those in the area where the viewer is going. */
export function selectPartnerRows(context: Context, viewerId: string, query: PartnerQuery) {
  const plannedPlaceIds = `SELECT place_id FROM planned_places planned WHERE ${buildPlannedPlaceCondition('planned', query)}`;
  return selectGoingRows(context, viewerId, query, {
    placeIdQuery: `
      (${plannedPlaceIds} ORDER BY point(lng, lat) <-> point($lng, $lat) LIMIT ${PARTNER_PLACE_COUNT})
      UNION ALL
      SELECT own_place.place_id FROM own_plan own, LATERAL (${plannedPlaceIds} AND place_id = own.place_id LIMIT 1) own_place`,
    bindings: { ...buildAreaBindings(query), ...getBoundingBoxCenter(query.bbox) },
    ranksSharedInterests: true,
  });
}

export async function selectGoingCounts(
  context: Context,
  viewerId: string,
  placeId: string,
  filters: GoingFilters,
): Promise<GoingCounts> {
  const periodCounts = dayPeriodSchema.options.map(
    (period) => `'${period}', count(*) FILTER (WHERE day_period = '${period}')`,
  );
  const days = await context.database.selectPreparedRows<GoingCounts['goingDays'][number] & { memberCount: number }>(
    `WITH going AS (
       SELECT plan.profile_id, plan.date, plan.day_period FROM ${buildGoingSource(filters)} WHERE plan.place_id = $placeId
     )
     SELECT date, count(*)::integer AS "goingCount", json_build_object(${periodCounts.join(', ')}) AS "countByDayPeriod",
       (SELECT count(DISTINCT profile_id)::integer FROM going) AS "memberCount"
     FROM going GROUP BY date ORDER BY date`,
    { ...buildGoingBindings(context, viewerId, filters), placeId },
  );
  return {
    goingCount: days[0]?.memberCount ?? 0,
    goingDays: days.map(({ date, goingCount, countByDayPeriod }) => ({ date, goingCount, countByDayPeriod })),
  };
}
