import { MS_PER_MINUTE } from '@harupum/domain/time';
import { debounce } from 'es-toolkit';
import { Directory, File, Paths, UploadType } from 'expo-file-system';
import { Image } from 'expo-image';

import { createTemporaryFile, deleteIfExists, deleteTemporaryFiles } from './temporaryFiles';

export interface StoredFile {
  userId: string;
  /** A path relative to the user's directory, such as `photos/ID.jpg`. */
  name: string;
}

export interface DownloadRequest {
  url: string;
  token: string;
  /** Receives the transferred fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

export interface UploadRequest extends DownloadRequest {
  /** The form fields. They precede the file, whose field name is `file`. */
  fields: Record<string, string>;
  mimeType: string;
}

export interface UploadResponse {
  status: number;
  body: string;
}

/** Each user's files, in a directory that the system does not purge. */
export interface FileStore {
  /** Moves the cache file at `sourceUri` into the store, replacing `file`. */
  importFile: (file: StoredFile, sourceUri: string) => Promise<void>;
  /** Do not persist the result: the iOS container path changes with each update. */
  getUri: (file: StoredFile) => string;
  hasFile: (file: StoredFile) => boolean;
  /** Succeeds also when `file` does not exist. */
  deleteFile: (file: StoredFile) => Promise<void>;
  /** Rejects without a complete 2xx response, and then leaves `file` unchanged. */
  downloadFile: (file: StoredFile, request: DownloadRequest) => Promise<void>;
  /** Sends a multipart POST. Resolves for any status, and rejects without a response. */
  uploadFile: (file: StoredFile, request: UploadRequest) => Promise<UploadResponse>;
  /** Also removes exported files, unsaved photos and the image cache. */
  removeUserFiles: (userId: string) => Promise<void>;
}

// Restarted by each progress event, so that a slow connection still completes a large transfer.
const IDLE_TIMEOUT_MS = MS_PER_MINUTE;

type ProgressReporter = (transferredBytes: number, totalBytes: number) => void;

async function runTransfer<Result>(
  onProgress: DownloadRequest['onProgress'],
  startTransfer: (signal: AbortSignal, reportProgress: ProgressReporter) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const restartTimeout = debounce(() => controller.abort(), IDLE_TIMEOUT_MS);
  restartTimeout();
  try {
    return await startTransfer(controller.signal, (transferredBytes, totalBytes) => {
      restartTimeout();
      // totalBytes is -1 for a response without Content-Length.
      if (totalBytes > 0) onProgress?.(transferredBytes / totalBytes);
    });
  } finally {
    restartTimeout.cancel();
  }
}

function getUserDirectory(userId: string): Directory {
  return new Directory(Paths.document, 'users', userId);
}

function getFile({ userId, name }: StoredFile): File {
  return new File(getUserDirectory(userId), name);
}

async function importFile(file: StoredFile, sourceUri: string): Promise<void> {
  const destination = getFile(file);
  destination.parentDirectory.create({ intermediates: true, idempotent: true });
  await new File(sourceUri).move(destination, { overwrite: true });
}

async function downloadFile(file: StoredFile, request: DownloadRequest): Promise<void> {
  // On Android a failed download leaves a partial file.
  const temporaryFile = createTemporaryFile('download');
  try {
    await runTransfer(request.onProgress, (signal, reportProgress) =>
      File.downloadFileAsync(request.url, temporaryFile, {
        headers: { Authorization: `Bearer ${request.token}` },
        signal,
        onProgress: ({ bytesWritten, totalBytes }) => reportProgress(bytesWritten, totalBytes),
      }),
    );
    await importFile(file, temporaryFile.uri);
  } finally {
    deleteIfExists(temporaryFile.parentDirectory);
  }
}

function uploadFile(file: StoredFile, request: UploadRequest): Promise<UploadResponse> {
  return runTransfer(request.onProgress, (signal, reportProgress) =>
    getFile(file).upload(request.url, {
      uploadType: UploadType.MULTIPART,
      headers: { Authorization: `Bearer ${request.token}` },
      parameters: request.fields,
      fieldName: 'file',
      mimeType: request.mimeType,
      // An iOS background session waits for a connection instead of failing.
      sessionType: 'foreground',
      signal,
      onProgress: ({ bytesSent, totalBytes }) => reportProgress(bytesSent, totalBytes),
    }),
  );
}

export const nativeFileStore: FileStore = {
  importFile,
  getUri: (file) => getFile(file).uri,
  hasFile: (file) => getFile(file).exists,
  deleteFile: async (file) => deleteIfExists(getFile(file)),
  downloadFile,
  uploadFile,
  async removeUserFiles(userId) {
    deleteIfExists(getUserDirectory(userId));
    deleteTemporaryFiles();
    await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
  },
};
