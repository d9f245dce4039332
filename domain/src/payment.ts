import { z } from 'zod';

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
