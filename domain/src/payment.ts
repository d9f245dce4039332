import { z } from 'zod';

import { dateSchema, idSchema, mediumTextSchema, periodSchema } from './fields.ts';
import { MAX_PAYMENT_KRW } from './limits.ts';

export const paymentSchema = z.object({
  id: z.string(),
  projectId: z.string(),
  /** The work month (YYYY-MM) that the payment is for. */
  period: z.string(),
  paidDate: z.string(),
  amountKrw: z.number(),
  memo: z.string(),
});
export type Payment = z.infer<typeof paymentSchema>;

const editableFieldsSchema = z.object({
  projectId: idSchema,
  period: periodSchema,
  paidDate: dateSchema,
  amountKrw: z.int().min(0).max(MAX_PAYMENT_KRW),
  memo: mediumTextSchema,
});

/** Validates a stored payment merged with its input. */
export const paymentFieldsSchema = editableFieldsSchema.extend({
  memo: mediumTextSchema.default(''),
});

export const paymentInputSchema = editableFieldsSchema.partial();
export type PaymentInput = z.infer<typeof paymentInputSchema>;
