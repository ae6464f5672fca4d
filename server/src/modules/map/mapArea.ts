import type { PlaceCategory } from '../places/place.schemas.ts';
import type { GoingFilters } from '../plans/going.schemas.ts';
import { buildBoundingBoxBindings, buildBoundingBoxCondition, type BoundingBox } from './boundingBox.ts';

/** The places that a request is about. A statement that uses these conditions must bind `buildAreaBindings`. */
export interface MapArea {
  bbox: BoundingBox;
  category?: PlaceCategory;
}

export function buildAreaBindings({ bbox, category }: MapArea) {
  return { ...buildBoundingBoxBindings(bbox), category };
}

export function buildCategoryCondition(alias: string, { category }: MapArea): string {
  return category ? `${alias}.category = $category` : 'true';
}

export function buildAreaCondition(alias: string, area: MapArea): string {
  return `${buildBoundingBoxCondition(alias, area.bbox)} AND ${buildCategoryCondition(alias, area)}`;
}

/** The `planned_places` row at `alias` can have a plan that fits `query`. Also needs `buildGoingBindings`. */
export function buildPlannedPlaceCondition(alias: string, query: MapArea & GoingFilters): string {
  return `${buildAreaCondition(alias, query)} AND ${alias}.expires_at > $now
    AND ${alias}.date ${query.date ? '= $date' : 'IS NULL'}
    ${query.activityType ? `AND $activityType = ANY (${alias}.activity_types)` : ''}`;
}
