import { DomainError } from '@harupum/domain/errors';

import type { StoredFile } from '@/services/device/fileStore';
import { selectUpload } from '@/store/photos/photoSelectors';
import { requireUserId } from '@/store/session/sessionSelectors';
import { StorageError } from '@/store/storage/JsonStorage';
import type { AppThunk } from '@/store/types';

export function getPhotoFile(userId: string, photoId: string): StoredFile {
  return { userId, name: `photos/${photoId}.jpg` };
}

/** Resizes a camera or gallery result, moves it out of the cache, and resolves to its new id. */
export function importPhoto(uri: string): AppThunk<Promise<string>> {
  return async (_dispatch, getState, { deviceServices: { createId, fileStore, photos } }) => {
    const id = createId();
    const resizedUri = await photos.resizePhoto(uri).catch(() => {
      throw new DomainError('photo_invalid', `Failed to decode ${uri}`);
    });
    const file = getPhotoFile(requireUserId(getState()), id);
    await fileStore.importFile(file, resizedUri).catch((error: unknown) => {
      throw new StorageError(`Failed to write file ${file.name}`, { cause: error });
    });
    return id;
  };
}

/** Deletes the files of the imported photos among `photoIds` that were never queued. */
export function discardPickedPhotos(photoIds: string[]): AppThunk {
  return async (_dispatch, getState, { deviceServices: { fileStore } }) => {
    const userId = requireUserId(getState());
    const pickedIds = photoIds.filter((id) => !selectUpload(getState(), id));
    await Promise.all(pickedIds.map((id) => fileStore.deleteFile(getPhotoFile(userId, id))));
  };
}
