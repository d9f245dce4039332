import { File, Paths, UploadType } from 'expo-file-system';
import { Image } from 'expo-image';

import { nativeFileStore as store } from './fileStore';
import { createTemporaryFile } from './temporaryFiles';

// jest-expo backs expo-file-system with an in-memory file system.
jest.mock('expo-image', () => ({
  Image: { clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() },
}));

const file = { userId: 'user-1', name: 'photos/1.jpg' };
const request = { url: 'https://api.example.com/photos', token: 'token-1' };
const uploadRequest = { ...request, fields: { caption: '3층' }, mimeType: 'image/jpeg' };

function createCacheFile(name, content = 'content') {
  const cacheFile = new File(Paths.cache, name);
  cacheFile.create({ intermediates: true, overwrite: true });
  cacheFile.writeSync(content);
  return cacheFile;
}

function importText(storedFile, content) {
  return store.importFile(storedFile, createCacheFile('source', content).uri);
}

function readText(storedFile) {
  return new File(store.getUri(storedFile)).textSync();
}

/** Starts an upload that never settles, and returns the options that it received. */
function startStalledUpload() {
  const upload = jest.spyOn(File.prototype, 'upload').mockReturnValue(new Promise(() => undefined));
  jest.useFakeTimers();
  void store.uploadFile(file, uploadRequest);
  return upload.mock.lastCall[1];
}

afterEach(async () => {
  await store.removeUserFiles(file.userId);
  jest.useRealTimers();
  jest.restoreAllMocks();
  jest.clearAllMocks();
});

test("getUri is in the user's document directory", () => {
  expect(store.getUri(file)).toBe(Paths.join(Paths.document, 'users/user-1/photos/1.jpg'));
});

test('importFile moves the source out of the cache', async () => {
  const source = createCacheFile('source', 'photo');

  await store.importFile(file, source.uri);

  expect(readText(file)).toBe('photo');
  expect(source.exists).toBe(false);
});

test('importFile replaces an existing file', async () => {
  await importText(file, 'first');

  await importText(file, 'second');

  expect(readText(file)).toBe('second');
});

test('deleteFile is idempotent', async () => {
  await importText(file);

  await store.deleteFile(file);
  await store.deleteFile(file);

  expect(store.hasFile(file)).toBe(false);
});

describe('downloadFile', () => {
  test('stores the response to a request with the bearer token', async () => {
    jest
      .spyOn(File, 'downloadFileAsync')
      .mockImplementation((_url, destination, { headers }) =>
        destination.write(headers.Authorization),
      );

    await store.downloadFile(file, request);

    expect(readText(file)).toBe('Bearer token-1');
  });

  test('reports progress only when the size is known', async () => {
    const onProgress = jest.fn();
    jest.spyOn(File, 'downloadFileAsync').mockImplementation((_url, destination, options) => {
      options.onProgress({ bytesWritten: 10, totalBytes: -1 });
      options.onProgress({ bytesWritten: 25, totalBytes: 100 });
      return destination.write('content');
    });

    await store.downloadFile(file, { ...request, onProgress });

    expect(onProgress.mock.calls).toEqual([[0.25]]);
  });

  test('leaves no partial file after a failure', async () => {
    const download = jest.spyOn(File, 'downloadFileAsync');
    download.mockImplementation(async (_url, destination) => {
      await destination.write('partial');
      throw new Error('Connection reset');
    });

    await expect(store.downloadFile(file, request)).rejects.toThrow('Connection reset');

    expect(store.hasFile(file)).toBe(false);
    expect(download.mock.lastCall[1].exists).toBe(false);
  });
});

describe('uploadFile', () => {
  test('sends an authenticated multipart request in a foreground session', () => {
    expect(startStalledUpload()).toMatchObject({
      uploadType: UploadType.MULTIPART,
      headers: { Authorization: 'Bearer token-1' },
      parameters: { caption: '3층' },
      fieldName: 'file',
      mimeType: 'image/jpeg',
      sessionType: 'foreground',
    });
  });

  test('returns the status and body of an error response', async () => {
    jest.spyOn(File.prototype, 'upload').mockResolvedValue({ status: 422, body: '{}' });

    expect(await store.uploadFile(file, uploadRequest)).toEqual({ status: 422, body: '{}' });
  });

  test('aborts after 60 seconds without progress', () => {
    const { signal } = startStalledUpload();

    jest.advanceTimersByTime(60_000);

    expect(signal.aborted).toBe(true);
  });

  test('restarts the timeout on progress', () => {
    const { signal, onProgress } = startStalledUpload();

    jest.advanceTimersByTime(59_000);
    onProgress({ bytesSent: 1, totalBytes: 100 });
    jest.advanceTimersByTime(59_000);

    expect(signal.aborted).toBe(false);
  });
});

describe('removeUserFiles', () => {
  test("removes only that user's files", async () => {
    const otherUserFile = { ...file, userId: 'user-2' };
    await importText(file);
    await importText(otherUserFile);

    await store.removeUserFiles('user-1');

    expect([file, otherUserFile].filter(store.hasFile)).toEqual([otherUserFile]);
  });

  test('removes exports and unsaved photos from the cache, but not fonts', async () => {
    const exportedFile = createTemporaryFile('career.csv');
    await exportedFile.write('content');
    const font = createCacheFile('ExponentAsset-1.otf');
    const cacheFiles = [exportedFile, createCacheFile('ImagePicker/1.heic'), font];

    await store.removeUserFiles('user-1');

    expect(cacheFiles.filter(({ exists }) => exists)).toEqual([font]);
  });

  test('clears the image cache', async () => {
    await store.removeUserFiles('user-1');

    expect(Image.clearDiskCache).toHaveBeenCalled();
    expect(Image.clearMemoryCache).toHaveBeenCalled();
  });
});
