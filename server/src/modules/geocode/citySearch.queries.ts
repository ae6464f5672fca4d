import type { Database } from '../../db/database.ts';
import type { Coordinates } from '../../lib/geo.ts';
import { buildNearbyBindings, buildNearbyCondition } from '../../lib/nearby.ts';
import { CITY_COLUMNS, type CityRow } from '../cities/city.queries.ts';
import type { NameMatcher } from './nameMatcher.ts';

const RESULT_COUNT = 8;
const MAX_CODE_POINT = 0x10ffff;

/** Factors on a city's population, which is its score. */
const PRIMARY_NAME_WEIGHT = 20;
const WHOLE_NAME_WEIGHT = 10;
const NAME_PREFIX_WEIGHT = 10;
const NEARBY_WEIGHT = 100;

/** Alternate names are too many to index by search keys, so their first two characters must match. */
export function searchCities(database: Database, matcher: NameMatcher, origin?: Coordinates) {
  const isNearby = origin ? buildNearbyCondition('point(cities.lng, cities.lat)') : 'false';
  return database.selectPreparedRows<CityRow & { isExact: boolean }>(
    `WITH candidates AS (
       SELECT id AS city_id, search_name, ${PRIMARY_NAME_WEIGHT} AS name_weight
       FROM cities WHERE ${matcher.typoIndexCondition}
       UNION ALL
       SELECT city_id, search_name, 1 FROM city_alternate_names
       WHERE search_name BETWEEN left($searchText, 2) AND left($searchText, 2) || chr(${MAX_CODE_POINT})
     ), matches AS (
       SELECT DISTINCT ON (city_id) city_id, ${matcher.exactCondition} AS is_exact,
         name_weight
           * CASE WHEN starts_with(search_name, $searchText) THEN ${NAME_PREFIX_WEIGHT} ELSE 1 END
           * CASE WHEN search_name = $searchText THEN ${WHOLE_NAME_WEIGHT} ELSE 1 END AS weight
       FROM candidates WHERE ${matcher.typoCondition}
       ORDER BY city_id, is_exact DESC, weight DESC
     )
     SELECT ${CITY_COLUMNS}, is_exact AS "isExact"
     FROM matches JOIN cities ON cities.id = matches.city_id
     ORDER BY is_exact DESC,
       population::bigint * weight * CASE WHEN ${isNearby} THEN ${NEARBY_WEIGHT} ELSE 1 END DESC, cities.id
     LIMIT ${RESULT_COUNT}`,
    { ...matcher.bindings, ...(origin && buildNearbyBindings(origin)) },
  );
}
