import { MIN_INSURED_DAY_COUNT } from '@harupum/domain/deductions';
import type { Settlement } from '@harupum/domain/settlement';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { Card } from '@/components/common/Card';
import { Divider } from '@/components/common/Divider';
import { AmountRow } from '@/components/pay/AmountRow';

/** The calculation from gross pay to the difference, one amount a line. */
export function BreakdownCard({ settlement }: { settlement: Settlement }) {
  const { t } = useTranslation('pay');
  const { daysWorked, grossKrw, receivedKrw, estimate } = settlement;
  if (!estimate) return <Banner tone="neutral" message={t('notes.noEstimate')} />;

  const { deductions, netKrw, differenceKrw } = estimate;
  const hasPensionOrHealth = deductions.some(
    ({ type }) => type === 'nationalPension' || type === 'healthInsurance',
  );

  return (
    <Card>
      <AmountRow label={t('gross')} amountKrw={grossKrw} isTotal />
      {deductions.map(({ type, amountKrw }) => (
        <AmountRow key={type} label={t(`deductions.${type}`)} amountKrw={-amountKrw} />
      ))}
      <Divider />
      <AmountRow label={t('net')} amountKrw={netKrw} isTotal />
      <AmountRow label={t('received')} amountKrw={-receivedKrw} />
      <Divider />
      <AmountRow label={t('difference')} amountKrw={differenceKrw} amountTone="primary" isTotal />
      {deductions.length === 0 && <Banner message={t('notes.noDeductions')} />}
      {hasPensionOrHealth && daysWorked < MIN_INSURED_DAY_COUNT && (
        <Banner message={t('notes.fewDays', { dayCount: MIN_INSURED_DAY_COUNT })} />
      )}
      <AppText variant="caption" tone="secondary">
        {t('notes.estimate')}
      </AppText>
    </Card>
  );
}
