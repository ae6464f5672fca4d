import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { getErrorMessage, type ErrorMessages } from '@/api/errorMessages';
import { createCheckin } from '@/api/generated';
import { WALLET_OPERATIONS } from '@/features/wallet/walletQueries';
import { useServices, type PositionFailure } from '@/platform/services';
import { MEETUP_OPERATIONS } from './meetupQueries';

interface CheckinRefusal {
  message: string;
  /** The member resolves it in the phone's Settings. */
  needsSettings?: boolean;
}

export type CheckinResult = 'accepted' | CheckinRefusal;

const POSITION_REFUSALS: Record<PositionFailure, CheckinRefusal> = {
  permission_denied: {
    message: "Checking in needs your location. Allow it for Samespot in Settings. We don't store where you are.",
    needsSettings: true,
  },
  approximate_only: {
    message: 'Your phone shares only an approximate location. Turn on Precise Location for Samespot in Settings.',
    needsSettings: true,
  },
  unavailable: { message: "Your phone couldn't find your location. Check that Location is turned on." },
  timeout: { message: 'Finding your location took too long. Step outside or near a window, and try again.' },
};

const SERVER_REFUSALS: ErrorMessages = {
  checkin_too_early: "It's too early to check in. Come back closer to the start.",
  checkin_too_late: "It's too late: check-in has closed for this meetup.",
  checkin_too_far: ({ radiusMeters }) => `You're too far away. Get within ${radiusMeters} m of the pin and try again.`,
  checkin_inaccurate: "Your location isn't precise enough yet. Step outside or near a window, and try again.",
  meetup_cancelled: 'This meetup was cancelled.',
};

/** Reads the phone's position and has the server verify it. `result` keeps its value during a retry. */
export function useCheckin(meetupId: string) {
  const { location } = useServices();
  const [result, setResult] = useState<CheckinResult>();
  const { mutate, isPending } = useMutation({
    async mutationFn(): Promise<CheckinResult> {
      const { position, failure } = await location.requestPosition('precise');
      if (failure) return POSITION_REFUSALS[failure];
      await createCheckin({ path: { id: meetupId }, body: position });
      return 'accepted';
    },
    onSuccess: (newResult) => setResult(newResult),
    onError: (error) => setResult({ message: getErrorMessage(error, SERVER_REFUSALS) }),
    meta: { invalidates: [...MEETUP_OPERATIONS, ...WALLET_OPERATIONS], handlesError: true },
  });

  return { submitCheckin: () => mutate(), dismissResult: () => setResult(undefined), isPending, result };
}
