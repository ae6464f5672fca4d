import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { getData } from '@/api/client';
import {
  createBlock,
  deleteBlock,
  listBlocks,
  listEndedMatches,
  listSharedEvents,
  unmatchPartner,
  type Block,
  type BlockCreation,
} from '@/api/generated';
import { usePagedQuery } from '@/api/pagination';
import { showToast } from '@/components/ToastHost';
import { useConfirmedMutation } from '@/components/useConfirmedMutation';
import { refreshVisibleMembers } from './visibilityCache';

/** The member of an ended match has no `firstName`. */
export type BlockTarget = Pick<BlockCreation, 'targetType' | 'targetId'> & { firstName?: string };

export function useBlocks() {
  return usePagedQuery({ queryKey: ['listBlocks'], fetchPage: (cursor) => listBlocks({ query: { cursor } }) });
}

export function useEndedMatches() {
  return usePagedQuery({
    queryKey: ['listEndedMatches'],
    fetchPage: (cursor) => listEndedMatches({ query: { cursor } }),
  });
}

export function useSharedEvents({ targetType, targetId }: BlockTarget) {
  return useQuery({
    queryKey: ['listSharedEvents', targetId],
    queryFn: async () => (await getData(listSharedEvents({ path: { id: targetId } }))).items,
    enabled: targetType === 'profile',
    // The block waits for this answer, and must not act on an old one.
    retry: false,
    gcTime: 0,
  });
}

/* `onDone` is an option of the mutation rather than of one call, so that it runs even if the screen has gone blank. */

export function useCreateBlock({ firstName, ...target }: BlockTarget, onDone: () => void) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (leaveEventIds: string[]) => createBlock({ body: { ...target, leaveEventIds } }),
    onSuccess() {
      onDone();
      refreshVisibleMembers(queryClient);
      showToast(`You blocked ${firstName ?? 'this person'}`);
    },
    meta: { handlesError: true },
  });
}

export function useUnmatch(firstName: string, onDone: () => void) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (matchId: string) => unmatchPartner({ path: { id: matchId } }),
    onSuccess() {
      onDone();
      refreshVisibleMembers(queryClient);
      showToast(`You unmatched ${firstName}`);
    },
  });
}

export function useUnblock({ id, firstName }: Block) {
  const name = firstName ?? 'this person';
  return useConfirmedMutation(
    {
      title: `Unblock ${name}?`,
      message: "You'll be able to see each other again. Any match you had stays ended.",
      confirmLabel: 'Unblock',
    },
    {
      mutationFn: () => deleteBlock({ path: { id } }),
      onSuccess: () => showToast(`You unblocked ${name}`),
      meta: { invalidates: ['listBlocks'] },
    },
  );
}
