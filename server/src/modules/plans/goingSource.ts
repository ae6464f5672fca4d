import type { Context } from '../../context.ts';
import { buildDiscoveryCondition } from '../profiles/visibility.ts';
import type { GoingFilters } from './going.schemas.ts';

/**
 * SQL for a FROM clause: each active `plan` that the `viewer` may discover, with its `member`. Going lists, partners
 * and every count read it, so they agree. The statement must bind `buildGoingBindings`.
 *
 * The intent filter reads only the member's public intent. Applying their preferences for that intent would reveal them.
 */
export function buildGoingSource({ date, dayPeriod, intent, activityType }: GoingFilters): string {
  return `(
    place_plans plan
    JOIN profiles member ON member.id = plan.profile_id AND plan.expires_at > $now
      ${date ? 'AND plan.date = $date' : ''}
      ${dayPeriod ? 'AND plan.day_period = $dayPeriod' : ''}
      ${activityType ? 'AND plan.activity_type = $activityType' : ''}
      ${intent ? "AND member.intent IN ($intent, 'both')" : ''}
    JOIN profiles viewer ON viewer.id = $viewerId AND ${buildDiscoveryCondition('viewer', 'member')}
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
