import type { ErrorBody } from '@harupum/domain/errors';
import type { SyncPage } from '@harupum/domain/sync';
import { isEqual, mapValues } from 'es-toolkit';

import type { ApiClient } from '@/services/apiClient';
import { fetchSyncPage } from '@/services/syncService';
import { requireUserId } from '@/store/session/sessionSelectors';
import { appendQueueItem } from '@/store/sync/appendQueueItem';
import { applySyncPage } from '@/store/sync/applySyncPage';
import { fetchLists } from '@/store/sync/fetchLists';
import { createEmptyMonth, REPLICATED_RESOURCES } from '@/store/sync/monthRecords';
import { planRecovery, type RecoveryItem } from '@/store/sync/planRecovery';
import type { Records } from '@/store/sync/records';
import { selectFailedItems, selectRecords } from '@/store/sync/syncSelectors';
import type { AppThunk } from '@/store/types';

const REVIEW_FAILURE: ErrorBody = {
  code: 'server_restored',
  message: "The server was restored from a backup, and its record differs from this phone's",
};

async function fetchSyncPages(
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

function listRecordIds(page: SyncPage): string[] {
  return REPLICATED_RESOURCES.flatMap((resource) => page[resource].map(({ id }) => id));
}

function queueRecoveryItem({ mutations, needsReview }: RecoveryItem): AppThunk {
  return async (dispatch, getState) => {
    if (!needsReview) return dispatch(appendQueueItem({ mutations }));
    // An interrupted recovery may have listed the item already.
    if (selectFailedItems(getState()).some((item) => isEqual(item.mutations, mutations))) return;
    await dispatch(appendQueueItem({ mutations, failure: REVIEW_FAILURE }));
  };
}

/**
 * Queues what a restored server has lost and this phone still has. Resolves with the server's
 * records and cursor, which can then replace the confirmed ones.
 */
export function queueLostWrites(): AppThunk<Promise<{ records: Records; cursor: string }>> {
  return async (dispatch, getState, { apiClient }) => {
    const { confirmedRecords, sync } = getState();
    const lists = await fetchLists(apiClient);
    const { pages, cursor } = await fetchSyncPages(apiClient, null);
    const { pages: laterPages } = await fetchSyncPages(apiClient, sync.cursor);

    // A stored month that the server lacks must be overwritten too.
    const months = mapValues(confirmedRecords.months, createEmptyMonth);
    const serverRecords = pages.reduce<Records>(applySyncPage, { ...lists, months });
    const items = planRecovery({
      userId: requireUserId(getState()),
      localRecords: selectRecords(getState()),
      serverRecords,
      updatedIds: new Set(laterPages.flatMap(listRecordIds)),
      deletedIds: new Set(laterPages.flatMap((page) => page.deletedIds)),
    });
    for (const item of items) await dispatch(queueRecoveryItem(item));
    return { records: serverRecords, cursor };
  };
}
