import type { Context } from '../../context.ts';
import { buildBoundingBoxBindings, buildBoundingBoxCondition } from '../map/boundingBox.ts';
import { EVENT_JOINS } from './event.queries.ts';
import { PUBLIC_LISTING_CONDITION } from './eventList.queries.ts';
import type { EventMarker, EventMarkerQuery } from './eventMarker.schemas.ts';
import { buildEventAccessCondition } from './eventVisibility.ts';

const MAX_EVENT_COUNT = 50;

type EventMarkerRow = Omit<EventMarker, 'startsAt'> & { startsAt: Date };

/** Of the soonest events in the viewport, the first at each place. Place Detail lists the others. */
export function selectEventMarkers(
  { database, clock }: Context,
  viewerId: string,
  { bbox, category, date, intent }: EventMarkerQuery,
) {
  return database.selectRows<EventMarkerRow>(
    `WITH soonest AS (
       SELECT event.id, event.place_id AS "placeId", event.title, event.starts_at AS "startsAt",
         place.category, place.lat, place.lng, place.time_zone AS "timeZone"
       FROM events event ${EVENT_JOINS}
       WHERE ${buildBoundingBoxCondition('event', bbox)} AND ${PUBLIC_LISTING_CONDITION}
         AND ${buildEventAccessCondition('viewer')}
         ${category ? 'AND place.category = $category' : ''}
         ${date ? 'AND (event.starts_at AT TIME ZONE place.time_zone)::date = $date' : ''}
         ${intent ? "AND event.intent IN ($intent, 'both')" : ''}
       ORDER BY event.starts_at, event.id
       LIMIT ${MAX_EVENT_COUNT}
     )
     SELECT DISTINCT ON ("placeId") * FROM soonest ORDER BY "placeId", "startsAt", id`,
    { viewerId, now: clock.now(), category, date, intent, ...buildBoundingBoxBindings(bbox) },
  );
}
