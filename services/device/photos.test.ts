import { delay } from 'es-toolkit';
import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';

import { nativePhotos } from './photos';

jest.mock('expo-image', () => ({ Image: { writeToCacheAsync: jest.fn() } }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

const selection = { canceled: false, assets: [{ uri: 'a.heic' }, { uri: 'b.jpg' }] };
const image = { saveAsync: jest.fn(async () => ({ uri: 'resized.jpg' })), release: jest.fn() };
const context = { renderAsync: jest.fn(async () => image), release: jest.fn() };

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(launchImageLibraryAsync).mockResolvedValue(selection);
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context);
});

test('pickFromGallery limits the selection to maxCount', async () => {
  const uris = await nativePhotos.pickFromGallery(1);

  expect(uris).toEqual(['a.heic']);
  expect(launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ selectionLimit: 1 }),
  );
});

test('pickFromGallery waits for the iOS picker to close', async () => {
  const result = await Promise.race([
    nativePhotos.pickFromGallery(1),
    delay(50).then(() => 'pending'),
  ]);

  expect(result).toBe('pending');
});

test('pickFromGallery does not open the picker when maxCount is 0', async () => {
  await nativePhotos.pickFromGallery(0);

  expect(launchImageLibraryAsync).not.toHaveBeenCalled();
});

test('pickFromGallery returns no URI when cancelled', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await nativePhotos.pickFromGallery(10)).toEqual([]);
});

test.each([
  ['a selection', selection, ['a.heic', 'b.jpg']],
  ['no result', null, []],
  ['an error result', { code: 'ERR_PICKER', message: 'Failed' }, []],
])('getPendingSelection converts %s', async (_name, result, expectedUris) => {
  jest.mocked(getPendingResultAsync).mockResolvedValue(result);

  expect(await nativePhotos.getPendingSelection()).toEqual(expectedUris);
});

test('resizePhoto bounds both edges at 2048 px while decoding', async () => {
  await nativePhotos.resizePhoto('a.heic');

  expect(ImageManipulator.manipulate).toHaveBeenCalledWith('a.heic', {
    maxWidth: 2048,
    maxHeight: 2048,
  });
});

test('resizePhoto returns the photo re-encoded as JPEG', async () => {
  const uri = await nativePhotos.resizePhoto('a.heic');

  expect(uri).toBe('resized.jpg');
  expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
});

test('resizePhoto releases the native bitmaps when saving fails', async () => {
  image.saveAsync.mockRejectedValueOnce(new Error('No space left on device'));

  await expect(nativePhotos.resizePhoto('a.heic')).rejects.toThrow('No space left on device');

  expect(image.release).toHaveBeenCalled();
  expect(context.release).toHaveBeenCalled();
});

test('cacheImage writes the file to the image cache under cacheKey', async () => {
  await nativePhotos.cacheImage('file:///a.jpg', '/photos/a/file');

  expect(Image.writeToCacheAsync).toHaveBeenCalledWith('file:///a.jpg', '/photos/a/file');
});
