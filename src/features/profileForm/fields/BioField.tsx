import { useFormContext } from 'react-hook-form';
import { useRules } from '@/api/rulesQuery';
import { TextField } from '@/components/form/TextField';
import type { ProfileFormValues } from '../profileSchema';

export function BioField() {
  const { control } = useFormContext<ProfileFormValues>();
  const { limits } = useRules();
  return (
    <TextField
      control={control}
      name="bio"
      label="About you"
      note="Optional"
      placeholder="New in town? Always up for a coffee? Give people something to start with."
      multiline
      characterLimit={limits.bioMaxLength}
    />
  );
}
