import { without } from 'es-toolkit';

import { deletePhoto } from '@/services/photoService';
import { getDayRecords, pruneEntry, type DayKey } from '@/store/journal/dayRecords';
import type { MutationHandlers } from '@/store/sync/mutationHandlers';
import type { Mutation } from '@/store/sync/mutations';

export interface PhotoPayloads {
  /**
   * Also sent for an unsent photo, whose upload may be in progress or have lost its response.
   * `dayKey` is null for a feed photo.
   */
  deletePhoto: { id: string; dayKey: DayKey | null };
}

export function createDeletePhotoMutations(
  photoIds: string[],
  { projectId, date }: DayKey,
): Mutation[] {
  return photoIds.map((id) => ({
    type: 'deletePhoto',
    payload: { id, dayKey: { projectId, date } },
  }));
}

export const photoMutations: MutationHandlers<PhotoPayloads> = {
  deletePhoto: {
    applyChange(records, { id, dayKey }) {
      const entry = dayKey && getDayRecords(records, dayKey).entry;
      if (!entry?.photoIds.includes(id)) return;
      entry.photoIds = without(entry.photoIds, id);
      pruneEntry(records, entry);
    },
    sendRequest: (apiClient, { id }) => deletePhoto(apiClient, id),
  },
};
