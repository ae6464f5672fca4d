import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { countCharacters } from '@/lib/text';
import { Field } from './Field';
import { Input, type InputProps } from './Input';

const COUNTER_THRESHOLD_FRACTION = 0.8;

interface TextFieldProps<Values extends FieldValues> extends InputProps {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  note?: string;
  /** Shows a counter near this length. Longer text is kept, and the form's schema reports it. */
  characterLimit?: number;
}

/** A labelled text input bound to a react-hook-form field. */
export function TextField<Values extends FieldValues>({
  control,
  name,
  note,
  characterLimit = Infinity,
  ...props
}: TextFieldProps<Values>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const characterCount = countCharacters(value);
  const isNearLimit = characterCount >= characterLimit * COUNTER_THRESHOLD_FRACTION;

  return (
    <Field
      label={props.label}
      note={isNearLimit ? `${characterCount}/${characterLimit}` : note}
      error={fieldState.error?.message}
    >
      <Input
        ref={ref}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        isInvalid={fieldState.invalid}
        {...props}
      />
    </Field>
  );
}
