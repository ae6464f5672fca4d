import { Directory, Paths } from 'expo-file-system';

/** Drafts refer to these files across restarts, and the system can empty the cache directory at any time. */
export function getPhotoDirectory(): Directory {
  return new Directory(Paths.document, 'pickedPhotos');
}

export function getDownloadDirectory(): Directory {
  return new Directory(Paths.cache, 'downloads');
}

export function deleteLocalFiles(): void {
  for (const directory of [getPhotoDirectory(), getDownloadDirectory()]) {
    if (directory.exists) directory.delete();
  }
}
