import { LIMITS } from '../rules/rules.constants.ts';
import { buildMinimumAgeCondition } from './age.ts';

/*
 * The two predicates that decide who sees whom. Every list, count, socket event, notification and job uses them.
 * `viewer` and `member` are SQL aliases of two `profiles` rows.
 *
 * `NOT (EXISTS … OR EXISTS …)` lets PostgreSQL choose between an index look-up for each pair and hashing one member's
 * rows. It would turn two `NOT EXISTS` into joins, which always take the look-ups here.
 */

/** Neither member is deleted or suspended, and neither has blocked the other. Symmetric. */
export function buildVisibilityCondition(viewer: string, member: string): string {
  return `(
    ${viewer}.deleted_at IS NULL AND ${viewer}.suspended_at IS NULL
    AND ${member}.deleted_at IS NULL AND ${member}.suspended_at IS NULL
    AND NOT (
      EXISTS (SELECT FROM blocks WHERE blocker_id = ${viewer}.id AND blocked_id = ${member}.id)
      OR EXISTS (SELECT FROM blocks WHERE blocker_id = ${member}.id AND blocked_id = ${viewer}.id)
    )
  )`;
}

/** Both are minors or both are adults. The statement must bind `$now`. */
export function buildAgeGroupCondition(viewer: string, member: string): string {
  return `(${buildMinimumAgeCondition(viewer, LIMITS.adultAge)} = ${buildMinimumAgeCondition(member, LIMITS.adultAge)})`;
}

/** `candidate` fits the preferences of `owner` for `intent`, an SQL expression that yields 'friends' or 'dating'. */
export function buildPreferenceCondition(owner: string, candidate: string, intent: string): string {
  return `(
    ${candidate}.gender = ANY (CASE ${intent} WHEN 'dating' THEN ${owner}.dating_genders ELSE ${owner}.friend_genders END)
    AND (${owner}.min_age IS NULL OR ${buildMinimumAgeCondition(candidate, `${owner}.min_age`)})
    AND (${owner}.max_age IS NULL OR NOT ${buildMinimumAgeCondition(candidate, `${owner}.max_age + 1`)})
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
    AND NOT (
      EXISTS (SELECT FROM matches WHERE status = 'unmatched' AND a_id = ${viewer}.id AND b_id = ${member}.id)
      OR EXISTS (SELECT FROM matches WHERE status = 'unmatched' AND a_id = ${member}.id AND b_id = ${viewer}.id)
    )
  )`;
}
