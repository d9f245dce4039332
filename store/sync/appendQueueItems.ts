import { requireUserId } from '@/store/session/sessionSelectors';
import { getUserStorage } from '@/store/storage/getUserStorage';
import { itemEnqueued, type QueueItem } from '@/store/sync/queueSlice';
import type { AppThunk } from '@/store/types';
import { runExclusive } from '@/utils/runExclusive';

/** An item with a `failure` is listed as failed instead of being sent. */
export type QueueItemContent = Pick<QueueItem, 'mutations' | 'failure'>;

/** Stores the items under the next sequences, with no other item between them. */
export function appendQueueItems(contents: QueueItemContent[]): AppThunk {
  return async (dispatch, getState, dependencies) => {
    const createdAt = dependencies.timeSource.now().toISOString();
    const userId = requireUserId(getState());

    // `sentSequence` is correct only if items enter the queue in sequence order.
    await runExclusive(dependencies.queueMutex, async () => {
      if (requireUserId(getState()) !== userId) {
        throw new Error(`The session of user ${userId} ended before the items were stored`);
      }
      const storage = getUserStorage(getState(), dependencies);
      for (const content of contents) {
        const sequence = getState().queue.lastSequence + 1;
        const item = {
          ...content,
          id: dependencies.deviceServices.createId(),
          sequence,
          createdAt,
        };
        await storage.queueItems.writeValue(String(sequence), item);
        dispatch(itemEnqueued(item));
      }
    });
  };
}
