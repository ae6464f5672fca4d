import type { Coordinates } from '@/api/generated';
import type { MapBounds, MapCamera, MapViewport } from '@/platform/mapView';

export const CITY_ZOOM = 14;
/** About a kilometre across a phone. */
export const NEIGHBORHOOD_ZOOM = 15;
export const STREET_ZOOM = 17;
/** Of a button or a marker that zooms. */
export const ZOOM_STEP = 2;

const TILE_SIZE = 256;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Screen points in the Web Mercator plane of one zoom. `y` grows northwards. */
export interface MapPoint {
  x: number;
  y: number;
}

function projectPosition({ lat, lng }: Coordinates, zoom: number): MapPoint {
  const pointsPerRadian = (TILE_SIZE * 2 ** zoom) / (2 * Math.PI);
  return {
    x: lng * RADIANS_PER_DEGREE * pointsPerRadian,
    y: Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) * pointsPerRadian,
  };
}

function unprojectPoint({ x, y }: MapPoint, zoom: number): Coordinates {
  const radiansPerPoint = (2 * Math.PI) / (TILE_SIZE * 2 ** zoom);
  const lng = (x * radiansPerPoint) / RADIANS_PER_DEGREE;
  return { lat: Math.atan(Math.sinh(y * radiansPerPoint)) / RADIANS_PER_DEGREE, lng: lng > 180 ? lng - 360 : lng };
}

/** Measured from the south-west corner. `x` is never negative: it runs eastwards, across the antimeridian too. */
export function projectToViewport({ lat, lng }: Coordinates, { bounds, zoom }: MapViewport): MapPoint {
  const origin = projectPosition({ lat: bounds.south, lng: bounds.west }, zoom);
  const point = projectPosition({ lat, lng: lng < bounds.west ? lng + 360 : lng }, zoom);
  return { x: point.x - origin.x, y: point.y - origin.y };
}

export function unprojectFromViewport({ x, y }: MapPoint, { bounds, zoom }: MapViewport): Coordinates {
  const origin = projectPosition({ lat: bounds.south, lng: bounds.west }, zoom);
  return unprojectPoint({ x: origin.x + x, y: origin.y + y }, zoom);
}

/** The camera at which `bounds` span `width` points. */
export function getFittingCamera({ west, south, east, north }: MapBounds, width: number): MapCamera {
  const southWest = projectPosition({ lat: south, lng: west }, 0);
  const northEast = projectPosition({ lat: north, lng: east < west ? east + 360 : east }, 0);
  return {
    center: unprojectPoint({ x: (southWest.x + northEast.x) / 2, y: (southWest.y + northEast.y) / 2 }, 0),
    zoom: Math.log2(width / (northEast.x - southWest.x)),
  };
}

/** The API's `bbox` parameter. */
export function formatBbox({ west, south, east, north }: MapBounds): string {
  return [west, south, east, north].join(',');
}

export function roundCoordinates({ lat, lng }: Coordinates, decimalCount: number): Coordinates {
  return { lat: Number(lat.toFixed(decimalCount)), lng: Number(lng.toFixed(decimalCount)) };
}
