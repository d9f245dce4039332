import type { Totals } from '@harupum/domain/totals';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/hooks/useFormat';

/** Returns the figures that accompany an amount of pay: units, days worked and expenses. */
export function useTotalsFigures(totals: Totals): { label: string; value: string }[] {
  const { t } = useTranslation(['journal', 'career']);
  const { formatMoney, formatUnits } = useFormat();

  return [
    { label: t('workUnits'), value: formatUnits(totals.workUnits) },
    { label: t('daysWorked'), value: t('dayCount', { count: totals.daysWorked }) },
    { label: t('career:expenses'), value: formatMoney(totals.expensesKrw) },
  ];
}
