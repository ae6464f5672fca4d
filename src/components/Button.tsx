import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { TONES, type ColorName } from '@/design/colors';
import type { IconName } from '@/design/icons';
import { useTheme } from '@/design/theme';
import { radii, sizes, spacing } from '@/design/tokens';
import { CoinAmount } from './CoinAmount';
import { Icon } from './Icon';
import { Row } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { text: 'textOnFill', surface: 'brand' },
  secondary: TONES.neutral,
  soft: TONES.brand,
  danger: TONES.danger,
  plain: { text: 'textSecondary', surface: 'transparent' },
} satisfies Record<string, { text: ColorName; surface: ColorName }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** Shown after the label, as in "Unlock for 10". */
  coinAmount?: number;
  /** Replaces `label` for screen readers, where several buttons share one label. */
  accessibilityLabel?: string;
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  coinAmount,
  accessibilityLabel = coinAmount === undefined ? label : `${label} ${coinAmount} coins`,
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const { text, surface } = isDisabled && variant !== 'plain' ? TONES.muted : VARIANTS[variant];
  const textVariant = isCompact ? 'smallBold' : 'bodyBold';

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, isCompact && styles.compact, { backgroundColor: colors[surface] }, style]}
    >
      <Row gap="xs" justify="center" style={isLoading && styles.hidden}>
        {icon && <Icon name={icon} size={18} color={text} />}
        <Text variant={textVariant} color={text} align="center">
          {label}
        </Text>
        {coinAmount !== undefined && <CoinAmount amount={coinAmount} variant={textVariant} color={text} />}
      </Row>
      {isLoading && <ActivityIndicator aria-hidden color={colors[text]} style={StyleSheet.absoluteFill} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.lg,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md, borderRadius: radii.md },
  hidden: { opacity: 0 },
});
