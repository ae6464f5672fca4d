import { useNavigation } from '@react-navigation/native';
import type { ProfileUpdate } from '@/api/generated';
import { useDiscardConfirmation } from '@/components/form/useDiscardConfirmation';
import { showToast } from '@/components/ToastHost';
import { useUpdateProfile } from '@/features/account/ownAccountQueries';

/** For a screen that edits part of the profile: a save closes it, and leaving with unsaved changes asks first. */
export function useSaveProfile(hasUnsavedChanges: boolean, successMessage: string) {
  const navigation = useNavigation();
  const profileUpdate = useUpdateProfile();
  const { allowLeaving } = useDiscardConfirmation(hasUnsavedChanges);

  function saveProfile(changes: ProfileUpdate) {
    if (!hasUnsavedChanges) return navigation.goBack();
    profileUpdate.mutate(changes, {
      onSuccess() {
        showToast(successMessage);
        allowLeaving();
        navigation.goBack();
      },
    });
  }

  return { saveProfile, isSaving: profileUpdate.isPending };
}
