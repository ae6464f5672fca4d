import type { Context } from '../../context.ts';
import { getRoundedDistanceKm } from '../../lib/geo.ts';
import { serializeCity } from '../cities/city.serializer.ts';
import { searchCities } from './citySearch.queries.ts';
import type { GeocodeQuery, GeocodeResult } from './geocode.schemas.ts';
import { createNameMatcher } from './nameMatcher.ts';
import { searchPlaces } from './placeSearch.queries.ts';

export async function searchLocations(
  { database }: Context,
  { q, lat, lng, kind }: GeocodeQuery,
): Promise<GeocodeResult> {
  const matcher = await createNameMatcher(database, q);
  if (!matcher) return { places: [], cities: [] };

  const origin = lat === undefined || lng === undefined ? undefined : { lat, lng };
  const [placeRows, cityRows] = await Promise.all([
    kind === 'cities' ? [] : searchPlaces(database, matcher, origin),
    kind === 'places' ? [] : searchCities(database, matcher, origin),
  ]);

  // Once the text matches as typed, corrections are noise: "cafe" must not offer Cape Town.
  const hasExactPlace = placeRows.some(({ isExact, isNearby }) => isExact && isNearby);
  const hasExactResult = hasExactPlace || cityRows.some(({ isExact }) => isExact);
  return {
    places: placeRows
      .filter(({ isExact }) => isExact || !hasExactPlace)
      .map(({ place, cityName }) => ({
        ...place,
        cityName,
        distanceKm: origin ? getRoundedDistanceKm(origin, place) : null,
      })),
    cities: cityRows.filter(({ isExact }) => isExact || !hasExactResult).map(serializeCity),
  };
}
