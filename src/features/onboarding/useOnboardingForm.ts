import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useRules } from '@/api/rulesQuery';
import { createOnboardingSchema, type OnboardingValues } from './onboardingSchema';
import { useInviteLinkStore, useOnboardingDraftStore } from './onboardingStores';

const INITIAL_VALUES: Partial<OnboardingValues> = {
  firstName: '',
  birthDate: '',
  bio: '',
  photos: [],
  interests: [],
  billPref: 'split',
  inviteCode: '',
};

/** One form for all steps. It starts from the stored draft, stores each change and takes an invite link's code. */
export function useOnboardingForm() {
  const { inviteCode } = useInviteLinkStore();
  const form = useForm<OnboardingValues>({
    resolver: yupResolver(createOnboardingSchema(useRules())),
    mode: 'onChange',
    defaultValues: { ...INITIAL_VALUES, ...useOnboardingDraftStore.getState().values },
  });
  const { subscribe, setValue } = form;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => void useOnboardingDraftStore.setState({ values }),
      }),
    [subscribe],
  );

  useEffect(() => {
    if (inviteCode === null) return;
    setValue('inviteCode', inviteCode);
    useInviteLinkStore.setState({ inviteCode: null });
  }, [inviteCode, setValue]);

  return form;
}
