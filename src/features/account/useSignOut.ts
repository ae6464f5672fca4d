import { deleteAllSessions, deleteSession } from '@/api/generated';
import { endSession } from '@/api/sessionStore';
import { useConfirmedMutation } from '@/components/useConfirmedMutation';

const REVOCATION_TIMEOUT_MS = 3000;

/** `signOut` asks first. The phone forgets the token even if the server cannot be reached to revoke it. */
export function useSignOut() {
  const { confirmAndMutate, isPending } = useConfirmedMutation(
    {
      title: 'Sign out?',
      message: 'Drafts, unsent messages and reminders on this phone will be cleared.',
      confirmLabel: 'Sign out',
      isDestructive: true,
    },
    {
      mutationFn: () => deleteSession({ timeout: REVOCATION_TIMEOUT_MS }),
      onSettled: endSession,
      meta: { handlesError: true },
    },
  );
  return { signOut: confirmAndMutate, isSigningOut: isPending };
}

/** A failure keeps this phone signed in, so that the member can try again. */
export function useSignOutEverywhere() {
  return useConfirmedMutation(
    {
      title: 'Sign out everywhere?',
      message: "You'll be signed out on every phone, including this one.",
      confirmLabel: 'Sign out everywhere',
      isDestructive: true,
    },
    { mutationFn: () => deleteAllSessions(), onSuccess: endSession },
  );
}
