import type { Coordinates } from '../../lib/geo.ts';
import { getBoundingBoxCenter, getLngSpan, wrapLng, type BoundingBox } from './boundingBox.ts';

/* Lengths are in screen points, on a small phone. A scale is the width of the whole Web Mercator world. */
export const SCREEN_WIDTH = 360;
const SCREEN_HEIGHT = 780;
const MIN_CELL_SIZE = 72;
const MAX_ZOOM = 22;
/** From this zoom on, a viewport is at most 0.9 degrees of longitude wide. */
const CITY_ZOOM = 11;
/** Clusters lead no closer than 0.002 degrees of longitude across, about one city block. */
const CLOSEST_TARGET_SCALE = (SCREEN_WIDTH * 360) / 0.002;
const MIN_ZOOM_FACTOR = 2;
const TARGET_FILL_RATIO = 0.7;
const MAX_MERCATOR_LAT = 85.05;
const RADIANS_PER_DEGREE = Math.PI / 180;

export interface ScreenPoint {
  x: number;
  y: number;
}

function projectLat(lat: number): number {
  const clampedLat = Math.min(Math.max(lat, -MAX_MERCATOR_LAT), MAX_MERCATOR_LAT);
  return Math.asinh(Math.tan(clampedLat * RADIANS_PER_DEGREE)) / (2 * Math.PI);
}

/** To about a centimetre. Further digits would only lengthen the response. */
function roundDegrees(degrees: number): number {
  return Math.round(degrees * 1e7) / 1e7;
}

function getFittingScale(box: BoundingBox, width: number, height: number): number {
  return Math.min((width * 360) / getLngSpan(box), height / Math.abs(projectLat(box.north) - projectLat(box.south)));
}

/** A bounding box as a phone displays it. */
export class Viewport {
  /** The zoom of the grid whose cells each have room for one marker. It is 2 for the whole world. */
  readonly zoom: number;
  readonly isBeyondCity: boolean;
  readonly canZoomIn: boolean;
  private readonly scale: number;
  private readonly centerLng: number;

  constructor(box: BoundingBox) {
    this.scale = Math.min(getFittingScale(box, SCREEN_WIDTH, SCREEN_HEIGHT), MIN_CELL_SIZE * 2 ** MAX_ZOOM);
    this.centerLng = getBoundingBoxCenter(box).lng;
    this.zoom = Math.floor(Math.log2(this.scale / MIN_CELL_SIZE));
    this.isBeyondCity = this.zoom < CITY_ZOOM;
    this.canZoomIn = this.scale * MIN_ZOOM_FACTOR <= CLOSEST_TARGET_SCALE;
  }

  /** `x` is measured from the centre, so it is continuous across the antimeridian. `y` grows northwards. */
  projectPosition({ lat, lng }: Coordinates): ScreenPoint {
    return { x: (wrapLng(lng - this.centerLng) / 360) * this.scale, y: projectLat(lat) * this.scale };
  }

  unprojectPoint({ x, y }: ScreenPoint): Coordinates {
    return {
      lat: roundDegrees(Math.atan(Math.sinh((2 * Math.PI * y) / this.scale)) / RADIANS_PER_DEGREE),
      lng: roundDegrees(wrapLng(this.centerLng + (x / this.scale) * 360)),
    };
  }

  /** The square around `bounds` that the map moves to. It is at most half as wide as this viewport. */
  getZoomTarget(bounds: BoundingBox): BoundingBox {
    const fittingScale = getFittingScale(bounds, SCREEN_WIDTH, SCREEN_WIDTH) * TARGET_FILL_RATIO;
    const targetScale = Math.min(Math.max(fittingScale, this.scale * MIN_ZOOM_FACTOR), CLOSEST_TARGET_SCALE);
    const halfSize = (SCREEN_WIDTH / 2) * (this.scale / targetScale);
    const { x, y } = this.projectPosition(getBoundingBoxCenter(bounds));
    const southWest = this.unprojectPoint({ x: x - halfSize, y: y - halfSize });
    const northEast = this.unprojectPoint({ x: x + halfSize, y: y + halfSize });
    return { west: southWest.lng, south: southWest.lat, east: northEast.lng, north: northEast.lat };
  }
}
