import type { Payment } from '@harupum/domain/payment';

import type {
  DescriptionContext,
  MutationDescribers,
  MutationDescription,
} from '@/components/sync/mutationDescribers';
import type { PaymentPayloads } from '@/store/pay/paymentMutations';

function describePayment(
  payment: Payment,
  { t, format, getProjectName }: DescriptionContext,
): MutationDescription['details'] {
  return [
    getProjectName(payment.projectId),
    t('pay:monthSettlement', { month: format.formatPeriod(payment.period) }),
    format.formatMoney(payment.amountKrw),
    format.formatFullDate(payment.paidDate),
    payment.memo,
  ];
}

export const paymentDescribers: MutationDescribers<PaymentPayloads> = {
  savePayment: ({ payment }, context) => ({
    icon: 'wallet-outline',
    title: context.t('pay:payments.save'),
    details: describePayment(payment, context),
  }),
  deletePayment: ({ payment }, context) => ({
    icon: 'trash-outline',
    title: context.t('pay:payments.delete'),
    details: describePayment(payment, context),
  }),
};
