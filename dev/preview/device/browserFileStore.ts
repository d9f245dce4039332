import { MS_PER_MINUTE } from '@harupum/domain/time';
import axios, { type AxiosRequestConfig } from 'axios';

import type { FileStore, StoredFile } from '@/services/device/fileStore';

const CACHE_NAME = 'harupum-files';

// Cache Storage holds the files across reloads; this index serves the synchronous look-ups.
const objectUrlsByPath = new Map<string, string>();

function getPath({ userId, name }: StoredFile): string {
  return `/users/${userId}/${name}`;
}

function getUri(file: StoredFile): string {
  return objectUrlsByPath.get(getPath(file)) ?? 'about:invalid';
}

async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

async function writeBlob(file: StoredFile, blob: Blob): Promise<void> {
  const cache = await caches.open(CACHE_NAME);
  await cache.put(getPath(file), new Response(blob));
  objectUrlsByPath.set(getPath(file), URL.createObjectURL(blob));
}

async function deleteBlob(path: string): Promise<void> {
  objectUrlsByPath.delete(path);
  const cache = await caches.open(CACHE_NAME);
  await cache.delete(path);
}

function createRequestConfig(token: string): AxiosRequestConfig {
  return { headers: { Authorization: `Bearer ${token}` }, timeout: MS_PER_MINUTE };
}

/** Indexes the files that were stored before this page load. */
export async function loadStoredFiles(): Promise<void> {
  const cache = await caches.open(CACHE_NAME);
  for (const request of await cache.keys()) {
    const blob = await (await cache.match(request))?.blob();
    const path = decodeURI(new URL(request.url).pathname);
    if (blob) objectUrlsByPath.set(path, URL.createObjectURL(blob));
  }
}

export const browserFileStore: FileStore = {
  importFile: async (file, sourceUri) => writeBlob(file, await readBlob(sourceUri)),
  getUri,
  hasFile: (file) => objectUrlsByPath.has(getPath(file)),
  deleteFile: (file) => deleteBlob(getPath(file)),

  async downloadFile(file, { url, token, onProgress }) {
    const { data } = await axios.get<Blob>(url, {
      ...createRequestConfig(token),
      responseType: 'blob',
      onDownloadProgress: ({ progress = 0 }) => onProgress?.(progress),
    });
    await writeBlob(file, data);
  },

  async uploadFile(file, { url, token, fields, mimeType, onProgress }) {
    const content = new Blob([await readBlob(getUri(file))], { type: mimeType });
    const { status, data } = await axios.postForm<string>(
      url,
      { ...fields, file: content },
      {
        ...createRequestConfig(token),
        responseType: 'text',
        validateStatus: () => true,
        onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
      },
    );
    return { status, body: data };
  },

  async removeUserFiles(userId) {
    const prefix = getPath({ userId, name: '' });
    const paths = [...objectUrlsByPath.keys()].filter((path) => path.startsWith(prefix));
    await Promise.all(paths.map(deleteBlob));
  },
};
