import { useState } from 'react';
import type { BoundingBox } from '@/api/generated';
import { useDisclosure } from '@/components/useDisclosure';
import { useEventMarkers } from '@/features/events/useEventMarkers';
import { useCameraRequests } from '../cameraRequests';
import { formatBbox } from '../mapGeometry';
import { formatGoingCount } from '../mapLabels';
import { useLastMapCamera } from '../mapSnapshot';
import { buildMarkers } from '../markers/markerBuilders';
import { useFirstVisitCentering } from './useFirstVisitCentering';
import { useMapArea } from './useMapArea';
import { useMapViewport } from './useMapViewport';
import { useOpenPlace } from './useOpenPlace';
import { useOwnPosition } from './useOwnPosition';

export function useMapScreen() {
  const initialCamera = useLastMapCamera();
  const { mapRef, viewport, onViewportChange, moveCamera, fitBounds } = useMapViewport();
  const { area, contentQuery } = useMapArea(viewport);
  const { ownPosition, isLocating, showOwnPosition } = useOwnPosition(moveCamera);
  const openPlace = useOpenPlace();
  const clusterSheet = useDisclosure();
  const [clusterBounds, setClusterBounds] = useState<BoundingBox>();
  const [highlightedId, setHighlightedId] = useState<string>();
  useCameraRequests(moveCamera);
  useFirstVisitCentering(moveCamera);

  const content = contentQuery.data;
  const eventMarkers = useEventMarkers(content?.isBeyondCity ? undefined : area);
  const highlightedPlace = content?.busiestPlaces.find(({ id }) => id === highlightedId) ?? content?.busiestPlaces[0];

  const markers = buildMarkers({
    content,
    camera: viewport ?? initialCamera,
    bounds: viewport?.bounds,
    highlight: highlightedPlace && { place: highlightedPlace, label: formatGoingCount(highlightedPlace.goingCount) },
    eventMarkers: content?.isBeyondCity ? [] : eventMarkers,
    ownPosition,
    onPlacePress: openPlace,
    onClusterPress({ zoomTarget, bounds }) {
      if (zoomTarget) return fitBounds(zoomTarget);
      setClusterBounds(bounds);
      clusterSheet.open();
    },
  });

  return {
    mapProps: { ref: mapRef, initialCamera, markers, onViewportChange },
    sheetProps: { area, contentQuery, highlightedId: highlightedPlace?.id, onHighlight: setHighlightedId },
    contentQuery,
    clusterSheet,
    clusterArea: clusterBounds && { ...area, bbox: formatBbox(clusterBounds) },
    isLocating,
    showOwnPosition,
  };
}
