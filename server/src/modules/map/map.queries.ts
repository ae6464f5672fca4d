import type { Context } from '../../context.ts';
import { PAGE_SIZE } from '../../http/pagination.ts';
import { buildCityIdSubquery } from '../cities/city.queries.ts';
import { buildActiveOfferCondition } from '../offers/offer.queries.ts';
import { buildGoingBindings, buildGoingSource } from '../plans/goingSource.ts';
import { LIMITS } from '../rules/rules.constants.ts';
import { getBoundingBoxCenter } from './boundingBox.ts';
import { buildCellBindings, buildCellQuery, CELLS_JSON, parseCells, type CellRow } from './cell.queries.ts';
import type { AreaPlaceQuery, MapFilters, MapPlace } from './map.schemas.ts';
import {
  buildAreaBindings,
  buildAreaCondition,
  buildCategoryCondition,
  buildPlannedPlaceCondition,
} from './mapArea.ts';

/** How many of a viewport's busiest places have their members counted for the viewer. */
const CANDIDATE_COUNT = 30;
export const MAX_CARD_COUNT = 10;
/** Counting costs time per plan, so a candidate after the first `MAX_CARD_COUNT` must keep the total within this. */
const MAX_COUNTED_PLAN_COUNT = 300;
const PREVIEW_PHOTO_COUNT = 3;
const MAX_AREA_PLACE_COUNT = 200;
/** GiST sorts only by distance. Nearest to an unreachable count is highest first, and reads no other rows. */
const BUSIEST_FIRST = 'plan_count <-> 1000000';

const MAP_PLACE_COLUMNS = `place.id, left(place.name, ${LIMITS.placeNameMaxLength}) AS name, place.category, place.lat, place.lng`;

/** Only the first `MAX_CARD_COUNT` rows have photos and an offer. */
export interface GoingPlaceRow extends MapPlace {
  photoKeys: string[];
  offerTitle: string | null;
}

interface CityContentRow {
  cells: CellRow[];
  /** Busiest first. */
  goingPlaces: GoingPlaceRow[];
  /** The place of each cell that has exactly one apart from `goingPlaces`. */
  singlePlaces: MapPlace[];
  goingCount: number;
  isGoingCountPartial: boolean;
  city: { name: string; timeZone: string } | null;
}

function buildMapBindings(context: Context, viewerId: string, filters: MapFilters) {
  return { ...buildGoingBindings(context, viewerId, filters), ...buildAreaBindings(filters) };
}

function buildCountedPlaceColumns(filters: MapFilters): string {
  return `${MAP_PLACE_COLUMNS}, (
    SELECT count(DISTINCT plan.profile_id)::integer FROM ${buildGoingSource('ARRAY[place.id]', filters)}
  ) AS "goingCount"`;
}

function buildCandidateQuery(filters: MapFilters): string {
  return `
    SELECT place_id, row_number() OVER busiest_first <= ${MAX_CARD_COUNT}
      OR sum(plan_count) OVER busiest_first <= ${MAX_COUNTED_PLAN_COUNT} AS is_counted
    FROM (
      SELECT place_id, plan_count FROM planned_places planned WHERE ${buildPlannedPlaceCondition('planned', filters)}
      ORDER BY ${BUSIEST_FIRST} LIMIT ${CANDIDATE_COUNT}
    ) busiest WINDOW busiest_first AS (ORDER BY plan_count DESC, place_id)`;
}

const GOING_PLACE_QUERY = `
  SELECT ${MAP_PLACE_COLUMNS}, counted.going_count AS "goingCount",
    ARRAY(SELECT unnest(photos[:1]) FROM profiles WHERE has_card AND id = ANY (preview_ids) ORDER BY id) AS "photoKeys",
    (SELECT title FROM offers offer
     WHERE has_card AND offer.place_id = place.id AND ${buildActiveOfferCondition('offer', 'place')}
     ORDER BY offer.valid_to, offer.id LIMIT 1) AS "offerTitle"
  FROM (
    SELECT place_id, count(*) AS going_count, (array_agg(profile_id))[:${PREVIEW_PHOTO_COUNT}] AS preview_ids,
      row_number() OVER (ORDER BY count(*) DESC, place_id) <= ${MAX_CARD_COUNT} AS has_card
    FROM going GROUP BY place_id
  ) counted JOIN places place ON place.id = counted.place_id`;

function buildSinglePlaceQuery(filters: MapFilters): string {
  const cellCondition = 'point(lng, lat) <@ box(point(west, south), point(east, north))';
  return `
    SELECT ${buildCountedPlaceColumns(filters)}
    FROM cell, LATERAL (
      SELECT * FROM places single
      WHERE ${cellCondition} AND status = 'published' AND ${buildCategoryCondition('single', filters)}
        AND id <> ALL (ARRAY(SELECT id FROM going_place))
      LIMIT 1
    ) place
    WHERE place_count = 1 + (SELECT count(*) FROM going_place WHERE ${cellCondition})`;
}

/** One statement, because a round trip is a tenth of the server's time for a map request. */
export async function selectCityContent(context: Context, viewerId: string, filters: MapFilters, zoom: number) {
  const [row] = await context.database.selectPreparedRows<CityContentRow>(
    `WITH candidate AS (${buildCandidateQuery(filters)}),
     going AS (
       SELECT DISTINCT plan.place_id, plan.profile_id
       FROM ${buildGoingSource('ARRAY(SELECT place_id FROM candidate WHERE is_counted)', filters)}
       ORDER BY plan.place_id, plan.profile_id
     ),
     going_place AS (${GOING_PLACE_QUERY}),
     cell AS (${buildCellQuery(filters, zoom)}),
     single_place AS (${buildSinglePlaceQuery(filters)})
     SELECT ${CELLS_JSON} AS cells,
       to_json(ARRAY(SELECT going_place FROM going_place ORDER BY "goingCount" DESC, id)) AS "goingPlaces",
       to_json(ARRAY(SELECT single_place FROM single_place)) AS "singlePlaces",
       (SELECT count(DISTINCT profile_id)::integer FROM going) AS "goingCount",
       (SELECT count(*) = ${CANDIDATE_COUNT} OR every(is_counted) IS FALSE FROM candidate) AS "isGoingCountPartial",
       (SELECT json_build_object('name', name, 'timeZone', time_zone) FROM cities
        WHERE id = ${buildCityIdSubquery('$lat', '$lng')}) AS city`,
    {
      ...buildMapBindings(context, viewerId, filters),
      ...buildCellBindings(filters, zoom),
      ...getBoundingBoxCenter(filters.bbox),
    },
  );
  if (!row) throw new Error('city content statement returned no row');
  return { ...row, cells: parseCells(row.cells, zoom) };
}

/** The limit is a subquery: with a constant, the planner underestimates the box and sorts all of its places. */
export function selectAreaPlaces(context: Context, viewerId: string, query: AreaPlaceQuery): Promise<MapPlace[]> {
  return context.database.selectPreparedRows<MapPlace>(
    `WITH nearest AS (
       SELECT id, name, category, lat, lng, point(lng, lat) <-> point($lng, $lat) AS distance FROM places place
       WHERE status = 'published' AND ${buildAreaCondition('place', query)}
       ORDER BY distance LIMIT (SELECT ${MAX_AREA_PLACE_COUNT})
     )
     SELECT ${buildCountedPlaceColumns(query)} FROM nearest place
     ${query.cursor ? 'WHERE (distance, name, id) > (SELECT distance, name, id FROM nearest WHERE id = $cursor)' : ''}
     ORDER BY place.distance, place.name, place.id LIMIT ${PAGE_SIZE + 1}`,
    { ...buildMapBindings(context, viewerId, query), ...getBoundingBoxCenter(query.bbox), cursor: query.cursor },
  );
}
