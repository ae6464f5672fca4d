import { useFormContext } from 'react-hook-form';
import { useRules } from '@/api/rulesQuery';
import { TextField } from '@/components/form/TextField';
import type { ProfileFormValues } from '../profileSchema';

export function FirstNameField() {
  const { control } = useFormContext<ProfileFormValues>();
  const { limits } = useRules();
  return (
    <TextField
      control={control}
      name="firstName"
      label="First name"
      placeholder="What people call you"
      autoComplete="given-name"
      autoCapitalize="words"
      autoCorrect={false}
      enterKeyHint="done"
      characterLimit={limits.firstNameMaxLength}
    />
  );
}
