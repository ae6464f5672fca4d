import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { use, useState, type ComponentType, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import type { IconName } from '@/design/icons';
import { useTheme } from '@/design/theme';
import { getMaxFontScale } from '@/design/typography';
import { Icon } from '../Icon';
import { IsInSheetContext } from '../Sheet';
import { useInputStyles } from './inputStyles';

type NativeInputProps = TextInputProps & { ref?: Ref<TextInput> };

export interface InputProps extends Omit<NativeInputProps, 'style'> {
  /** The accessible name. */
  label: string;
  icon?: IconName;
  trailing?: ReactNode;
  isInvalid?: boolean;
}

/** A framed text input without a visible label, as in a search bar. Forms use `TextField`. */
export function Input({ label, icon, trailing, isInvalid, onFocus, onBlur, ...props }: InputProps) {
  const styles = useInputStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  // A sheet rises with the keyboard only for its own input component.
  const NativeInput = (use(IsInSheetContext) ? BottomSheetTextInput : TextInput) as ComponentType<NativeInputProps>;

  return (
    <View style={[styles.frame, isFocused && styles.focused, isInvalid && styles.invalid]}>
      {icon && <Icon name={icon} size={18} color="textSecondary" />}
      <NativeInput
        aria-label={label}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.brand}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={getMaxFontScale('input')}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, props.multiline && styles.multiline]}
        {...props}
      />
      {trailing}
    </View>
  );
}
