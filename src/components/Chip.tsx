import type { PropsWithChildren } from 'react';
import { ScrollView } from 'react-native-gesture-handler';
import type { IconName } from '@/design/icons';
import { createThemedStyles } from '@/design/theme';
import { FLOATING_SHADOW, radii, SCREEN_GUTTER, sizes, spacing } from '@/design/tokens';
import { Icon } from './Icon';
import { Row } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  icon?: IconName;
  /** Without it, the chip is a label and not a control. */
  onPress?: () => void;
  /** `radio` for one of several, `checkbox` for a toggle, `button` for an action. */
  role?: 'radio' | 'checkbox' | 'button';
  isSelected?: boolean;
  isFloating?: boolean;
  /** Shows a chevron, for a chip that opens a list of choices. */
  hasMenu?: boolean;
}

export function Chip({ label, icon, onPress, role = 'button', isSelected = false, isFloating, hasMenu }: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'brandText' : 'text';
  const content = (
    <Row style={[styles.chip, isSelected && styles.selected, isFloating && styles.floating]}>
      {icon && <Icon name={icon} size={15} color={color} />}
      <Text variant="smallBold" color={color}>
        {label}
      </Text>
      {hasMenu && <Icon name="chevron-down" size={14} color={color} />}
    </Row>
  );
  if (!onPress) return content;

  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={styles.touchTarget}
    >
      {content}
    </Touchable>
  );
}

/** One scrolling line of chips. It extends over its parent's gutter, so that chips scroll to the screen's edge. */
export function ChipScroller({ children }: PropsWithChildren) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  touchTarget: { flexShrink: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
  chip: {
    minHeight: sizes.chip,
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.brandText, backgroundColor: colors.brandSurface },
  floating: { boxShadow: FLOATING_SHADOW },
  // The vertical padding keeps the shadows of floating chips from being clipped.
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_GUTTER, marginBottom: -spacing.xs },
  scrollerContent: { gap: spacing.xs, paddingHorizontal: SCREEN_GUTTER, paddingBottom: spacing.xs },
}));
