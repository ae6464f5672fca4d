import { File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { photoLibrary } from './photoLibrary';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: () => mockContext },
  SaveFormat: { JPEG: 'jpeg' },
}));

const DAY_MS = 24 * 60 * 60 * 1000;
const LANDSCAPE = { width: 4000, height: 3000 };
let cacheFileCount = 0;

function createCacheFile(): File {
  cacheFileCount += 1;
  const file = new File(Paths.cache, `${cacheFileCount}.jpg`);
  file.create();
  return file;
}

const mockImage = { saveAsync: jest.fn(async () => ({ uri: createCacheFile().uri })), release: jest.fn() };
const mockContext = { resize: jest.fn(), renderAsync: jest.fn(), release: jest.fn() };

function pickPhotos({ files = [createCacheFile()], size = LANDSCAPE, maxCount = 6 } = {}) {
  const assets = files.map(({ uri }) => ({ uri, width: 0, height: 0 }));
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets });
  mockContext.renderAsync.mockResolvedValue({ ...mockImage, ...size });
  return photoLibrary.pickPhotos(maxCount);
}

it('returns no photos when the member cancels', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await photoLibrary.pickPhotos(6)).toEqual([]);
});

it.each([
  [LANDSCAPE, { width: 1600 }],
  [{ width: 3000, height: 4000 }, { height: 1600 }],
])('resizes %j to %j', async (size, expected) => {
  await pickPhotos({ size });
  expect(mockContext.resize).toHaveBeenCalledWith(expected);
});

it('saves a small photo as JPEG without enlarging it', async () => {
  await pickPhotos({ size: { width: 800, height: 600 } });
  expect(mockContext.resize).not.toHaveBeenCalled();
  expect(mockImage.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
});

it('keeps a photo in the document directory', async () => {
  const [uri = ''] = await pickPhotos();
  expect(uri).toContain(Paths.document.uri);
  expect(new File(uri).exists).toBe(true);
});

it("deletes the picker's copy of the original", async () => {
  const copy = createCacheFile();
  await pickPhotos({ files: [copy] });
  expect(copy.exists).toBe(false);
});

it('keeps an original that the picker did not copy', async () => {
  const original = new File(Paths.document, 'original.heic');
  original.create();
  await pickPhotos({ files: [original] });
  expect(original.exists).toBe(true);
});

it('drops photos beyond maxCount', async () => {
  expect(await pickPhotos({ files: Array.from({ length: 3 }, createCacheFile), maxCount: 2 })).toHaveLength(2);
});

it.each([
  { ageInDays: 29, isKept: true },
  { ageInDays: 31, isKept: false },
])('keeps a photo of $ageInDays days at the next pick: $isKept', async ({ ageInDays, isKept }) => {
  const [uri = ''] = await pickPhotos();
  jest.setSystemTime(Number(new File(uri).lastModified) + ageInDays * DAY_MS);
  await pickPhotos();
  expect(new File(uri).exists).toBe(isKept);
});

it("uploads from the app's current directory after an update has moved it", async () => {
  const append = jest.spyOn(FormData.prototype, 'append');
  await photoLibrary.buildUploadBody('file:///previous-container/pickedPhotos/a.jpg');
  expect(append).toHaveBeenCalledWith('file', {
    uri: `${Paths.document.uri}pickedPhotos/a.jpg`,
    name: 'a.jpg',
    type: 'image/jpeg',
  });
});
