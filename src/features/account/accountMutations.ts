import { useMutation } from '@tanstack/react-query';
import { getAuthorizationHeader } from '@/api/client';
import { deleteAllSessions, deleteOwnAccount, type ExportOwnDataData } from '@/api/generated';
import { endSession } from '@/api/sessionStore';
import { showErrorToast, showToast } from '@/components/ToastHost';
import { useConfirmedMutation } from '@/components/useConfirmedMutation';
import { useServices } from '@/platform/services';

const EXPORT_PATH: ExportOwnDataData['url'] = '/me/export';

export function useDataExport() {
  const { apiUrl, shareSheet } = useServices();
  return useMutation({
    mutationFn: () =>
      shareSheet.shareDownload({
        url: apiUrl + EXPORT_PATH,
        headers: { Authorization: getAuthorizationHeader() },
        fileName: 'samespot-data.zip',
      }),
    // The download bypasses the API client, so its failure has no error code.
    onError: () => showErrorToast("We couldn't download your data. Check your connection or try again later."),
    meta: { handlesError: true },
  });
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

export function useAccountDeletion() {
  return useConfirmedMutation(
    {
      title: 'Delete your account?',
      message:
        "Your profile, photos, plans, messages and coins will be erased, and your meetups and events cancelled. This can't be undone.",
      confirmLabel: 'Delete for good',
      cancelLabel: 'Keep my account',
      isDestructive: true,
    },
    {
      mutationFn: () => deleteOwnAccount(),
      onSuccess() {
        endSession();
        showToast('Your account has been deleted');
      },
    },
  );
}
