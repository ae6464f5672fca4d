import { queryOptions, useMutation } from '@tanstack/react-query';
import { hasErrorCode } from '@/api/apiError';
import { getData } from '@/api/client';
import { getErrorMessage } from '@/api/errorMessages';
import {
  getThread,
  listThreads,
  markThreadRead,
  unlockMatch,
  unmatchPartner,
  type ListThreadsData,
} from '@/api/generated';
import { usePagedQuery } from '@/api/pagination';
import type { OperationId } from '@/api/queryClient';
import { showErrorToast } from '@/components/ToastHost';
import { useConfirmedMutation } from '@/components/useConfirmedMutation';
import { WALLET_OPERATIONS } from '@/features/wallet/walletQueries';

const MAX_READ_RETRY_COUNT = 3;

/** What shows a thread's state, last message or unread count. */
export const THREAD_OPERATIONS: OperationId[] = ['listThreads', 'getThread', 'getBadgeCounts'];

export function useThreads(filter: Omit<NonNullable<ListThreadsData['query']>, 'cursor'>) {
  return usePagedQuery({
    queryKey: ['listThreads', filter],
    fetchPage: (cursor) => listThreads({ query: { ...filter, cursor } }),
    meta: { isPersisted: true },
  });
}

export function getThreadQuery(threadId: string) {
  return queryOptions({
    queryKey: ['getThread', threadId],
    queryFn: () => getData(getThread({ path: { id: threadId } })),
    staleTime: 0,
    meta: { isPersisted: true },
  });
}

/** The caller shows an `insufficient_coins` error. */
export function useUnlockChat(matchId: string) {
  return useMutation({
    mutationFn: () => getData(unlockMatch({ path: { id: matchId } })),
    onError(error) {
      if (!hasErrorCode(error, 'insufficient_coins')) showErrorToast(getErrorMessage(error));
    },
    meta: { invalidates: [...THREAD_OPERATIONS, ...WALLET_OPERATIONS], handlesError: true },
  });
}

/** Ends the match with a deleted member, which takes its chat off the list. */
export function useRemoveChat(matchId: string, onRemoved: () => void) {
  return useConfirmedMutation(
    {
      title: 'Remove this chat?',
      message: "You won't be able to read it again.",
      confirmLabel: 'Remove',
      isDestructive: true,
    },
    {
      mutationFn: () => unmatchPartner({ path: { id: matchId } }),
      onSuccess: onRemoved,
      meta: { invalidates: THREAD_OPERATIONS },
    },
  );
}

/** The server answers with `chat:read`, which updates the counts on all of the member's devices. */
export function useMarkThreadRead(threadId: string) {
  return useMutation({
    mutationFn: (sequence: number) => markThreadRead({ path: { id: threadId }, body: { sequence } }),
    retry: MAX_READ_RETRY_COUNT,
    meta: { handlesError: true },
  });
}
