import { Controller, type Control } from 'react-hook-form';
import { Field } from '@/components/form/Field';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useOwnProfile } from '@/features/account/ownAccountQueries';
import type { EventFormValues } from './eventFormValues';

const OPTIONS = {
  intent: [
    { value: 'friends', label: 'Friends' },
    { value: 'dating', label: 'Dating' },
    { value: 'both', label: 'Both' },
  ],
  bill: [
    { value: 'treat', label: 'My treat' },
    { value: 'split', label: 'Split' },
    { value: 'invited', label: 'Guests treat' },
  ],
} as const;

interface TermsFieldsProps {
  control: Control<EventFormValues>;
}

function ChoiceField({ control, name, label }: TermsFieldsProps & { name: keyof typeof OPTIONS; label: string }) {
  return (
    <Field label={label}>
      <Controller
        control={control}
        name={name}
        render={({ field: { value, onChange } }) => (
          <SegmentedControl label={label} options={OPTIONS[name]} value={value} onChange={onChange} />
        )}
      />
    </Field>
  );
}

/** The intent and the bill. */
export function TermsFields({ control }: TermsFieldsProps) {
  const isFriendsOnly = useOwnProfile().intent === 'friends';
  return (
    <>
      {!isFriendsOnly && <ChoiceField control={control} name="intent" label="Who it's for" />}
      <ChoiceField control={control} name="bill" label="The bill" />
    </>
  );
}
