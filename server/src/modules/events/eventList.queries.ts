import type { Context } from '../../context.ts';
import type { Bindings } from '../../db/database.ts';
import { buildTimeKeysetClauses, getTimeKeysetBindings } from '../../db/timeKeyset.ts';
import type { TimeCursor } from '../../http/pagination.ts';
import type { Coordinates } from '../../lib/geo.ts';
import { buildNearbyBindings, buildNearbyCondition, buildNearbyIndexCondition } from '../../lib/nearby.ts';
import { buildVisibilityCondition } from '../profiles/visibility.ts';
import { buildEventColumns, EVENT_JOINS, type EventRow } from './event.queries.ts';
import type { OwnEventQuery } from './event.schemas.ts';
import { buildEventAccessCondition, buildParticipantCondition } from './eventVisibility.ts';

/** A card shows the photos of the host and of this many guests. */
export const PREVIEW_GUEST_COUNT = 2;

export const UPCOMING_CONDITION = "(event.status = 'published' AND event.starts_at > $now)";
export const ACTIVE_CONDITION = "(event.status = 'published' AND event.ends_at > $now)";
const ATTENDED_CONDITION = 'event.id IN (SELECT event_id FROM event_attendees WHERE profile_id = $viewerId)';

/** Holds for the upcoming events that are offered nearby, on the map and at a place. */
export const LISTED_CONDITION = "place.status = 'published' AND attendance.status IS DISTINCT FROM 'removed'";

/** An invitation or a waitlist entry lapses at the start. */
const ROLE_CONDITIONS: Record<OwnEventQuery['role'], string> = {
  host: 'event.host_id = $viewerId',
  joined: `event.host_id <> $viewerId
    AND (attendance.status = 'joined' OR (attendance.status = 'waitlisted' AND ${UPCOMING_CONDITION}))`,
  invited: `attendance.status = 'invited' AND ${UPCOMING_CONDITION}`,
};

export interface EventFilter {
  /** Reads only the alias `event`, and selects the candidates through an index. */
  candidateCondition: string;
  /** May also read the aliases of `EVENT_JOINS`. */
  condition: string;
  bindings?: Bindings;
  direction?: 'ASC' | 'DESC';
}

export function buildNearbyFilter(origin: Coordinates): EventFilter {
  const position = 'point(event.lng, event.lat)';
  return {
    candidateCondition: `${UPCOMING_CONDITION} AND ${buildNearbyIndexCondition(position)}`,
    condition: `${LISTED_CONDITION} AND ${buildNearbyCondition(position)}`,
    bindings: buildNearbyBindings(origin),
  };
}

export function buildPlaceFilter(placeId: string): EventFilter {
  return {
    candidateCondition: `${UPCOMING_CONDITION} AND event.place_id = $placeId`,
    condition: LISTED_CONDITION,
    bindings: { placeId },
  };
}

export function buildOwnFilter({ role, period }: OwnEventQuery): EventFilter {
  const isPast = period === 'past';
  return {
    candidateCondition: `${ATTENDED_CONDITION} AND ${isPast ? 'NOT' : ''} ${ACTIVE_CONDITION}`,
    condition: ROLE_CONDITIONS[role],
    direction: isPast ? 'DESC' : 'ASC',
  };
}

/** Matches nothing once the member is hidden, or a block would become a way to track them. */
export function buildSharedFilter(memberId: string): EventFilter {
  return {
    candidateCondition: `${ATTENDED_CONDITION} AND ${ACTIVE_CONDITION}`,
    condition: `attendance.status = 'joined' AND EXISTS (
      SELECT FROM profiles member
      WHERE member.id = $memberId AND ${buildParticipantCondition('member')}
        AND ${buildVisibilityCondition('viewer', 'member')}
    )`,
    bindings: { memberId },
  };
}

/**
 * Selects `columns` of the events that the viewer can access and that pass the filter. `pageClauses` order by
 * `candidate.starts_at, candidate.id` and set a limit. OFFSET 0 keeps PostgreSQL from merging the subqueries, so
 * the costly joins and visibility checks stop at that limit instead of running for every event in a city. The viewer
 * is outermost, so that their blocks and attendances are read once.
 */
export function buildEventSelection(
  columns: string,
  { candidateCondition, condition, direction = 'ASC' }: EventFilter,
  pageClauses: string,
): string {
  return `
    SELECT page.* FROM profiles viewer, LATERAL (
      SELECT selected.*
      FROM (
        SELECT id, starts_at FROM events event WHERE ${candidateCondition}
        ORDER BY starts_at ${direction}, id ${direction}
      ) candidate, LATERAL (
        SELECT ${columns} FROM events event ${EVENT_JOINS}
        WHERE event.id = candidate.id AND ${condition} AND ${buildEventAccessCondition('viewer')}
        OFFSET 0
      ) selected
      ${pageClauses}
    ) page
    WHERE viewer.id = $viewerId ORDER BY page."startsAt" ${direction}, page.id ${direction}`;
}

export function selectEventRows(
  { database, clock }: Context,
  viewerId: string,
  filter: EventFilter,
  cursor: TimeCursor,
) {
  const pageClauses = `WHERE ${buildTimeKeysetClauses('candidate.starts_at', 'candidate.id', filter.direction ?? 'ASC')}`;
  return database.selectPreparedRows<EventRow>(
    buildEventSelection(buildEventColumns(PREVIEW_GUEST_COUNT), filter, pageClauses),
    { ...filter.bindings, viewerId, now: clock.now(), ...getTimeKeysetBindings(cursor) },
  );
}
