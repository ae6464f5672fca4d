import type { PropsWithChildren } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCREEN_GUTTER, spacing } from '@/design/tokens';
import { useRefreshControl } from './useRefreshControl';

/** Keeps a focused input, and the error below it, above the action bar. */
const FOCUSED_INPUT_OFFSET = 120;

/** The scrolling content of a screen, inside the gutter and with even gaps. */
export function ScrollBody({ onRefresh, children }: PropsWithChildren<{ onRefresh?: () => Promise<unknown> }>) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      bottomOffset={FOCUSED_INPUT_OFFSET}
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl(onRefresh)}
      contentContainerStyle={{
        flexGrow: 1,
        gap: spacing.lg,
        paddingHorizontal: SCREEN_GUTTER,
        paddingBottom: insets.bottom + spacing.lg,
      }}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}
