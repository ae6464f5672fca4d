import type { Coordinates } from '@/api/generated';
import { useOwnProfile } from '@/features/account/ownAccountQueries';
import { useExploredArea } from './exploredArea';
import { roundCoordinates } from './mapGeometry';
import { useDistanceOrigin } from './useDistanceOrigin';

/** At most 22 km along each axis, which is well inside the radius of a nearby list. */
const SAME_AREA_DEGREES = 0.2;
const AREA_KEY_DECIMAL_COUNT = 1;

interface NearbyOrigin {
  /** The member's position while the map shows their own area, otherwise the centre of the map. */
  origin: Coordinates;
  /** When false, the list's distances are not from the member and must not be shown. */
  isOwnPosition: boolean;
  /** For query keys. It is coarse, so that walking around a city does not store a list for every street. */
  areaKey: Coordinates;
}

/** The point that a nearby list is searched around and measured from. */
export function useNearbyOrigin(): NearbyOrigin {
  const { center } = useExploredArea();
  const position = { ...useOwnProfile().home, ...useDistanceOrigin() };
  const offsetDegrees = Math.max(Math.abs(position.lat - center.lat), Math.abs(position.lng - center.lng));
  const isOwnPosition = offsetDegrees <= SAME_AREA_DEGREES;
  const origin = isOwnPosition ? position : center;
  return { origin, isOwnPosition, areaKey: roundCoordinates(origin, AREA_KEY_DECIMAL_COUNT) };
}
