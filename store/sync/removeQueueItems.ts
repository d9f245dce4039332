import { getUserStorage } from '@/store/storage/getUserStorage';
import { itemsRemoved, type QueueItem } from '@/store/sync/queueSlice';
import type { AppThunk } from '@/store/types';

export function removeQueueItems(items: QueueItem[]): AppThunk {
  return async (dispatch, getState, dependencies) => {
    if (items.length === 0) return;
    const sequences = items.map((item) => item.sequence);
    await getUserStorage(getState(), dependencies).queueItems.removeValues(sequences.map(String));
    dispatch(itemsRemoved(sequences));
  };
}
