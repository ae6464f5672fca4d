import { useController, useFormContext } from 'react-hook-form';
import { TextField } from '@/components/form/TextField';
import { HomePicker } from '@/features/profileForm/home/HomePicker';
import type { OnboardingValues } from '../onboardingSchema';

export function LocationStep() {
  const { control } = useFormContext<OnboardingValues>();
  const { field, fieldState } = useController({ control, name: 'home' });
  return (
    <>
      <HomePicker choice={field.value} error={fieldState.error?.message} onChange={field.onChange} />
      <TextField
        control={control}
        name="inviteCode"
        label="Invite code"
        note="Optional"
        icon="gift-outline"
        placeholder="From the friend who invited you"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
      />
    </>
  );
}
