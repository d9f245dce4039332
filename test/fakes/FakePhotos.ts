import type { Photos } from '@/services/device/photos';

import { TEST_JPEG } from '../testJpeg';
import type { FakeDisk } from './FakeDisk';

export class FakePhotos implements Photos {
  /** The contents of the files that the user selects in the gallery. Empty means cancelled. */
  gallerySelection: Buffer[] = [TEST_JPEG];
  /** The selection that Android delivers after it ended the app. */
  pendingSelection: Buffer[] = [];
  readonly cachedImagesByKey = new Map<string, Buffer>();

  constructor(private readonly disk: FakeDisk) {}

  async pickFromGallery(maxCount: number): Promise<string[]> {
    return this.createCacheFiles(this.gallerySelection.slice(0, maxCount));
  }

  async getPendingSelection(): Promise<string[]> {
    return this.createCacheFiles(this.pendingSelection.splice(0));
  }

  /** Copies a JPEG unchanged, and rejects any other content as undecodable. */
  async resizePhoto(uri: string): Promise<string> {
    const content = this.disk.readFile(uri);
    if (content.toString('hex', 0, 2) !== 'ffd8') throw new Error(`Cannot decode image: ${uri}`);
    return this.disk.createCacheFile(content);
  }

  async cacheImage(uri: string, cacheKey: string): Promise<void> {
    this.cachedImagesByKey.set(cacheKey, this.disk.readFile(uri));
  }

  private createCacheFiles(contents: Buffer[]): string[] {
    return contents.map((content) => this.disk.createCacheFile(content));
  }
}
