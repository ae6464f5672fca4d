import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import GoogleMap, { Circle, Marker, PROVIDER_GOOGLE, type Camera, type LatLng } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import type { Coordinates } from '@/api/generated';
import { applyOpacity } from '@/design/colors';
import { useTheme } from '@/design/theme';
import { MOTION_DURATION_MS } from '@/design/tokens';
import type { MapCamera, MapMarker, MapViewport, MapViewProps } from '../mapView';
import { buildMapStyle } from './mapStyle';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const MARKER_TRACKING_DURATION_MS = 500;
const CIRCLE_FILL_OPACITY = 0.12;

function convertToLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

function convertToGoogleCamera({ center, zoom }: MapCamera): Camera {
  return { center: convertToLatLng(center), zoom, heading: 0, pitch: 0 };
}

/** Asks the map, because its region events carry no zoom. */
async function readViewport(map: GoogleMap): Promise<MapViewport> {
  const [{ center, zoom = 0 }, { southWest, northEast }] = await Promise.all([map.getCamera(), map.getMapBoundaries()]);
  return {
    center: { lat: center.latitude, lng: center.longitude },
    zoom,
    bounds: {
      west: southWest.longitude,
      south: southWest.latitude,
      east: northEast.longitude,
      north: northEast.latitude,
    },
  };
}

/** A tracked marker is redrawn to a bitmap continuously, so tracking stops once its content has had time to draw. */
function BitmapMarker({ id, position, content, zIndex, onPress, title }: MapMarker & { title?: string }) {
  const [isTracking, setIsTracking] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsTracking(false), MARKER_TRACKING_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      identifier={id}
      coordinate={convertToLatLng(position)}
      anchor={CENTER_ANCHOR}
      // React Native mounts siblings in `zIndex` order, which would defeat `useAppendOnlyOrder`.
      zIndex={Platform.OS === 'android' ? undefined : zIndex}
      tracksViewChanges={isTracking}
      title={title}
      onPress={() => onPress?.()}
    >
      {/* The bitmap takes its size from the first native child, which view flattening would remove. */}
      <View collapsable={false}>{content}</View>
    </Marker>
  );
}

/** On Android, react-native-maps 1.27 loses track of a marker when another is inserted before it. */
function useAppendOnlyOrder(markerByKey: Map<string, MapMarker>): [key: string, marker: MapMarker][] {
  const [previousKeys, setPreviousKeys] = useState<string[]>([]);
  const keys = [...new Set([...previousKeys.filter((key) => markerByKey.has(key)), ...markerByKey.keys()])];
  if (keys.join() !== previousKeys.join()) setPreviousKeys(keys);
  return [...markerByKey].sort(([firstKey], [secondKey]) => keys.indexOf(firstKey) - keys.indexOf(secondKey));
}

function useHasScreenReader(): boolean {
  const [hasScreenReader, setHasScreenReader] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isScreenReaderEnabled().then((isEnabled) => isEnabled && setHasScreenReader(true));
    const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', setHasScreenReader);
    return () => subscription.remove();
  }, []);
  return hasScreenReader;
}

export function NativeMapView({
  ref,
  initialCamera,
  markers,
  circle,
  padding,
  isStatic = false,
  onViewportChange,
}: MapViewProps) {
  const { colors, isDark } = useTheme();
  const isMotionReduced = useReducedMotion();
  const hasScreenReader = useHasScreenReader();
  const mapRef = useRef<GoogleMap>(null);
  const isReady = useRef(false);
  const pendingCamera = useRef<Camera>(null);
  // Android crashes when the padding changes before the map is ready.
  const [frozenPadding, setFrozenPadding] = useState(padding);
  const appliedPadding = frozenPadding ?? padding;
  const markerEntries = useAppendOnlyOrder(
    new Map(markers.map((marker) => [`${marker.id}:${marker.contentKey}:${isDark}`, marker])),
  );

  useImperativeHandle(ref, () => ({
    moveCamera(target) {
      const camera = convertToGoogleCamera(target);
      // The native map drops commands until it is ready.
      if (!isReady.current) pendingCamera.current = camera;
      else if (isMotionReduced) mapRef.current?.setCamera(camera);
      else mapRef.current?.animateCamera(camera, { duration: MOTION_DURATION_MS });
    },
  }));

  async function reportViewport() {
    if (!mapRef.current || !onViewportChange) return;
    // A read fails while the native view is detached. The map reports again when its camera next settles.
    const viewport = await readViewport(mapRef.current).catch(() => null);
    if (viewport) onViewportChange(viewport);
  }

  function handleMapReady() {
    isReady.current = true;
    setFrozenPadding(undefined);
    if (pendingCamera.current) mapRef.current?.setCamera(pendingCamera.current);
    pendingCamera.current = null;
    void reportViewport();
  }

  return (
    <View
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.mapLand, pointerEvents: isStatic ? 'none' : 'auto' }]}
    >
      <GoogleMap
        ref={mapRef}
        provider={PROVIDER_GOOGLE}
        initialCamera={convertToGoogleCamera(initialCamera)}
        customMapStyle={buildMapStyle(colors)}
        mapPadding={appliedPadding && { ...appliedPadding, left: 0, right: 0 }}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        showsIndoors={false}
        moveOnMarkerPress={false}
        onMapReady={handleMapReady}
        onRegionChangeComplete={() => void reportViewport()}
        style={StyleSheet.absoluteFill}
      >
        {circle && (
          <Circle
            center={convertToLatLng(circle.center)}
            radius={circle.radiusMeters}
            strokeColor={colors.brand}
            fillColor={applyOpacity(colors.brand, CIRCLE_FILL_OPACITY)}
          />
        )}
        {markerEntries.map(([key, marker]) => (
          // Google's markers ignore `accessibilityLabel`. Screen readers speak `title`, which a tap also shows in a callout.
          <BitmapMarker key={key} {...marker} title={hasScreenReader ? marker.accessibilityLabel : undefined} />
        ))}
      </GoogleMap>
    </View>
  );
}
