import { array, mixed, object, string, type InferType } from 'yup';
import type { Bill, Gender, Intent, Photo, Rules } from '@/api/generated';
import { createTextSchema } from '@/lib/validation';

export interface PhotoDraft {
  id: string;
  /** Absent for a photo that is already on the profile. */
  localUri?: string;
  /** Absent until the upload succeeds. */
  uploadedPhoto?: Photo;
}

/** The fields that onboarding and Edit profile share. */
export function createProfileSchema({ limits }: Rules) {
  return object({
    firstName: createTextSchema(limits.firstNameMaxLength).matches(/[\p{L}\p{N}\p{S}]/u, 'Enter your first name'),
    gender: string<Gender>().required('Choose the one that fits best'),
    bio: createTextSchema(limits.bioMaxLength),
    photos: array(mixed<PhotoDraft>().required())
      .required()
      .min(1, 'Add at least one photo')
      .test('isUploaded', 'Wait for your photos to upload, and retry or remove any that failed', (photos) =>
        photos.every(({ uploadedPhoto }) => uploadedPhoto),
      ),
    interests: array(string().required())
      .required()
      .max(limits.maxInterestCount, `Choose up to ${limits.maxInterestCount} interests`),
    intent: string<Intent>().required("Choose what you're here for"),
    billPref: string<Bill>().required(),
  });
}

export type ProfileFormValues = InferType<ReturnType<typeof createProfileSchema>>;

export function listPhotoKeys(photos: PhotoDraft[]): string[] {
  return photos.flatMap(({ uploadedPhoto }) => uploadedPhoto?.key ?? []);
}
