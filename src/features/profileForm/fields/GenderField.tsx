import { useController } from 'react-hook-form';
import { ChipRadioGroup } from '@/components/ChipRadioGroup';
import { Field } from '@/components/form/Field';
import { GENDER_LABELS } from '@/features/profiles/profileLabels';
import { GENDERS } from '../genders';
import type { ProfileFormValues } from '../profileSchema';

const GENDER_OPTIONS = GENDERS.map((gender) => ({ value: gender, label: GENDER_LABELS[gender] }));

export function GenderField() {
  const { field, fieldState } = useController<ProfileFormValues, 'gender'>({ name: 'gender' });
  return (
    <Field label="Gender" error={fieldState.error?.message}>
      <ChipRadioGroup
        isWrapping
        label="Gender"
        options={GENDER_OPTIONS}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}
