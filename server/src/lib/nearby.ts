import { KM_PER_DEGREE, type Coordinates } from './geo.ts';

const NEARBY_RADIUS_KM = 50;
export const NEARBY_RADIUS_DEGREES = NEARBY_RADIUS_KM / KM_PER_DEGREE;

/** The values of the parameters in this file's SQL. */
export function buildNearbyBindings({ lat, lng }: Coordinates) {
  const polewardLat = Math.min(Math.abs(lat) + NEARBY_RADIUS_DEGREES, 90);
  const lngRadius = Math.min(NEARBY_RADIUS_DEGREES / Math.cos((polewardLat * Math.PI) / 180), 180);
  return { originLat: lat, originLng: lng, lngRadius };
}

/**
 * SQL for the great-circle distance, in degrees, from the origin to `position`, a `point(lng, lat)`.
 * It uses cosines only, because PostgreSQL raises an underflow error on a product of tiny sines.
 */
export function buildArcExpression(position: string): string {
  const [lng, lat] = [`(${position})[0]`, `(${position})[1]`];
  return `acosd(greatest(-1,
    cosd(${lat} - $originLat::float8) - cosd(${lat}) * cosd($originLat) * (1 - cosd(${lng} - $originLng::float8))
  ))`;
}

/** `position` is within `NEARBY_RADIUS_KM` of the origin. */
export function buildNearbyCondition(position: string): string {
  return `(${buildArcExpression(position)} <= ${NEARBY_RADIUS_DEGREES})`;
}

/** A superset of `buildNearbyCondition` that a GiST index answers, across the antimeridian too. */
export function buildNearbyIndexCondition(position: string): string {
  const extent = `point($lngRadius, ${NEARBY_RADIUS_DEGREES})`;
  const boxConditions = [-360, 0, 360].map((lngOffset) => {
    const center = `point($originLng::float8 + ${lngOffset}, $originLat::float8)`;
    return `${position} <@ box(${center} - ${extent}, ${center} + ${extent})`;
  });
  return `(${boxConditions.join(' OR ')})`;
}
