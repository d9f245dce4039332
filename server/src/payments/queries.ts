import type { Payment } from '@harupum/domain/payment';
import { and, eq } from 'drizzle-orm';

import { createNotFoundError } from '../http/errors.ts';
import type { SyncWrite } from '../sync/syncWrite.ts';
import { payments } from './table.ts';

/** Throws 404 when payment `id` belongs to another user. */
export async function findOwnPayment(
  { transaction, userId }: SyncWrite,
  id: string,
): Promise<Payment | undefined> {
  const [payment] = await transaction.select().from(payments).where(eq(payments.id, id));
  if (payment && payment.userId !== userId) throw createNotFoundError('Payment', id);
  return payment;
}

export function listOwnPayments(
  { transaction, userId }: SyncWrite,
  period: string,
): Promise<Payment[]> {
  return transaction
    .select()
    .from(payments)
    .where(and(eq(payments.userId, userId), eq(payments.period, period)));
}

export async function upsertPayment(
  { transaction, userId, syncVersion }: SyncWrite,
  payment: Payment,
): Promise<void> {
  const row = { ...payment, userId, syncVersion };
  const { rowCount } = await transaction
    .insert(payments)
    .values(row)
    // Another user can insert the same id after `findOwnPayment` has found no row.
    .onConflictDoUpdate({ target: payments.id, set: row, setWhere: eq(payments.userId, userId) });
  if (rowCount === 0) throw createNotFoundError('Payment', payment.id);
}

export async function deletePaymentRow({ transaction }: SyncWrite, id: string): Promise<void> {
  await transaction.delete(payments).where(eq(payments.id, id));
}
