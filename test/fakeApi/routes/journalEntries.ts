import {
  applyEntryChanges,
  type JournalEntry,
  journalEntryInputSchema,
  resetEntry,
} from '@harupum/domain/journalEntry';

import { createPage, type FakeRoutes, isInDateRange } from '../fakeRoute';
import { findOrBuildEntry, listDayAttendances, saveEntry, saveOrDeleteEntry } from '../journal';

export const routes: FakeRoutes = {
  'GET /journal-entries': ({ account, query }) => {
    const entries = account.getTable<JournalEntry>('journalEntries').list();
    return createPage(
      entries.filter(({ date }) => isInDateRange(date, query)),
      query,
    );
  },

  'PUT /journal-entries/:id': ({ account, body }) => {
    const input = journalEntryInputSchema.parse(body);
    return saveEntry(account, applyEntryChanges(findOrBuildEntry(account, input), input));
  },

  'DELETE /journal-entries/:id': ({ account, getParam }) => {
    const entry = account.getTable<JournalEntry>('journalEntries').find(getParam('id'));
    if (entry) saveOrDeleteEntry(account, resetEntry(entry, listDayAttendances(account, entry)));
  },
};
