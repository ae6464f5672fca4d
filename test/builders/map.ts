import type {
  ClusterMarker,
  Coordinates,
  EventMarker,
  MapContent,
  PlaceCard,
  PlaceMarker,
  PlaceSearchResult,
} from '@/api/generated';
import { projectToViewport, unprojectFromViewport } from '@/features/map/mapGeometry';
import type { MapViewport } from '@/platform/mapView';
import { addToNow, TIME_ZONE } from '../clock';
import { buildPlaceSummary } from './place';

/** 400 points wide and high. */
export const VIEWPORT: MapViewport = {
  center: { lat: 0.008583, lng: 0.008583 },
  zoom: 15,
  bounds: { west: 0, south: 0, east: 0.017166, north: 0.017166 },
};

/** `x` and `y` are points from the lower left corner of `VIEWPORT`. */
export function getViewportPosition(x: number, y: number): Coordinates {
  return unprojectFromViewport({ x, y }, VIEWPORT);
}

export function getViewportPoint(position: Coordinates): [x: number, y: number] {
  const { x, y } = projectToViewport(position, VIEWPORT);
  return [Math.round(x), Math.round(y)];
}

export function buildPlaceMarker(overrides: Partial<PlaceMarker> = {}): PlaceMarker {
  const { id, name, category, lat, lng } = buildPlaceSummary();
  return { id, name, category, lat, lng, goingCount: 0, hasLabel: false, ...overrides };
}

export function buildPlaceCard(overrides: Partial<PlaceCard> = {}): PlaceCard {
  return { ...buildPlaceMarker({ goingCount: 5 }), distanceKm: 0.5, previewPhotos: [], offerTitle: null, ...overrides };
}

export function buildClusterMarker(overrides: Partial<ClusterMarker> = {}): ClusterMarker {
  const bounds = { west: 24.95, south: 60.16, east: 24.952, north: 60.161 };
  return { id: 'cluster-1', lat: 60.16, lng: 24.95, placeCount: 18, bounds, zoomTarget: bounds, ...overrides };
}

export function buildEventMarker(overrides: Partial<EventMarker> = {}): EventMarker {
  const { id: placeId, category, lat, lng, timeZone } = buildPlaceSummary();
  const startsAt = addToNow({ days: 1 });
  return { id: 'event-1', title: 'Quiz', startsAt, placeId, category, lat, lng, timeZone, ...overrides };
}

/** An area of Helsinki without places. */
export function buildMapContent(overrides: Partial<MapContent> = {}): MapContent {
  return {
    places: [],
    clusters: [],
    busiestPlaces: [],
    goingCount: 0,
    isGoingCountPartial: false,
    cityName: 'Helsinki',
    timeZone: TIME_ZONE,
    isBeyondCity: false,
    ...overrides,
  };
}

export function buildPlaceSearchResult(): PlaceSearchResult {
  return { ...buildPlaceSummary(), cityName: 'Helsinki', distanceKm: 0.5 };
}
