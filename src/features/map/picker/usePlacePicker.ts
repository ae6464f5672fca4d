import { useState } from 'react';
import { Keyboard } from 'react-native';
import type { City, ClusterMarker, MapPlace, PlaceCategory, PlaceSummary } from '@/api/generated';
import type { MapCamera, MapViewport } from '@/platform/mapView';
import { useExploredArea } from '../exploredArea';
import { useMapViewport } from '../hooks/useMapViewport';
import { CITY_ZOOM, formatBbox, STREET_ZOOM } from '../mapGeometry';
import { useMapContent } from '../mapQueries';
import { buildMarkers } from '../markers/markerBuilders';

export function usePlacePicker(initialPlace: PlaceSummary | null) {
  const { center } = useExploredArea();
  const { mapRef, viewport, onViewportChange, moveCamera, fitBounds } = useMapViewport();
  const { lat, lng } = initialPlace ?? center;
  // Search results replace the map, which then mounts again at this camera.
  const [camera, setCamera] = useState<MapCamera>({ center: { lat, lng }, zoom: STREET_ZOOM });
  const [text, setText] = useState('');
  const [category, setCategory] = useState<PlaceCategory>();
  const [selection, setSelection] = useState<{ place?: MapPlace; cluster?: ClusterMarker }>(
    initialPlace ? { place: { ...initialPlace, goingCount: 0 } } : {},
  );
  const contentQuery = useMapContent(viewport && { bbox: formatBbox(viewport.bounds), category });

  const selectPlace = (place: MapPlace) => setSelection({ place });
  const markers = buildMarkers({
    content: contentQuery.data,
    viewport,
    highlight: selection.place && { place: selection.place, label: selection.place.name },
    onPlacePress: selectPlace,
    onDotPress: moveCamera,
    onClusterPress: (cluster) => (cluster.zoomTarget ? fitBounds(cluster.zoomTarget) : setSelection({ cluster })),
  });

  function trackViewport(nextViewport: MapViewport) {
    setCamera(nextViewport);
    onViewportChange(nextViewport);
  }

  function showCity(city: City) {
    Keyboard.dismiss();
    setText('');
    setSelection({});
    setCamera({ center: { lat: city.lat, lng: city.lng }, zoom: CITY_ZOOM });
  }

  return {
    mapProps: { ref: mapRef, initialCamera: camera, markers, onViewportChange: trackViewport },
    center: camera.center,
    contentQuery,
    text,
    setText,
    category,
    setCategory,
    selectedPlace: selection.place,
    selectedArea: selection.cluster && { bbox: formatBbox(selection.cluster.bounds), category },
    selectPlace,
    showCity,
  };
}
