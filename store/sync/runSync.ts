import { ApiError, ConnectionError } from '@/services/apiErrors';
import { onlineApi, REFETCH_AFTER_SYNC } from '@/store/onlineApi';
import { selectSettledUploadIds } from '@/store/photos/photoSelectors';
import { removeUploads } from '@/store/photos/uploadStorage';
import { selectIsSignedIn } from '@/store/session/sessionSelectors';
import { StorageError } from '@/store/storage/JsonStorage';
import { loadHistory } from '@/store/sync/loadHistory';
import { pullRecords } from '@/store/sync/pullRecords';
import { removeQueueItems } from '@/store/sync/removeQueueItems';
import { replayQueue } from '@/store/sync/replayQueue';
import { selectIsHistoryLoaded, selectPendingCount } from '@/store/sync/syncSelectors';
import { syncFailed, syncRequested, syncStarted, syncSucceeded } from '@/store/sync/syncSlice';
import type { AppThunk } from '@/store/types';
import { runExclusive } from '@/utils/runExclusive';

function isExpectedError(error: unknown): boolean {
  return (
    error instanceof ConnectionError || error instanceof ApiError || error instanceof StorageError
  );
}

function exchangeChanges(): AppThunk {
  return async (dispatch, getState) => {
    // A pull rewrites whole months, so every stored month must be in memory first.
    if (!selectIsHistoryLoaded(getState())) await dispatch(loadHistory());
    await dispatch(replayQueue());
    const settledUploadIds = selectSettledUploadIds(getState());
    await dispatch(pullRecords());

    // Sent items and uploads stay in their queues until the pull has stored their results.
    await dispatch(removeUploads(settledUploadIds));
    const { items, sentSequence } = getState().queue;
    await dispatch(removeQueueItems(items.filter((item) => item.sequence <= sentSequence)));
  };
}

/**
 * Sends the queue, then pulls. Calls made during a run share the next run. It resolves when a
 * run that started after the call has ended, and never rejects.
 */
export function runSync(): AppThunk {
  return (dispatch, getState, { syncMutex }) => {
    dispatch(syncRequested());
    return runExclusive(syncMutex, async () => {
      if (!getState().sync.isRequested || !selectIsSignedIn(getState())) return;
      dispatch(syncStarted());
      try {
        await dispatch(exchangeChanges());
        dispatch(syncSucceeded());
        dispatch(onlineApi.util.invalidateTags([...REFETCH_AFTER_SYNC]));
        // A pull from a restored server queues the writes that the server has lost.
        if (selectPendingCount(getState()) > 0) void dispatch(runSync());
      } catch (error) {
        if (!isExpectedError(error)) console.error('runSync failed', error);
        dispatch(syncFailed());
      }
    });
  };
}
