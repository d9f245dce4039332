import { useTranslation } from 'react-i18next';

import { SummaryCard } from '@/components/common/SummaryCard';
import { useAppSelector } from '@/hooks/useAppStore';
import { useFormat } from '@/hooks/useFormat';
import { selectMonthTotals } from '@/store/journal/journalSelectors';

export function MonthSummaryCard({ projectId, period }: { projectId: string; period: string }) {
  const { t } = useTranslation('journal');
  const { formatMoney, formatMonth, formatUnits } = useFormat();
  const totals = useAppSelector((state) => selectMonthTotals(state, period, projectId));

  return (
    <SummaryCard
      label={t('monthPay', { month: formatMonth(period) })}
      value={formatMoney(totals.payKrw)}
      figures={[
        { label: t('workUnits'), value: formatUnits(totals.workUnits) },
        { label: t('daysWorked'), value: t('dayCount', { count: totals.daysWorked }) },
      ]}
    />
  );
}
