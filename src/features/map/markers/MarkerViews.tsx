import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import type { MapPlace, PlaceCategory } from '@/api/generated';
import { CategoryPin } from '@/components/CategoryPin';
import { CountBadge } from '@/components/CountBadge';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/layout';
import { Text } from '@/components/Text';
import { CATEGORY_STYLES } from '@/design/categories';
import { applyOpacity } from '@/design/colors';
import { createThemedStyles } from '@/design/theme';
import { FLOATING_SHADOW, radii, sizes, spacing } from '@/design/tokens';
import { formatCompactCount } from '../mapLabels';

export const PIN_SIZE = 30;
export const CLUSTER_SIZE = 32;
export const EVENT_SIZE = 32;
export const DOT_SIZE = 16;
export const POSITION_SIZE = 18;
export const MAX_LABEL_WIDTH = 200;
const HIGHLIGHTED_PIN_SIZE = 36;
/** The sheet's list has the same content in fully scalable text. */
export const MAX_FONT_SCALE = 1.2;

/** The native map clips a marker to its frame, so the frame includes the shadow. It is also the touch target. */
function MarkerFrame({ children }: PropsWithChildren) {
  return <View style={useStyles().frame}>{children}</View>;
}

export function PinMarker({ place }: { place: MapPlace }) {
  const styles = useStyles();
  return (
    <MarkerFrame>
      <View style={styles.surface}>
        <CategoryPin category={place.category} size={PIN_SIZE} />
      </View>
      <View style={styles.badge}>
        <CountBadge count={place.goingCount} />
      </View>
    </MarkerFrame>
  );
}

interface LabelMarkerProps {
  place: MapPlace;
  label: string;
  isHighlighted?: boolean;
}

export function LabelMarker({ place, label, isHighlighted }: LabelMarkerProps) {
  const styles = useStyles();
  return (
    <MarkerFrame>
      <Row style={[styles.surface, styles.label, isHighlighted && styles.highlighted]}>
        <CategoryPin category={place.category} size={isHighlighted ? HIGHLIGHTED_PIN_SIZE : PIN_SIZE} />
        <Text
          variant={isHighlighted ? 'bodyBold' : 'smallBold'}
          color={isHighlighted ? 'surface' : 'text'}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {label}
        </Text>
      </Row>
    </MarkerFrame>
  );
}

export function CountMarker({ count }: { count: number }) {
  const styles = useStyles();
  return (
    <MarkerFrame>
      <Column align="center" justify="center" style={[styles.surface, styles.count]}>
        <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {formatCompactCount(count)}
        </Text>
      </Column>
    </MarkerFrame>
  );
}

export function EventLabelMarker({ label }: { label?: string }) {
  const styles = useStyles();
  return (
    <MarkerFrame>
      <Row style={styles.event}>
        <Icon name="calendar" size={14} color="textOnFill" />
        {label !== undefined && (
          <Text variant="smallBold" color="textOnFill" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {label}
          </Text>
        )}
      </Row>
    </MarkerFrame>
  );
}

/** In the colour of a place's `category`, and without one in the colour of events. */
export function DotMarker({ category }: { category?: PlaceCategory }) {
  const styles = useStyles();
  return (
    <View style={styles.dotFrame}>
      <View style={[styles.dot, category && { backgroundColor: CATEGORY_STYLES[category].color }]} />
    </View>
  );
}

export function PositionMarker() {
  const styles = useStyles();
  return (
    <View style={styles.positionHalo}>
      <View style={styles.position} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { padding: spacing.xs },
  surface: { borderRadius: radii.pill, backgroundColor: colors.surface, boxShadow: FLOATING_SHADOW },
  label: { maxWidth: 200, gap: 5, padding: 2, paddingRight: 11, borderWidth: 1, borderColor: colors.surfaceRaised },
  highlighted: { borderColor: colors.text, backgroundColor: colors.text },
  badge: { position: 'absolute', top: 0, right: 0 },
  count: {
    minWidth: CLUSTER_SIZE,
    height: CLUSTER_SIZE,
    paddingHorizontal: 6,
    borderWidth: 1,
    borderColor: colors.surfaceRaised,
  },
  event: {
    gap: 6,
    height: EVENT_SIZE,
    paddingHorizontal: 9,
    borderRadius: radii.sm,
    backgroundColor: colors.brand,
    boxShadow: FLOATING_SHADOW,
  },
  dotFrame: { padding: (sizes.touchTarget - DOT_SIZE) / 2 },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.brand,
    boxShadow: FLOATING_SHADOW,
  },
  positionHalo: { padding: 5, borderRadius: radii.pill, backgroundColor: applyOpacity(colors.position, 0.2) },
  position: {
    width: POSITION_SIZE,
    height: POSITION_SIZE,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.textOnFill,
    backgroundColor: colors.position,
  },
}));
