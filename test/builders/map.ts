import type { ClusterMarker, MapContent, PlaceCard, PlaceMarker, PlaceSearchResult } from '@/api/generated';
import { TIME_ZONE } from '../clock';
import { buildPlaceSummary } from './place';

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
