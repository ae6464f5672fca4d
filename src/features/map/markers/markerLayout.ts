import type { MapMarker, MapViewport } from '@/platform/mapView';
import { projectToViewport, unprojectFromViewport, type MapPoint } from '../mapGeometry';

/* All lengths are in screen points, measured from the viewport's lower left corner. */

const EDGE_MARGIN = 8;
const MARKER_GAP = 3;
/** The map's own logo or credit, in the lower left corner. */
const ATTRIBUTION_SIZE = { width: 150, height: 26 };
const OFFSET_STEPS = [0, 10, -10, 20, -20, 30, -30, 40, -40, 50, -50];
/** Shortest first. */
const OFFSETS = OFFSET_STEPS.flatMap((x) => OFFSET_STEPS.map((y) => ({ x, y, length: Math.hypot(x, y) }))).sort(
  (first, second) => first.length - second.length,
);

interface Size {
  width: number;
  height: number;
}

/** Centred on its point. */
type Frame = MapPoint & Size;

/** One way to draw a marker. The size is that of its visible shape. */
export interface MarkerVariant extends MapMarker, Size {
  /** How far it may move to avoid other markers. */
  maxOffset: number;
}

/** What covers parts of the viewport. */
export interface MapOverlays {
  /** Along the top edge. */
  bannerHeight: number;
  /** In the lower right corner, with its margins. */
  buttonSize: number;
}

interface LayoutOptions {
  viewport: MapViewport;
  overlays?: MapOverlays;
  /** They keep their exact position. */
  fixedMarkers?: (MapMarker & Size)[];
}

function hasOverlap(frame: Frame, others: Frame[]): boolean {
  return others.some(
    (other) =>
      Math.abs(frame.x - other.x) < (frame.width + other.width) / 2 + MARKER_GAP &&
      Math.abs(frame.y - other.y) < (frame.height + other.height) / 2 + MARKER_GAP,
  );
}

function moveIntoView({ x, y, width, height }: Frame, view: Size & MapOverlays): Frame {
  const left = Math.min(Math.max(x - width / 2, EDGE_MARGIN), view.width - EDGE_MARGIN - width);
  const minBottom = Math.max(
    EDGE_MARGIN,
    left < ATTRIBUTION_SIZE.width ? ATTRIBUTION_SIZE.height : 0,
    left + width > view.width - view.buttonSize ? view.buttonSize : 0,
  );
  const bottom = Math.min(Math.max(y - height / 2, minBottom), view.height - view.bannerHeight - height);
  return { x: left + width / 2, y: bottom + height / 2, width, height };
}

function findFreeFrame(variants: (MarkerVariant & Frame)[], occupiedFrames: Frame[], view: Size & MapOverlays) {
  for (const variant of variants) {
    const origin = moveIntoView(variant, view);
    for (const { x, y } of OFFSETS.filter(({ length }) => length <= variant.maxOffset)) {
      const frame = moveIntoView({ ...origin, x: origin.x + x, y: origin.y + y }, view);
      if (!hasOverlap(frame, occupiedFrames)) return { ...variant, ...frame };
    }
  }
  return undefined;
}

/**
 * Draws each of `candidates`, most important first, as the first of its variants that has room near its position.
 * No marker is then cut off or covered. A candidate outside the viewport, or without any room, is left out.
 */
export function layOutMarkers(candidates: MarkerVariant[][], options: LayoutOptions): MapMarker[] {
  const { viewport, overlays = { bannerHeight: 0, buttonSize: 0 }, fixedMarkers = [] } = options;
  const corner = projectToViewport({ lat: viewport.bounds.north, lng: viewport.bounds.east }, viewport);
  const view = { width: corner.x, height: corner.y, ...overlays };
  const frames = fixedMarkers.map((marker) => ({ ...marker, ...projectToViewport(marker.position, viewport) }));

  for (const variants of candidates) {
    const variantsInView = variants
      .map((variant) => ({ ...variant, ...projectToViewport(variant.position, viewport) }))
      .filter(({ x, y }) => x <= view.width && y >= 0 && y <= view.height);
    const frame = findFreeFrame(variantsInView, frames, view);
    if (frame) frames.push({ ...frame, position: unprojectFromViewport(frame, viewport) });
  }
  return frames;
}
