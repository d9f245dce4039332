import { syncPageSchema, type SyncPage } from '@harupum/domain/sync';

import type { ApiClient } from '@/services/apiClient';

function fetchSyncPage(apiClient: ApiClient, cursor: string | null): Promise<SyncPage> {
  return apiClient.request(syncPageSchema, { method: 'GET', url: '/sync', params: { cursor } });
}

/** Resolves to every page after `cursor`, and the cursor of the last one. */
export async function fetchSyncPages(
  apiClient: ApiClient,
  cursor: string | null,
): Promise<{ pages: SyncPage[]; cursor: string }> {
  let page = await fetchSyncPage(apiClient, cursor);
  const pages = [page];
  while (page.hasMore) {
    page = await fetchSyncPage(apiClient, page.cursor);
    pages.push(page);
  }
  return { pages, cursor: page.cursor };
}
