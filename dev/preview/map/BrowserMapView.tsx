import 'leaflet/dist/leaflet.css';
import './map.css';
import { canvas } from 'leaflet';
import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { Circle, MapContainer, useMap } from 'react-leaflet';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/Text';
import { useTheme } from '@/design/theme';
import { spacing } from '@/design/tokens';
import type { MapViewProps } from '@/platform/mapView';
import { Basemap } from './Basemap';
import { BrowserMarker } from './BrowserMarker';
import { getMapCenter, getViewport } from './camera';

const NO_PADDING = { top: 0, bottom: 0 };
const MIN_ZOOM = 2;
const MAX_ZOOM = 20;

function CameraController({
  ref,
  padding = NO_PADDING,
  onViewportChange,
}: Pick<MapViewProps, 'ref' | 'padding' | 'onViewportChange'>) {
  const map = useMap();
  const reportViewport = useEffectEvent(() => {
    if (map.getSize().y > 0) onViewportChange?.(getViewport(map, padding));
  });
  useImperativeHandle(ref, () => ({ moveCamera: (camera) => map.setView(getMapCenter(camera, padding), camera.zoom) }));

  useEffect(() => {
    const handleMoveEnd = () => reportViewport();
    const observer = new ResizeObserver(() => {
      // A screen below the top of the stack has no size in the browser.
      if (map.getContainer().clientHeight === 0) return;
      map.invalidateSize();
      reportViewport();
    });
    observer.observe(map.getContainer());
    map.on('moveend', handleMoveEnd);
    return () => {
      observer.disconnect();
      map.off('moveend', handleMoveEnd);
    };
  }, [map]);

  return null;
}

export function BrowserMapView(props: MapViewProps) {
  const { ref, initialCamera, markers, circle, padding = NO_PADDING, isStatic, onViewportChange } = props;
  const { colors } = useTheme();
  const [renderer] = useState(() => canvas({ padding: isStatic ? 0 : 0.5 }));

  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.mapLand }]}>
      <MapContainer
        center={getMapCenter(initialCamera, padding)}
        zoom={initialCamera.zoom}
        minZoom={MIN_ZOOM}
        maxZoom={MAX_ZOOM}
        zoomSnap={0}
        renderer={renderer}
        trackResize={false}
        zoomControl={false}
        attributionControl={false}
        boxZoom={false}
        dragging={!isStatic}
        keyboard={!isStatic}
        touchZoom={!isStatic}
        scrollWheelZoom={!isStatic}
        doubleClickZoom={!isStatic}
        style={{ flex: 1, background: 'none', isolation: 'isolate' }}
      >
        <CameraController ref={ref} padding={padding} onViewportChange={onViewportChange} />
        <Basemap />
        {circle && (
          <Circle
            center={circle.center}
            radius={circle.radiusMeters}
            interactive={false}
            pathOptions={{ color: colors.brand, weight: 1.5, fillOpacity: 0.12 }}
          />
        )}
        {markers.map((marker) => (
          <BrowserMarker key={marker.id} marker={marker} />
        ))}
      </MapContainer>
      <Text
        allowFontScaling={false}
        variant="small"
        color="textSecondary"
        style={[styles.attribution, { bottom: padding.bottom }]}
      >
        © OpenStreetMap contributors
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  attribution: { position: 'absolute', left: spacing.lg, fontSize: 9, pointerEvents: 'none' },
});
