import { requireUserId } from '@/store/session/sessionSelectors';
import { getUserStorage } from '@/store/storage/getUserStorage';
import { itemEnqueued, type QueueItem } from '@/store/sync/queueSlice';
import type { AppThunk } from '@/store/types';
import { runExclusive } from '@/utils/runExclusive';

/** Stores an item under the next sequence. With a `failure` it is listed as failed and not sent. */
export function appendQueueItem(content: Pick<QueueItem, 'mutations' | 'failure'>): AppThunk {
  return async (dispatch, getState, dependencies) => {
    const createdAt = dependencies.timeSource.now().toISOString();
    const userId = requireUserId(getState());

    // `sentSequence` is correct only if items enter the queue in sequence order.
    await runExclusive(dependencies.queueMutex, async () => {
      if (requireUserId(getState()) !== userId) {
        throw new Error(`The session of user ${userId} ended before the item was stored`);
      }
      const item = { ...content, sequence: getState().queue.lastSequence + 1, createdAt };
      const storage = getUserStorage(getState(), dependencies);
      await storage.queueItems.writeValue(String(item.sequence), item);
      dispatch(itemEnqueued(item));
    });
  };
}
