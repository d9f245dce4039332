import { z } from 'zod';

import { moneySchema } from './fields.ts';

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

export const paySettingsFieldsSchema = paySettingsSchema
  .omit({ projectId: true })
  .extend({ wageKrw: moneySchema.nullable() });
export type PaySettingsFields = z.infer<typeof paySettingsFieldsSchema>;

export const paySettingsInputSchema = paySettingsFieldsSchema.partial();
export type PaySettingsInput = z.infer<typeof paySettingsInputSchema>;

/** The settings of a member who has saved none. */
export const PAY_SETTINGS_DEFAULTS: PaySettingsFields = {
  wageKrw: null,
  deductionMode: 'none',
  payCycle: 'monthly',
  employmentInsurance: false,
  nationalPension: false,
  healthInsurance: false,
  trackPayments: false,
};
