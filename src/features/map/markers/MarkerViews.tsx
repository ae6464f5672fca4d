import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import type { MapPlace } from '@/api/generated';
import { CategoryPin } from '@/components/CategoryPin';
import { CountBadge } from '@/components/CountBadge';
import { Column, Row } from '@/components/layout';
import { Text } from '@/components/Text';
import { applyOpacity } from '@/design/colors';
import { createThemedStyles } from '@/design/theme';
import { FLOATING_SHADOW, radii, spacing } from '@/design/tokens';
import { formatCompactCount } from '../mapLabels';

export const PIN_SIZE = 30;
export const CLUSTER_SIZE = 32;
const HIGHLIGHTED_PIN_SIZE = 36;
/** Markers are laid out for a fixed size. The sheet's list has the same content in scalable text. */
const MAX_FONT_SCALE = 1.2;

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
  positionHalo: { padding: 5, borderRadius: radii.pill, backgroundColor: applyOpacity(colors.position, 0.2) },
  position: {
    width: 18,
    height: 18,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.textOnFill,
    backgroundColor: colors.position,
  },
}));
