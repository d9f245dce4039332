import type { Project } from '@harupum/domain/project';
import { addMonths, getPeriod } from '@harupum/domain/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { EmptyState } from '@/components/common/EmptyState';
import { ErrorState } from '@/components/common/ErrorState';
import { IconButton } from '@/components/common/IconButton';
import { PeriodSwitcher } from '@/components/common/PeriodSwitcher';
import { Screen } from '@/components/common/Screen';
import { Skeleton } from '@/components/common/Skeleton';
import { TimesheetGrid } from '@/components/timesheet/TimesheetGrid';
import { TimesheetShareButtons } from '@/components/timesheet/TimesheetShareButtons';
import { useToday } from '@/hooks/useNow';
import { usePeriodParam } from '@/hooks/usePeriodParam';
import { useGetTimesheetQuery } from '@/store/timesheet/timesheetApi';

/** The team's units for one month. The route's `period` parameter selects the month. */
export function TimesheetView({ project }: { project: Project }) {
  const { t } = useTranslation('reports');
  const currentPeriod = getPeriod(useToday());
  const [period, setPeriod] = usePeriodParam(currentPeriod);
  const {
    currentData: timesheet,
    error,
    isFetching,
    refetch,
  } = useGetTimesheetQuery({ projectId: project.id, period });
  const hasUnits = timesheet !== undefined && timesheet.totals.workUnits > 0;

  function renderContent(): ReactElement {
    if (hasUnits) return <TimesheetGrid key={period} timesheet={timesheet} />;
    if (error && !isFetching) return <ErrorState error={error} onRetry={refetch} />;
    if (!timesheet) return <Skeleton />;
    return (
      <EmptyState
        icon="grid-outline"
        title={t('timesheet.empty.title')}
        message={t('timesheet.empty.message')}
        action={{
          label: t('timesheet.empty.action'),
          onPress: () => setPeriod(addMonths(period, -1)),
        }}
      />
    );
  }

  return (
    <Screen
      title={t('timesheet.title')}
      subtitle={project.name}
      scrollable={!hasUnits}
      // A pull-to-refresh spinner would be centred on the grid, which is wider than the screen.
      headerAction={
        <IconButton
          icon="refresh"
          label={t('timesheet.refresh')}
          disabled={isFetching}
          onPress={refetch}
        />
      }
      subheader={
        <>
          <PeriodSwitcher period={period} maximumPeriod={currentPeriod} onChange={setPeriod} />
          {hasUnits && error ? <Banner tone="warning" message={t('timesheet.stale')} /> : null}
        </>
      }
      footer={hasUnits && <TimesheetShareButtons project={project} timesheet={timesheet} />}
    >
      {renderContent()}
    </Screen>
  );
}
