import { getPeriod } from '@harupum/domain/time';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MonthCalendar } from '@/components/calendar/MonthCalendar';
import { CareerSummary } from '@/components/career/CareerSummary';
import { ExportSheet } from '@/components/career/ExportSheet';
import { Button } from '@/components/common/Button';
import { Screen } from '@/components/common/Screen';
import { SegmentedTabs } from '@/components/common/SegmentedTabs';
import { MonthSummaryCard } from '@/components/journal/MonthSummaryCard';
import { OutstandingMonthsSection } from '@/components/pay/OutstandingMonthsSection';
import { FirstPullBoundary } from '@/components/projects/FirstPullBoundary';
import { useToday } from '@/hooks/useNow';
import { usePeriodParam } from '@/hooks/usePeriodParam';
import { useSyncRefresh } from '@/hooks/useSyncRefresh';

const TABS = ['calendar', 'summary'] as const;

export default function CareerScreen() {
  const { t } = useTranslation(['career', 'common']);
  const refresh = useSyncRefresh();
  const [period, setPeriod] = usePeriodParam(getPeriod(useToday()));
  const isSummary = useLocalSearchParams<{ tab?: string }>().tab === 'summary';
  const [isExportOpen, setIsExportOpen] = useState(false);

  return (
    <Screen
      {...refresh}
      title={t('title')}
      scrollable={!isSummary}
      headerAction={
        <Button
          label={t('common:share')}
          icon="share-outline"
          variant="tinted"
          compact
          onPress={() => setIsExportOpen(true)}
        />
      }
      subheader={
        <SegmentedTabs
          tabs={TABS.map((value) => ({ value, label: t(`tabs.${value}`) }))}
          value={isSummary ? 'summary' : 'calendar'}
          onChange={(tab) => router.setParams({ tab })}
        />
      }
    >
      {isSummary ? (
        <CareerSummary
          onOpenMonth={(month) => router.setParams({ tab: 'calendar', period: month })}
        />
      ) : (
        <FirstPullBoundary>
          <MonthCalendar period={period} onChangePeriod={setPeriod} />
          <MonthSummaryCard period={period} />
          <OutstandingMonthsSection />
        </FirstPullBoundary>
      )}
      {isExportOpen && (
        <ExportSheet
          initialKind={isSummary ? 'summary' : 'entries'}
          initialPeriod={isSummary ? undefined : period}
          onClose={() => setIsExportOpen(false)}
        />
      )}
    </Screen>
  );
}
