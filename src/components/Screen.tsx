import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '@/design/theme';

/**
 * The root of a screen. It shrinks above the keyboard, which then covers the bottom inset of an `ActionBar`.
 * Its children keep clear of the system bars: `ScreenHeader` or `TabHeader` at the top, and `ActionBar`,
 * `ScrollBody` or `PagedList` at the bottom.
 */
export function Screen({ children }: PropsWithChildren) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={{ flex: 1, backgroundColor: colors.background }}>
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={{ flex: 1 }}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}
