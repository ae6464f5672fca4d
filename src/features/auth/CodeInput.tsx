import { useState } from 'react';
import { View } from 'react-native';
import { useInputStyles } from '@/components/form/inputStyles';
import { TextInput } from '@/components/form/TextInput';
import { Row } from '@/components/layout';
import { Text } from '@/components/Text';
import { createThemedStyles } from '@/design/theme';
import { CODE_LENGTH, parseCode } from './code';

interface CodeInputProps {
  code: string;
  isInvalid: boolean;
  onChange: (code: string) => void;
}

/** One invisible input covers the digit boxes, so that paste and autofill deliver the whole code. */
export function CodeInput({ code, isInvalid, onChange }: CodeInputProps) {
  const styles = useStyles();
  const inputStyles = useInputStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View>
      <Row aria-hidden gap="xs">
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              inputStyles.frame,
              styles.digitBox,
              isFocused && index === code.length && inputStyles.focused,
              isInvalid && inputStyles.invalid,
            ]}
          >
            <Text variant="heading">{code[index]}</Text>
          </View>
        ))}
      </Row>
      <TextInput
        aria-label="Six-digit code"
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        value={code}
        onChangeText={(text) => onChange(parseCode(text, code))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  digitBox: { flex: 1, minHeight: 60, justifyContent: 'center', paddingHorizontal: 0 },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { position: 'absolute', width: '100%', height: '100%', opacity: 0.02, color: colors.transparent },
}));
