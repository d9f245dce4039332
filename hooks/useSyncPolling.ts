import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { useAppDispatch } from '@/hooks/useAppStore';
import { runSync } from '@/store/sync/runSync';

/** Runs a sync when the screen gains focus, and every `intervalMs` while it has focus. */
export function useSyncPolling(intervalMs: number): void {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused) return;
    void dispatch(runSync());
    const intervalId = setInterval(() => void dispatch(runSync()), intervalMs);
    return () => clearInterval(intervalId);
  }, [dispatch, intervalMs, isFocused]);
}
