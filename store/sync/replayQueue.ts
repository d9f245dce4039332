import type { ErrorBody } from '@harupum/domain/errors';
import { IDEMPOTENCY_HEADER } from '@harupum/domain/sync';

import type { ApiClient } from '@/services/apiClient';
import { isPermanentError } from '@/services/apiErrors';
import { isSupersededBy } from '@/store/attendance/isSupersededBy';
import { getUserStorage } from '@/store/storage/getUserStorage';
import { sendMutation } from '@/store/sync/mutations';
import { itemFailed, itemSent, type QueueItem } from '@/store/sync/queueSlice';
import { removeQueueItems } from '@/store/sync/removeQueueItems';
import { selectFailedItems, selectPendingItems } from '@/store/sync/syncSelectors';
import type { AppThunk } from '@/store/types';

/** The server applies a key once, so a repeated request cannot undo another phone's later write. */
function addIdempotencyKey(apiClient: ApiClient, key: string): ApiClient {
  const headers = { [IDEMPOTENCY_HEADER]: key };
  return {
    ...apiClient,
    request: (responseSchema, request) =>
      apiClient.request(responseSchema, { ...request, headers }),
  };
}

/** Resolves to the server's rejection, or null on success. Rejects when a retry may succeed. */
async function sendItem(apiClient: ApiClient, item: QueueItem): Promise<ErrorBody | null> {
  try {
    for (const [index, mutation] of item.mutations.entries()) {
      await sendMutation(addIdempotencyKey(apiClient, `${item.id}:${index}`), mutation);
    }
    return null;
  } catch (error) {
    if (isPermanentError(error)) return error.body;
    throw error;
  }
}

/** Sends the pending items in order. A rejected item is marked as failed and does not block the rest. */
export function replayQueue(): AppThunk {
  return async (dispatch, getState, dependencies) => {
    const storage = getUserStorage(getState(), dependencies);

    for (const item of selectPendingItems(getState())) {
      const failure = await sendItem(dependencies.apiClient, item);
      if (failure) {
        const failedItem = { ...item, failure };
        await storage.queueItems.writeValue(String(item.sequence), failedItem);
        dispatch(itemFailed(failedItem));
        continue;
      }

      const failedItems = selectFailedItems(getState());
      await dispatch(
        removeQueueItems(failedItems.filter((failedItem) => isSupersededBy(failedItem, item))),
      );
      await storage.sentSequence.writeValue(item.sequence);
      dispatch(itemSent(item.sequence));
    }
  };
}
