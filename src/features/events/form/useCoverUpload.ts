import { useMutation } from '@tanstack/react-query';
import { getErrorMessage } from '@/api/errorMessages';
import type { Photo } from '@/api/generated';
import { uploadPhoto } from '@/api/uploadPhoto';
import { useServices } from '@/platform/services';

export function useCoverUpload(onChange: (cover: Photo | null) => void) {
  const { photoLibrary } = useServices();
  const upload = useMutation({
    mutationFn: async (uri: string) => uploadPhoto(await photoLibrary.buildUploadBody(uri)),
    onSuccess: (cover) => onChange(cover),
    meta: { handlesError: true },
  });
  const selection = useMutation({
    mutationFn: () => photoLibrary.pickPhotos(1),
    onSuccess([uri]) {
      if (uri) upload.mutate(uri);
    },
  });

  return {
    isUploading: selection.isPending || upload.isPending,
    errorMessage: upload.isError ? getErrorMessage(upload.error) : undefined,
    pickCover: () => selection.mutate(),
    retryUpload: upload.isError ? () => upload.mutate(upload.variables) : undefined,
    removeCover: () => {
      upload.reset();
      onChange(null);
    },
  };
}

export type CoverUpload = ReturnType<typeof useCoverUpload>;
