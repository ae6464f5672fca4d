import { LIMITS } from '../rules/rules.constants.ts';
import { buildAgeExpression } from './age.ts';

/*
 * The two predicates that decide who sees whom. Every list, count, socket event, notification and job uses them.
 * `viewer` and `member` are SQL aliases of two `profiles` rows.
 */

/** Neither member is deleted or suspended, and neither has blocked the other. Symmetric. */
export function buildVisibilityCondition(viewer: string, member: string): string {
  return `(
    ${viewer}.deleted_at IS NULL AND ${viewer}.suspended_at IS NULL
    AND ${member}.deleted_at IS NULL AND ${member}.suspended_at IS NULL
    AND NOT EXISTS (SELECT FROM blocks WHERE blocker_id = ${viewer}.id AND blocked_id = ${member}.id)
    AND NOT EXISTS (SELECT FROM blocks WHERE blocker_id = ${member}.id AND blocked_id = ${viewer}.id)
  )`;
}

/** Both are minors or both are adults. The statement must bind `$now`. */
export function buildAgeGroupCondition(viewer: string, member: string): string {
  return `((${buildAgeExpression(viewer)} >= ${LIMITS.adultAge}) = (${buildAgeExpression(member)} >= ${LIMITS.adultAge}))`;
}

/** `candidate` fits the preferences of `owner` for `intent`, an SQL expression that yields 'friends' or 'dating'. */
export function buildPreferenceCondition(owner: string, candidate: string, intent: string): string {
  const candidateAge = buildAgeExpression(candidate);
  return `(
    ${candidate}.gender = ANY (CASE ${intent} WHEN 'dating' THEN ${owner}.dating_genders ELSE ${owner}.friend_genders END)
    AND (${owner}.min_age IS NULL OR ${candidateAge} >= ${owner}.min_age)
    AND (${owner}.max_age IS NULL OR ${candidateAge} <= ${owner}.max_age)
  )`;
}

/** Both are open to `intent`, and each fits the other's preferences for it. The statement must bind `$now`. */
function buildSharedIntentCondition(viewer: string, member: string, intent: string): string {
  return `(
    ${viewer}.intent IN (${intent}, 'both') AND ${member}.intent IN (${intent}, 'both')
    AND ${buildPreferenceCondition(viewer, member, intent)}
    AND ${buildPreferenceCondition(member, viewer, intent)}
  )`;
}

/** `viewer` may find `member` on Going lists, in map counts and as a partner. The statement must bind `$now`. */
export function buildDiscoveryCondition(viewer: string, member: string): string {
  return `(
    ${member}.id <> ${viewer}.id AND ${member}.visible
    AND (${buildSharedIntentCondition(viewer, member, "'friends'")} OR ${buildSharedIntentCondition(viewer, member, "'dating'")})
    AND ${buildAgeGroupCondition(viewer, member)}
    AND ${buildVisibilityCondition(viewer, member)}
    AND NOT EXISTS (
      SELECT FROM matches
      WHERE a_id = least(${viewer}.id, ${member}.id) AND b_id = greatest(${viewer}.id, ${member}.id)
        AND status = 'unmatched'
    )
  )`;
}
