import type { Career } from '@harupum/domain/career';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { PayChart } from '@/components/career/PayChart';
import { ChipGroup } from '@/components/common/ChipGroup';
import { SummaryCard } from '@/components/common/SummaryCard';
import { useTotalsFigures } from '@/components/journal/useTotalsFigures';
import { useAppSelector } from '@/hooks/useAppStore';
import { useFormat } from '@/hooks/useFormat';
import { ALL_PERIODS, selectCareerYears } from '@/store/career/careerSelectors';

interface CareerOverviewProps {
  career: Career;
  /** YYYY, or `ALL_PERIODS`. */
  year: string;
  onChangeYear: (year: string) => void;
}

/** The year filter, the totals and the chart. Renders nothing for a career without entries. */
export function CareerOverview({ career, year, onChangeYear }: CareerOverviewProps) {
  const { t } = useTranslation('career');
  const { formatMoney, formatPeriod } = useFormat();
  const years = useAppSelector(selectCareerYears);
  const figures = useTotalsFigures(career.totals);
  const latestMonth = career.months.at(0);
  const earliestMonth = career.months.at(-1);
  const isAllTime = year === ALL_PERIODS;
  if (!latestMonth || !earliestMonth) return null;

  return (
    <>
      {years.length > 1 && (
        <ScrollView horizontal showsHorizontalScrollIndicator={false}>
          <ChipGroup
            label={t('range')}
            options={[
              { value: ALL_PERIODS, label: t('ranges.all') },
              ...years.map((value) => ({ value, label: t('year', { year: value }) })),
            ]}
            value={year}
            onChange={onChangeYear}
          />
        </ScrollView>
      )}
      <SummaryCard
        label={isAllTime ? t('totalPay') : t('yearPay', { year })}
        value={formatMoney(career.totals.payKrw)}
        caption={isAllTime ? t('since', { month: formatPeriod(earliestMonth.period) }) : undefined}
        figures={figures}
      />
      <PayChart months={career.months} lastPeriod={isAllTime ? latestMonth.period : `${year}-12`} />
    </>
  );
}
