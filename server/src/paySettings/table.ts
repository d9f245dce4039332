import { paySettingsSchema } from '@harupum/domain/paySettings';
import { boolean, integer, pgEnum, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';

import { checkMoney } from '../database/columns.ts';
import { referenceMembership } from '../memberships/table.ts';

export const deductionModeEnum = pgEnum(
  'deduction_mode',
  paySettingsSchema.shape.deductionMode.enum,
);
export const payCycleEnum = pgEnum('pay_cycle', paySettingsSchema.shape.payCycle.enum);

export const paySettings = pgTable(
  'pay_settings',
  {
    userId: uuid().notNull(),
    projectId: uuid().notNull(),
    wageKrw: integer(),
    deductionMode: deductionModeEnum().notNull().default('none'),
    payCycle: payCycleEnum().notNull().default('monthly'),
    employmentInsurance: boolean().notNull().default(false),
    nationalPension: boolean().notNull().default(false),
    healthInsurance: boolean().notNull().default(false),
    trackPayments: boolean().notNull().default(false),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.projectId] }),
    referenceMembership('pay_settings_membership_fk', table),
    checkMoney('pay_settings_wage_check', table.wageKrw),
  ],
);
