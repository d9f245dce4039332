import type { Project } from '@harupum/domain/project';
import { getPeriod, listPeriodDates } from '@harupum/domain/time';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { MonthCalendar } from '@/components/calendar/MonthCalendar';
import { Button, type ButtonAction } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { List } from '@/components/common/List';
import { EntryCard } from '@/components/journal/EntryCard';
import { getEntryHref } from '@/components/journal/getEntryHref';
import { MonthSummaryCard } from '@/components/journal/MonthSummaryCard';
import { PayLinksCard } from '@/components/pay/PayLinksCard';
import { InactiveProjectBanner } from '@/components/projects/InactiveProjectBanner';
import { useAppSelector } from '@/hooks/useAppStore';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useNow';
import { usePeriodParam } from '@/hooks/usePeriodParam';
import { useSyncRefresh } from '@/hooks/useSyncRefresh';
import { selectMonthEntries } from '@/store/journal/journalSelectors';
import { getLastJournalDate } from '@/store/projects/getLastJournalDate';
import { selectIsHistoryLoaded } from '@/store/sync/syncSelectors';

/** One month of the project's entries. The route's `period` parameter selects the month. */
export function JournalTab({ project }: { project: Project }) {
  const { t } = useTranslation('journal');
  const { formatMonth } = useFormat();
  const refresh = useSyncRefresh();
  const lastDate = getLastJournalDate(project, useToday());
  const [period, setPeriod] = usePeriodParam(getPeriod(lastDate));
  const entries = useAppSelector((state) => selectMonthEntries(state, period, project.id));
  const isHistoryLoaded = useAppSelector(selectIsHistoryLoaded);

  function openNewEntry(): void {
    const latestUnloggedDate = listPeriodDates(period)
      .filter((date) => date <= lastDate && !entries.some((entry) => entry.date === date))
      .at(-1);
    router.push(getEntryHref({ projectId: project.id, date: latestUnloggedDate }));
  }
  const logDayAction: ButtonAction = { label: t('logDay'), icon: 'add', onPress: openNewEntry };
  const payLinks = <PayLinksCard project={project} period={period} />;

  return (
    <List
      {...refresh}
      data={entries}
      keyExtractor={(entry) => entry.id}
      renderItem={({ item: entry }) => (
        <EntryCard
          entry={entry}
          project={project}
          onPress={() => router.push(getEntryHref(entry))}
        />
      )}
      loading={!isHistoryLoaded}
      header={
        <>
          <InactiveProjectBanner project={project} />
          <MonthCalendar period={period} project={project} onChangePeriod={setPeriod} />
          {entries.length > 0 && (
            <>
              <MonthSummaryCard projectId={project.id} period={period} />
              {payLinks}
              <Button {...logDayAction} variant="tinted" />
            </>
          )}
        </>
      }
      footer={entries.length === 0 && payLinks}
      emptyState={
        <EmptyState
          icon="calendar-outline"
          title={t('empty.title', { month: formatMonth(period) })}
          message={t('empty.message')}
          action={logDayAction}
        />
      }
    />
  );
}
