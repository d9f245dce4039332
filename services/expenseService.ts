import { expenseSchema, type Expense, type ExpenseInput } from '@harupum/domain/expense';

import { noContentSchema, type ApiClient } from '@/services/apiClient';

/** Resolves to null when the expense has been deleted. */
export function putExpense(
  apiClient: ApiClient,
  id: string,
  input: ExpenseInput,
): Promise<Expense | null> {
  return apiClient.request(expenseSchema.nullable(), {
    method: 'PUT',
    url: `/expenses/${id}`,
    data: input,
  });
}

export function deleteExpense(apiClient: ApiClient, id: string): Promise<null> {
  return apiClient.request(noContentSchema, { method: 'DELETE', url: `/expenses/${id}` });
}
