import type { Project } from '@harupum/domain/project';
import { addMonths, getPeriod } from '@harupum/domain/time';
import { union, uniq, xor } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CalendarGrid } from '@/components/calendar/CalendarGrid';
import { CalendarLegend } from '@/components/calendar/CalendarLegend';
import { CalendarSheet } from '@/components/calendar/CalendarSheet';
import { DayCell } from '@/components/calendar/DayCell';
import { MonthHeadline } from '@/components/calendar/MonthHeadline';
import { SelectionHeader } from '@/components/calendar/SelectionHeader';
import { UndoFillButton } from '@/components/calendar/UndoFillButton';
import { isBusinessDay } from '@/components/calendar/weekdays';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { PeriodSwitcher } from '@/components/common/PeriodSwitcher';
import { Row } from '@/components/common/Row';
import { spacing } from '@/constants/theme';
import { useAppSelector } from '@/hooks/useAppStore';
import { useToday } from '@/hooks/useNow';
import {
  isDayEmpty,
  selectCalendarMonth,
  type CalendarDay,
} from '@/store/calendar/calendarSelectors';
import type { FilledDay } from '@/store/calendar/calendarThunks';
import { getLastJournalDate } from '@/store/projects/getLastJournalDate';
import { selectIsHistoryLoaded } from '@/store/sync/syncSelectors';

interface MonthCalendarProps {
  period: string;
  /** Omit to display all projects. */
  project?: Project;
  onChangePeriod: (period: string) => void;
}

export function MonthCalendar({ period, project, onChangePeriod }: MonthCalendarProps) {
  const { t } = useTranslation('calendar');
  const today = useToday();
  const { days, legend } = useAppSelector((state) =>
    selectCalendarMonth(state, period, project?.id),
  );
  const isHistoryLoaded = useAppSelector(selectIsHistoryLoaded);
  const [selection, setSelection] = useState<{ period: string; dates: string[] } | null>(null);
  const [sheetDates, setSheetDates] = useState<string[] | null>(null);
  const [filledDays, setFilledDays] = useState<FilledDay[]>([]);

  // A link can change `period` during a selection, whose dates are then out of view.
  const selectedDates = selection?.period === period ? selection.dates : undefined;
  const canUndoFill = filledDays.some(({ date }) => getPeriod(date) === period);
  const lastDate = project ? getLastJournalDate(project, today) : today;
  const lastPeriod = getPeriod(lastDate);
  // Before history is loaded, a day that has an entry can appear empty.
  const isDayEnabled = (day: CalendarDay): boolean =>
    isHistoryLoaded && day.date <= lastDate && (!selectedDates || isDayEmpty(day));
  const enabledBusinessDates = days
    .filter(isDayEnabled)
    .map(({ date }) => date)
    .filter(isBusinessDay);

  function selectDates(dates: string[]): void {
    setSelection({ period, dates });
  }

  function handleDayPress(date: string): void {
    setFilledDays([]);
    if (selectedDates) selectDates(xor(selectedDates, [date]));
    else setSheetDates([date]);
  }

  function handleSwipe(monthOffset: number): void {
    const nextPeriod = addMonths(period, monthOffset);
    if (!selectedDates && nextPeriod <= lastPeriod) onChangePeriod(nextPeriod);
  }

  function endSelection(): void {
    setSelection(null);
    setSheetDates(null);
  }

  function handleFilled(createdDays: FilledDay[]): void {
    endSelection();
    setFilledDays(createdDays);
  }

  return (
    <Card gap="xs" style={styles.card}>
      {selectedDates ? (
        <SelectionHeader
          period={period}
          selectedCount={selectedDates.length}
          onCancel={endSelection}
          onNext={() => setSheetDates(selectedDates)}
        />
      ) : (
        <PeriodSwitcher period={period} maximumPeriod={lastPeriod} onChange={onChangePeriod} />
      )}
      <MonthHeadline period={period} projectId={project?.id} />
      <CalendarGrid
        days={days}
        onSwipe={handleSwipe}
        renderDay={(day) => (
          <DayCell
            day={day}
            isToday={day.date === today}
            checked={selectedDates?.includes(day.date)}
            disabled={!isDayEnabled(day)}
            onPress={() => handleDayPress(day.date)}
          />
        )}
      />
      {selectedDates ? (
        <>
          <AppText variant="caption" tone="secondary" align="center">
            {t('fill.hint')}
          </AppText>
          <Button
            label={t('fill.selectWeekdays')}
            variant="plain"
            compact
            disabled={enabledBusinessDates.length === 0}
            onPress={() => selectDates(union(selectedDates, enabledBusinessDates))}
          />
        </>
      ) : (
        <>
          {canUndoFill && (
            <UndoFillButton filledDays={filledDays} onUndone={() => setFilledDays([])} />
          )}
          <CalendarLegend
            projectUnits={project ? [] : legend}
            markers={uniq(days.flatMap((day) => day.markers))}
          />
          <Row justify="space-between" wrap>
            <Button
              label={t('fill.start')}
              icon="checkmark-done"
              variant="plain"
              compact
              onPress={() => selectDates([])}
            />
            {lastDate === today && period !== lastPeriod && (
              <Button
                label={t('thisMonth')}
                variant="plain"
                compact
                onPress={() => onChangePeriod(lastPeriod)}
              />
            )}
          </Row>
        </>
      )}
      {sheetDates && (
        <CalendarSheet
          period={period}
          dates={sheetDates}
          isFilling={selectedDates !== undefined}
          project={project}
          onFilled={handleFilled}
          onClose={() => setSheetDates(null)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // Wider than other cards, so that each of the seven columns is 48 pt on a 360 pt screen.
  card: { marginHorizontal: -spacing.sm, padding: spacing.xs, paddingTop: spacing.sm },
});
