import type { Context } from '../../context.ts';
import { PAGE_SIZE } from '../../http/pagination.ts';
import type { ManagedPlace, ManagedPlaceQuery } from './managedPlace.schemas.ts';

const MANAGED_PLACE_QUERY = `
  SELECT id, name, category, address, lat, lng, time_zone AS "timeZone", status,
    (SELECT name FROM cities WHERE id = places.city_id) AS "cityName"
  FROM places`;

const FILTER_CONDITIONS: Record<ManagedPlaceQuery['filter'], string> = {
  edited: 'edited_at IS NOT NULL',
  hidden: "status = 'hidden'",
};

export async function selectManagedPlace({ database }: Context, placeId: string) {
  const [row] = await database.selectRows<ManagedPlace>(`${MANAGED_PLACE_QUERY} WHERE id = $placeId`, { placeId });
  return row;
}

/** The cursor is an id, because a name can be too long for one. */
export function selectManagedPlaces({ database }: Context, { filter, cursor }: ManagedPlaceQuery) {
  return database.selectRows<ManagedPlace>(
    `${MANAGED_PLACE_QUERY}
     WHERE ${FILTER_CONDITIONS[filter]}
       ${cursor ? 'AND (search_name, id) > (SELECT search_name, id FROM places WHERE id = $cursor)' : ''}
     ORDER BY search_name, id
     LIMIT ${PAGE_SIZE + 1}`,
    { cursor },
  );
}
