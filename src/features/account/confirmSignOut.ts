import { signOut } from '@/api/sessionStore';
import { confirmAction } from '@/components/ConfirmationHost';

export function confirmSignOut(): void {
  void confirmAction({
    title: 'Sign out?',
    message: 'Drafts, unsent messages and reminders on this phone will be cleared.',
    confirmLabel: 'Sign out',
    isDestructive: true,
  }).then((isConfirmed) => {
    if (isConfirmed) signOut();
  });
}
