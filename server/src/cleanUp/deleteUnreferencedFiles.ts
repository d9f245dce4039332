import type { ServerContext } from '../context.ts';
import type { FileStorage } from '../files/FileStorage.ts';
import { filterUnreferencedKeys, getDatabaseId } from './queries.ts';

const BATCH_SIZE = 1000;

// The server names its files by UUID. Any other file in the directory is the operator's.
const GENERATED_KEY_PATTERN = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}(\.pdf)?$/;

async function* listKeyBatches(fileStorage: FileStorage): AsyncGenerator<string[]> {
  const batch: string[] = [];
  for await (const fileKey of fileStorage.list()) {
    if (GENERATED_KEY_PATTERN.test(fileKey)) batch.push(fileKey);
    if (batch.length === BATCH_SIZE) yield batch.splice(0);
  }
  yield batch;
}

/**
 * Deletes the files from before `cutoff` that no row references. To an empty or wrong database
 * every file looks unreferenced, so the directory records the first database that references most
 * of its files, and no other database deletes any.
 */
export async function deleteUnreferencedFiles(
  { database, fileStorage, logger }: ServerContext,
  cutoff: Date,
): Promise<void> {
  let fileCount = 0;
  const unreferencedKeys: string[] = [];
  for await (const fileKeys of listKeyBatches(fileStorage)) {
    fileCount += fileKeys.length;
    unreferencedKeys.push(...(await filterUnreferencedKeys(database, fileKeys)));
  }
  const unreferencedCount = unreferencedKeys.length;

  const databaseId = await getDatabaseId(database);
  if (!(await fileStorage.readDatabaseId()) && unreferencedCount < fileCount / 2) {
    await fileStorage.writeDatabaseId(databaseId);
  }

  if ((await fileStorage.readDatabaseId()) === databaseId) {
    for (const fileKey of unreferencedKeys) await fileStorage.deleteIfOlder(fileKey, cutoff);
  } else if (unreferencedCount > 0) {
    logger.warn(
      { fileCount, unreferencedCount },
      'Unreferenced files were kept: FILE_STORAGE_DIRECTORY is not paired with this database',
    );
  }
}
