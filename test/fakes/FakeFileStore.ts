import type {
  DownloadRequest,
  FileStore,
  StoredFile,
  UploadRequest,
  UploadResponse,
} from '@/services/device/fileStore';

import type { FakeDisk } from './FakeDisk';

/** Keeps files in memory. Transfers are real HTTP requests, to the fake API or the real server. */
export class FakeFileStore implements FileStore {
  constructor(private readonly disk: FakeDisk) {}

  async importFile(file: StoredFile, sourceUri: string): Promise<void> {
    this.disk.contentsByUri.set(this.getUri(file), this.disk.readFile(sourceUri));
    this.disk.contentsByUri.delete(sourceUri);
  }

  getUri({ userId, name }: StoredFile): string {
    return `file:///documents/${userId}/${name}`;
  }

  hasFile(file: StoredFile): boolean {
    return this.disk.contentsByUri.has(this.getUri(file));
  }

  async deleteFile(file: StoredFile): Promise<void> {
    this.disk.contentsByUri.delete(this.getUri(file));
  }

  async downloadFile(file: StoredFile, { url, token, onProgress }: DownloadRequest): Promise<void> {
    const response = await fetch(url, { headers: { Authorization: `Bearer ${token}` } });
    const content = Buffer.from(await response.arrayBuffer());
    if (!response.ok) throw new Error(`Download response has status ${response.status}`);
    this.disk.contentsByUri.set(this.getUri(file), content);
    onProgress?.(1);
  }

  async uploadFile(file: StoredFile, request: UploadRequest): Promise<UploadResponse> {
    const content = new Uint8Array(this.disk.readFile(this.getUri(file)));
    const form = new FormData();
    Object.entries(request.fields).forEach(([name, value]) => form.append(name, value));
    form.append('file', new Blob([content], { type: request.mimeType }), file.name);

    const response = await fetch(request.url, {
      method: 'POST',
      headers: { Authorization: `Bearer ${request.token}` },
      body: form,
    });
    request.onProgress?.(1);
    return { status: response.status, body: await response.text() };
  }

  async removeUserFiles(userId: string): Promise<void> {
    this.disk.deleteDirectory(this.getUri({ userId, name: '' }));
    this.disk.purgeCache();
  }
}
