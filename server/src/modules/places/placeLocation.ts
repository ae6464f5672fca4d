import type { Context } from '../../context.ts';
import type { Coordinates } from '../../lib/geo.ts';
import { loadTimeZoneFinder } from '../../lib/timeZone.ts';
import { findCityAt } from '../cities/city.queries.ts';

/** geo-tz keeps every boundary that it has read, which a long-running server would never release. */
async function clearTimeZoneCache(): Promise<void> {
  const { setCache } = await import('geo-tz/all');
  setCache({ store: new Map() });
}

/** The columns of a place that follow from its position. */
export async function buildLocationFields({ database }: Context, position: Coordinates) {
  const findTimeZone = await loadTimeZoneFinder();
  const timeZone = findTimeZone(position);
  await clearTimeZoneCache();
  const city = await findCityAt(database, position);
  return { ...position, timeZone, cityId: city?.id ?? null };
}
