import type { Database } from '../../db/database.ts';
import type { Place } from '../places/place.model.ts';

export type ImportedPlaceRow = Pick<
  Place,
  'sourceId' | 'name' | 'category' | 'lat' | 'lng' | 'address' | 'timeZone' | 'cityId'
>;

/**
 * Returns one row per created or changed place. An existing place keeps its id and status, and one that a moderator
 * edited is not written at all. `xmax` is 0 in a row version that an insert created.
 */
export function upsertPlaces(database: Database, rows: ImportedPlaceRow[], updatesExisting: boolean) {
  return database.selectRows<{ isCreated: boolean }>(
    `INSERT INTO places (id, status, source_id, name, category, lat, lng, address, time_zone, city_id)
     SELECT gen_random_uuid(), 'published', input.*
     FROM json_to_recordset($rows) AS input (
       "sourceId" text, name text, category text, lat float8, lng float8, address text, "timeZone" text, "cityId" integer
     )
     ON CONFLICT (source_id) DO UPDATE
     SET name = excluded.name, category = excluded.category, lat = excluded.lat, lng = excluded.lng,
       address = excluded.address, time_zone = excluded.time_zone, city_id = excluded.city_id
     WHERE $updatesExisting AND places.edited_at IS NULL
       AND (places.name, places.category, places.lat, places.lng, places.address, places.time_zone, places.city_id)
         IS DISTINCT FROM (excluded.name, excluded.category, excluded.lat, excluded.lng, excluded.address,
           excluded.time_zone, excluded.city_id)
     RETURNING xmax = 0 AS "isCreated"`,
    { rows: JSON.stringify(rows), updatesExisting },
  );
}
