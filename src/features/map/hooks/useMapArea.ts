import { useEffect } from 'react';
import type { OperationId } from '@/api/queryClient';
import { useRefetchOnFocus } from '@/api/useRefetchOnFocus';
import type { MapViewport } from '@/platform/mapView';
import { reportShownArea } from '../cameraRequests';
import { useMapFilters } from '../mapFilters';
import { formatBbox } from '../mapGeometry';
import { useMapContent } from '../mapQueries';
import { saveMapSnapshot, useMapSnapshot } from '../mapSnapshot';
import { useDistanceOrigin } from '../useDistanceOrigin';

/** No socket event announces another member's new plan or event. */
const AREA_OPERATIONS: OperationId[] = ['getMapContent', 'listEventMarkers', 'listAreaPlaces', 'listPartners'];

/** Loads `viewport` under the map's filters. `contentQuery.data` falls back to the last loaded content. */
export function useMapArea(viewport: MapViewport | undefined) {
  const filters = useMapFilters();
  const origin = useDistanceOrigin();
  const snapshot = useMapSnapshot();
  const area = viewport && { bbox: formatBbox(viewport.bounds), ...filters };
  const { data, dataUpdatedAt, isPlaceholderData, error, refetch } = useMapContent(area && { ...area, ...origin });
  useRefetchOnFocus(AREA_OPERATIONS);

  useEffect(() => {
    if (!viewport || !data || isPlaceholderData) return;
    const { center, zoom } = viewport;
    saveMapSnapshot({ content: data, camera: { center, zoom }, loadedAt: dataUpdatedAt });
    if (!data.isBeyondCity) reportShownArea({ center, cityName: data.cityName });
  }, [viewport, data, dataUpdatedAt, isPlaceholderData]);

  return { area, contentQuery: { data: data ?? snapshot?.content, error, refetch } };
}
