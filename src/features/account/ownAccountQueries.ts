import { queryOptions, useMutation, useQuery, useQueryClient, useSuspenseQuery } from '@tanstack/react-query';
import { getData } from '@/api/client';
import { getOwnAccount, updateProfile, type OwnAccount, type OwnProfile, type ProfileUpdate } from '@/api/generated';
import { useIsSignedIn } from '@/api/sessionStore';

type AccountStatus = 'signedOut' | 'onboarding' | 'suspended' | 'member';

export const ownAccountQuery = queryOptions({
  queryKey: ['getOwnAccount'],
  queryFn: () => getData(getOwnAccount()),
  // Most screens read the account, and mounting one is no reason to fetch it again.
  refetchOnMount: false,
  meta: { isPersisted: true },
});

export function useAccountStatus(): AccountStatus {
  const isSignedIn = useIsSignedIn();
  const { data: account } = useQuery({ ...ownAccountQuery, enabled: isSignedIn });
  if (!isSignedIn || !account) return 'signedOut';
  if (account.suspensionReason !== null) return 'suspended';
  return account.profile ? 'member' : 'onboarding';
}

/** For signed-in screens, which `AccountGate` renders only after the account has loaded. */
export function useOwnAccount(): OwnAccount {
  return useSuspenseQuery(ownAccountQuery).data;
}

export function useOwnProfile(): OwnProfile {
  const { profile } = useOwnAccount();
  if (!profile) throw new Error('useOwnProfile requires an account that has completed onboarding');
  return profile;
}

export function useUpdateProfile() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: ProfileUpdate) => getData(updateProfile({ body })),
    onSuccess(account) {
      queryClient.setQueryData(ownAccountQuery.queryKey, account);
      // The profile decides who and what every list shows.
      void queryClient.invalidateQueries({ predicate: ({ queryKey }) => queryKey[0] !== 'getOwnAccount' });
    },
  });
}
