import type { SyncPage } from '@harupum/domain/sync';
import { differenceWith, isEqual, mapValues, pick } from 'es-toolkit';

import { fetchSyncPages } from '@/services/syncService';
import { requireUserId } from '@/store/session/sessionSelectors';
import { appendQueueItems } from '@/store/sync/appendQueueItems';
import { applySyncPage } from '@/store/sync/applySyncPage';
import { fetchLists } from '@/store/sync/fetchLists';
import { createEmptyMonth, REPLICATED_RESOURCES } from '@/store/sync/monthRecords';
import { planRecovery } from '@/store/sync/planRecovery';
import type { Records } from '@/store/sync/records';
import { selectFailedItems, selectRecords } from '@/store/sync/syncSelectors';
import type { AppThunk } from '@/store/types';

function listRecordIds(page: SyncPage): string[] {
  return REPLICATED_RESOURCES.flatMap((resource) => page[resource].map(({ id }) => id));
}

/**
 * Queues what a restored server has lost and this phone still has. Resolves to the server's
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
    // An interrupted recovery may have listed some of the items for review already.
    const listedItems = selectFailedItems(getState()).map((item) =>
      pick(item, ['mutations', 'failure']),
    );
    await dispatch(appendQueueItems(differenceWith(items, listedItems, isEqual)));
    return { records: serverRecords, cursor };
  };
}
