import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { IconName } from '@/design/icons';
import { Icon } from '../Icon';
import { useInputStyles } from './inputStyles';
import { TextInput, type TextInputProps } from './TextInput';

export interface InputProps extends Omit<TextInputProps, 'style'> {
  /** The accessible name. */
  label: string;
  icon?: IconName;
  trailing?: ReactNode;
  isInvalid?: boolean;
}

/** A framed text input without a visible label, as in a search bar. Forms use `TextField`. */
export function Input({ label, icon, trailing, isInvalid, onFocus, onBlur, ...props }: InputProps) {
  const styles = useInputStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={[styles.frame, isFocused && styles.focused, isInvalid && styles.invalid]}>
      {icon && <Icon name={icon} size={18} color="textSecondary" />}
      <TextInput
        aria-label={label}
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
