import type { DimensionValue } from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';
import { useTheme } from '@/design/theme';
import { getTileRadius, radii, sizes } from '@/design/tokens';
import { Column, Row } from './layout';

const PULSE_ANIMATION: CSSAnimationProperties = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.5 } },
  animationDuration: '800ms',
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  radius?: number;
}

export function Skeleton({ height, width = '100%', radius = radii.lg }: SkeletonProps) {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      style={[
        { width, height, borderRadius: radius, backgroundColor: colors.border },
        !isMotionReduced && PULSE_ANIMATION,
      ]}
    />
  );
}

/** The shape of several `ListRow`s. */
export function SkeletonRows({ count = 6, leadingSize = sizes.touchTarget }: { count?: number; leadingSize?: number }) {
  return (
    <Column gap="lg">
      {Array.from({ length: count }, (_, index) => (
        <Row key={index} gap="md">
          <Skeleton width={leadingSize} height={leadingSize} radius={getTileRadius(leadingSize)} />
          <Column isFlexible gap="xs">
            <Skeleton width="45%" height={14} />
            <Skeleton width="75%" height={11} />
          </Column>
        </Row>
      ))}
    </Column>
  );
}

/** The shape of several `Card`s. */
export function SkeletonCards({ count = 3, height }: { count?: number; height: number }) {
  return (
    <Column gap="sm">
      {Array.from({ length: count }, (_, index) => (
        <Skeleton key={index} height={height} />
      ))}
    </Column>
  );
}
