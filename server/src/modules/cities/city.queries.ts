import type { InferAttributes } from 'sequelize';
import type { Database } from '../../db/database.ts';
import type { Coordinates } from '../../lib/geo.ts';
import type { City } from './city.model.ts';

const CANDIDATE_COUNT = 20;

/**
 * SQL for the id of the city that a point belongs to; `lat` and `lng` are SQL expressions.
 * GeoNames lists districts as cities, so distance is weighted by population and a city outranks its own districts.
 */
export function buildCityIdSubquery(lat: string, lng: string): string {
  return `(
    SELECT candidate.id
    FROM (
      SELECT * FROM cities nearby ORDER BY point(nearby.lng, nearby.lat) <-> point(${lng}, ${lat}) LIMIT ${CANDIDATE_COUNT}
    ) candidate
    ORDER BY ((candidate.lat - ${lat}) ^ 2 + ((candidate.lng - ${lng}) * cosd(${lat})) ^ 2) / (candidate.population + 1)
    LIMIT 1
  )`;
}

/** Returns undefined only while the cities table is empty. */
export async function findCityAt(database: Database, { lat, lng }: Coordinates) {
  const [city] = await database.selectRows<InferAttributes<City>>(
    `SELECT id, name, region, country_code AS "countryCode", lat, lng, population, time_zone AS "timeZone"
     FROM cities WHERE id = ${buildCityIdSubquery('$lat', '$lng')}`,
    { lat, lng },
  );
  return city;
}
