import { type Payment, paymentFieldsSchema, paymentInputSchema } from '@harupum/domain/payment';

import type { FakeRoutes } from '../fakeRoute';

export const routes: FakeRoutes = {
  'PUT /payments/:id': ({ account, getParam, body }) => {
    const id = getParam('id');
    const input = paymentInputSchema.parse(body);
    const payments = account.getTable<Payment>('payments');
    if (payments.isDeleted(id)) return undefined;
    return payments.put({ ...paymentFieldsSchema.parse({ ...payments.find(id), ...input }), id });
  },

  'DELETE /payments/:id': ({ account, getParam }) => {
    account.getTable('payments').delete(getParam('id'));
  },
};
