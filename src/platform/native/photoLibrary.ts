import { File, Paths, type Directory } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import type { PhotoLibrary } from '../services';
import { getPhotoDirectory } from './localFiles';

const MAX_EDGE_PIXELS = 1600;
const JPEG_QUALITY = 0.85;
const PHOTO_RETENTION_MS = 30 * 24 * 60 * 60 * 1000;

function deleteExpiredPhotos(directory: Directory): void {
  const oldestRetainedTime = Date.now() - PHOTO_RETENTION_MS;
  for (const entry of directory.list()) {
    if (entry instanceof File && (entry.lastModified ?? Infinity) < oldestRetainedTime) entry.delete();
  }
}

/** Measures the decoded image, because the picker reports a size of 0 for a file whose header it cannot read. */
async function renderResizedImage(uri: string): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(uri);
  const fullImage = await context.renderAsync();
  const { width, height } = fullImage;
  fullImage.release();

  if (Math.max(width, height) > MAX_EDGE_PIXELS) {
    context.resize(width >= height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS });
  }
  const resizedImage = await context.renderAsync();
  context.release();
  return resizedImage;
}

/** Always re-encodes: the server cannot decode HEIC, and the original's metadata can hold a position. */
async function saveResizedJpeg(uri: string, directory: Directory): Promise<string> {
  const image = await renderResizedImage(uri);
  const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  image.release();
  // The picker leaves a full-size copy in the cache. A URI outside it is the member's own file.
  if (uri.startsWith(Paths.cache.uri)) new File(uri).delete();

  const file = new File(result.uri);
  await file.move(directory);
  return file.uri;
}

export const photoLibrary: PhotoLibrary = {
  async pickPhotos(maxCount) {
    // The system's picker needs no permission.
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: true,
    });
    if (!assets) return [];

    const directory = getPhotoDirectory();
    directory.create({ idempotent: true });
    deleteExpiredPhotos(directory);

    const uris = [];
    // Older Android pickers ignore `selectionLimit`. Decoding one photo at a time bounds memory use.
    for (const asset of assets.slice(0, maxCount)) uris.push(await saveResizedJpeg(asset.uri, directory));
    return uris;
  },

  buildUploadBody(uri) {
    // An iOS update moves the app's directories, so only the file name of a stored URI stays valid.
    const file = new File(getPhotoDirectory(), Paths.basename(uri));
    const body = new FormData();
    // React Native reads the file of a `{ uri }` part itself. The standard FormData type does not describe that.
    body.append('file', { uri: file.uri, name: file.name, type: 'image/jpeg' } as unknown as Blob);
    return Promise.resolve(body);
  },
};
