import { useEffect } from 'react';

import { useDeviceServices } from '@/contexts/DeviceServicesContext';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useOnForeground } from '@/hooks/useOnForeground';
import { runSync } from '@/store/sync/runSync';
import { selectSyncFailureCount } from '@/store/sync/syncSelectors';
import { calculateRetryDelayMs } from '@/utils/backoff';

/** Runs a sync on start, on foreground, on reconnect, and with backoff after a failed run. */
export function useSyncTriggers(): void {
  const dispatch = useAppDispatch();
  const { networkStatus } = useDeviceServices();
  const failureCount = useAppSelector(selectSyncFailureCount);

  useEffect(() => {
    void dispatch(runSync());
    return networkStatus.subscribe((isOnline) => {
      if (isOnline) void dispatch(runSync());
    });
  }, [dispatch, networkStatus]);

  useOnForeground(() => void dispatch(runSync()));

  useEffect(() => {
    if (failureCount === 0) return;
    const timeoutId = setTimeout(
      () => void dispatch(runSync()),
      calculateRetryDelayMs(failureCount),
    );
    return () => clearTimeout(timeoutId);
  }, [dispatch, failureCount]);
}
