import { throttle } from 'es-toolkit';
import { AppState } from 'react-native';

import { RealtimeClient } from '@/services/RealtimeClient';
import { runSync } from '@/store/sync/runSync';
import type { AppThunk } from '@/store/types';

// The first event syncs at once, and the rest of a burst shares one more sync.
const SYNC_THROTTLE_MS = 1000;

/** Syncs on the server's events while the app is in the foreground. Returns the stop function. */
export function startRealtime(token: string): AppThunk<() => void> {
  return (dispatch, _getState, { apiClient, deviceServices }) => {
    const requestSync = throttle(() => void dispatch(runSync()), SYNC_THROTTLE_MS);
    const client = new RealtimeClient({
      url: apiClient.getUrl('/realtime').replace(/^http/, 'ws'),
      token,
      onRefetchNeeded: requestSync,
    });

    function updateConnection(appState: string | null | undefined): void {
      if (appState === 'background') client.disconnect();
      else client.connect();
    }

    updateConnection(AppState.currentState);
    const appStateSubscription = AppState.addEventListener('change', updateConnection);
    const unsubscribeFromNetwork = deviceServices.networkStatus.subscribe((isOnline) => {
      if (isOnline) updateConnection(AppState.currentState);
    });

    return () => {
      appStateSubscription.remove();
      unsubscribeFromNetwork();
      client.disconnect();
      requestSync.cancel();
    };
  };
}
