import { useEffect } from 'react';
import { useFormContext } from 'react-hook-form';
import { useRules } from '@/api/rulesQuery';
import { BillField } from '@/features/profileForm/fields/BillField';
import { IntentField } from '@/features/profileForm/fields/IntentField';
import { listAllowedIntents, type OnboardingValues } from '../onboardingSchema';

export function IntentStep() {
  const { getValues, setValue } = useFormContext<OnboardingValues>();
  const allowedIntents = listAllowedIntents(getValues('birthDate'), useRules());
  const isFriendsOnly = !allowedIntents.includes('dating');

  // Also replaces an intent that was chosen before the birth date was corrected.
  useEffect(() => {
    if (isFriendsOnly) setValue('intent', 'friends', { shouldValidate: true });
  }, [isFriendsOnly, setValue]);

  return (
    <>
      <IntentField allowedIntents={allowedIntents} />
      <BillField />
    </>
  );
}
