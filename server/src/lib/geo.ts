import { distance } from '@turf/distance';

export interface Coordinates {
  lat: number;
  lng: number;
}

export const KM_PER_DEGREE = 111.195;
const DISTANCE_STEP_KM = 0.5;

export function getDistanceMeters(from: Coordinates, to: Coordinates): number {
  return distance([from.lng, from.lat], [to.lng, to.lat], { units: 'meters' });
}

/** The only form in which a distance leaves the server: a multiple of 0.5 km, and at least 0.5 km. */
export function getRoundedDistanceKm(from: Coordinates, to: Coordinates): number {
  const stepCount = Math.round(getDistanceMeters(from, to) / 1000 / DISTANCE_STEP_KM);
  return Math.max(stepCount, 1) * DISTANCE_STEP_KM;
}
