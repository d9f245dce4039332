import { getEntryId } from '@harupum/domain/journalEntry';
import { addMilliseconds } from '@harupum/domain/time';
import { difference } from 'es-toolkit';

import type { DayKey } from '@/store/journal/dayRecords';
import { selectDayRecords } from '@/store/journal/journalSelectors';
import { getPhotoFile } from '@/store/photos/photoFiles';
import { createDeletePhotoMutations } from '@/store/photos/photoMutations';
import { selectUpload } from '@/store/photos/photoSelectors';
import { addUpload } from '@/store/photos/uploadStorage';
import { requireUserId } from '@/store/session/sessionSelectors';
import type { Mutation } from '@/store/sync/mutations';
import type { AppThunk, RootState } from '@/store/types';

interface PhotosEdit extends DayKey {
  wageKrw: number;
  /** Saved, unsent and newly imported photos. */
  photoIds: string[];
}

/** These must end their queue item: an earlier deletion can remove the entry that an upload needs. */
export function createPhotoWrites(
  state: RootState,
  originalPhotoIds: string[],
  edit: PhotosEdit,
): Mutation[] {
  const { projectId, date, wageKrw, photoIds } = edit;
  const deletions = createDeletePhotoMutations(difference(originalPhotoIds, photoIds), edit);
  const savedIds = selectDayRecords(state, projectId, date).entry?.photoIds ?? [];
  if (difference(photoIds, savedIds).length === 0) return deletions;

  const id = getEntryId({ userId: requireUserId(state), projectId, date });
  const input = { projectId, date, initialWageKrw: wageKrw };
  return [...deletions, { type: 'saveEntry', payload: { id, input } }];
}

/** Queues the newly imported photos of an entry whose mutations are already queued. */
export function queueEntryPhotos({ projectId, date, photoIds }: PhotosEdit): AppThunk {
  return async (dispatch, getState, { deviceServices: { fileStore }, timeSource }) => {
    const userId = requireUserId(getState());
    const entryId = getEntryId({ userId, projectId, date });
    const now = timeSource.now().toISOString();
    const importedIds = photoIds.filter(
      (id) => !selectUpload(getState(), id) && fileStore.hasFile(getPhotoFile(userId, id)),
    );
    for (const [index, id] of importedIds.entries()) {
      // Uploads are sent in `takenAt` order, which keeps the order of the form.
      const takenAt = addMilliseconds(now, index);
      await dispatch(
        addUpload({ id, projectId, entryId, date, caption: '', isIssue: false, takenAt }),
      );
    }
  };
}
