import type { ComponentProps } from 'react';
import { useController, type Control, type FieldPath, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { DateTimeField } from './DateTimeField';

type UncontrolledProps = Omit<ComponentProps<typeof DateTimeField>, 'value' | 'onChange' | 'error'>;

interface ControlledDateTimeFieldProps<Values extends FieldValues> extends UncontrolledProps {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  /** Fields to validate again when this one changes. */
  dependentNames?: FieldPath<Values>[];
}

/** A `DateTimeField` bound to a react-hook-form field. */
export function ControlledDateTimeField<Values extends FieldValues>({
  control,
  name,
  dependentNames,
  ...props
}: ControlledDateTimeFieldProps<Values>) {
  const { field, fieldState } = useController({ control, name, rules: { deps: dependentNames } });
  return <DateTimeField {...props} value={field.value} onChange={field.onChange} error={fieldState.error?.message} />;
}
