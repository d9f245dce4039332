import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';

import { StartupError } from '../StartupError.ts';

const FILE_KEY_PATTERN = /^\w[\w.-]*$/;
// No file key starts with a dot.
const TEMPORARY_DIRECTORY_NAME = '.incoming';
const DATABASE_ID_FILE_NAME = '.database-id';

function ignoreMissingFile(error: NodeJS.ErrnoException): undefined {
  if (error.code !== 'ENOENT') throw error;
}

async function deleteIfOlder(filePath: string, cutoff: Date): Promise<void> {
  const stats = await fs.stat(filePath).catch(ignoreMissingFile);
  if (stats?.isFile() && stats.mtime < cutoff) await fs.rm(filePath, { force: true });
}

/** Stores files by key in one directory, which the server processes share. */
export class FileStorage {
  /** Holds uploads and writes in progress. */
  readonly temporaryDirectory: string;
  readonly #directory: string;
  readonly #databaseIdPath: string;

  private constructor(directory: string) {
    this.temporaryDirectory = path.join(directory, TEMPORARY_DIRECTORY_NAME);
    this.#directory = directory;
    this.#databaseIdPath = path.join(directory, DATABASE_ID_FILE_NAME);
  }

  /** Creates `directory` when it is missing. */
  static async open(directory: string): Promise<FileStorage> {
    const storage = new FileStorage(path.resolve(directory));
    try {
      await fs.mkdir(storage.temporaryDirectory, { recursive: true, mode: 0o700 });
      await fs.access(directory, fs.constants.W_OK);
    } catch {
      throw new StartupError(
        `Cannot write to ${directory}: set FILE_STORAGE_DIRECTORY to a writable directory.`,
      );
    }
    return storage;
  }

  /** Writes atomically: readers never see a partial file, and a failed write leaves none. */
  async write(fileKey: string, content: Readable | Uint8Array): Promise<void> {
    const filePath = this.#getPath(fileKey);
    const temporaryPath = path.join(this.temporaryDirectory, randomUUID());
    try {
      await fs.writeFile(temporaryPath, content, { flush: true });
      await fs.rename(temporaryPath, filePath);
    } catch (error) {
      await fs.rm(temporaryPath, { force: true });
      throw error;
    }
    // Without this, a power failure can undo the rename after the file's row is committed.
    await using directory = await fs.open(this.#directory);
    await directory.sync();
  }

  /** Returns undefined for a missing file. The caller must consume or destroy `stream`. */
  async read(fileKey: string): Promise<{ stream: Readable; sizeBytes: number } | undefined> {
    const file = await fs.open(this.#getPath(fileKey)).catch(ignoreMissingFile);
    if (!file) return undefined;
    const { size } = await file.stat();
    // Without `end`, each read allocates 64 KiB, and thumbnails cause frequent major GCs.
    return { sizeBytes: size, stream: file.createReadStream({ end: Math.max(0, size - 1) }) };
  }

  /** Succeeds also when the file is missing. */
  async delete(fileKey: string): Promise<void> {
    await fs.rm(this.#getPath(fileKey), { force: true });
  }

  /** Deletes the file when it was written before `cutoff`. */
  deleteIfOlder(fileKey: string, cutoff: Date): Promise<void> {
    return deleteIfOlder(this.#getPath(fileKey), cutoff);
  }

  /** Deletes the temporary files that were last written before `cutoff`. */
  async deleteTemporaryFiles(cutoff: Date): Promise<void> {
    for (const name of await fs.readdir(this.temporaryDirectory)) {
      await deleteIfOlder(path.join(this.temporaryDirectory, name), cutoff);
    }
  }

  /** Yields the key of every stored file. */
  async *list(): AsyncGenerator<string> {
    for await (const entry of await fs.opendir(this.#directory)) {
      if (entry.isFile() && FILE_KEY_PATTERN.test(entry.name)) yield entry.name;
    }
  }

  /** Returns the id of the database that the files belong to, when one is recorded. */
  readDatabaseId(): Promise<string | undefined> {
    return fs.readFile(this.#databaseIdPath, 'utf8').catch(ignoreMissingFile);
  }

  writeDatabaseId(databaseId: string): Promise<void> {
    return fs.writeFile(this.#databaseIdPath, databaseId, { flush: true });
  }

  #getPath(fileKey: string): string {
    if (!FILE_KEY_PATTERN.test(fileKey)) {
      throw new Error(`fileKey must match ${FILE_KEY_PATTERN}, got ${fileKey}`);
    }
    return path.join(this.#directory, fileKey);
  }
}
