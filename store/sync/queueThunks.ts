import { appendQueueItems } from '@/store/sync/appendQueueItems';
import type { Mutation } from '@/store/sync/mutations';
import type { FailedItem } from '@/store/sync/queueSlice';
import { removeQueueItems } from '@/store/sync/removeQueueItems';
import { runSync } from '@/store/sync/runSync';
import type { AppThunk } from '@/store/types';

/**
 * Stores one user action and starts a sync. It resolves once the item is on disk, without
 * waiting for the network, and rejects with a StorageError when it cannot be stored.
 */
export function enqueueMutations(mutations: Mutation[]): AppThunk {
  return async (dispatch) => {
    if (mutations.length === 0) return;
    await dispatch(appendQueueItems([{ mutations }]));
    void dispatch(runSync());
  };
}

export function retryFailedItem(item: FailedItem): AppThunk {
  return async (dispatch) => {
    await dispatch(enqueueMutations(item.mutations));
    await dispatch(removeQueueItems([item]));
  };
}

export function discardFailedItem(item: FailedItem): AppThunk {
  return removeQueueItems([item]);
}
