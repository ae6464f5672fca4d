import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import type { Photo } from '@/api/generated';
import { useRules } from '@/api/rulesQuery';
import { showErrorToast } from '@/components/ToastHost';
import { moveItem } from '@/lib/arrays';
import { useServices } from '@/platform/services';
import type { PhotoDraft, ProfileFormValues } from '../profileSchema';

/** The `photos` field of the surrounding form. */
export function usePhotoDrafts() {
  const { photoLibrary } = useServices();
  const { maxPhotoCount } = useRules().limits;
  const { control, getValues, setValue, getFieldState } = useFormContext<ProfileFormValues>();
  const { field, fieldState } = useController({ control, name: 'photos' });
  const [isPicking, setIsPicking] = useState(false);

  // Reads the form's current value, because uploads finish in any order.
  function updateDrafts(update: (drafts: PhotoDraft[]) => PhotoDraft[]) {
    const shouldValidate = getFieldState('photos').invalid;
    setValue('photos', update(getValues('photos')), { shouldDirty: true, shouldValidate });
  }

  async function addPhotos() {
    setIsPicking(true);
    try {
      const uris = await photoLibrary.pickPhotos(maxPhotoCount - field.value.length);
      updateDrafts((drafts) => [...drafts, ...uris.map((localUri) => ({ id: randomUUID(), localUri }))]);
    } catch {
      showErrorToast("We couldn't open that photo. Choose another one.");
    }
    setIsPicking(false);
  }

  return {
    drafts: field.value,
    maxPhotoCount,
    isPicking,
    errorMessage: fieldState.error?.message,
    addPhotos: () => void addPhotos(),
    removePhoto: (index: number) => updateDrafts((drafts) => drafts.filter((draft) => draft !== drafts[index])),
    movePhoto: (fromIndex: number, toIndex: number) => updateDrafts((drafts) => moveItem(drafts, fromIndex, toIndex)),
    completeUpload: (id: string, uploadedPhoto: Photo) =>
      updateDrafts((drafts) => drafts.map((draft) => (draft.id === id ? { ...draft, uploadedPhoto } : draft))),
  };
}
