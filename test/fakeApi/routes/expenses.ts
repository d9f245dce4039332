import { type Expense, expenseFieldsSchema, expenseInputSchema } from '@harupum/domain/expense';

import type { FakeRoutes } from '../fakeRoute';
import { findOrBuildEntry, saveEntry, saveOrDeleteEntry } from '../journal';

export const routes: FakeRoutes = {
  'PUT /expenses/:id': ({ account, getParam, body }) => {
    const id = getParam('id');
    const input = expenseInputSchema.parse(body);
    const expenses = account.getTable<Expense>('expenses');
    if (expenses.isDeleted(id)) return undefined;

    const stored = expenses.find(id);
    const fields = expenseFieldsSchema.parse({ ...stored, ...input });
    const entry = saveEntry(account, findOrBuildEntry(account, { ...input, ...fields }));
    const expense = expenses.put({ ...fields, id, entryId: entry.id });
    if (stored) saveOrDeleteEntry(account, findOrBuildEntry(account, stored));
    return expense;
  },

  'DELETE /expenses/:id': ({ account, getParam }) => {
    const expenses = account.getTable<Expense>('expenses');
    const stored = expenses.find(getParam('id'));
    expenses.delete(getParam('id'));
    if (stored) saveOrDeleteEntry(account, findOrBuildEntry(account, stored));
  },
};
