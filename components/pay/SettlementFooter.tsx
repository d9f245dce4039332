import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { toast } from 'sonner-native';

import { Button } from '@/components/common/Button';
import { Row } from '@/components/common/Row';
import { useDeviceServices } from '@/contexts/DeviceServicesContext';
import { useAction } from '@/hooks/useAction';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useNow';
import { addFullPayment } from '@/store/pay/payThunks';

interface SettlementFooterProps {
  projectId: string;
  period: string;
  outstandingKrw: number;
  onAddPayment: () => void;
}

export function SettlementFooter({
  projectId,
  period,
  outstandingKrw,
  onAddPayment,
}: SettlementFooterProps) {
  const { t } = useTranslation('pay');
  const { formatMoney } = useFormat();
  const { createId } = useDeviceServices();
  const dispatch = useAppDispatch();
  const today = useToday();

  const [recordFullPayment] = useAction(async () => {
    await dispatch(addFullPayment({ id: createId(), projectId, period, paidDate: today }));
    toast.success(t('paidInFull.saved', { amount: formatMoney(outstandingKrw) }));
  });

  return (
    <Row wrap>
      <Button
        label={t('payments.add')}
        variant="tinted"
        style={styles.button}
        onPress={onAddPayment}
      />
      {/* Disabled rather than removed, so that a second tap cannot reach another control. */}
      <Button
        label={t('paidInFull.action')}
        disabled={outstandingKrw === 0}
        style={styles.button}
        onPress={recordFullPayment}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
