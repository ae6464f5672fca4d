import type { ProfileSummary, SingleIntent } from '@/api/generated';
import { useDisclosure } from '@/components/useDisclosure';
import { getOnlyIntent } from './likeLabels';
import { useCreateLike } from './likeQueries';

interface LikeTarget {
  profile: ProfileSummary;
  allowedLikeIntents: SingleIntent[];
  receivedLikeIntent: SingleIntent | null;
  /** Where the viewer found the member. */
  placeId?: string;
  onPassed?: () => void;
}

/** Like and Pass for one member. Pass `sheetProps` to a `LikeIntentSheet`. */
export function useLikeActions({ profile, allowedLikeIntents, receivedLikeIntent, placeId, onPassed }: LikeTarget) {
  const { id: profileId, firstName } = profile;
  const intentSheet = useDisclosure();
  const { mutate, isPending, variables } = useCreateLike(firstName);
  const sendLike = (intent: SingleIntent) => mutate({ kind: 'like', profileId, intent, placeId });

  function likeMember() {
    if (isPending) return;
    const onlyIntent = getOnlyIntent(allowedLikeIntents);
    if (onlyIntent) sendLike(onlyIntent);
    else intentSheet.open();
  }

  function passMember() {
    if (!isPending) mutate({ kind: 'pass', profileId }, { onSuccess: onPassed });
  }

  return {
    likeMember,
    passMember,
    pendingKind: isPending ? variables.kind : undefined,
    sheetProps: {
      isOpen: intentSheet.isOpen,
      onClose: intentSheet.close,
      firstName,
      receivedLikeIntent,
      onChoose: sendLike,
    },
  };
}
