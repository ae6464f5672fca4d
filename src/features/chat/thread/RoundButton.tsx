import { StyleSheet, View } from 'react-native';
import { CountBadge } from '@/components/CountBadge';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { TONES } from '@/design/colors';
import type { IconName } from '@/design/icons';
import { useTheme } from '@/design/theme';
import { radii, sizes, spacing } from '@/design/tokens';

const VARIANTS = {
  primary: { text: 'textOnFill', surface: 'brand' },
  inverse: { text: 'textOnFill', surface: 'surfaceInverse' },
  soft: TONES.brand,
} as const;

interface RoundButtonProps {
  icon: IconName;
  label: string;
  variant: keyof typeof VARIANTS;
  onPress: () => void;
  badgeCount?: number;
  isDisabled?: boolean;
}

export function RoundButton({ icon, label, variant, onPress, badgeCount = 0, isDisabled }: RoundButtonProps) {
  const { colors } = useTheme();
  const { text, surface } = isDisabled ? TONES.muted : VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: colors[surface] }]}
    >
      <Icon name={icon} color={text} />
      <View style={styles.badge}>
        <CountBadge count={badgeCount} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  badge: { position: 'absolute', top: -spacing.xxs, right: -spacing.xxs },
});
