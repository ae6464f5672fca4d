import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';
import { Row } from '@/components/layout';
import { Text } from '@/components/Text';
import { createThemedStyles } from '@/design/theme';
import { radii, spacing } from '@/design/tokens';
import { useTypingLabel } from '../typing';

const DOT_DELAYS_MS = [0, 160, 320];

const DOT_ANIMATION: CSSAnimationProperties = {
  animationName: { '0%': { opacity: 0.3 }, '40%': { opacity: 1 }, '100%': { opacity: 0.3 } },
  animationDuration: '1s',
  animationIterationCount: 'infinite',
};

export function TypingIndicator({ threadId }: { threadId: string }) {
  const styles = useStyles();
  const label = useTypingLabel(threadId);
  const isMotionReduced = useReducedMotion();
  if (!label) return null;

  return (
    <Row gap="xs" style={styles.row}>
      <Row gap="xxs" style={styles.bubble}>
        {DOT_DELAYS_MS.map((animationDelay) => (
          <Animated.View
            key={animationDelay}
            style={[styles.dot, !isMotionReduced && { ...DOT_ANIMATION, animationDelay }]}
          />
        ))}
      </Row>
      <Text variant="small" color="textSecondary" numberOfLines={1}>
        {label}
      </Text>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { paddingTop: spacing.xs },
  bubble: { padding: spacing.md, borderRadius: radii.pill, backgroundColor: colors.surfaceMuted },
  dot: { width: 6, height: 6, borderRadius: radii.pill, backgroundColor: colors.textSecondary },
}));
