import type { Database } from '../../db/database.ts';
import type { Coordinates } from '../../lib/geo.ts';
import { buildArcExpression, buildNearbyBindings, buildNearbyCondition } from '../../lib/nearby.ts';
import { buildNearbyCityIdsSubquery } from '../cities/city.queries.ts';
import type { PlaceSummary } from '../places/place.schemas.ts';
import { buildPlaceSummaryJson } from '../places/place.serializer.ts';
import type { NameMatcher } from './nameMatcher.ts';

const RESULT_COUNT = 15;
const CANDIDATE_COUNT = 1000;
const NEARBY_CITY_COUNT = 4;
const POSITION = 'point(lng, lat)';

/** Conditions on the matches found so far. */
const NEEDS_EXACT_MATCHES = `count(*) FILTER (WHERE is_exact) < ${RESULT_COUNT}`;
const NEEDS_TYPO_MATCHES = `count(*) FILTER (WHERE is_exact) = 0 AND count(*) < ${RESULT_COUNT}`;
const NEEDS_DISTANT_MATCHES = `${NEEDS_EXACT_MATCHES} AND count(*) FILTER (WHERE search_name = $searchText) = 0`;
const HAS_NO_MATCH = 'count(*) = 0';

interface PlaceSearchRow {
  place: PlaceSummary;
  cityName: string | null;
  isExact: boolean;
  /** Always true without an origin. */
  isNearby: boolean;
}

function buildCandidateQuery(clause: string): string {
  return `SELECT id, lat, lng, search_name FROM places WHERE status = 'published' ${clause} LIMIT ${CANDIDATE_COUNT}`;
}

function buildCityCandidateQuery(indexCondition: string): string {
  return `SELECT candidate.*
    FROM ${buildNearbyCityIdsSubquery('$originLat', '$originLng', NEARBY_CITY_COUNT)} city,
      LATERAL (${buildCandidateQuery(`AND city_id = city.id AND ${indexCondition}`)}) candidate`;
}

/**
 * Widens the search in steps: the nearest places, the surrounding cities, the world. A step runs only if the
 * previous ones leave room in the result, so a frequent word, whose index entries are many, ends at the first.
 */
function buildMatchQuery(matcher: NameMatcher, hasOrigin: boolean): string {
  const { exactIndexCondition, typoIndexCondition } = matcher;
  const selectMatches = (candidateQuery: string) =>
    `SELECT *, ${matcher.exactCondition} AS is_exact FROM (${candidateQuery}) candidate WHERE ${matcher.typoCondition}`;
  const selectCityMatches = (indexCondition: string) => selectMatches(buildCityCandidateQuery(indexCondition));
  const selectWorldMatches = (indexCondition: string) => selectMatches(buildCandidateQuery(`AND ${indexCondition}`));

  const citySteps = [
    { matchQuery: selectCityMatches(exactIndexCondition), precondition: NEEDS_EXACT_MATCHES },
    { matchQuery: selectCityMatches(typoIndexCondition), precondition: NEEDS_TYPO_MATCHES },
  ];
  const worldSteps = [
    {
      matchQuery: selectWorldMatches(exactIndexCondition),
      precondition: hasOrigin ? NEEDS_DISTANT_MATCHES : NEEDS_EXACT_MATCHES,
    },
    { matchQuery: selectWorldMatches(typoIndexCondition), precondition: hasOrigin ? HAS_NO_MATCH : NEEDS_TYPO_MATCHES },
  ];
  const steps = [...(hasOrigin ? citySteps : []), ...worldSteps].map(
    ({ matchQuery, precondition }, index) => `step${index + 1} AS (
      SELECT * FROM step${index}
      UNION ${matchQuery} AND (SELECT ${precondition} FROM step${index})
    )`,
  );
  const nearestOrder = hasOrigin ? `ORDER BY ${POSITION} <-> point($originLng, $originLat)` : '';
  return `WITH step0 AS (${selectMatches(buildCandidateQuery(nearestOrder))}), ${steps.join(', ')}
    SELECT * FROM step${steps.length}`;
}

/** Order: no typo, nearby, the whole name, then distance. */
export function searchPlaces(database: Database, matcher: NameMatcher, origin?: Coordinates) {
  const order = 'is_exact DESC, is_nearby DESC, is_whole_name DESC, arc, matches.search_name, matches.id';
  return database.selectPreparedRows<PlaceSearchRow>(
    `SELECT ${buildPlaceSummaryJson('places')} AS place, cities.name AS "cityName",
       is_exact AS "isExact", is_nearby AS "isNearby"
     FROM (
       SELECT id, search_name, is_exact, search_name = $searchText AS is_whole_name,
         ${origin ? buildNearbyCondition(POSITION) : 'true'} AS is_nearby,
         ${origin ? buildArcExpression(POSITION) : '0'} AS arc
       FROM (${buildMatchQuery(matcher, origin !== undefined)}) matches
       ORDER BY ${order} LIMIT ${RESULT_COUNT}
     ) matches
     JOIN places ON places.id = matches.id
     LEFT JOIN cities ON cities.id = places.city_id
     ORDER BY ${order}`,
    { ...matcher.bindings, ...(origin && buildNearbyBindings(origin)) },
  );
}
