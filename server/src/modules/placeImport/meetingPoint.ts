import { along } from '@turf/along';
import { area } from '@turf/area';
import { flatten } from '@turf/flatten';
import { length } from '@turf/length';
import type { Geometry, LineString, Polygon, Position } from 'geojson';
import polylabel from 'polylabel';
import type { Coordinates } from '../../lib/geo.ts';
import type { PlaceCategory } from '../places/place.schemas.ts';

/** About one metre. */
const INTERIOR_PRECISION_DEGREES = 0.00001;
/** The precision of OpenStreetMap. */
const DECIMAL_COUNT = 7;

function findLargest<Item>(items: Item[], getSize: (item: Item) => number): Item | undefined {
  return items.toSorted((first, second) => getSize(second) - getSize(first))[0];
}

/** The point farthest from the outline. A centroid can lie in a park's pond, or outside an L-shaped building. */
function findInteriorPosition(polygons: Polygon[]): Position | undefined {
  const polygon = findLargest(polygons, area);
  return polygon && polylabel(polygon.coordinates as [number, number][][], INTERIOR_PRECISION_DEGREES);
}

function getLengthKm(geometry: LineString): number {
  return length({ type: 'Feature', properties: null, geometry });
}

function findMiddlePosition(lines: LineString[]): Position | undefined {
  const line = findLargest(lines, getLengthKm);
  return line && along(line, getLengthKm(line) / 2).geometry.coordinates;
}

function listRings({ coordinates }: Polygon): LineString[] {
  return coordinates.map((ring) => ({ type: 'LineString', coordinates: ring }));
}

function findPosition(geometry: Geometry, category: PlaceCategory): Position | undefined {
  const parts = flatten(geometry).features.map((feature) => feature.geometry as Geometry);
  const polygons = parts.filter((part) => part.type === 'Polygon');
  const lines = parts.filter((part) => part.type === 'LineString');
  // A running loop is its ring, not the land inside it.
  const interiorPosition = category === 'running_route' ? undefined : findInteriorPosition(polygons);
  return (
    interiorPosition ??
    findMiddlePosition([...lines, ...polygons.flatMap(listRings)]) ??
    parts.find((part) => part.type === 'Point')?.coordinates
  );
}

/** Returns a point that lies on `geometry`, or undefined if it is empty. */
export function findMeetingPoint(geometry: Geometry, category: PlaceCategory): Coordinates | undefined {
  const [lng, lat] = findPosition(geometry, category)?.map((value) => Number(value.toFixed(DECIMAL_COUNT))) ?? [];
  return lat === undefined || lng === undefined ? undefined : { lat, lng };
}
