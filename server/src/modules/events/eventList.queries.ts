import type { Context } from '../../context.ts';
import type { Bindings } from '../../db/database.ts';
import { buildTimeKeysetClauses, getTimeKeysetBindings } from '../../db/timeKeyset.ts';
import type { TimeCursor } from '../../http/pagination.ts';
import type { Coordinates } from '../../lib/geo.ts';
import { buildNearbyBindings, buildNearbyCondition } from '../../lib/nearby.ts';
import { buildVisibilityCondition } from '../profiles/visibility.ts';
import { buildEventColumns, EVENT_JOINS, type EventRow } from './event.queries.ts';
import type { OwnEventQuery } from './event.schemas.ts';
import { buildEventAccessCondition, buildParticipantCondition } from './eventVisibility.ts';

/** A card shows the photos of the host and of this many guests. */
export const PREVIEW_GUEST_COUNT = 2;

const UPCOMING_CONDITION = "(event.status = 'published' AND event.starts_at > $now)";
const ACTIVE_CONDITION = "(event.status = 'published' AND event.ends_at > $now)";

/** The events that are offered nearby, on the map and at a place. */
export const PUBLIC_LISTING_CONDITION = `
  ${UPCOMING_CONDITION} AND place.status = 'published' AND attendance.status IS DISTINCT FROM 'removed'`;

/** An invitation or a waitlist entry lapses at the start. */
const ROLE_CONDITIONS: Record<OwnEventQuery['role'], string> = {
  host: 'event.host_id = $viewerId',
  joined: `event.host_id <> $viewerId
    AND (attendance.status = 'joined' OR (attendance.status = 'waitlisted' AND ${UPCOMING_CONDITION}))`,
  invited: `attendance.status = 'invited' AND ${UPCOMING_CONDITION}`,
};

export interface EventFilter {
  condition: string;
  bindings?: Bindings;
  isDescending?: boolean;
}

export function buildNearbyFilter(origin: Coordinates): EventFilter {
  return {
    condition: `${PUBLIC_LISTING_CONDITION} AND ${buildNearbyCondition('point(event.lng, event.lat)')}`,
    bindings: buildNearbyBindings(origin),
  };
}

export function buildPlaceFilter(placeId: string): EventFilter {
  return { condition: `${PUBLIC_LISTING_CONDITION} AND event.place_id = $placeId`, bindings: { placeId } };
}

export function buildOwnFilter({ role, period }: OwnEventQuery): EventFilter {
  const isPast = period === 'past';
  return { condition: `${ROLE_CONDITIONS[role]} AND ${isPast ? 'NOT' : ''} ${ACTIVE_CONDITION}`, isDescending: isPast };
}

/** Matches nothing once the member is hidden, or a block would become a way to track them. */
export function buildSharedFilter(memberId: string): EventFilter {
  return {
    condition: `${ACTIVE_CONDITION} AND attendance.status = 'joined' AND EXISTS (
      SELECT FROM profiles member
      WHERE member.id = $memberId AND ${buildParticipantCondition('member')}
        AND ${buildVisibilityCondition('viewer', 'member')}
    )`,
    bindings: { memberId },
  };
}

export function selectEventRows(
  { database, clock }: Context,
  viewerId: string,
  { condition, bindings, isDescending }: EventFilter,
  cursor: TimeCursor,
) {
  return database.selectRows<EventRow>(
    `SELECT ${buildEventColumns(PREVIEW_GUEST_COUNT)}
     FROM events event ${EVENT_JOINS}
     WHERE ${condition} AND ${buildEventAccessCondition('viewer')}
       AND ${buildTimeKeysetClauses('event.starts_at', 'event.id', isDescending ? 'DESC' : 'ASC')}`,
    { ...bindings, viewerId, now: clock.now(), ...getTimeKeysetBindings(cursor) },
  );
}
