import { createMoneyTextSchema } from '@harupum/domain/input';
import { paymentFieldsSchema, type Payment } from '@harupum/domain/payment';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { DeleteButton } from '@/components/common/DeleteButton';
import { DateField } from '@/components/common/form/DateField';
import { FormSheet } from '@/components/common/form/FormSheet';
import { MoneyField } from '@/components/common/form/MoneyField';
import { TextField } from '@/components/common/form/TextField';
import { useDeviceServices } from '@/contexts/DeviceServicesContext';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useNow';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { addPayment, removePayment, savePaymentEdits } from '@/store/pay/payThunks';

const paymentFormSchema = paymentFieldsSchema
  .pick({ paidDate: true, memo: true })
  .extend({ amountKrw: createMoneyTextSchema(paymentFieldsSchema.shape.amountKrw) });

interface PaymentFormSheetProps {
  projectId: string;
  period: string;
  /** Omit to add a payment. */
  payment?: Payment;
  onClose: () => void;
}

export function PaymentFormSheet({ projectId, period, payment, onClose }: PaymentFormSheetProps) {
  const { t } = useTranslation(['pay', 'common']);
  const { formatMoney, formatNumber, formatPeriod } = useFormat();
  const dispatch = useAppDispatch();
  const today = useToday();
  // One id for the sheet's lifetime, so that a repeated submit adds one payment.
  const [newPaymentId] = useState(useDeviceServices().createId);

  const form = useSchemaForm({
    schema: paymentFormSchema,
    initialValues: {
      amountKrw: payment ? formatNumber(payment.amountKrw) : '',
      paidDate: payment?.paidDate ?? today,
      memo: payment?.memo ?? '',
    },
    onSubmit: async (fields) => {
      if (payment) await dispatch(savePaymentEdits(payment, fields));
      else await dispatch(addPayment({ ...fields, id: newPaymentId, projectId, period }));
      onClose();
      toast.success(t('payments.saved'));
    },
  });

  return (
    <FormSheet
      form={form}
      title={t(payment ? 'payments.edit' : 'payments.add')}
      submitLabel={t('common:save')}
      onClose={onClose}
    >
      <MoneyField
        name="amountKrw"
        label={t('payments.amount')}
        hint={t('payments.amountHint', { month: formatPeriod(period) })}
      />
      <DateField name="paidDate" label={t('payments.paidDate')} maximumDate={today} />
      <TextField
        name="memo"
        label={t('payments.memo')}
        placeholder={t('payments.memoPlaceholder')}
        optional
      />
      {payment && (
        <DeleteButton
          label={t('payments.delete')}
          title={t('payments.deleteTitle')}
          message={t('payments.deleteMessage', { amount: formatMoney(payment.amountKrw) })}
          onConfirm={() => dispatch(removePayment(payment)).then(onClose)}
        />
      )}
    </FormSheet>
  );
}
