import { useController } from 'react-hook-form';
import { useRules } from '@/api/rulesQuery';
import { Chip } from '@/components/Chip';
import { Field } from '@/components/form/Field';
import { FieldError } from '@/components/form/FieldError';
import { Row } from '@/components/layout';
import { spacing } from '@/design/tokens';
import { toggleItem } from '@/lib/arrays';
import type { ProfileFormValues } from '../profileSchema';
import { INTEREST_ICONS } from './interestIcons';

export function InterestsField() {
  const { interests, limits } = useRules();
  const { field, fieldState } = useController<ProfileFormValues, 'interests'>({ name: 'interests' });
  return (
    <Field label="Interests" note={`${field.value.length} of ${limits.maxInterestCount}`}>
      {/* Above the chips, which are taller than a small screen. */}
      <FieldError message={fieldState.error?.message} />
      <Row role="group" aria-label="Interests" isWrapping style={{ columnGap: spacing.xs }}>
        {interests.map(({ code, label }) => (
          <Chip
            key={code}
            role="checkbox"
            icon={INTEREST_ICONS[code]}
            label={label}
            isSelected={field.value.includes(code)}
            onPress={() => field.onChange(toggleItem(field.value, code))}
          />
        ))}
      </Row>
    </Field>
  );
}
