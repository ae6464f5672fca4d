import type { ClusterMarker, MapContent, MapPlace, PlaceMarker } from '@/api/generated';
import { formatCount } from '@/lib/text';
import { describePlace, formatGoingCount } from '../mapLabels';
import type { SizedMarker } from './markerLayout';
import { CLUSTER_SIZE, CountMarker, LabelMarker, PIN_SIZE, PinMarker } from './MarkerViews';

const LABEL_WIDTH = 96;
const HIGHLIGHTED_LABEL_WIDTH = 108;
const Z_INDEX = { cluster: 1, place: 2, going: 3, highlighted: 5 };

export interface MarkerHandlers {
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

export function buildContentMarkers(content: MapContent | undefined, handlers: MarkerHandlers): SizedMarker[] {
  if (!content) return [];
  return [
    ...content.places.map((place) => buildPlaceMarker(place, handlers)),
    ...content.clusters.map((cluster) => buildClusterMarker(cluster, handlers)),
  ];
}

export function buildHighlightedMarker(place: MapPlace, label: string, handlers: MarkerHandlers): SizedMarker {
  return {
    ...buildPinMarker(place, handlers),
    content: <LabelMarker place={place} label={label} isHighlighted />,
    contentKey: `highlighted:${label}`,
    zIndex: Z_INDEX.highlighted,
    width: HIGHLIGHTED_LABEL_WIDTH,
    isEssential: true,
  };
}
