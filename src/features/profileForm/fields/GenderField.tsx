import { useController } from 'react-hook-form';
import { Chip } from '@/components/Chip';
import { Field } from '@/components/form/Field';
import { Row } from '@/components/layout';
import { GENDER_LABELS } from '@/features/profiles/profileLabels';
import { GENDERS } from '../genders';
import type { ProfileFormValues } from '../profileSchema';

export function GenderField() {
  const { field, fieldState } = useController<ProfileFormValues, 'gender'>({ name: 'gender' });
  return (
    <Field label="Gender" error={fieldState.error?.message}>
      <Row role="radiogroup" aria-label="Gender" gap="xs" isWrapping>
        {GENDERS.map((gender) => (
          <Chip
            key={gender}
            role="radio"
            label={GENDER_LABELS[gender]}
            isSelected={gender === field.value}
            onPress={() => field.onChange(gender)}
          />
        ))}
      </Row>
    </Field>
  );
}
