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
  /** SQL for an array with the ids of the places to list. */
  placeIds: string;
  bindings: Bindings;
  ranksSharedInterests: boolean;
}

/** SQL for the interests that the `profiles` rows at `viewer` and `member` have in common. */
const SHARED_INTERESTS = 'ARRAY(SELECT code FROM unnest(member.interests) code WHERE code = ANY (viewer.interests))';

/** SQL for the `PlanOverlap` of the row at `plan`. PostgreSQL hashes each subquery once. */
const OVERLAP = `CASE
  WHEN (plan.place_id, plan.date, plan.day_period) IN (SELECT * FROM own_plan) THEN 'same_period'
  WHEN (plan.place_id, plan.date) IN (SELECT place_id, date FROM own_plan) THEN 'same_day'
  ELSE 'none'
END`;

/** The key holds nothing that the viewer cannot see. */
function buildSortKey({ ranksSharedInterests }: GoingScope): string {
  const interestRank = `(SELECT -cardinality(${SHARED_INTERESTS}) FROM profiles member WHERE id = plan.profile_id)`;
  return `ARRAY[
    (plan.profile_id IN (SELECT to_id FROM likes WHERE from_id = $viewerId AND kind = 'pass'))::integer,
    array_position($overlapOrder::text[], ${OVERLAP}),
    ${ranksSharedInterests ? `${interestRank},` : ''}
    plan.date - DATE '2000-01-01',
    array_position($dayPeriodOrder::text[], plan.day_period)
  ]`;
}

/** One row a member, for their plan with the lowest sort key. */
function selectGoingRows(context: Context, viewerId: string, query: GoingQuery, scope: GoingScope) {
  return context.database.selectPreparedRows<GoingRow>(
    `WITH own_plan AS MATERIALIZED ${buildActivePlansSubquery('$viewerId')},
     best_plan AS (
       SELECT DISTINCT ON (profile_id) plan.*, ${buildSortKey(scope)} AS sort_key
       FROM ${buildGoingSource(scope.placeIds, query)} ORDER BY profile_id, sort_key, place_id
     ),
     page AS (
       SELECT * FROM best_plan
       ${query.cursor ? 'WHERE (sort_key, profile_id) > ($cursorSortKey::integer[], $cursorId::uuid)' : ''}
       ORDER BY sort_key, profile_id LIMIT ${PAGE_SIZE + 1}
     )
     SELECT ${buildProfileSummaryJson('member')} AS profile, ${buildPlaceSummaryJson('place')} AS place,
       plan.date, plan.day_period AS "dayPeriod", plan.activity_type AS "activityType", ${OVERLAP} AS overlap,
       ${SHARED_INTERESTS} AS "sharedInterests", plan.sort_key AS "sortKey",
       CASE
         WHEN EXISTS (
           SELECT FROM matches WHERE status = 'active'
             AND a_id = least(member.id, $viewerId) AND b_id = greatest(member.id, $viewerId)
         ) THEN 'matched'
         ELSE CASE (SELECT kind FROM likes WHERE from_id = $viewerId AND to_id = member.id)
           WHEN 'like' THEN 'liked' WHEN 'pass' THEN 'passed' ELSE 'none'
         END
       END AS relation
     FROM page plan JOIN profiles member ON member.id = plan.profile_id JOIN places place ON place.id = plan.place_id
     JOIN profiles viewer ON viewer.id = $viewerId
     ORDER BY plan.sort_key, plan.profile_id`,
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
  const scope = { placeIds: 'ARRAY[$placeId::uuid]', bindings: { placeId }, ranksSharedInterests: false };
  return selectGoingRows(context, viewerId, query, scope);
}

/** Covers the planned places nearest to the area's centre, and those in the area where the viewer is going. */
export function selectPartnerRows(context: Context, viewerId: string, query: PartnerQuery) {
  const plannedPlaceIds = `SELECT place_id FROM planned_places planned WHERE ${buildPlannedPlaceCondition('planned', query)}`;
  return selectGoingRows(context, viewerId, query, {
    placeIds: `ARRAY(
      (${plannedPlaceIds} ORDER BY point(lng, lat) <-> point($lng, $lat) LIMIT ${PARTNER_PLACE_COUNT})
      UNION ALL
      SELECT own_place.place_id FROM own_plan own, LATERAL (${plannedPlaceIds} AND place_id = own.place_id LIMIT 1) own_place
    )`,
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
       SELECT plan.profile_id, plan.date, plan.day_period FROM ${buildGoingSource('ARRAY[$placeId::uuid]', filters)}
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
