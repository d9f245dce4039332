import {
  limitPayment,
  paymentFieldsSchema,
  type Payment,
  type PaymentInput,
} from '@harupum/domain/payment';

import { deletePayment, putPayment } from '@/services/paymentService';
import { findRecord, putRecord, removeRecord } from '@/store/sync/monthRecords';
import type { MutationHandlers } from '@/store/sync/mutationHandlers';

/** `payment` is what the failed-items list displays. Only its id and `input` are sent. */
export interface PaymentPayloads {
  savePayment: { payment: Payment; input: PaymentInput };
  deletePayment: { payment: Payment };
}

export const paymentMutations: MutationHandlers<PaymentPayloads> = {
  savePayment: {
    applyChange(records, { payment: { id }, input }) {
      const stored = findRecord(records, 'payments', id);
      const fields = paymentFieldsSchema.safeParse({ ...stored, ...input }).data;
      // The fields are incomplete when another phone has deleted the edited payment.
      if (!fields) return;

      const storedPayments = Object.values(records.months[fields.period]?.payments ?? {});
      const payment = limitPayment({ ...fields, id }, input, storedPayments);
      if (payment) putRecord(records, 'payments', payment);
    },
    sendRequest: (apiClient, { payment, input }) => putPayment(apiClient, payment.id, input),
  },
  deletePayment: {
    applyChange: (records, { payment }) => removeRecord(records, 'payments', payment.id),
    sendRequest: (apiClient, { payment }) => deletePayment(apiClient, payment.id),
  },
};
