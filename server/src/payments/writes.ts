import {
  limitPayment,
  type Payment,
  paymentFieldsSchema,
  type PaymentInput,
} from '@harupum/domain/payment';
import { findJournalDateViolation } from '@harupum/domain/project';

import { requireProjectAccess } from '../access/projectAccess.ts';
import { publishJournalUpdate, type SyncWrite } from '../sync/syncWrite.ts';
import { hasTombstone, insertTombstones } from '../sync/tombstones.ts';
import { deletePaymentRow, findOwnPayment, listOwnPayments, upsertPayment } from './queries.ts';

/** Pay can arrive after the user has left or the project is archived, but not in the future. */
function requireValidPaidDate(paidDate: string, now: Date): void {
  const violation = findJournalDateViolation({ leftAt: null, archivedAt: null }, paidDate, now);
  if (violation) throw violation;
}

/** Merges `input` into payment `id`. Returns undefined when it is deleted or `limitPayment` drops it. */
export async function savePayment(
  write: SyncWrite,
  id: string,
  input: PaymentInput,
): Promise<Payment | undefined> {
  const stored = await findOwnPayment(write, id);
  if (!stored && (await hasTombstone(write, id))) return undefined;

  const fields = paymentFieldsSchema.parse({ ...stored, ...input });
  const membershipKey = { userId: write.userId, projectId: fields.projectId };
  await requireProjectAccess(write.transaction, membershipKey, 'accessOwnRecords');
  requireValidPaidDate(fields.paidDate, write.now);

  const payment = limitPayment(
    { ...fields, id },
    input,
    await listOwnPayments(write, fields.period),
  );
  if (!payment) {
    // A repeated request must store nothing either, even after the other payments are deleted.
    await insertTombstones(write, [{ id }]);
    return undefined;
  }

  await upsertPayment(write, payment);
  publishJournalUpdate(write, payment);
  return payment;
}

/** An unknown `id` gets a tombstone too, because its delayed creation can still arrive. */
export async function deletePayment(write: SyncWrite, id: string): Promise<void> {
  const stored = await findOwnPayment(write, id);
  await insertTombstones(write, [{ id }]);
  if (!stored) return;

  await deletePaymentRow(write, id);
  publishJournalUpdate(write, stored);
}
