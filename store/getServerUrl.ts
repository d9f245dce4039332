import type { AppThunk } from '@/store/types';

/** Returns the absolute URL of `path`. It changes no state, so a render may dispatch it. */
export function getServerUrl(path: string): AppThunk<string> {
  return (_dispatch, _getState, { apiClient }) => apiClient.getUrl(path);
}
