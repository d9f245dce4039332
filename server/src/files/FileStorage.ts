import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';

import { StartupError } from '../StartupError.ts';

const FILE_KEY_PATTERN = /^\w[\w.-]*$/;

function ignoreMissingFile(error: NodeJS.ErrnoException): undefined {
  if (error.code !== 'ENOENT') throw error;
}

/** Stores files by key in one directory, which the server processes share. */
export class FileStorage {
  readonly #directory: string;

  private constructor(directory: string) {
    this.#directory = directory;
  }

  /** Creates `directory` when it is missing. */
  static async open(directory: string): Promise<FileStorage> {
    try {
      await fs.mkdir(directory, { recursive: true, mode: 0o700 });
      await fs.access(directory, fs.constants.W_OK);
    } catch {
      throw new StartupError(
        `Cannot write to ${directory}: set FILE_STORAGE_DIRECTORY to a writable directory.`,
      );
    }
    return new FileStorage(path.resolve(directory));
  }

  /** Writes atomically: readers never see a partial file, and a failed write leaves none. */
  async write(fileKey: string, content: Readable | Uint8Array): Promise<void> {
    const filePath = this.#getPath(fileKey);
    const temporaryPath = this.#getPath(`${randomUUID()}.tmp`);
    try {
      await fs.writeFile(temporaryPath, content, { flush: true });
      await fs.rename(temporaryPath, filePath);
    } catch (error) {
      await fs.rm(temporaryPath, { force: true });
      throw error;
    }
  }

  /** Returns undefined for a missing file. The caller must consume or destroy `stream`. */
  async read(fileKey: string): Promise<{ stream: Readable; sizeBytes: number } | undefined> {
    const file = await fs.open(this.#getPath(fileKey)).catch(ignoreMissingFile);
    return file && { sizeBytes: (await file.stat()).size, stream: file.createReadStream() };
  }

  /** Succeeds also when the file is missing. */
  async delete(fileKey: string): Promise<void> {
    await fs.rm(this.#getPath(fileKey), { force: true });
  }

  /** Yields every file, including the temporary files of unfinished writes. */
  async *list(): AsyncGenerator<{ fileKey: string; modifiedAt: Date }> {
    for await (const { name } of await fs.opendir(this.#directory)) {
      if (!FILE_KEY_PATTERN.test(name)) continue;
      const stats = await fs.stat(this.#getPath(name)).catch(ignoreMissingFile);
      if (stats?.isFile()) yield { fileKey: name, modifiedAt: stats.mtime };
    }
  }

  #getPath(fileKey: string): string {
    if (!FILE_KEY_PATTERN.test(fileKey)) {
      throw new Error(`fileKey must match ${FILE_KEY_PATTERN}, got ${fileKey}`);
    }
    return path.join(this.#directory, fileKey);
  }
}
