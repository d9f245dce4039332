import { useEffect } from 'react';

import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { selectReadyUploads } from '@/store/photos/photoSelectors';
import { runUploads } from '@/store/photos/runUploads';
import { selectSyncFailureCount } from '@/store/sync/syncSelectors';
import type { RootState } from '@/store/types';
import { calculateRetryDelayMs } from '@/utils/backoff';

function selectCanStartUploads(state: RootState): boolean {
  return (
    !state.uploads.isRunning &&
    selectSyncFailureCount(state) === 0 &&
    selectReadyUploads(state).length > 0
  );
}

/** Runs the upload queue whenever a photo is ready and syncs succeed, with backoff after a failure. */
export function useUploadTriggers(): void {
  const dispatch = useAppDispatch();
  const canStart = useAppSelector(selectCanStartUploads);
  const failureCount = useAppSelector((state) => state.uploads.failureCount);

  useEffect(() => {
    if (!canStart) return;
    const delayMs = failureCount === 0 ? 0 : calculateRetryDelayMs(failureCount);
    const timeoutId = setTimeout(() => void dispatch(runUploads()), delayMs);
    return () => clearTimeout(timeoutId);
  }, [dispatch, canStart, failureCount]);
}
