import { File } from 'expo-file-system';
import { deleteLocalFiles, getDownloadDirectory, getPhotoDirectory } from './localFiles';

it.each([
  ['a picked photo', getPhotoDirectory],
  ['a download', getDownloadDirectory],
])('deletes %s', (_description, getDirectory) => {
  getDirectory().create({ idempotent: true });
  const file = new File(getDirectory(), 'file');
  file.create();

  deleteLocalFiles();

  expect(file.exists).toBe(false);
});
