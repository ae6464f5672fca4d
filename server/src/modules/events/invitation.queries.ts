import type { Context } from '../../context.ts';
import { buildTimeKeysetClauses, getTimeKeysetBindings } from '../../db/timeKeyset.ts';
import type { TimeCursor } from '../../http/pagination.ts';
import { buildPartnerIdExpression } from '../matches/partner.ts';
import { buildProfileSummaryJson, type ProfileSummaryRow } from '../profiles/profile.serializer.ts';
import { buildEventAccessCondition } from './eventVisibility.ts';
import type { InvitableMatch } from './invitation.schemas.ts';

interface InvitableMatchRow {
  profile: ProfileSummaryRow;
  status: InvitableMatch['status'];
  matchedAt: Date;
}

/** The host's active matches who would find the event if they were invited. */
const INVITABLE_MATCH_QUERY = `
  SELECT ${buildProfileSummaryJson('member')} AS profile, match.created_at AS "matchedAt", CASE
    WHEN attendance.status = 'joined' THEN 'joined'
    WHEN attendance.invited_at IS NOT NULL THEN 'invited'
    ELSE 'invitable'
  END AS status
  FROM events event
  JOIN profiles host ON host.id = event.host_id
  JOIN matches match ON host.id IN (match.a_id, match.b_id) AND match.status = 'active'
  JOIN profiles member ON member.id = ${buildPartnerIdExpression('match', 'host')}
  LEFT JOIN event_attendees attendance ON attendance.event_id = event.id AND attendance.profile_id = member.id
  WHERE event.id = $eventId AND attendance.status IS DISTINCT FROM 'removed'
    AND ${buildEventAccessCondition('member', 'true')}`;

export function selectInvitableMatchPage({ database, clock }: Context, eventId: string, cursor: TimeCursor) {
  return database.selectPreparedRows<InvitableMatchRow>(
    `${INVITABLE_MATCH_QUERY} AND ${buildTimeKeysetClauses('match.created_at', 'member.id', 'DESC')}`,
    { eventId, now: clock.now(), ...getTimeKeysetBindings(cursor) },
  );
}

export function selectInvitableMatches({ database, clock }: Context, eventId: string, profileIds: string[]) {
  const sql = `${INVITABLE_MATCH_QUERY} AND member.id = ANY ($profileIds)`;
  return database.selectPreparedRows<InvitableMatchRow>(sql, { eventId, profileIds, now: clock.now() });
}

/** A waitlisted member stays on the waitlist. */
export function upsertInvitations({ database, clock }: Context, eventId: string, profileIds: string[]): Promise<void> {
  return database.executeStatement(
    `INSERT INTO event_attendees AS attendee (event_id, profile_id, status, invited_at)
     SELECT $eventId, unnest($profileIds::uuid[]), 'invited', $now
     ON CONFLICT (event_id, profile_id) DO UPDATE
     SET invited_at = $now, status = CASE attendee.status WHEN 'left' THEN 'invited' ELSE attendee.status END`,
    { eventId, profileIds, now: clock.now() },
  );
}
