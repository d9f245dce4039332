import {
  limitPayment,
  type Payment,
  paymentFieldsSchema,
  paymentInputSchema,
} from '@harupum/domain/payment';

import type { FakeRoutes } from '../fakeRoute';

export const routes: FakeRoutes = {
  'PUT /payments/:id': ({ account, getParam, body }) => {
    const id = getParam('id');
    const input = paymentInputSchema.parse(body);
    const payments = account.getTable<Payment>('payments');
    if (payments.isDeleted(id)) return undefined;
    const fields = paymentFieldsSchema.parse({ ...payments.find(id), ...input });
    const payment = limitPayment({ ...fields, id }, input, payments.list());
    return payment && payments.put(payment);
  },

  'DELETE /payments/:id': ({ account, getParam }) => {
    account.getTable('payments').delete(getParam('id'));
  },
};
