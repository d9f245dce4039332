import type { Expense } from '@harupum/domain/expense';
import { eq } from 'drizzle-orm';

import { createNotFoundError } from '../http/errors.ts';
import type { SyncWrite } from '../sync/syncWrite.ts';
import { expenses } from './table.ts';

/** Throws 404 when expense `id` belongs to another user. */
export async function findOwnExpense(
  { transaction, userId }: SyncWrite,
  id: string,
): Promise<typeof expenses.$inferSelect | undefined> {
  const [expense] = await transaction.select().from(expenses).where(eq(expenses.id, id));
  if (expense && expense.userId !== userId) throw createNotFoundError('Expense', id);
  return expense;
}

export async function upsertExpense(
  { transaction, userId, syncVersion }: SyncWrite,
  expense: Expense,
): Promise<void> {
  const row = { ...expense, userId, syncVersion };
  const { rowCount } = await transaction
    .insert(expenses)
    .values(row)
    // Another user can insert the same id between this transaction's read and its write.
    .onConflictDoUpdate({ target: expenses.id, set: row, setWhere: eq(expenses.userId, userId) });
  if (rowCount === 0) throw createNotFoundError('Expense', expense.id);
}

export async function deleteExpenseRow({ transaction }: SyncWrite, id: string): Promise<void> {
  await transaction.delete(expenses).where(eq(expenses.id, id));
}
