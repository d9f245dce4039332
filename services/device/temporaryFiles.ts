import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

const TEMPORARY_DIRECTORY_NAME = 'temporary';
// Where the Expo modules of these names write their results, on both platforms.
const MODULE_DIRECTORY_NAMES = ['Camera', 'ImageManipulator', 'ImagePicker', 'Print'];

/** Returns an unwritten file named `fileName`, in a new directory of the cache. */
export function createTemporaryFile(fileName: string): File {
  const directory = new Directory(Paths.cache, TEMPORARY_DIRECTORY_NAME, randomUUID());
  directory.create({ intermediates: true });
  return new File(directory, fileName);
}

export function deleteIfExists(entry: Directory | File): void {
  if (entry.exists) entry.delete();
}

/** Deletes the cached files that can hold a user's content. The cache also holds loaded fonts. */
export function deleteTemporaryFiles(): void {
  for (const name of [TEMPORARY_DIRECTORY_NAME, ...MODULE_DIRECTORY_NAMES]) {
    deleteIfExists(new Directory(Paths.cache, name));
  }
}
