import type { ApiClient } from '@/services/apiClient';
import { ConnectionError } from '@/services/apiErrors';
import { runSync } from '@/store/sync/runSync';
import { selectPendingCount } from '@/store/sync/syncSelectors';
import type { AppThunk } from '@/store/types';

/**
 * Runs a write that is not queued. The queue is sent first, so that the write cannot overtake
 * an earlier action, and its result is pulled afterwards.
 */
export function runOnlineAction<Result>(
  sendRequest: (apiClient: ApiClient) => Promise<Result>,
): AppThunk<Promise<Result>> {
  return async (dispatch, getState, { apiClient }) => {
    if (selectPendingCount(getState()) > 0) await dispatch(runSync());
    const pendingCount = selectPendingCount(getState());
    if (pendingCount > 0) {
      throw new ConnectionError(`${pendingCount} queue items could not be sent`);
    }

    const result = await sendRequest(apiClient);
    await dispatch(runSync());
    return result;
  };
}
