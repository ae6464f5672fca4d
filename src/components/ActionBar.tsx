import type { PropsWithChildren } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '@/design/theme';
import { SCREEN_GUTTER, spacing } from '@/design/tokens';
import { MAX_BAR_FONT_SCALE } from '@/design/typography';
import { Column } from './layout';
import { Subtitle } from './Subtitle';

/** Holds a screen's primary action. `note` gives the reason for a disabled one. */
export function ActionBar({ note, children }: PropsWithChildren<{ note?: string }>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Column gap="xs" style={[styles.bar, { paddingBottom: insets.bottom + spacing.sm }]}>
      <Subtitle align="center" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {note}
      </Subtitle>
      {children}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    paddingTop: 12,
    paddingHorizontal: SCREEN_GUTTER,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
