import type { InferAttributes } from 'sequelize';
import type { Database } from '../../db/database.ts';
import { KM_PER_DEGREE, type Coordinates } from '../../lib/geo.ts';
import type { City } from './city.model.ts';

export type CityRow = InferAttributes<City>;

const CANDIDATE_COUNT = 20;
const URBAN_POPULATION_PER_SQUARE_KM = 6000;
const MIN_PARENT_POPULATION = 100_000;
const MIN_PARENT_POPULATION_RATIO = 2;

/** The select list for a `CityRow`. */
export const CITY_COLUMNS = `cities.id, cities.name, cities.region, cities.country_code AS "countryCode",
  cities.lat, cities.lng, cities.population, cities.time_zone AS "timeZone"`;

/** SQL for a squared distance in degrees of latitude. It is accurate over the extent of a city. */
function buildSquaredDistance(alias: string, lat: string, lng: string): string {
  return `((${alias}.lat - ${lat}) ^ 2 + ((${alias}.lng - ${lng}) * cosd(${lat})) ^ 2)`;
}

/**
 * SQL for the ids of the `cityCount` cities around a point; `lat` and `lng` are SQL expressions.
 * Distance is weighted by population, so that a city's outskirts do not belong to a small neighbour.
 */
export function buildNearbyCityIdsSubquery(lat: string, lng: string, cityCount: number): string {
  return `(
    SELECT candidate.id
    FROM (
      SELECT nearby.id, nearby.lat, nearby.lng, nearby.population FROM cities nearby
      WHERE NOT nearby.is_district
      ORDER BY point(nearby.lng, nearby.lat) <-> point(${lng}, ${lat}) LIMIT ${CANDIDATE_COUNT}
    ) candidate
    ORDER BY ${buildSquaredDistance('candidate', lat, lng)} / (candidate.population + 1)
    LIMIT ${cityCount}
  )`;
}

/** SQL for the id of the city that a point belongs to; `lat` and `lng` are parameters or qualified columns. */
export function buildCityIdSubquery(lat: string, lng: string): string {
  return buildNearbyCityIdsSubquery(lat, lng, 1);
}

/** Returns one city per point, in the order of `points`, or none while the cities table is empty. */
export function listCitiesAt(database: Database, points: Coordinates[]): Promise<CityRow[]> {
  return database.selectRows<CityRow>(
    `WITH located AS MATERIALIZED (
       SELECT input.index, ${buildCityIdSubquery('input.lat', 'input.lng')} AS city_id
       FROM unnest($lats::float8[], $lngs::float8[]) WITH ORDINALITY input (lat, lng, index)
     )
     SELECT ${CITY_COLUMNS} FROM located JOIN cities ON cities.id = located.city_id ORDER BY located.index`,
    { lats: points.map(({ lat }) => lat), lngs: points.map(({ lng }) => lng) },
  );
}

/** Returns undefined only while the cities table is empty. */
export async function findCityAt(database: Database, point: Coordinates): Promise<CityRow | undefined> {
  const [city] = await listCitiesAt(database, [point]);
  return city;
}

/** Inserts the records of cities.csv whose id is new, with their alternate names. Returns their count. */
export async function insertMissingCities(database: Database, records: unknown[]): Promise<number> {
  const insertedRows = await database.selectRows(
    `WITH input AS (
       SELECT * FROM json_to_recordset($records) AS record (
         geoname_id integer, name text, region text, country_code text, lat float8, lng float8,
         population integer, time_zone text, alternate_names text
       )
       WHERE NOT EXISTS (SELECT FROM cities WHERE cities.id = record.geoname_id)
     ), inserted_names AS (
       INSERT INTO city_alternate_names (search_name, city_id)
       SELECT DISTINCT normalize_search_text(string_to_table(alternate_names, '|')), geoname_id FROM input
     )
     INSERT INTO cities (id, name, region, country_code, lat, lng, population, time_zone)
     SELECT geoname_id, name, region, country_code, lat, lng, population, time_zone FROM input
     RETURNING id`,
    { records: JSON.stringify(records) },
  );
  return insertedRows.length;
}

/**
 * GeoNames lists districts as cities. A row counts as a district when it lies within a much larger city of its
 * region, whose extent is estimated as a circle of urban density.
 */
export function markDistricts(database: Database): Promise<void> {
  return database.executeStatement(
    `UPDATE cities district SET is_district = true
     FROM (
       SELECT *, sqrt(population / pi() / ${URBAN_POPULATION_PER_SQUARE_KM}) / ${KM_PER_DEGREE} AS radius
       FROM cities WHERE population >= ${MIN_PARENT_POPULATION}
     ) parent
     WHERE (district.country_code, district.region) = (parent.country_code, parent.region)
       AND parent.population >= district.population * ${MIN_PARENT_POPULATION_RATIO}
       AND ${buildSquaredDistance('district', 'parent.lat', 'parent.lng')} <= parent.radius ^ 2`,
    {},
  );
}
