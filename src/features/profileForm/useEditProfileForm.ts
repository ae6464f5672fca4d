import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import type { OwnProfile } from '@/api/generated';
import { useRules } from '@/api/rulesQuery';
import { confirmAction } from '@/components/ConfirmationHost';
import { showErrorToast } from '@/components/ToastHost';
import { useOwnProfile } from '@/features/account/ownAccountQueries';
import { createProfileSchema, listPhotoKeys, type ProfileFormValues } from './profileSchema';
import { useSaveProfile } from './useSaveProfile';

function buildFormValues({
  firstName,
  gender,
  bio,
  photos,
  interests,
  intent,
  billPref,
}: OwnProfile): ProfileFormValues {
  const drafts = photos.map((photo) => ({ id: photo.key, uploadedPhoto: photo }));
  return { firstName, gender, bio, photos: drafts, interests, intent, billPref };
}

function confirmFriendsOnly(): Promise<boolean> {
  return confirmAction({
    title: 'Switch to friends only?',
    message: "Your dating matches become friend matches, and your chats stay. Switching back won't undo this.",
    confirmLabel: 'Switch to friends only',
    cancelLabel: 'Keep editing',
  });
}

export function useEditProfileForm() {
  const profile = useOwnProfile();
  const form = useForm<ProfileFormValues>({
    resolver: yupResolver(createProfileSchema(useRules())),
    mode: 'onChange',
    defaultValues: buildFormValues(profile),
  });
  const { saveProfile, isSaving } = useSaveProfile(form.formState.isDirty, 'Profile saved');

  const submitForm = form.handleSubmit(
    async (values) => {
      const isBecomingFriendsOnly = values.intent === 'friends' && profile.intent !== 'friends';
      if (isBecomingFriendsOnly && !(await confirmFriendsOnly())) return;
      saveProfile({ ...values, photos: listPhotoKeys(values.photos) });
    },
    // The invalid field can be scrolled out of view.
    () => showErrorToast('Not saved yet. Check the marked fields.'),
  );

  return { form, isSaving, submitForm: () => void submitForm() };
}
