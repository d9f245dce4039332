import type { Language } from '@harupum/domain/account';
import type { CareerMonth } from '@harupum/domain/career';
import { addMonths } from '@harupum/domain/time';
import { maxBy, meanBy, range } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BarChart, type CartesianChartTheme } from 'react-native-chart-kit/v2';

import { Card } from '@/components/common/Card';
import { FigureRow } from '@/components/common/FigureRow';
import { ListRow } from '@/components/common/ListRow';
import { colors, fontFamilies, typography } from '@/constants/theme';
import { useDisplayLanguage } from '@/hooks/useDisplayLanguage';
import { useFormat } from '@/hooks/useFormat';

const MONTH_COUNT = 12;
const CHART_HEIGHT = 190;
const Y_TICK_COUNT = 4;

const AXIS_UNITS: Record<Language, { amountKrw: number; suffix: string }> = {
  ko: { amountKrw: 10_000, suffix: '만' },
  en: { amountKrw: 1_000_000, suffix: 'M' },
};

const CHART_THEME: CartesianChartTheme = {
  background: colors.surface,
  plotBackground: colors.surface,
  grid: colors.hairline,
  axis: colors.hairline,
  text: colors.text,
  mutedText: colors.textSecondary,
  series: [colors.primary.fill],
  typography: { fontFamily: fontFamilies.regular, axisLabelSize: typography.small.fontSize },
};

/** Charts the pay of the 12 months that end with `lastPeriod`. Renders nothing without pay. */
export function PayChart({ months, lastPeriod }: { months: CareerMonth[]; lastPeriod: string }) {
  const { t } = useTranslation('career');
  const { formatMoney, formatMonth, formatNumber, formatPeriod } = useFormat();
  const axisUnit = AXIS_UNITS[useDisplayLanguage()];
  const [width, setWidth] = useState(0);

  const firstPeriod = addMonths(lastPeriod, 1 - MONTH_COUNT);
  const bars = range(MONTH_COUNT).map((index) => {
    const period = addMonths(firstPeriod, index);
    const payKrw = months.find((month) => month.period === period)?.totals.payKrw ?? 0;
    return { period, monthNumber: String(Number(period.slice(5))), payKrw };
  });
  const paidBars = bars.filter(({ payKrw }) => payKrw > 0);
  const highestBar = maxBy(paidBars, ({ payKrw }) => payKrw);
  if (!highestBar) return null;
  const averagePayKrw = Math.round(meanBy(paidBars, ({ payKrw }) => payKrw));

  function formatAxisLabel(payKrw: number): string {
    return payKrw === 0 ? '0' : formatNumber(payKrw / axisUnit.amountKrw) + axisUnit.suffix;
  }

  return (
    <Card gap="sm">
      <ListRow
        icon="stats-chart"
        title={t('chart.title')}
        subtitle={t('chart.range', {
          from: formatPeriod(firstPeriod),
          to: formatPeriod(lastPeriod),
        })}
      />
      <View style={styles.chart} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        {width > 0 && (
          <BarChart
            data={bars}
            xKey="monthNumber"
            yKey="payKrw"
            width={width}
            height={CHART_HEIGHT}
            theme={CHART_THEME}
            labelStrategy="show"
            yTickCount={Y_TICK_COUNT}
            formatYLabel={formatAxisLabel}
            accessibilityLabel={t('chart.title')}
          />
        )}
      </View>
      <FigureRow
        figures={[
          { label: t('chart.average'), value: formatMoney(averagePayKrw) },
          {
            label: t('chart.highest', { month: formatMonth(highestBar.period) }),
            value: formatMoney(highestBar.payKrw),
          },
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ chart: { height: CHART_HEIGHT } });
