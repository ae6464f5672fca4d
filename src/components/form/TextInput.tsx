import type { Ref } from 'react';
import { TextInput as NativeTextInput, Platform, type TextInputProps as NativeTextInputProps } from 'react-native';
import { applyOpacity } from '@/design/colors';
import { useTheme } from '@/design/theme';
import { getMaxFontScale, typography } from '@/design/typography';

/** iOS derives the caret and a translucent highlight from `selectionColor`. Android draws the highlight as given. */
const SELECTION_OPACITY = Platform.OS === 'android' ? 0.3 : 1;

export type TextInputProps = NativeTextInputProps & { ref?: Ref<NativeTextInput> };

/** An unframed input in the app's typeface and colours. */
export function TextInput({ style, ...props }: TextInputProps) {
  const { colors, isDark } = useTheme();
  return (
    <NativeTextInput
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.brand}
      selectionColor={applyOpacity(colors.brand, SELECTION_OPACITY)}
      selectionHandleColor={colors.brand}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={getMaxFontScale('input')}
      style={[typography.input, { color: colors.text }, style]}
      {...props}
    />
  );
}
