import { fireEvent, screen } from '@testing-library/react-native';
import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { Pressable, View } from 'react-native';
import type { MapCamera, MapViewport, MapViewProps } from '@/platform/mapView';

const MAP_TEST_ID = 'map';

/** A viewport that spans one map tile in each direction from the centre. */
function getViewport({ center, zoom }: MapCamera): MapViewport {
  const span = 360 / 2 ** zoom;
  const { lat, lng } = center;
  return { center, zoom, bounds: { west: lng - span, south: lat - span, east: lng + span, north: lat + span } };
}

/** Shows each marker as a button. */
export function FakeMapView({ ref, initialCamera, markers, circle, onViewportChange }: MapViewProps) {
  const [camera, setCamera] = useState(initialCamera);
  const reportViewport = useEffectEvent((viewport: MapViewport) => onViewportChange?.(viewport));
  useImperativeHandle(ref, () => ({ moveCamera: setCamera }), []);
  useEffect(() => void reportViewport(getViewport(camera)), [camera]);

  return (
    <View testID={MAP_TEST_ID} {...{ camera, circle, onCameraChange: setCamera }}>
      {markers.map(({ id, accessibilityLabel, content, onPress }) => (
        <Pressable key={id} role="button" aria-label={accessibilityLabel} onPress={() => onPress?.()}>
          {content}
        </Pressable>
      ))}
    </View>
  );
}

function getMap() {
  return screen.getByTestId(MAP_TEST_ID, { includeHiddenElements: true });
}

export function getMapState(): { camera: MapCamera; circle: MapViewProps['circle'] } {
  const { camera, circle } = getMap().props;
  return { camera, circle };
}

/** Moves the map as the member's gesture would. */
export function moveMap(camera: MapCamera): void {
  fireEvent(getMap(), 'cameraChange', camera);
}
