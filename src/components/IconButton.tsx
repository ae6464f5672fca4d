import type { ColorName } from '@/design/colors';
import type { IconName } from '@/design/icons';
import { createThemedStyles } from '@/design/theme';
import { FLOATING_SHADOW, radii, sizes } from '@/design/tokens';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  /** For a button above a map or a photo. */
  isFloating?: boolean;
  isDisabled?: boolean;
}

export function IconButton({ icon, label, onPress, color, isFloating, isDisabled }: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isFloating && styles.floating]}
    >
      <Icon name={icon} color={isDisabled ? 'borderStrong' : color} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    backgroundColor: colors.surfaceMuted,
  },
  floating: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface, boxShadow: FLOATING_SHADOW },
}));
