import { useMutation } from '@tanstack/react-query';
import { hasErrorCode } from '@/api/apiError';
import { getData } from '@/api/client';
import { getErrorMessage } from '@/api/errorMessages';
import {
  cancelEvent,
  createEventInvitations,
  declineEventInvitation,
  joinEvent,
  joinEventWaitlist,
  leaveEvent,
  leaveEventWaitlist,
  removeEventAttendee,
  type EventDetail,
  type ProfileSummary,
} from '@/api/generated';
import type { OperationId } from '@/api/queryClient';
import { useRules } from '@/api/rulesQuery';
import { showErrorToast, showToast } from '@/components/ToastHost';
import { useConfirmedMutation } from '@/components/useConfirmedMutation';
import { WALLET_OPERATIONS } from '@/features/wallet/walletQueries';
import { EVENT_ERROR_MESSAGES } from './eventErrorMessages';
import { hasEventEnded } from './eventLabels';
import { EVENT_OPERATIONS } from './eventQueries';

/** Hosting or attending also changes the member's coins, meetups and chats. */
export const PARTICIPATION_OPERATIONS: OperationId[] = [
  ...EVENT_OPERATIONS,
  ...WALLET_OPERATIONS,
  'listUpcomingMeetups',
  'getMeetup',
  'listThreads',
  'getThread',
];

const EVENT_META = { invalidates: EVENT_OPERATIONS, errorMessages: EVENT_ERROR_MESSAGES };
const PARTICIPATION_META = { ...EVENT_META, invalidates: PARTICIPATION_OPERATIONS };

/** The caller shows an `insufficient_coins` error. */
export function useJoinEvent(id: string) {
  return useMutation({
    mutationFn: () => getData(joinEvent({ path: { id } })),
    onError(error) {
      if (!hasErrorCode(error, 'insufficient_coins')) showErrorToast(getErrorMessage(error, EVENT_ERROR_MESSAGES));
    },
    meta: { invalidates: PARTICIPATION_OPERATIONS, handlesError: true },
  });
}

export function useLeaveEvent(event: EventDetail) {
  const message = hasEventEnded(event)
    ? "You'll leave its group chat too."
    : `You'll lose your spot and the group chat. Your ${event.joinCost} coins aren't refunded.`;
  return useConfirmedMutation(
    { title: 'Leave this event?', message, confirmLabel: 'Leave', cancelLabel: 'Stay', isDestructive: true },
    {
      mutationFn: () => getData(leaveEvent({ path: { id: event.id } })),
      onSuccess: () => showToast('You left the event'),
      meta: PARTICIPATION_META,
    },
  );
}

export function useJoinWaitlist(id: string) {
  return useMutation({ mutationFn: () => getData(joinEventWaitlist({ path: { id } })), meta: EVENT_META });
}

export function useLeaveWaitlist(id: string) {
  return useMutation({ mutationFn: () => getData(leaveEventWaitlist({ path: { id } })), meta: EVENT_META });
}

export function useDeclineInvitation(id: string) {
  return useMutation({
    mutationFn: () => getData(declineEventInvitation({ path: { id } })),
    onSuccess: () => showToast("Invitation declined. The host isn't told."),
    meta: EVENT_META,
  });
}

export function useInviteMatch(id: string, profileId: string) {
  return useMutation({
    mutationFn: () => getData(createEventInvitations({ path: { id }, body: { profileIds: [profileId] } })),
    meta: { ...EVENT_META, invalidates: ['listInvitableMatches'] },
  });
}

export function useCancelEvent({ id, joinCost }: EventDetail) {
  const { costs } = useRules();
  return useConfirmedMutation(
    {
      title: 'Cancel this event?',
      message: `Everyone who joined is told and gets ${joinCost} coins back. You get your ${costs.create_event} back too.`,
      confirmLabel: 'Cancel and refund',
      cancelLabel: 'Keep the event',
      isDestructive: true,
    },
    {
      mutationFn: () => getData(cancelEvent({ path: { id } })),
      onSuccess: () => showToast('Event cancelled and coins refunded'),
      meta: PARTICIPATION_META,
    },
  );
}

export function useRemoveAttendee({ id, joinCost }: EventDetail, { id: profileId, firstName }: ProfileSummary) {
  const message = `They get their ${joinCost} coins back, leave the group chat and can't join again.`;
  return useConfirmedMutation(
    { title: `Remove ${firstName}?`, message, confirmLabel: 'Remove and refund', isDestructive: true },
    {
      mutationFn: () => getData(removeEventAttendee({ path: { id, profileId } })),
      onSuccess: () => showToast(`${firstName} was removed and refunded`),
      meta: PARTICIPATION_META,
    },
  );
}
