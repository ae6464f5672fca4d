import type { Context } from '../../context.ts';
import type { Coordinates } from '../../lib/geo.ts';
import { findCityAt } from '../cities/city.queries.ts';

/** Two decimals are about one kilometre. */
const HOME_DECIMAL_COUNT = 2;

/** The profile columns for a home position. The exact position is never stored. */
export async function buildHomeFields({ database }: Context, home: Coordinates) {
  const lat = Number(home.lat.toFixed(HOME_DECIMAL_COUNT));
  const lng = Number(home.lng.toFixed(HOME_DECIMAL_COUNT));
  const city = await findCityAt(database, { lat, lng });
  return { homeLat: lat, homeLng: lng, homeCityId: city?.id ?? null };
}
