import { putPushToken } from '@/services/pushTokenService';
import { selectPreferences } from '@/store/preferences/preferencesSelectors';
import { savePreferences } from '@/store/preferences/preferencesThunks';
import type { AppThunk } from '@/store/types';

/** Resolves to false when this phone cannot receive remote push. */
export function sendPushToken(): AppThunk<Promise<boolean>> {
  return async (_dispatch, _getState, { apiClient, deviceServices }) => {
    const devicePushToken = await deviceServices.notifications.getPushToken();
    if (devicePushToken === null) return false;
    await putPushToken(apiClient, devicePushToken);
    return true;
  };
}

/** Android would prompt again after a refusal, so the request is stored as a preference. */
export function requestNotificationPermissionOnce(): AppThunk {
  return async (dispatch, getState, { deviceServices: { notifications } }) => {
    if ((await notifications.getPermission()) !== 'undetermined') return;
    if (selectPreferences(getState()).isNotificationPermissionRequested) return;
    await dispatch(savePreferences({ isNotificationPermissionRequested: true }));
    await notifications.requestPermission();
  };
}
