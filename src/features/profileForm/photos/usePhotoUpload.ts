import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { Photo } from '@/api/generated';
import { uploadPhoto } from '@/api/uploadPhoto';
import { useServices } from '@/platform/services';

/** Uploads `localUri` on mount, which also resumes the uploads of a restored draft. */
export function usePhotoUpload(localUri: string, onUploaded: (photo: Photo) => void) {
  const { photoLibrary } = useServices();
  const [progressFraction, setProgressFraction] = useState(0);
  const { mutate: startUpload, isError } = useMutation({
    mutationFn: async (uri: string) => uploadPhoto(await photoLibrary.buildUploadBody(uri), setProgressFraction),
    onSuccess: (photo) => onUploaded(photo),
    onError: () => setProgressFraction(0),
  });

  useEffect(() => startUpload(localUri), [startUpload, localUri]);

  return { progressFraction, hasFailed: isError, retryUpload: () => startUpload(localUri) };
}
