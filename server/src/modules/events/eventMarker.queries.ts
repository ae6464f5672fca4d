import type { Context } from '../../context.ts';
import { buildBoundingBoxBindings, buildBoundingBoxCondition } from '../map/boundingBox.ts';
import { buildEventSelection, LISTED_CONDITION, UPCOMING_CONDITION, type EventFilter } from './eventList.queries.ts';
import type { EventMarker, EventMarkerQuery } from './eventMarker.schemas.ts';

/** Of the map's 80 markers, places and clusters take about 60. */
const MAX_EVENT_COUNT = 20;

type EventMarkerRow = Omit<EventMarker, 'startsAt'> & { startsAt: Date };

const MARKER_COLUMNS = `
  event.id, event.place_id AS "placeId", event.title, event.starts_at AS "startsAt",
  place.category, place.lat, place.lng, place.time_zone AS "timeZone"`;

/** The event starts on `$date` in some time zone, from UTC+14 to UTC-12. */
const DATE_RANGE_CONDITION = `
  event.starts_at >= ($date::date - interval '14 hours') AT TIME ZONE 'UTC'
  AND event.starts_at < ($date::date + interval '36 hours') AT TIME ZONE 'UTC'`;

function buildMarkerFilter({ bbox, category, date, intent }: EventMarkerQuery): EventFilter {
  return {
    candidateCondition: `${UPCOMING_CONDITION} AND ${buildBoundingBoxCondition('event', bbox)}
      ${category ? 'AND event.place_category = $category' : ''}
      ${date ? `AND ${DATE_RANGE_CONDITION}` : ''}`,
    condition: `${LISTED_CONDITION}
      ${date ? 'AND (event.starts_at AT TIME ZONE place.time_zone)::date = $date' : ''}
      ${intent ? "AND event.intent IN ($intent, 'both')" : ''}`,
    bindings: { category, date, intent, ...buildBoundingBoxBindings(bbox) },
  };
}

/** Of the soonest events in the viewport, the first at each place. Place Detail lists the others. */
export function selectEventMarkers({ database, clock }: Context, viewerId: string, query: EventMarkerQuery) {
  const filter = buildMarkerFilter(query);
  const pageClauses = `ORDER BY candidate.starts_at, candidate.id LIMIT ${MAX_EVENT_COUNT}`;
  return database.selectPreparedRows<EventMarkerRow>(
    `WITH soonest AS (${buildEventSelection(MARKER_COLUMNS, filter, pageClauses)})
     SELECT DISTINCT ON ("placeId") * FROM soonest ORDER BY "placeId", "startsAt", id`,
    { ...filter.bindings, viewerId, now: clock.now() },
  );
}
