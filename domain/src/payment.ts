import { sumBy } from 'es-toolkit';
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

export const paymentInputSchema = editableFieldsSchema
  .extend({
    maxReceivedKrw: z
      .int()
      .min(0)
      .describe("Reduces a new payment, so that the month's payments total at most this amount"),
  })
  .partial();
export type PaymentInput = z.infer<typeof paymentInputSchema>;

/**
 * Applies `maxReceivedKrw`, so that two phones that each settle a month record its pay once.
 * Returns undefined when the month's `storedPayments` already reach that total.
 */
export function limitPayment(
  payment: Payment,
  { maxReceivedKrw }: PaymentInput,
  storedPayments: Payment[],
): Payment | undefined {
  if (maxReceivedKrw === undefined) return payment;
  const stored = storedPayments.find(({ id }) => id === payment.id);
  if (stored) return stored;

  const monthPayments = storedPayments.filter(
    ({ projectId, period }) => projectId === payment.projectId && period === payment.period,
  );
  const remainingKrw = maxReceivedKrw - sumBy(monthPayments, ({ amountKrw }) => amountKrw);
  if (remainingKrw <= 0) return undefined;
  return { ...payment, amountKrw: Math.min(payment.amountKrw, remainingKrw) };
}
