import { paymentSchema, type Payment, type PaymentInput } from '@harupum/domain/payment';

import { noContentSchema, type ApiClient } from '@/services/apiClient';

/** Resolves to null when the payment has been deleted. */
export function putPayment(
  apiClient: ApiClient,
  id: string,
  input: PaymentInput,
): Promise<Payment | null> {
  return apiClient.request(paymentSchema.nullable(), {
    method: 'PUT',
    url: `/payments/${id}`,
    data: input,
  });
}

export function deletePayment(apiClient: ApiClient, id: string): Promise<null> {
  return apiClient.request(noContentSchema, { method: 'DELETE', url: `/payments/${id}` });
}
