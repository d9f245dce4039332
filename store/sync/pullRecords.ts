import { isEqual, pick } from 'es-toolkit';

import { fetchSyncPages } from '@/services/syncService';
import { deleteUnlistedDocumentFiles } from '@/store/documents/documentFiles';
import { getUserStorage } from '@/store/storage/getUserStorage';
import type { UserStorage } from '@/store/storage/userStorage';
import { applySyncPage } from '@/store/sync/applySyncPage';
import { recordsPulled } from '@/store/sync/confirmedRecordsSlice';
import { fetchLists } from '@/store/sync/fetchLists';
import { queueLostWrites } from '@/store/sync/queueLostWrites';
import { LIST_NAMES, type Lists, type Records } from '@/store/sync/records';
import type { AppThunk } from '@/store/types';

/** A list that did not change keeps its identity, so it is neither stored nor rendered again. */
function applyLists(records: Records, lists: Lists): Records {
  const changedNames = LIST_NAMES.filter((name) => !isEqual(records[name], lists[name]));
  return changedNames.length === 0 ? records : { ...records, ...pick(lists, changedNames) };
}

async function writeChangedRecords(
  storage: UserStorage,
  previous: Records,
  next: Records,
): Promise<void> {
  for (const name of LIST_NAMES) {
    if (next[name] !== previous[name]) await storage.lists.writeValue(name, pick(next, [name]));
  }
  for (const [period, month] of Object.entries(next.months)) {
    if (month !== previous.months[period]) await storage.months.writeValue(period, month);
  }
}

/**
 * Brings `confirmedRecords` up to date with the server, on disk first and then in memory. Nothing
 * is stored before the last page arrives, so that no screen totals a part of the journal.
 */
export function pullRecords(): AppThunk {
  return async (dispatch, getState, dependencies) => {
    const storage = getUserStorage(getState(), dependencies);
    const { confirmedRecords, sync } = getState();
    const lists = await fetchLists(dependencies.apiClient);
    await dispatch(deleteUnlistedDocumentFiles(confirmedRecords.documents, lists.documents));

    const changes = await fetchSyncPages(dependencies.apiClient, sync.cursor);
    const { records, cursor } = changes.pages.some((page) => page.isCursorUnknown)
      ? await dispatch(queueLostWrites())
      : {
          records: changes.pages.reduce(applySyncPage, applyLists(confirmedRecords, lists)),
          cursor: changes.cursor,
        };

    // The cursor is written last: if the app is ended before that, the pages are pulled again.
    await writeChangedRecords(storage, confirmedRecords, records);
    if (cursor !== sync.cursor) await storage.cursor.writeValue(cursor);
    dispatch(recordsPulled({ records, cursor }));
  };
}
