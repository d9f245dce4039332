import type { Photo, PhotoDetails } from '@harupum/domain/photo';

import { deletePhoto, patchPhoto } from '@/services/photoService';
import { selectDayRecords } from '@/store/journal/journalSelectors';
import { saveEntry } from '@/store/journal/journalThunks';
import type { PhotoUpload } from '@/store/photos/uploadsSlice';
import { addUpload, setUploadState } from '@/store/photos/uploadStorage';
import { enqueueMutations } from '@/store/sync/queueThunks';
import { runOnlineAction } from '@/store/sync/runOnlineAction';
import type { AppThunk } from '@/store/types';

/** Queues the imported photo `id` for the team's feed. */
export function queueFeedPhoto(id: string, projectId: string, details: PhotoDetails): AppThunk {
  return (dispatch, _getState, { timeSource }) =>
    dispatch(
      addUpload({ ...details, id, projectId, date: null, takenAt: timeSource.now().toISOString() }),
    );
}

export function editFeedPhoto(id: string, details: PhotoDetails): AppThunk<Promise<Photo>> {
  return runOnlineAction((apiClient) => patchPhoto(apiClient, id, details));
}

export function removeFeedPhoto(id: string): AppThunk<Promise<null>> {
  return runOnlineAction((apiClient) => deletePhoto(apiClient, id));
}

/** Re-creates a journal photo's entry when it is missing, as after a deletion on another phone. */
export function retryUpload({ id, projectId, date }: PhotoUpload): AppThunk {
  return async (dispatch, getState) => {
    if (date !== null && !selectDayRecords(getState(), projectId, date).entry) {
      await dispatch(saveEntry({ projectId, date }, {}));
    }
    await dispatch(setUploadState(id, 'pending'));
  };
}

export function discardUpload({ id, projectId, date }: PhotoUpload): AppThunk {
  const dayKey = date === null ? null : { projectId, date };
  return enqueueMutations([{ type: 'deletePhoto', payload: { id, dayKey } }]);
}
