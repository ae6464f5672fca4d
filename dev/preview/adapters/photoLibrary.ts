import type { PhotoLibrary } from '@/platform/services';

const MAX_EDGE_PIXELS = 1440;

function selectFiles(allowsMultiple: boolean): Promise<File[]> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', accept: 'image/*', multiple: allowsMultiple });
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve(Array.from(input.files ?? [])));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

async function resizePhoto(file: File): Promise<string> {
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(1, MAX_EDGE_PIXELS / Math.max(bitmap.width, bitmap.height));
  const canvas = new OffscreenCanvas(Math.ceil(bitmap.width * scale), Math.ceil(bitmap.height * scale));
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg' }));
}

export const photoLibrary: PhotoLibrary = {
  async pickPhotos(maxCount) {
    const files = await selectFiles(maxCount > 1);
    return Promise.all(files.slice(0, maxCount).map(resizePhoto));
  },
  async buildUploadBody(uri) {
    const response = await fetch(uri);
    const body = new FormData();
    body.append('file', await response.blob(), 'photo.jpg');
    return body;
  },
};
