import type { Context } from '../../context.ts';
import { buildTimeKeysetClauses, getTimeKeysetBindings } from '../../db/timeKeyset.ts';
import type { TimeCursor } from '../../http/pagination.ts';
import { buildPartnerIdExpression } from '../matches/partner.ts';
import { buildPlaceSummarySubquery } from '../places/placeSummarySubquery.ts';
import type { Intent } from '../profiles/profile.schemas.ts';
import { buildProfileSummaryJson, type ProfileSummaryRow } from '../profiles/profile.serializer.ts';
import { buildVisibilityCondition } from '../profiles/visibility.ts';
import { getEarliestOpenStart } from './checkinWindow.ts';
import type { Meetup } from './meetup.model.ts';
import type { MeetupSummary } from './meetup.schemas.ts';

export interface MeetupSummaryRow extends Omit<MeetupSummary, 'startsAt' | 'partner'> {
  startsAt: Date;
  partner: ProfileSummaryRow | null;
}

export interface MeetupDetailRow
  extends MeetupSummaryRow, Pick<Meetup, 'organizerId' | 'bill' | 'checkins' | 'createdAt'> {
  intent: Intent;
  otherParticipants: ProfileSummaryRow[];
}

const MEETUP_TABLES = `
  meetups meetup
  JOIN profiles viewer ON viewer.id = $viewerId
  LEFT JOIN thread_members membership ON membership.thread_id = meetup.thread_id AND membership.profile_id = $viewerId
  LEFT JOIN matches match ON match.id = meetup.match_id
  LEFT JOIN events event ON event.id = meetup.event_id`;

const SUMMARY_COLUMNS = `
  meetup.id, meetup.thread_id AS "threadId", meetup.status, meetup.starts_at AS "startsAt",
  ${buildPlaceSummarySubquery('meetup.place_id')} AS place,
  (
    SELECT ${buildProfileSummaryJson('partner')} FROM profiles partner
    WHERE partner.id = ${buildPartnerIdExpression('match', 'viewer')}
      AND match.status = 'active' AND ${buildVisibilityCondition('viewer', 'partner')}
  ) AS partner,
  CASE WHEN event.id IS NOT NULL
    THEN json_build_object('id', event.id, 'title', event.title, 'endsAt', event.ends_at)
  END AS event`;

/** A completed meetup stays upcoming for an attendee who can still check in. */
export function selectUpcomingMeetups({ database, clock }: Context, viewerId: string, cursor: TimeCursor) {
  return database.selectPreparedRows<MeetupSummaryRow>(
    `SELECT ${SUMMARY_COLUMNS} FROM ${MEETUP_TABLES}
     WHERE membership.profile_id IS NOT NULL AND meetup.starts_at >= $earliestStart
       AND (meetup.status = 'scheduled' OR (meetup.status = 'completed' AND NOT meetup.checkins ? viewer.id::text))
       AND ${buildTimeKeysetClauses('meetup.starts_at', 'meetup.id', 'ASC')}`,
    { viewerId, earliestStart: getEarliestOpenStart(clock.now()), ...getTimeKeysetBindings(cursor) },
  );
}

/** The members of an ended match can still open its meetups, which then name nobody. */
export async function selectMeetupDetail({ database }: Context, viewerId: string, meetupId: string) {
  const [row] = await database.selectPreparedRows<MeetupDetailRow>(
    `SELECT ${SUMMARY_COLUMNS}, coalesce(match.intent, event.intent) AS intent, meetup.bill, meetup.checkins,
       meetup.organizer_id AS "organizerId", meetup.created_at AS "createdAt",
       array_to_json(ARRAY(
         SELECT ${buildProfileSummaryJson('participant')}
         FROM thread_members JOIN profiles participant ON participant.id = thread_members.profile_id
         WHERE thread_members.thread_id = meetup.thread_id AND participant.id <> viewer.id
           AND ${buildVisibilityCondition('viewer', 'participant')}
         ORDER BY thread_members.joined_at, participant.id
       )) AS "otherParticipants"
     FROM ${MEETUP_TABLES}
     WHERE meetup.id = $meetupId AND viewer.id IN (membership.profile_id, match.a_id, match.b_id)`,
    { viewerId, meetupId },
  );
  return row;
}
