import { useTranslation } from 'react-i18next';

import { SummaryCard } from '@/components/common/SummaryCard';
import { useAppSelector } from '@/hooks/useAppStore';
import { useFormat } from '@/hooks/useFormat';
import { selectMonthTotals } from '@/store/journal/journalSelectors';

/** The totals of `period` over all projects. */
export function CurrentMonthCard({ period }: { period: string }) {
  const { t } = useTranslation('home');
  const { formatMoney, formatUnits } = useFormat();
  const { payKrw, workUnits, daysWorked } = useAppSelector((state) =>
    selectMonthTotals(state, period),
  );

  return (
    <SummaryCard
      label={t('month.pay')}
      value={formatMoney(payKrw)}
      caption={t('month.work', { units: formatUnits(workUnits), count: daysWorked })}
    />
  );
}
