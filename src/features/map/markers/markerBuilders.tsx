import type { ClusterMarker, Coordinates, MapContent, MapPlace, PlaceMarker } from '@/api/generated';
import { formatCount } from '@/lib/text';
import type { MapBounds, MapCamera, MapMarker } from '@/platform/mapView';
import { describePlace, formatGoingCount } from '../mapLabels';
import { insertEventMarkers, moveIntoBounds, removeOverlaps, type SizedMarker } from './markerLayout';
import { CLUSTER_SIZE, CountMarker, LabelMarker, PIN_SIZE, PinMarker, PositionMarker } from './MarkerViews';

const MAX_MARKER_COUNT = 80;
const LABEL_WIDTH = 92;
const HIGHLIGHTED_LABEL_WIDTH = 104;
const EVENT_WIDTH = 112;
const Z_INDEX = { cluster: 1, place: 2, going: 3, event: 4, highlighted: 5, ownPosition: 6 };

interface Highlight {
  place: MapPlace;
  label: string;
}

interface MarkerHandlers {
  onPlacePress: (place: MapPlace) => void;
  onClusterPress: (cluster: ClusterMarker) => void;
}

function buildPinMarker(place: MapPlace, { onPlacePress }: MarkerHandlers): SizedMarker {
  const { id, lat, lng, goingCount } = place;
  return {
    id,
    position: { lat, lng },
    accessibilityLabel: describePlace(place),
    content: <PinMarker place={place} />,
    contentKey: `pin:${goingCount}`,
    zIndex: goingCount > 0 ? Z_INDEX.going : Z_INDEX.place,
    width: PIN_SIZE,
    isEssential: goingCount > 0,
    onPress: () => onPlacePress(place),
  };
}

function buildPlaceMarker(place: PlaceMarker, handlers: MarkerHandlers): SizedMarker {
  const pinMarker = buildPinMarker(place, handlers);
  if (!place.hasLabel) return pinMarker;
  const label = formatGoingCount(place.goingCount);
  return { ...pinMarker, content: <LabelMarker place={place} label={label} />, contentKey: label, width: LABEL_WIDTH };
}

function buildClusterMarker(cluster: ClusterMarker, { onClusterPress }: MarkerHandlers): SizedMarker {
  const { id, lat, lng, placeCount, zoomTarget } = cluster;
  return {
    id,
    position: { lat, lng },
    accessibilityLabel: `${formatCount(placeCount, 'place')}, ${zoomTarget ? 'zoom in' : 'show list'}`,
    content: <CountMarker count={placeCount} />,
    contentKey: String(placeCount),
    zIndex: Z_INDEX.cluster,
    width: CLUSTER_SIZE,
    isEssential: zoomTarget === null,
    onPress: () => onClusterPress(cluster),
  };
}

function buildHighlightedMarker({ place, label }: Highlight, handlers: MarkerHandlers): SizedMarker {
  return {
    ...buildPinMarker(place, handlers),
    content: <LabelMarker place={place} label={label} isHighlighted />,
    contentKey: `highlighted:${label}`,
    zIndex: Z_INDEX.highlighted,
    width: HIGHLIGHTED_LABEL_WIDTH,
    isEssential: true,
  };
}

function buildEventMarker(event: MapMarker): SizedMarker {
  return { ...event, zIndex: Z_INDEX.event, width: EVENT_WIDTH, isEssential: true };
}

export function buildPositionMarker(position: Coordinates): MapMarker {
  return {
    id: 'ownPosition',
    position,
    accessibilityLabel: 'You are here',
    content: <PositionMarker />,
    contentKey: '',
    zIndex: Z_INDEX.ownPosition,
  };
}

interface MarkerSources extends MarkerHandlers {
  content: MapContent | undefined;
  camera: MapCamera;
  /** Of the uncovered area, once the map has reported it. */
  bounds?: MapBounds;
  highlight: Highlight | undefined;
  eventMarkers?: MapMarker[];
  ownPosition?: Coordinates;
}

/** Everything that a map mounts, most important first. */
export function buildMarkers(sources: MarkerSources): MapMarker[] {
  const { content, camera, bounds, highlight, eventMarkers = [], ownPosition, ...handlers } = sources;
  const { places = [], clusters = [] } = content ?? {};
  const contentMarkers = [
    ...(highlight ? [buildHighlightedMarker(highlight, handlers)] : []),
    ...places.filter(({ id }) => id !== highlight?.place.id).map((place) => buildPlaceMarker(place, handlers)),
    ...clusters.map((cluster) => buildClusterMarker(cluster, handlers)),
  ];
  const keepInView = (marker: SizedMarker) => (bounds ? moveIntoBounds(marker, bounds, camera.zoom) : marker);
  const visibleMarkers = removeOverlaps(contentMarkers.map(keepInView), camera.zoom);
  return [
    ...(ownPosition ? [buildPositionMarker(ownPosition)] : []),
    ...insertEventMarkers(visibleMarkers, eventMarkers.map(buildEventMarker).map(keepInView), camera),
  ].slice(0, MAX_MARKER_COUNT);
}
