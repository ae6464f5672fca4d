import { useCallback, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';
import type { MapBounds, MapCamera, MapViewHandle, MapViewport } from '@/platform/mapView';
import { getFittingCamera, ZOOM_STEP } from '../mapGeometry';

const VIEWPORT_DEBOUNCE_MS = 250;

/** Controls a `MapView`. `viewport` is the first one at once, then the last of each series of movements. */
export function useMapViewport() {
  const { width } = useWindowDimensions();
  const mapRef = useRef<MapViewHandle>(null);
  const [viewport, setViewport] = useState<MapViewport>();
  const setViewportDebounced = useDebouncedCallback(setViewport, VIEWPORT_DEBOUNCE_MS);
  const moveCamera = useCallback((camera: MapCamera) => mapRef.current?.moveCamera(camera), []);

  return {
    mapRef,
    viewport,
    onViewportChange: viewport ? setViewportDebounced : setViewport,
    moveCamera,
    fitBounds: (bounds: MapBounds) => moveCamera(getFittingCamera(bounds, width)),
    zoomOut: () => viewport && moveCamera({ center: viewport.center, zoom: viewport.zoom - ZOOM_STEP }),
  };
}
