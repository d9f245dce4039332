import { z } from 'zod';

import { attendanceSchema } from './attendance.ts';
import { expenseSchema } from './expense.ts';
import { journalEntrySchema } from './journalEntry.ts';
import { paymentSchema } from './payment.ts';

export const IDEMPOTENCY_HEADER = 'idempotency-key';

export const idempotencyHeadersSchema = z.looseObject({
  [IDEMPOTENCY_HEADER]: z
    .string()
    .regex(/^[\w:-]{1,64}$/)
    .optional(),
});

export const syncQuerySchema = z.object({
  cursor: z
    .string()
    .regex(/^\d{1,15}$/)
    .optional(),
});

/** The caller's records that changed after the request's cursor. */
export const syncPageSchema = z.object({
  attendances: z.array(attendanceSchema),
  journalEntries: z.array(journalEntrySchema),
  expenses: z.array(expenseSchema),
  payments: z.array(paymentSchema),
  deletedIds: z.array(z.string()),
  cursor: z.string(),
  hasMore: z.boolean(),
  /** Set when this database never issued the request's cursor: it was restored from a backup. */
  isCursorUnknown: z.boolean().optional(),
});
export type SyncPage = z.infer<typeof syncPageSchema>;
