import type { ClusterMarker, Coordinates, EventMarker, MapContent, MapPlace } from '@/api/generated';
import type { MapCamera, MapMarker, MapViewport } from '@/platform/mapView';
import { STREET_ZOOM, ZOOM_STEP } from '../mapGeometry';
import { layOutMarkers, type MapOverlays, type MarkerVariant } from './markerLayout';
import {
  buildClusterPin,
  buildDot,
  buildEventLabel,
  buildEventPin,
  buildGoingLabel,
  buildHighlightedLabel,
  buildPlacePin,
  buildPositionMarker,
} from './markerVariants';

const MAX_MARKER_COUNT = 80;
const MAX_EVENT_LABEL_COUNT = 5;

interface MarkerSources {
  content: MapContent | undefined;
  /** Undefined until the map has reported it. */
  viewport: MapViewport | undefined;
  overlays?: MapOverlays;
  highlight?: { place: MapPlace; label: string };
  events?: EventMarker[];
  ownPosition?: Coordinates;
  onPlacePress: (place: MapPlace) => void;
  onEventPress?: (event: EventMarker) => void;
  onClusterPress: (cluster: ClusterMarker) => void;
  onDotPress: (camera: MapCamera) => void;
}

/** Dots lie too close together to aim at one, so a press zooms in for as long as that separates them. */
function addZoomAction(dot: MarkerVariant, { viewport, onDotPress }: MarkerSources): MarkerVariant {
  if (!viewport || viewport.zoom >= STREET_ZOOM) return dot;
  const camera = { center: dot.position, zoom: viewport.zoom + ZOOM_STEP };
  return { ...dot, accessibilityLabel: `${dot.accessibilityLabel}, zoom in`, onPress: () => onDotPress(camera) };
}

function listPlaceCandidates(sources: MarkerSources): MarkerVariant[][] {
  const { content, highlight, onPlacePress } = sources;
  const candidates = (content?.places ?? [])
    .filter(({ id }) => id !== highlight?.place.id)
    .sort((first, second) => second.goingCount - first.goingCount)
    .map((place) => {
      const pin = buildPlacePin(place, onPlacePress);
      const dot = addZoomAction(buildDot(pin, place.category), sources);
      return place.hasLabel ? [buildGoingLabel(pin, place), pin, dot] : [pin, dot];
    });
  if (!highlight) return candidates;
  const { place, label } = highlight;
  return [[buildHighlightedLabel(buildPlacePin(place, onPlacePress), place, label)], ...candidates];
}

function listEventCandidates(sources: MarkerSources): MarkerVariant[][] {
  return [...(sources.events ?? [])]
    .sort((first, second) => Date.parse(first.startsAt) - Date.parse(second.startsAt))
    .map((event, index) => {
      const pin = buildEventPin(event, sources.onEventPress);
      const dot = addZoomAction(buildDot(pin), sources);
      return index < MAX_EVENT_LABEL_COUNT ? [buildEventLabel(pin, event), pin, dot] : [pin, dot];
    });
}

/** Everything that a map mounts. A place or an event shrinks from a label to a pin to a dot as room runs out. */
export function buildMarkers(sources: MarkerSources): MapMarker[] {
  const { content, viewport, overlays, ownPosition, onClusterPress } = sources;
  if (!viewport) return [];
  const candidates = [
    ...listPlaceCandidates(sources),
    ...listEventCandidates(sources),
    ...(content?.clusters ?? []).map((cluster) => [buildClusterPin(cluster, onClusterPress)]),
  ];
  const fixedMarkers = ownPosition ? [buildPositionMarker(ownPosition)] : [];
  return layOutMarkers(candidates, { viewport, overlays, fixedMarkers }).slice(0, MAX_MARKER_COUNT);
}
