import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useRules } from '@/api/rulesQuery';
import { useOwnProfile } from '@/features/account/ownAccountQueries';
import { useSaveProfile } from '@/features/profileForm/useSaveProfile';
import {
  buildPreferencesFormValues,
  createPreferencesSchema,
  GENDER_LISTS_BY_INTENT,
  parsePreferences,
  type PreferencesFormValues,
} from './preferences';

export function usePreferencesForm() {
  const rules = useRules();
  const { intent, age, preferences } = useOwnProfile();
  const { control, handleSubmit, formState } = useForm<PreferencesFormValues>({
    resolver: yupResolver(createPreferencesSchema(rules)),
    defaultValues: buildPreferencesFormValues(preferences),
  });
  const { saveProfile, isSaving } = useSaveProfile(formState.isDirty, 'Preferences saved');
  const submitForm = handleSubmit((values) => saveProfile({ preferences: parsePreferences(values) }));

  return {
    control,
    genderListNames: GENDER_LISTS_BY_INTENT[intent],
    hasAgeRange: age >= rules.limits.adultAge,
    isSaving,
    submitForm: () => void submitForm(),
  };
}
