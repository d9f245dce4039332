import {
  applyEntryChanges,
  getEntryId,
  resetEntry,
  type EntryKey,
  type JournalEntryInput,
} from '@harupum/domain/journalEntry';

import { deleteJournalEntry, putJournalEntry } from '@/services/journalEntryService';
import {
  getDayRecords,
  hasEntryOrAttendance,
  pruneEntry,
  upsertEntry,
  type DayKey,
} from '@/store/journal/dayRecords';
import { putRecord } from '@/store/sync/monthRecords';
import type { MutationHandlers } from '@/store/sync/mutationHandlers';
import type { Mutation } from '@/store/sync/mutations';

export interface JournalPayloads {
  saveEntry: { id: string; input: JournalEntryInput };
  deleteEntry: { id: string; dayKey: DayKey; fillId?: string };
}

export function createDeleteEntryMutation(key: EntryKey, fillId?: string): Mutation {
  const dayKey = { projectId: key.projectId, date: key.date };
  return { type: 'deleteEntry', payload: { id: getEntryId(key), dayKey, fillId } };
}

export const journalMutations: MutationHandlers<JournalPayloads> = {
  saveEntry: {
    applyChange(records, { input }, { userId }) {
      if (input.fillId && hasEntryOrAttendance(getDayRecords(records, input))) return;
      const entry = upsertEntry(records, { ...input, userId }, input.initialWageKrw);
      putRecord(records, 'journalEntries', applyEntryChanges(entry, input));
    },
    sendRequest: (apiClient, { id, input }) => putJournalEntry(apiClient, id, input),
  },
  deleteEntry: {
    applyChange(records, { dayKey }) {
      const { entry, attendances } = getDayRecords(records, dayKey);
      if (!entry) return;
      // The entry remains when another phone has added records to its day.
      putRecord(records, 'journalEntries', resetEntry(entry, attendances));
      pruneEntry(records, dayKey);
    },
    sendRequest: (apiClient, { id, fillId }) => deleteJournalEntry(apiClient, id, fillId),
  },
};
