import { buildPublishedPlaceCondition } from '../places/placeConditions.ts';
import { singleIntentSchema } from '../profiles/profile.schemas.ts';
import { buildAgeGroupCondition, buildPreferenceCondition, buildVisibilityCondition } from '../profiles/visibility.ts';

/*
 * Who sees an event. `member` is the SQL alias of a `profiles` row. The statement must bind `$now`, and have the
 * event at the alias `event` and its host's profile at the alias `host`.
 */

function buildAttendanceCondition(member: string, condition: string): string {
  return `EXISTS (SELECT FROM event_attendees WHERE event_id = event.id AND profile_id = ${member}.id AND ${condition})`;
}

/** `member` hosts or has joined the event. */
export function buildParticipantCondition(member: string): string {
  return buildAttendanceCondition(member, "status = 'joined'");
}

/**
 * The host is visible to `member`, who takes part already or finds the event: they are in the host's age group, their
 * intent fits the event's, they fit the host's preferences or `isInvited`, an SQL condition, holds, and the event's
 * place is published.
 */
export function buildEventAccessCondition(
  member: string,
  isInvited = buildAttendanceCondition(member, 'invited_at IS NOT NULL'),
): string {
  const intentConditions = singleIntentSchema.options.map(
    (intent) => `(
      event.intent IN ('${intent}', 'both') AND ${member}.intent IN ('${intent}', 'both')
      AND (${buildPreferenceCondition('host', member, `'${intent}'`)} OR ${isInvited})
    )`,
  );
  const findsEvent = `${buildAgeGroupCondition(member, 'host')} AND (${intentConditions.join(' OR ')})
    AND ${buildPublishedPlaceCondition('event.place_id')}`;
  // With OR instead of CASE, PostgreSQL would read each event's place before its host.
  return `(
    ${buildVisibilityCondition(member, 'host')}
    AND CASE WHEN ${findsEvent} THEN true ELSE ${buildParticipantCondition(member)} END
  )`;
}
