import { useMutation, useQueryClient } from '@tanstack/react-query';
import { getData } from '@/api/client';
import { createProfile, type ProfileCreation } from '@/api/generated';
import { ownAccountQuery } from '@/features/account/ownAccountQueries';
import { useIntroductionStore, useOnboardingDraftStore } from './onboardingStores';

/** A request whose response is lost can still create the profile, so a failure refetches the account too. */
export function useCreateProfile() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: ProfileCreation) => getData(createProfile({ body })),
    onMutate: () => void useIntroductionStore.setState({ isPending: true }),
    onSuccess(account) {
      queryClient.setQueryData(ownAccountQuery.queryKey, account);
      useOnboardingDraftStore.setState(useOnboardingDraftStore.getInitialState());
    },
    meta: { invalidates: ['getOwnAccount'], handlesError: true },
  });
}
