import { useTranslation } from 'react-i18next';

import { SummaryCard } from '@/components/common/SummaryCard';
import { useTotalsFigures } from '@/components/journal/useTotalsFigures';
import { useAppSelector } from '@/hooks/useAppStore';
import { useFormat } from '@/hooks/useFormat';
import { selectMonthTotals } from '@/store/journal/journalSelectors';

/** Totals all projects when `projectId` is omitted. */
export function MonthSummaryCard({ projectId, period }: { projectId?: string; period: string }) {
  const { t } = useTranslation('journal');
  const { formatMoney, formatMonth } = useFormat();
  const totals = useAppSelector((state) => selectMonthTotals(state, period, projectId));
  const figures = useTotalsFigures(totals);

  return (
    <SummaryCard
      label={t('monthPay', { month: formatMonth(period) })}
      value={formatMoney(totals.payKrw)}
      figures={figures}
    />
  );
}
