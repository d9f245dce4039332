import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { spacing } from '@/constants/theme';
import { useAppSelector } from '@/hooks/useAppStore';
import { useFormat } from '@/hooks/useFormat';
import { selectMonthTotals } from '@/store/journal/journalSelectors';

/** Keeps the month's units and pay in view on a small screen, where the grid fills the rest. */
export function MonthHeadline({ period, projectId }: { period: string; projectId?: string }) {
  const { t } = useTranslation('calendar');
  const { formatMoney, formatUnits } = useFormat();
  const totals = useAppSelector((state) => selectMonthTotals(state, period, projectId));

  return (
    <AppText variant="bodyBold" tone="primary" align="center" tabular style={styles.headline}>
      {t('headline', { units: formatUnits(totals.workUnits), pay: formatMoney(totals.payKrw) })}
    </AppText>
  );
}

const styles = StyleSheet.create({
  headline: { marginTop: -spacing.xs, marginBottom: spacing.sm },
});
