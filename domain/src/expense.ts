import { z } from 'zod';

import { dateSchema, idSchema, mediumTextSchema, moneySchema } from './fields.ts';

export const expenseCategorySchema = z.enum(['meals', 'transport', 'tools', 'materials', 'other']);

export const expenseSchema = z.object({
  id: z.string(),
  entryId: z.string(),
  projectId: z.string(),
  date: z.string(),
  category: expenseCategorySchema,
  amountKrw: z.number(),
  memo: z.string(),
});
export type Expense = z.infer<typeof expenseSchema>;

const requiredFieldsSchema = z.object({
  projectId: idSchema,
  date: dateSchema,
  category: expenseCategorySchema,
  amountKrw: moneySchema,
});

/** Validates a stored expense merged with its input. */
export const expenseFieldsSchema = requiredFieldsSchema.extend({ memo: z.string().default('') });

export const expenseInputSchema = requiredFieldsSchema
  .extend({ memo: mediumTextSchema, initialWageKrw: moneySchema })
  .partial();
export type ExpenseInput = z.infer<typeof expenseInputSchema>;
