import { buildAgeGroupCondition, buildPreferenceCondition, buildVisibilityCondition } from '../profiles/visibility.ts';

/*
 * `like` is the SQL alias of a `likes` row, and `recipient` and `liker` are aliases of `profiles` rows.
 * The statement must bind `$now`.
 */

/** `like` goes from `liker` to `recipient`, who may know about it and can like back. */
export function buildReceivedLikeCondition(like: string, recipient: string, liker: string): string {
  return `(
    ${like}.to_id = ${recipient}.id AND ${like}.from_id = ${liker}.id
    AND ${like}.kind = 'like' AND NOT ${like}.is_concealed
    AND ${recipient}.intent IN (${like}.intent, 'both') AND ${liker}.intent IN (${like}.intent, 'both')
    AND ${buildPreferenceCondition(recipient, liker, `${like}.intent`)}
    AND ${buildAgeGroupCondition(recipient, liker)}
    AND ${buildVisibilityCondition(recipient, liker)}
  )`;
}

/** `like` is an entry of the recipient's Interested list: received, and answered with neither a like nor a pass. */
export function buildInterestedCondition(like: string, recipient: string, liker: string): string {
  return `(
    ${buildReceivedLikeCondition(like, recipient, liker)}
    AND NOT EXISTS (SELECT FROM likes WHERE from_id = ${recipient}.id AND to_id = ${liker}.id)
  )`;
}
