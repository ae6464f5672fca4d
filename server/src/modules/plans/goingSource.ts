import type { Context } from '../../context.ts';
import { buildDiscoveryCondition } from '../profiles/visibility.ts';
import type { GoingFilters } from './going.schemas.ts';

/** Triggers keep these columns of a member's profile in each of their plans, where the index by place covers them. */
const PLAN_MEMBER = `(
  SELECT plan.profile_id AS id, plan.birth_date, plan.gender, plan.intent, plan.visible, plan.friend_genders,
    plan.dating_genders, plan.min_age, plan.max_age, plan.suspended_at, plan.deleted_at
)`;

/**
 * SQL for a FROM clause: the `viewer`, and each active `plan` that they may discover at `placeIds`, an SQL array. Going
 * lists, partners and every count read it, so they agree. The statement must bind `buildGoingBindings`.
 *
 * The intent filter reads only the member's public intent. Applying their preferences for that intent would reveal them.
 * OFFSET 0 keeps the viewer outside the subquery, so that PostgreSQL reads their blocks once instead of for each plan.
 */
export function buildGoingSource(placeIds: string, { date, dayPeriod, intent, activityType }: GoingFilters): string {
  return `(
    profiles viewer JOIN LATERAL (
      SELECT plan.profile_id, plan.place_id, plan.date, plan.day_period, plan.activity_type
      FROM place_plans plan, LATERAL ${PLAN_MEMBER} member
      WHERE plan.place_id = ANY (${placeIds}) AND plan.expires_at > $now
        ${date ? 'AND plan.date = $date' : ''}
        ${dayPeriod ? 'AND plan.day_period = $dayPeriod' : ''}
        ${activityType ? 'AND plan.activity_type = $activityType' : ''}
        ${intent ? "AND member.intent IN ($intent, 'both')" : ''}
        AND ${buildDiscoveryCondition('viewer', 'member')}
      OFFSET 0
    ) plan ON viewer.id = $viewerId
  )`;
}

/**
 * SQL for the active plans of the member whose id is the SQL expression `profileId`. OFFSET 0 keeps PostgreSQL from finding
 * them by place: a member has few plans, but a place can have thousands. The statement must bind `$now`.
 */
export function buildActivePlansSubquery(profileId: string): string {
  return `(SELECT place_id, date, day_period FROM place_plans WHERE profile_id = ${profileId} AND expires_at > $now OFFSET 0)`;
}

export function buildGoingBindings({ clock }: Context, viewerId: string, filters: GoingFilters) {
  const { date, dayPeriod, intent, activityType } = filters;
  return { now: clock.now(), viewerId, date, dayPeriod, intent, activityType };
}
