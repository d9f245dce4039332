import { getUserStorage } from '@/store/storage/getUserStorage';
import type { Mutation } from '@/store/sync/mutations';
import { itemEnqueued, type FailedItem, type QueueItem } from '@/store/sync/queueSlice';
import { removeQueueItems } from '@/store/sync/removeQueueItems';
import { runSync } from '@/store/sync/runSync';
import type { AppThunk } from '@/store/types';
import { runExclusive } from '@/utils/runExclusive';

/**
 * Stores one user action and starts a sync. It resolves once the item is on disk, without
 * waiting for the network, and rejects with a StorageError when it cannot be stored.
 */
export function enqueueMutations(mutations: Mutation[]): AppThunk {
  return async (dispatch, getState, dependencies) => {
    if (mutations.length === 0) return;
    const createdAt = dependencies.timeSource.now().toISOString();

    // `sentSequence` is correct only if items enter the queue in sequence order.
    await runExclusive(dependencies.queueMutex, async () => {
      const item: QueueItem = { sequence: getState().queue.lastSequence + 1, createdAt, mutations };
      const storage = getUserStorage(getState(), dependencies);
      await storage.queueItems.writeValue(String(item.sequence), item);
      dispatch(itemEnqueued(item));
    });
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
