import type { MapBounds, MapCamera, MapMarker } from '@/platform/mapView';
import { projectPosition, unprojectPoint } from '../mapGeometry';

/*
 * The server keeps its markers apart at the zoom that they were loaded for. These functions do the same for the
 * markers that the app adds, and for any other zoom, as while offline.
 */

const MARKER_HEIGHT = 36;
const MAX_EVENT_COUNT = 6;
const EVENT_OFFSET = 41;
const EDGE_MARGIN = 8;

export interface SizedMarker extends MapMarker {
  /** Of the visible shape, in points. */
  width: number;
  /** An event marker never replaces it. */
  isEssential: boolean;
}

function listOverlaps(marker: SizedMarker, others: SizedMarker[], zoom: number): SizedMarker[] {
  const point = projectPosition(marker.position, zoom);
  return others.filter((other) => {
    const { x, y } = projectPosition(other.position, zoom);
    return Math.abs(point.x - x) < (marker.width + other.width) / 2 && Math.abs(point.y - y) < MARKER_HEIGHT;
  });
}

/** Of two markers that overlap, keeps the earlier one. */
export function removeOverlaps(markers: SizedMarker[], zoom: number): SizedMarker[] {
  const keptMarkers: SizedMarker[] = [];
  for (const marker of markers) {
    if (listOverlaps(marker, keptMarkers, zoom).length === 0) keptMarkers.push(marker);
  }
  return keptMarkers;
}

/** Moves a marker that an edge of `bounds` would cut off. A marker whose position is outside them stays there. */
export function moveIntoBounds(
  marker: SizedMarker,
  { west, south, east, north }: MapBounds,
  zoom: number,
): SizedMarker {
  const { x, y } = projectPosition(marker.position, zoom);
  const min = projectPosition({ lat: south, lng: west }, zoom);
  const max = projectPosition({ lat: north, lng: east }, zoom);
  if (x < min.x || x > max.x || y < min.y || y > max.y) return marker;

  const insetX = marker.width / 2 + EDGE_MARGIN;
  const insetY = MARKER_HEIGHT / 2 + EDGE_MARGIN;
  const point = {
    x: Math.min(Math.max(x, min.x + insetX), max.x - insetX),
    y: Math.min(Math.max(y, min.y + insetY), max.y - insetY),
  };
  return { ...marker, position: unprojectPoint(point, zoom) };
}

function positionEvent(
  event: SizedMarker,
  markers: SizedMarker[],
  { center, zoom }: MapCamera,
): SizedMarker | undefined {
  const { x, y } = projectPosition(event.position, zoom);
  // Towards the middle of the map, where neither the filters nor the sheet cover it.
  const inwardOffset = event.position.lat > center.lat ? -EVENT_OFFSET : EVENT_OFFSET;
  const candidates = [event, { ...event, position: unprojectPoint({ x, y: y + inwardOffset }, zoom) }];
  return (
    candidates.find((candidate) => listOverlaps(candidate, markers, zoom).length === 0) ??
    candidates.find((candidate) => !listOverlaps(candidate, markers, zoom).some(({ isEssential }) => isEssential))
  );
}

/** Adds the events that there is room for. The others appear on zooming in. */
export function insertEventMarkers(markers: SizedMarker[], events: SizedMarker[], camera: MapCamera): SizedMarker[] {
  const eventMarkers: SizedMarker[] = [];
  for (const event of events) {
    const marker = positionEvent(event, [...eventMarkers, ...markers], camera);
    if (marker) eventMarkers.push(marker);
    if (eventMarkers.length === MAX_EVENT_COUNT) break;
  }
  return removeOverlaps([...eventMarkers, ...markers], camera.zoom);
}
