import { DomainError } from '@harupum/domain/errors';
import { type Expense, expenseFieldsSchema, type ExpenseInput } from '@harupum/domain/expense';
import { MAX_EXPENSES_PER_ENTRY } from '@harupum/domain/limits';

import { requireJournalAccess } from '../access/projectAccess.ts';
import { countExpenses, upsertEntry } from '../journalEntries/queries.ts';
import { findOrBuildEntry, recomputeOrDeleteEntry } from '../journalEntries/writes.ts';
import { publishJournalUpdate, type SyncWrite } from '../sync/syncWrite.ts';
import { hasTombstone, insertTombstones } from '../sync/tombstones.ts';
import { deleteExpenseRow, findOwnExpense, upsertExpense } from './queries.ts';

async function requireExpenseCapacity(write: SyncWrite, entryId: string): Promise<void> {
  if ((await countExpenses(write.transaction, entryId)) >= MAX_EXPENSES_PER_ENTRY) {
    const message = `An entry has at most ${MAX_EXPENSES_PER_ENTRY} expenses`;
    throw new DomainError('expense_limit_reached', message);
  }
}

/** Merges `input` into expense `id`. Returns undefined when the user has deleted it. */
export async function saveExpense(
  write: SyncWrite,
  id: string,
  input: ExpenseInput,
): Promise<Expense | undefined> {
  const stored = await findOwnExpense(write, id);
  if (!stored && (await hasTombstone(write, id))) return undefined;

  const fields = expenseFieldsSchema.parse({ ...stored, ...input });
  const entryKey = { userId: write.userId, projectId: fields.projectId, date: fields.date };
  await requireJournalAccess(write.transaction, entryKey, write.now);

  const entry = await findOrBuildEntry(write, entryKey, input.initialWageKrw);
  const isAddedToEntry = stored?.entryId !== entry.id;
  if (isAddedToEntry) {
    await requireExpenseCapacity(write, entry.id);
    await upsertEntry(write, entry);
  }

  const expense = { ...fields, id, entryId: entry.id };
  await upsertExpense(write, expense);
  if (stored && isAddedToEntry) await recomputeOrDeleteEntry(write, stored);
  publishJournalUpdate(write, expense);
  return expense;
}

/** An unknown `id` gets a tombstone too, because its delayed creation can still arrive. */
export async function deleteExpense(write: SyncWrite, id: string): Promise<void> {
  const stored = await findOwnExpense(write, id);
  await insertTombstones(write, [{ id }]);
  if (!stored) return;

  await deleteExpenseRow(write, id);
  await recomputeOrDeleteEntry(write, stored);
  publishJournalUpdate(write, stored);
}
