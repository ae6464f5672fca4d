import { useMutation, useQuery } from '@tanstack/react-query';
import { getData } from '@/api/client';
import { claimActivity, getWallet, listActivities, listLedgerEntries, type ActivityCode } from '@/api/generated';
import { usePagedQuery } from '@/api/pagination';
import type { OperationId } from '@/api/queryClient';
import { showToast } from '@/components/ToastHost';

/** What a credit or a debit changes. */
export const WALLET_OPERATIONS: OperationId[] = ['getWallet', 'listLedgerEntries', 'listActivities'];

export function useWallet() {
  return useQuery({ queryKey: ['getWallet'], queryFn: () => getData(getWallet()), meta: { isPersisted: true } });
}

export function useLedgerEntries() {
  return usePagedQuery({
    queryKey: ['listLedgerEntries'],
    fetchPage: (cursor) => listLedgerEntries({ query: { cursor } }),
    meta: { isPersisted: true },
  });
}

export function useActivities() {
  return useQuery({
    queryKey: ['listActivities'],
    queryFn: async () => (await getData(listActivities())).items,
    // Plans, matches and profile edits all advance an activity.
    staleTime: 0,
    meta: { isPersisted: true },
  });
}

export function useClaimActivity() {
  return useMutation({
    mutationFn: (code: ActivityCode) => getData(claimActivity({ path: { code } })),
    onSuccess: ({ reward }) => showToast(`You earned ${reward} coins`),
    meta: { invalidates: WALLET_OPERATIONS, errorMessages: { activity_incomplete: "That one isn't finished yet." } },
  });
}

export type ClaimMutation = ReturnType<typeof useClaimActivity>;
