import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { BoundingBox } from '@/api/generated';
import { useDisclosure } from '@/components/useDisclosure';
import { useCameraRequests } from '../cameraRequests';
import { formatBbox } from '../mapGeometry';
import { formatGoingCount } from '../mapLabels';
import { useLastMapCamera } from '../mapSnapshot';
import { buildMarkers } from '../markers/markerBuilders';
import type { MapOverlays } from '../markers/markerLayout';
import { useFirstVisitCentering } from './useFirstVisitCentering';
import { useMapArea } from './useMapArea';
import { useMapEvents } from './useMapEvents';
import { useMapViewport } from './useMapViewport';
import { useOpenPlace } from './useOpenPlace';
import { useOwnPosition } from './useOwnPosition';

export function useMapScreen(overlays: MapOverlays) {
  const navigation = useNavigation();
  const initialCamera = useLastMapCamera();
  const { mapRef, viewport, onViewportChange, moveCamera, fitBounds, zoomOut } = useMapViewport();
  const { area, contentQuery } = useMapArea(viewport);
  const { ownPosition, isLocating, showOwnPosition } = useOwnPosition(moveCamera);
  const openPlace = useOpenPlace();
  const clusterSheet = useDisclosure();
  const [clusterBounds, setClusterBounds] = useState<BoundingBox>();
  const [highlightedId, setHighlightedId] = useState<string>();
  useCameraRequests(moveCamera);
  useFirstVisitCentering(moveCamera);

  const content = contentQuery.data;
  const events = useMapEvents(content?.isBeyondCity ? undefined : area);
  const highlightedPlace = content?.busiestPlaces.find(({ id }) => id === highlightedId) ?? content?.busiestPlaces[0];

  const markers = buildMarkers({
    content,
    viewport,
    overlays,
    highlight: highlightedPlace && { place: highlightedPlace, label: formatGoingCount(highlightedPlace.goingCount) },
    events,
    ownPosition,
    onPlacePress: openPlace,
    onEventPress: ({ id }) => navigation.navigate('EventDetail', { eventId: id }),
    onDotPress: moveCamera,
    onClusterPress({ zoomTarget, bounds }) {
      if (zoomTarget) return fitBounds(zoomTarget);
      setClusterBounds(bounds);
      clusterSheet.open();
    },
  });

  return {
    mapProps: { ref: mapRef, initialCamera, markers, onViewportChange },
    sheetProps: {
      area,
      contentQuery,
      highlightedId: highlightedPlace?.id,
      onHighlight: setHighlightedId,
      onZoomOut: zoomOut,
    },
    clusterSheetProps: {
      isOpen: clusterSheet.isOpen,
      onClose: clusterSheet.close,
      area: clusterBounds && { ...area, bbox: formatBbox(clusterBounds) },
    },
    isLocating,
    showOwnPosition,
  };
}
