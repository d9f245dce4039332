import type { Payment } from '@harupum/domain/payment';
import { compact } from 'es-toolkit';

import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { PendingChip } from '@/components/sync/PendingChip';
import { useAppSelector } from '@/hooks/useAppStore';
import { useFormat } from '@/hooks/useFormat';
import { selectIsPaymentPending } from '@/store/pay/paySelectors';

export function PaymentCard({ payment, onPress }: { payment: Payment; onPress: () => void }) {
  const { formatDate, formatMoney } = useFormat();
  const isPending = useAppSelector((state) => selectIsPaymentPending(state, payment.id));

  return (
    <Card onPress={onPress}>
      <ListRow
        icon="wallet"
        tone="success"
        title={formatMoney(payment.amountKrw)}
        subtitle={compact([formatDate(payment.paidDate), payment.memo]).join(' · ')}
        trailing={<Icon name="chevron-forward" />}
      />
      {isPending && <PendingChip />}
    </Card>
  );
}
