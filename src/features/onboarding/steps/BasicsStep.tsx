import { format } from 'date-fns/format';
import { subYears } from 'date-fns/subYears';
import { useController } from 'react-hook-form';
import { useRules } from '@/api/rulesQuery';
import { DateTimeField } from '@/components/form/DateTimeField';
import { Hint } from '@/components/Hint';
import { Column } from '@/components/layout';
import { BioField } from '@/features/profileForm/fields/BioField';
import { FirstNameField } from '@/features/profileForm/fields/FirstNameField';
import { GenderField } from '@/features/profileForm/fields/GenderField';
import { formatDate, getToday } from '@/lib/dates';
import { getAge, type OnboardingValues } from '../onboardingSchema';

/** The picker opens far below the minimum age, so that it suggests no accepted answer. */
const INITIAL_PICKER_AGE = 10;

function getDateYearsAgo(yearCount: number): string {
  return format(subYears(Date.now(), yearCount), 'yyyy-MM-dd');
}

function BirthDateField() {
  const { maxAge } = useRules().limits;
  const { field, fieldState } = useController<OnboardingValues, 'birthDate'>({ name: 'birthDate' });
  return (
    <Column gap="xs">
      <DateTimeField
        mode="date"
        label="Birth date"
        note={field.value ? `You're ${getAge(field.value)}` : undefined}
        error={fieldState.error?.message}
        value={field.value}
        initialPickerValue={getDateYearsAgo(INITIAL_PICKER_AGE)}
        minimumDate={getDateYearsAgo(maxAge)}
        maximumDate={getToday()}
        formatValue={(date) => formatDate(date, 'd MMMM yyyy')}
        onChange={field.onChange}
      />
      <Hint icon="lock-closed-outline" text="Others see only your age. You can't change this later." />
    </Column>
  );
}

export function BasicsStep() {
  return (
    <>
      <FirstNameField />
      <BirthDateField />
      <GenderField />
      <BioField />
    </>
  );
}
