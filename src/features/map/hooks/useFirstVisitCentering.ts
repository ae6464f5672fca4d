import { useEffect, useRef } from 'react';
import { useOwnProfile } from '@/features/account/ownAccountQueries';
import type { MapCamera } from '@/platform/mapView';
import { NEIGHBORHOOD_ZOOM } from '../mapGeometry';
import { useMapSnapshot } from '../mapSnapshot';
import { useDistanceOrigin } from '../useDistanceOrigin';

const MAX_HOME_OFFSET_DEGREES = 0.01;

/** The map first opens at home, which is stored rounded. For a member who is there, this corrects the rounding. */
export function useFirstVisitCentering(moveCamera: (camera: MapCamera) => void): void {
  const { home } = useOwnProfile();
  const { lat, lng } = useDistanceOrigin();
  const isPending = useRef(useMapSnapshot() === undefined);

  useEffect(() => {
    if (!isPending.current || lat === undefined || lng === undefined) return;
    isPending.current = false;
    if (Math.hypot(lat - home.lat, lng - home.lng) > MAX_HOME_OFFSET_DEGREES) return;
    moveCamera({ center: { lat, lng }, zoom: NEIGHBORHOOD_ZOOM });
  }, [lat, lng, home, moveCamera]);
}
