import { z } from 'zod';

export const paySettingsSchema = z.object({
  projectId: z.string(),
  /** The member's own daily wage; null selects the project's default. */
  wageKrw: z.number().nullable(),
  deductionMode: z.enum(['none', 'dailyWorker', 'businessIncome']),
  payCycle: z.enum(['daily', 'monthly']),
  employmentInsurance: z.boolean(),
  nationalPension: z.boolean(),
  healthInsurance: z.boolean(),
  trackPayments: z.boolean(),
});
export type PaySettings = z.infer<typeof paySettingsSchema>;
