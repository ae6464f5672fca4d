import type { PlaceSummary } from './place.schemas.ts';

export function serializePlaceSummary(place: PlaceSummary): PlaceSummary {
  const { id, name, category, address, lat, lng, timeZone } = place;
  return { id, name, category, address, lat, lng, timeZone };
}

/** SQL that selects the `places` row at `alias` as a `PlaceSummary`. */
export function buildPlaceSummaryJson(alias: string): string {
  return `json_build_object(
    'id', ${alias}.id, 'name', ${alias}.name, 'category', ${alias}.category, 'address', ${alias}.address,
    'lat', ${alias}.lat, 'lng', ${alias}.lng, 'timeZone', ${alias}.time_zone
  )`;
}
