// Each write holds `queueMutex`, so that it spans neither another write nor a change of user.
import { getPhotoFile } from '@/store/photos/photoFiles';
import { selectUpload } from '@/store/photos/photoSelectors';
import { uploadsRemoved, uploadStored, type PhotoUpload } from '@/store/photos/uploadsSlice';
import { requireUserId } from '@/store/session/sessionSelectors';
import { getUserStorage } from '@/store/storage/getUserStorage';
import type { AppThunk } from '@/store/types';
import { runExclusive } from '@/utils/runExclusive';

function writeUpload(upload: PhotoUpload): AppThunk {
  return async (dispatch, getState, dependencies) => {
    await getUserStorage(getState(), dependencies).photoUploads.writeValue(upload.id, upload);
    dispatch(uploadStored(upload));
  };
}

/** Queues an imported photo. It resolves once the upload is on disk. */
export function addUpload(upload: Omit<PhotoUpload, 'uploadState'>): AppThunk {
  return (dispatch, _getState, { queueMutex }) =>
    runExclusive(queueMutex, () => dispatch(writeUpload({ ...upload, uploadState: 'pending' })));
}

/** Does nothing when upload `id` was removed, or its user has signed out. */
export function setUploadState(
  id: string,
  uploadState: PhotoUpload['uploadState'],
  failure?: PhotoUpload['failure'],
): AppThunk {
  return (dispatch, getState, { queueMutex }) =>
    runExclusive(queueMutex, async () => {
      const upload = selectUpload(getState(), id);
      if (upload) await dispatch(writeUpload({ ...upload, uploadState, failure }));
    });
}

export function removeUploads(ids: string[]): AppThunk {
  return async (dispatch, getState, dependencies) => {
    if (ids.length === 0) return;
    const { fileStore } = dependencies.deviceServices;
    await runExclusive(dependencies.queueMutex, async () => {
      // Files go first: if the app is ended in between, no file remains without its upload.
      const userId = requireUserId(getState());
      await Promise.all(ids.map((id) => fileStore.deleteFile(getPhotoFile(userId, id))));
      await getUserStorage(getState(), dependencies).photoUploads.removeValues(ids);
      dispatch(uploadsRemoved(ids));
    });
  };
}
