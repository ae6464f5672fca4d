import { useMutation } from '@tanstack/react-query';
import { getData } from '@/api/client';
import { createLike, listInterested, type LikeCreation } from '@/api/generated';
import { usePagedQuery } from '@/api/pagination';
import type { OperationId } from '@/api/queryClient';
import { showToast } from '@/components/ToastHost';
import { showMatchPrompt } from './matchPromptStore';

/** Everything that shows a like or a pass. */
export const LIKE_OPERATIONS: OperationId[] = [
  'listInterested',
  'getBadgeCounts',
  'getProfileCard',
  'listGoingMembers',
  'listPartners',
];

export function useInterested() {
  return usePagedQuery({
    queryKey: ['listInterested'],
    fetchPage: (cursor) => listInterested({ query: { cursor } }),
    meta: { isPersisted: true },
  });
}

/** `firstName` is that of the member who is liked or passed. */
export function useCreateLike(firstName: string) {
  return useMutation({
    mutationFn: (body: LikeCreation) => getData(createLike({ body })),
    onSuccess({ match }, { kind }) {
      if (match) showMatchPrompt(match);
      else showToast(kind === 'like' ? 'Like sent' : `Passed. ${firstName} won't be told.`);
    },
    meta: {
      invalidates: LIKE_OPERATIONS,
      errorMessages: {
        not_found: `${firstName} isn't available any more.`,
        already_matched: `You and ${firstName} have already matched.`,
        like_intent_not_allowed: "That like doesn't fit what your profile says you're here for.",
      },
    },
  });
}
