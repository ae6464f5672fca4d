import { Keyboard } from 'react-native';
import type { IconName } from '@/design/icons';
import { Icon } from '../Icon';
import { Column } from '../layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Field, type FieldProps } from './Field';
import { useInputStyles } from './inputStyles';

interface PickerFieldProps extends FieldProps {
  icon: IconName;
  text: string | undefined;
  placeholder: string;
  actionLabel?: string;
  onPress: () => void;
}

/** Looks like an input and opens a picker. */
export function PickerField({ icon, text, placeholder, actionLabel, onPress, ...field }: PickerFieldProps) {
  const styles = useInputStyles();
  return (
    <Field {...field}>
      <Touchable
        aria-label={`${field.label}: ${text ?? placeholder}`}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        style={[styles.frame, field.error !== undefined && styles.invalid]}
      >
        <Icon name={icon} size={18} color="textSecondary" />
        <Column isFlexible>
          <Text color={text ? 'text' : 'textSecondary'} numberOfLines={2}>
            {text ?? placeholder}
          </Text>
        </Column>
        {actionLabel ? (
          <Text variant="smallBold" color="brandText">
            {actionLabel}
          </Text>
        ) : null}
      </Touchable>
    </Field>
  );
}
