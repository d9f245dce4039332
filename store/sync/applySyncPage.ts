import type { SyncPage } from '@harupum/domain/sync';
import { createNextState } from '@reduxjs/toolkit';

import { putRecord, REPLICATED_RESOURCES } from '@/store/sync/monthRecords';
import type { Records } from '@/store/sync/records';

/** Returns `records` with `page` applied. A month that did not change keeps its identity. */
export function applySyncPage(records: Records, page: SyncPage): Records {
  return createNextState(records, (draft) => {
    for (const resource of REPLICATED_RESOURCES) {
      // An updated record is removed too, because it may have moved to another month.
      const outdatedIds = [...page.deletedIds, ...page[resource].map(({ id }) => id)];
      // Searching `records` instead of `draft` avoids creating a proxy for every month.
      for (const [period, month] of Object.entries(records.months)) {
        for (const id of outdatedIds) {
          if (id in month[resource]) delete draft.months[period]?.[resource][id];
        }
      }
      for (const record of page[resource]) putRecord(draft, resource, record);
    }
  });
}
