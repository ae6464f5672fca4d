import type { InferAttributes } from 'sequelize';
import type { Context } from '../../context.ts';
import type { PlaceSummary } from '../places/place.schemas.ts';
import { buildPlaceSummaryJson } from '../places/place.serializer.ts';
import { buildProfileSummaryJson, type ProfileSummaryRow } from '../profiles/profile.serializer.ts';
import { buildDiscoveryCondition, buildVisibilityCondition } from '../profiles/visibility.ts';
import { LIMITS } from '../rules/rules.constants.ts';
import type { Event } from './event.model.ts';
import type { AttendanceStatus } from './eventAttendee.model.ts';
import { buildEventAccessCondition } from './eventVisibility.ts';

/** An event as one viewer sees it. */
export interface EventRow extends Omit<InferAttributes<Event>, 'description' | 'bill' | 'createdAt'> {
  place: PlaceSummary;
  host: ProfileSummaryRow;
  attendanceStatus: AttendanceStatus | null;
  attendeeCount: number;
  /** The attendees that the viewer may see, without the host. */
  guests: ProfileSummaryRow[];
  meetupId: string;
}

export interface EventDetailRow extends EventRow, Pick<Event, 'description' | 'bill'> {
  cityId: number | null;
  hasCheckins: boolean;
  waitlistCount: number;
  hostedEventCount: number;
}

/** Joins what `buildEventColumns` and `buildEventAccessCondition` read to the alias `event`. The caller adds `viewer`. */
export const EVENT_JOINS = `
  JOIN profiles host ON host.id = event.host_id
  JOIN places place ON place.id = event.place_id
  LEFT JOIN event_attendees attendance ON attendance.event_id = event.id AND attendance.profile_id = $viewerId`;

const VISIBLE_GUEST_CONDITION = `CASE attendance.status
  WHEN 'joined' THEN ${buildVisibilityCondition('viewer', 'guest')}
  WHEN 'removed' THEN false
  ELSE ${buildDiscoveryCondition('viewer', 'guest')}
END`;

/** SQL that counts the attendance rows of the event at the alias `event`. */
export function buildAttendanceCount(status: AttendanceStatus): string {
  return `(SELECT count(*)::int FROM event_attendees WHERE event_id = event.id AND status = '${status}')`;
}

export function buildEventColumns(maxGuestCount: number): string {
  return `
    event.id, event.host_id AS "hostId", event.place_id AS "placeId", event.title, event.starts_at AS "startsAt",
    event.ends_at AS "endsAt", event.capacity, event.intent, event.cover_key AS "coverKey", event.status,
    ${buildPlaceSummaryJson('place')} AS place, ${buildProfileSummaryJson('host')} AS host,
    attendance.status AS "attendanceStatus", ${buildAttendanceCount('joined')} AS "attendeeCount",
    (SELECT id FROM meetups WHERE event_id = event.id) AS "meetupId",
    to_json(ARRAY(
      SELECT ${buildProfileSummaryJson('guest')}
      FROM (
        SELECT joined_at, profile_id FROM event_attendees
        WHERE event_id = event.id AND status = 'joined' AND profile_id <> host.id ORDER BY joined_at, profile_id
      ) attendee JOIN profiles guest ON guest.id = attendee.profile_id
      WHERE ${VISIBLE_GUEST_CONDITION}
      ORDER BY attendee.joined_at, attendee.profile_id
      LIMIT ${maxGuestCount}
    )) AS guests`;
}

export async function findEventDetailRow({ database, clock }: Context, viewerId: string, eventId: string) {
  const [row] = await database.selectPreparedRows<EventDetailRow>(
    `SELECT ${buildEventColumns(LIMITS.eventMaxCapacity)}, event.description, event.bill, place.city_id AS "cityId",
       (SELECT checkins <> '{}' FROM meetups WHERE event_id = event.id) AS "hasCheckins",
       ${buildAttendanceCount('waitlisted')} AS "waitlistCount",
       (SELECT count(*)::int FROM events WHERE host_id = host.id AND status <> 'cancelled' AND ends_at <= $now)
         AS "hostedEventCount"
     FROM events event ${EVENT_JOINS} JOIN profiles viewer ON viewer.id = $viewerId
     WHERE event.id = $eventId AND ${buildEventAccessCondition('viewer')}`,
    { viewerId, eventId, now: clock.now() },
  );
  return row;
}

/** An event's id is also its thread's id, like a match's, and the `refId` of a refund, like a join's. */
export async function isEventIdTaken({ database }: Context, id: string): Promise<boolean> {
  const rows = await database.selectPreparedRows(
    `SELECT 1 FROM events WHERE id = $id
     UNION ALL SELECT 1 FROM matches WHERE id = $id
     UNION ALL SELECT 1 FROM event_attendees WHERE join_id = $id`,
    { id },
  );
  return rows.length > 0;
}
