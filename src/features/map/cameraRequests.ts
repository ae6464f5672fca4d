import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { create } from 'zustand';
import { useOwnProfile } from '@/features/account/ownAccountQueries';
import type { MapCamera } from '@/platform/mapView';
import { setExploredArea, type ExploredArea } from './exploredArea';
import { CITY_ZOOM } from './mapGeometry';

const useRequestedCamera = create<MapCamera | null>(() => null);

/** Events and offers move to `area` at once, and the Map tab does when it next shows. */
export function exploreArea(area: ExploredArea): void {
  setExploredArea(area);
  useRequestedCamera.setState({ center: area.center, zoom: CITY_ZOOM }, true);
}

/** Events and offers follow the area that the Map tab shows, unless it has yet to move to a requested one. */
export function reportShownArea(area: ExploredArea): void {
  if (!useRequestedCamera.getState()) setExploredArea(area);
}

/** Moves the Map tab to an area passed to `exploreArea`, and to the member's home when that changes. */
export function useCameraRequests(moveCamera: (camera: MapCamera) => void): void {
  const isFocused = useIsFocused();
  const requestedCamera = useRequestedCamera();
  const { home, homeCity } = useOwnProfile();
  const previousHome = useRef(home);

  useEffect(() => {
    if (previousHome.current.lat === home.lat && previousHome.current.lng === home.lng) return;
    previousHome.current = home;
    exploreArea({ center: home, cityName: homeCity?.name ?? null });
  }, [home, homeCity]);

  useEffect(() => {
    if (!isFocused || !requestedCamera) return;
    moveCamera(requestedCamera);
    useRequestedCamera.setState(null, true);
  }, [isFocused, requestedCamera, moveCamera]);
}
