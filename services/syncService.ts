import { syncPageSchema, type SyncPage } from '@harupum/domain/sync';

import type { ApiClient } from '@/services/apiClient';

export function fetchSyncPage(apiClient: ApiClient, cursor: string | null): Promise<SyncPage> {
  return apiClient.request(syncPageSchema, { method: 'GET', url: '/sync', params: { cursor } });
}
