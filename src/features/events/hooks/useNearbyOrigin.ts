import type { Coordinates } from '@/api/generated';
import { useOwnProfile } from '@/features/account/ownAccountQueries';
import { useExploredArea } from '@/features/map/exploredArea';
import { useDistanceOrigin } from '@/features/map/useDistanceOrigin';

/** At most 22 km along each axis, which is well inside the radius of a nearby list. */
const SAME_AREA_DEGREES = 0.2;

/**
 * The point that a nearby list is searched around and measured from: the member's position while the map shows
 * their own area, otherwise the centre of the map.
 */
export function useNearbyOrigin(): Coordinates {
  const { center } = useExploredArea();
  const position = { ...useOwnProfile().home, ...useDistanceOrigin() };
  const offsetDegrees = Math.max(Math.abs(position.lat - center.lat), Math.abs(position.lng - center.lng));
  return offsetDegrees <= SAME_AREA_DEGREES ? position : center;
}
