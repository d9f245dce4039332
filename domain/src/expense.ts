import { z } from 'zod';

export const expenseCategorySchema = z.enum(['meals', 'transport', 'tools', 'materials', 'other']);
export type ExpenseCategory = z.infer<typeof expenseCategorySchema>;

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
