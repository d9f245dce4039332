import type { JournalEntry } from '@harupum/domain/journalEntry';
import type { Membership } from '@harupum/domain/membership';
import { getPeriod } from '@harupum/domain/time';
import { timesheetQuerySchema, timesheetRecordsSchema } from '@harupum/domain/timesheet';

import { createPage, type FakeRoutes } from '../fakeRoute';

export const routes: FakeRoutes = {
  'GET /projects/:id/timesheet': ({ account, getParam, query }) => {
    const { period } = timesheetQuerySchema.parse(query);
    const filter = { projectId: getParam('id') };
    const entries = account
      .getTable<JournalEntry>('journalEntries')
      .list()
      .filter(({ date }) => getPeriod(date) === period);
    const members = createPage(account.getTable<Membership>('memberships').list(), filter).items;
    return timesheetRecordsSchema.parse({ ...createPage(entries, filter), members });
  },
};
