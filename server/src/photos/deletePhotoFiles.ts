import type { Transaction } from '../database/transaction.ts';
import type { FileStorage } from '../files/FileStorage.ts';
import type { StoredPhoto } from './queries.ts';

/** Deletes the files of `deletedPhotos` once `transaction` has committed. */
export function deletePhotoFiles(
  transaction: Transaction,
  fileStorage: FileStorage,
  deletedPhotos: Pick<StoredPhoto, 'fileKey' | 'thumbnailFileKey'>[],
): void {
  for (const { fileKey, thumbnailFileKey } of deletedPhotos) {
    transaction.afterCommit(() => fileStorage.delete(fileKey));
    transaction.afterCommit(() => fileStorage.delete(thumbnailFileKey));
  }
}
