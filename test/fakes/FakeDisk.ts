const CACHE_URI = 'file:///cache/';

/** The file system that the fake device services share. */
export class FakeDisk {
  readonly contentsByUri = new Map<string, Buffer>();
  private cacheFileCount = 0;

  /** Returns the URI of a new cache file. */
  createCacheFile(content: Buffer): string {
    this.cacheFileCount += 1;
    const uri = `${CACHE_URI}${this.cacheFileCount}`;
    this.contentsByUri.set(uri, content);
    return uri;
  }

  readFile(uri: string): Buffer {
    const content = this.contentsByUri.get(uri);
    if (!content) throw new Error(`File does not exist: ${uri}`);
    return content;
  }

  deleteDirectory(directoryUri: string): void {
    for (const uri of this.contentsByUri.keys()) {
      if (uri.startsWith(directoryUri)) this.contentsByUri.delete(uri);
    }
  }

  /** Deletes every cache file, as the system does when storage is low. */
  purgeCache(): void {
    this.deleteDirectory(CACHE_URI);
  }
}
