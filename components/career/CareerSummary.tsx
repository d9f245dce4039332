import { keyBy } from 'es-toolkit';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CareerOverview } from '@/components/career/CareerOverview';
import { TotalsCard, type TotalsCardProps } from '@/components/career/TotalsCard';
import { EmptyState } from '@/components/common/EmptyState';
import { List } from '@/components/common/List';
import { Section } from '@/components/common/Section';
import { OutstandingMonthsSection } from '@/components/pay/OutstandingMonthsSection';
import { FirstPullBoundary } from '@/components/projects/FirstPullBoundary';
import { useAppSelector } from '@/hooks/useAppStore';
import { useFormat } from '@/hooks/useFormat';
import { useSyncRefresh } from '@/hooks/useSyncRefresh';
import { ALL_PERIODS, selectCareer, selectCareerYears } from '@/store/career/careerSelectors';
import { selectProjects } from '@/store/projects/projectSelectors';
import { selectIsHistoryLoaded } from '@/store/sync/syncSelectors';

type SummaryItem = { key: string } & (
  { type: 'heading'; title: string } | { type: 'card'; card: TotalsCardProps }
);

/** The totals of all time or of one year, then by project and by month. */
export function CareerSummary({ onOpenMonth }: { onOpenMonth: (period: string) => void }) {
  const { t } = useTranslation(['career', 'journal']);
  const { formatPeriod } = useFormat();
  const refresh = useSyncRefresh();
  const [selectedYear, setSelectedYear] = useState(ALL_PERIODS);
  // The selected year disappears when its last entry is deleted.
  const year = useAppSelector(selectCareerYears).includes(selectedYear)
    ? selectedYear
    : ALL_PERIODS;
  const career = useAppSelector((state) => selectCareer(state, year));
  const projectsById = keyBy(useAppSelector(selectProjects), ({ id }) => id);
  const isHistoryLoaded = useAppSelector(selectIsHistoryLoaded);
  const hasTotals = isHistoryLoaded && career.months.length > 0;

  function openJournal(id: string): void {
    const latestMonth = career.months.find((month) => id in month.totalsByProjectId);
    router.push({ pathname: '/project/[id]', params: { id, period: latestMonth?.period } });
  }

  const items: SummaryItem[] = [
    { key: 'byProject', type: 'heading', title: t('byProject') },
    ...career.projects.map(({ projectId: id, totals }): SummaryItem => ({
      key: id,
      type: 'card',
      card: {
        title: projectsById[id]?.name ?? '',
        totals,
        onPress: () => openJournal(id),
      },
    })),
    { key: 'byMonth', type: 'heading', title: t('byMonth') },
    ...career.months.map(({ period, totals }): SummaryItem => ({
      key: period,
      type: 'card',
      card: { title: formatPeriod(period), totals, onPress: () => onOpenMonth(period) },
    })),
  ];

  return (
    <List
      {...refresh}
      data={hasTotals ? items : []}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={({ item }) =>
        item.type === 'heading' ? <Section title={item.title} /> : <TotalsCard {...item.card} />
      }
      loading={!isHistoryLoaded}
      header={
        hasTotals && (
          <>
            <CareerOverview career={career} year={year} onChangeYear={setSelectedYear} />
            <OutstandingMonthsSection />
          </>
        )
      }
      emptyState={
        <FirstPullBoundary>
          <EmptyState
            icon="stats-chart-outline"
            title={t('empty.title')}
            message={t('empty.message')}
            action={{
              label: t('journal:logDay'),
              icon: 'add',
              onPress: () => router.push('/entry'),
            }}
          />
        </FirstPullBoundary>
      }
    />
  );
}
