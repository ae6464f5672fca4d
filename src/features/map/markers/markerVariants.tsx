import { PixelRatio } from 'react-native';
import type { ClusterMarker, Coordinates, EventMarker, MapPlace, PlaceCategory } from '@/api/generated';
import { typography, type TextVariant } from '@/design/typography';
import { formatDateTime } from '@/lib/dates';
import { formatCount } from '@/lib/text';
import { describePlace, formatEventStart, formatGoingCount } from '../mapLabels';
import type { MarkerVariant } from './markerLayout';
import {
  CLUSTER_SIZE,
  CountMarker,
  DOT_SIZE,
  DotMarker,
  EVENT_SIZE,
  EventLabelMarker,
  LabelMarker,
  MAX_FONT_SCALE,
  MAX_LABEL_WIDTH,
  PIN_SIZE,
  PinMarker,
  POSITION_SIZE,
  PositionMarker,
} from './MarkerViews';

const Z_INDEX = { dot: 1, cluster: 2, place: 3, event: 4, highlighted: 5, ownPosition: 6 };
/** `pin` lets an event clear the label of its own place. */
const MAX_OFFSET = { label: 10, cluster: 30, pin: 40, dot: 50 };
const BADGED_PIN_SIZE = 40;
/** Without their text. */
const LABEL_SIZE = { width: 50, height: 36 };
const HIGHLIGHTED_LABEL_SIZE = { width: 56, height: 42 };
const EVENT_LABEL_WIDTH = 38;
/** Of the font size, on average. */
const CHARACTER_WIDTH_RATIO = 0.55;

function estimateTextWidth(text: string, variant: TextVariant): number {
  const fontScale = Math.min(PixelRatio.getFontScale(), MAX_FONT_SCALE);
  return text.length * typography[variant].fontSize * CHARACTER_WIDTH_RATIO * fontScale;
}

export function buildPlacePin(place: MapPlace, onPress: (place: MapPlace) => void): MarkerVariant {
  const { id, lat, lng, goingCount } = place;
  const size = goingCount > 0 ? BADGED_PIN_SIZE : PIN_SIZE;
  return {
    id,
    position: { lat, lng },
    accessibilityLabel: describePlace(place),
    content: <PinMarker place={place} />,
    contentKey: `pin:${goingCount}`,
    zIndex: Z_INDEX.place,
    width: size,
    height: size,
    maxOffset: MAX_OFFSET.pin,
    onPress: () => onPress(place),
  };
}

export function buildGoingLabel(pin: MarkerVariant, place: MapPlace): MarkerVariant {
  const label = formatGoingCount(place.goingCount);
  return {
    ...pin,
    content: <LabelMarker place={place} label={label} />,
    contentKey: label,
    width: LABEL_SIZE.width + estimateTextWidth(label, 'smallBold'),
    height: LABEL_SIZE.height,
    maxOffset: MAX_OFFSET.label,
  };
}

export function buildHighlightedLabel(pin: MarkerVariant, place: MapPlace, label: string): MarkerVariant {
  return {
    ...pin,
    content: <LabelMarker place={place} label={label} isHighlighted />,
    contentKey: `highlighted:${label}`,
    zIndex: Z_INDEX.highlighted,
    width: Math.min(HIGHLIGHTED_LABEL_SIZE.width + estimateTextWidth(label, 'bodyBold'), MAX_LABEL_WIDTH),
    height: HIGHLIGHTED_LABEL_SIZE.height,
    maxOffset: Infinity,
  };
}

export function buildEventPin(event: EventMarker, onPress?: (event: EventMarker) => void): MarkerVariant {
  const { id, lat, lng, title, startsAt, timeZone } = event;
  return {
    id,
    position: { lat, lng },
    accessibilityLabel: `Event: ${title}, ${formatDateTime(startsAt, timeZone)}`,
    content: <EventLabelMarker />,
    contentKey: 'pin',
    zIndex: Z_INDEX.event,
    width: EVENT_SIZE,
    height: EVENT_SIZE,
    maxOffset: MAX_OFFSET.pin,
    onPress: () => onPress?.(event),
  };
}

export function buildEventLabel(pin: MarkerVariant, event: EventMarker): MarkerVariant {
  const label = formatEventStart(event);
  const width = EVENT_LABEL_WIDTH + estimateTextWidth(label, 'smallBold');
  return { ...pin, content: <EventLabelMarker label={label} />, contentKey: label, width };
}

/** `category` is that of a place. An event has none. */
export function buildDot(pin: MarkerVariant, category?: PlaceCategory): MarkerVariant {
  return {
    ...pin,
    content: <DotMarker category={category} />,
    contentKey: 'dot',
    zIndex: Z_INDEX.dot,
    width: DOT_SIZE,
    height: DOT_SIZE,
    maxOffset: MAX_OFFSET.dot,
  };
}

export function buildClusterPin(cluster: ClusterMarker, onPress: (cluster: ClusterMarker) => void): MarkerVariant {
  const { id, lat, lng, placeCount, zoomTarget } = cluster;
  return {
    id,
    position: { lat, lng },
    accessibilityLabel: `${formatCount(placeCount, 'place')}, ${zoomTarget ? 'zoom in' : 'show list'}`,
    content: <CountMarker count={placeCount} />,
    contentKey: String(placeCount),
    zIndex: Z_INDEX.cluster,
    width: CLUSTER_SIZE,
    height: CLUSTER_SIZE,
    // Without a `zoomTarget`, this marker is the map's only way to its places.
    maxOffset: zoomTarget ? MAX_OFFSET.cluster : Infinity,
    onPress: () => onPress(cluster),
  };
}

export function buildPositionMarker(position: Coordinates) {
  return {
    id: 'ownPosition',
    position,
    accessibilityLabel: 'You are here',
    content: <PositionMarker />,
    contentKey: '',
    zIndex: Z_INDEX.ownPosition,
    width: POSITION_SIZE,
    height: POSITION_SIZE,
  };
}
