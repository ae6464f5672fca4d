import { buildPlaceSummaryJson } from './place.serializer.ts';

/** SQL for the `PlaceSummary` of the place whose id is the expression `placeId`, or NULL when that is NULL. */
export function buildPlaceSummarySubquery(placeId: string): string {
  return `(SELECT ${buildPlaceSummaryJson('places')} FROM places WHERE places.id = ${placeId})`;
}
