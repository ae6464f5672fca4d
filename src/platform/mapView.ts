import type { ReactElement, Ref } from 'react';
import type { Coordinates } from '@/api/generated';

/** `west` exceeds `east` when the bounds cross the antimeridian. */
export interface MapBounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

export interface MapCamera {
  center: Coordinates;
  /** Web Mercator zoom: the world is 256 × 2^zoom points wide. */
  zoom: number;
}

export interface MapViewport extends MapCamera {
  bounds: MapBounds;
}

export interface MapMarker {
  id: string;
  position: Coordinates;
  accessibilityLabel: string;
  /** Centred on `position`. */
  content: ReactElement;
  /** Must change whenever `content` looks different: the native map shows a bitmap of it. */
  contentKey: string;
  zIndex?: number;
  onPress?: () => void;
}

export interface MapViewHandle {
  moveCamera: (camera: MapCamera) => void;
}

/** The map fills its parent. */
export interface MapViewProps {
  ref?: Ref<MapViewHandle>;
  initialCamera: MapCamera;
  markers: MapMarker[];
  circle?: { center: Coordinates; radiusMeters: number };
  /** Points covered by other views. The camera's centre and the viewport refer to the uncovered area. */
  padding?: { top: number; bottom: number };
  /** Ignores gestures. */
  isStatic?: boolean;
  /** Called once the map is ready and after each movement ends. */
  onViewportChange?: (viewport: MapViewport) => void;
}
