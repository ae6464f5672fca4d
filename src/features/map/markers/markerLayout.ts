import type { MapMarker } from '@/platform/mapView';
import { projectPosition } from '../mapGeometry';

/* The server keeps its own markers apart. These functions make room for the ones that the app adds. */

const MARKER_HEIGHT = 36;

export interface SizedMarker extends MapMarker {
  /** Of the visible shape, in points. */
  width: number;
  /** An event never takes its spot. */
  isEssential: boolean;
}

function areOverlapping(first: SizedMarker, second: SizedMarker, zoom: number): boolean {
  const firstPoint = projectPosition(first.position, zoom);
  const secondPoint = projectPosition(second.position, zoom);
  return (
    Math.abs(firstPoint.x - secondPoint.x) < (first.width + second.width) / 2 &&
    Math.abs(firstPoint.y - secondPoint.y) < MARKER_HEIGHT
  );
}

/** Puts `marker` first and removes the markers that it would cover. */
export function insertMarker(markers: SizedMarker[], marker: SizedMarker, zoom: number): SizedMarker[] {
  return [marker, ...markers.filter((other) => !areOverlapping(marker, other, zoom))];
}
