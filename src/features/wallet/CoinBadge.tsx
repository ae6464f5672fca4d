import { CoinIcon } from '@/components/CoinIcon';
import { Row } from '@/components/layout';
import { Text } from '@/components/Text';
import { createThemedStyles } from '@/design/theme';
import { FLOATING_SHADOW, radii, sizes, spacing } from '@/design/tokens';
import { MAX_BAR_FONT_SCALE } from '@/design/typography';

/** Shows only the coin while `amount` is undefined. */
export function CoinBadge({ amount, isFloating }: { amount: number | undefined; isFloating?: boolean }) {
  const styles = useStyles();
  return (
    <Row justify="center" style={[styles.badge, isFloating && styles.floating]}>
      <CoinIcon size={19} />
      {amount !== undefined && (
        <Text variant="bodyBold" color={isFloating ? 'text' : 'accentText'} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {amount}
        </Text>
      )}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    gap: 6,
    minHeight: sizes.chip,
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.accentSurface,
  },
  floating: {
    minHeight: sizes.touchTarget,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
  },
}));
