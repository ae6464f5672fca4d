import { containsPosition, mergeBoundingBoxes, type BoundingBox } from './boundingBox.ts';
import type { Cell } from './cell.queries.ts';
import type { MapPlace } from './map.schemas.ts';
import { SCREEN_WIDTH, type ScreenPoint, type Viewport } from './viewport.ts';

const MAX_MARKER_COUNT = 80;
const MAX_LABEL_COUNT = 10;

/* Sizes in screen points. Markers are centred on their position. */
const MARKER_SIZE = 44;
const LABEL_WIDTH = 104;

/** Where a cell's marker goes when a place marker covers it: below, above, right, left. */
const DISPLACEMENTS: ScreenPoint[] = [
  { x: 0, y: -48 },
  { x: 0, y: 48 },
  { x: 78, y: 0 },
  { x: -78, y: 0 },
];

interface Frame extends ScreenPoint {
  width: number;
}

interface PlaceFrame extends Frame {
  place: MapPlace;
  hasLabel: boolean;
}

/** The places of one cell, or of several whose markers would overlap. */
export interface GroupFrame extends Frame {
  id: string;
  placeCount: number;
  bounds: BoundingBox;
  isDisplaced: boolean;
}

function findOverlap<Other extends Frame>(frame: Frame, others: Other[]): Other | undefined {
  return others.find(
    (other) =>
      Math.abs(frame.x - other.x) < (frame.width + other.width) / 2 && Math.abs(frame.y - other.y) < MARKER_SIZE,
  );
}

/** A place gets a label if that fits, otherwise a round marker if that fits, and otherwise stays in its cell. */
function layOutPlaces(viewport: Viewport, places: MapPlace[]): PlaceFrame[] {
  const frames: PlaceFrame[] = [];
  for (const place of places) {
    const { x, y } = viewport.projectPosition(place);
    const isLabelOnScreen = Math.abs(x) <= (SCREEN_WIDTH - LABEL_WIDTH) / 2;
    const hasLabel =
      isLabelOnScreen && frames.length < MAX_LABEL_COUNT && !findOverlap({ x, y, width: LABEL_WIDTH }, frames);
    const frame = { x, y, width: hasLabel ? LABEL_WIDTH : MARKER_SIZE, place, hasLabel };
    if (!findOverlap(frame, frames)) frames.push(frame);
  }
  return frames;
}

function subtractPlaces(cell: Cell, placeFrames: PlaceFrame[]): Cell {
  const remainder = { ...cell };
  for (const { place } of placeFrames) {
    if (!containsPosition(cell.bounds, place)) continue;
    remainder.placeCount -= 1;
    remainder.latSum -= place.lat;
    remainder.lngSum -= place.lng;
  }
  return remainder;
}

/** Returns undefined when place markers leave no room; the cell's places then appear on zooming in. */
function positionCell(viewport: Viewport, cell: Cell, placeFrames: PlaceFrame[]): GroupFrame | undefined {
  const { id, placeCount, bounds } = cell;
  const { x, y } = viewport.projectPosition({ lat: cell.latSum / placeCount, lng: cell.lngSum / placeCount });
  const frame = { x, y, width: MARKER_SIZE, id, placeCount, bounds, isDisplaced: false };
  if (!findOverlap(frame, placeFrames)) return frame;
  // A single place is moved off its position only when zooming in cannot uncover it.
  if (placeCount === 1 && viewport.canZoomIn) return undefined;
  return DISPLACEMENTS.map((offset) => ({ ...frame, x: x + offset.x, y: y + offset.y, isDisplaced: true })).find(
    (displacedFrame) => !findOverlap(displacedFrame, placeFrames),
  );
}

function layOutCells(viewport: Viewport, cells: Cell[], placeFrames: PlaceFrame[]): GroupFrame[] {
  const cellFrames = cells
    .map((cell) => subtractPlaces(cell, placeFrames))
    .filter((cell) => cell.placeCount > 0)
    .sort((first, second) => second.placeCount - first.placeCount)
    .flatMap((cell) => positionCell(viewport, cell, placeFrames) ?? []);

  const frames: GroupFrame[] = [];
  for (const frame of cellFrames) {
    const largerFrame = findOverlap(frame, frames);
    if (largerFrame) {
      largerFrame.placeCount += frame.placeCount;
      largerFrame.bounds = mergeBoundingBoxes(largerFrame.bounds, frame.bounds);
    } else {
      frames.push(frame);
    }
  }
  return frames;
}

/**
 * Chooses markers that do not overlap: `goingPlaces` in their order, then the rest of each cell, largest first.
 * `coveredPlaces` are the going places without room. The app draws them as dots, and their clusters still count them.
 */
export function layOutMarkers(viewport: Viewport, cells: Cell[], goingPlaces: MapPlace[]) {
  const placeFrames = layOutPlaces(viewport, goingPlaces);
  const coveredPlaces = goingPlaces.filter((place) => !placeFrames.some((frame) => frame.place === place));
  const groupFrames = layOutCells(viewport, cells, placeFrames).slice(0, MAX_MARKER_COUNT - goingPlaces.length);
  return { placeFrames, coveredPlaces, groupFrames };
}
