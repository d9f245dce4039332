import type { User } from '@harupum/domain/account';
import type { Attendance } from '@harupum/domain/attendance';
import type { JournalEntry } from '@harupum/domain/journalEntry';
import type { Project } from '@harupum/domain/project';
import { getWorkDate, getWorkTime } from '@harupum/domain/time';
import { calculateTotals } from '@harupum/domain/totals';
import { suggestDayWorkUnits } from '@harupum/domain/workUnits';
import { compact, sortBy } from 'es-toolkit';

import { listProjectFields, type Report, type ReportLocale } from '@/components/reports/report';
import type { ClosedAttendance } from '@/store/attendance/attendanceSelectors';
import { formatDate, formatMoney, formatPeriod, formatUnits } from '@/utils/format';

interface StatementRecords {
  worker: Pick<User, 'name' | 'trade'> | null;
  project: Project;
  period: string;
  /** The entries of `project` in `period`. */
  entries: JournalEntry[];
  /** Only the closed attendances that belong to `entries` are printed. */
  attendances: Attendance[];
}

interface StatementDay {
  entry: JournalEntry;
  attendances: ClosedAttendance[];
}

function listDays({ entries, attendances }: StatementRecords): StatementDay[] {
  const closedAttendances = sortBy(attendances, ['clockInAt']).filter(
    (attendance): attendance is ClosedAttendance => attendance.clockOutAt !== null,
  );
  return sortBy(entries, ['date']).map((entry) => ({
    entry,
    attendances: closedAttendances.filter(
      ({ projectId, clockInAt }) =>
        projectId === entry.projectId && getWorkDate(clockInAt) === entry.date,
    ),
  }));
}

function hasAdjustedUnits({ entry, attendances }: StatementDay): boolean {
  return attendances.length > 0 && entry.workUnits !== suggestDayWorkUnits(attendances);
}

function formatClockOut(
  { clockInAt, clockOutAt, autoClosed }: ClosedAttendance,
  { t }: ReportLocale,
): string {
  const isSameDay = getWorkDate(clockOutAt) === getWorkDate(clockInAt);
  const timeOfDay = getWorkTime(clockOutAt);
  const time = isSameDay ? timeOfDay : t('statement.nextDay', { time: timeOfDay });
  return autoClosed ? t('statement.autoClosed', { time }) : time;
}

// A corrected attendance keeps `insideFence` from its tap, so `source` is checked first.
function getSourceKey({ source, insideFence }: Attendance): 'typed' | 'tappedOnSite' | 'tapped' {
  if (source === 'manual') return 'typed';
  return insideFence ? 'tappedOnSite' : 'tapped';
}

function formatSources({ entry, attendances }: StatementDay, { t }: ReportLocale): string {
  if (attendances.length === 0) {
    return t(entry.workUnits === 0 ? 'statement.dayOff' : 'statement.sources.typed');
  }
  return attendances
    .map((attendance) => t(`statement.sources.${getSourceKey(attendance)}`))
    .join('\n');
}

/** Each attendance of the day is one line of the clock-in, clock-out and source cells. */
function createDayRow(day: StatementDay, locale: ReportLocale): string[] {
  const { entry, attendances } = day;
  return [
    formatDate(entry.date, locale.language),
    attendances.map(({ clockInAt }) => getWorkTime(clockInAt)).join('\n'),
    attendances.map((attendance) => formatClockOut(attendance, locale)).join('\n'),
    formatSources(day, locale),
    `${hasAdjustedUnits(day) ? '* ' : ''}${formatUnits(entry.workUnits)}`,
    formatMoney(entry.wageKrw, locale.language),
    formatMoney(entry.payKrw, locale.language),
  ];
}

function listNotes(days: StatementDay[], { t }: ReportLocale): string[] {
  const attendances = days.flatMap((day) => day.attendances);
  return compact([
    t('statement.notes.sources'),
    attendances.some(({ autoClosed }) => autoClosed) && t('statement.notes.autoClosed'),
    days.some(hasAdjustedUnits) && t('statement.notes.adjustedUnits'),
    t('statement.notes.scope'),
  ]);
}

/** The statement is shown to an employer, so it has none of the worker's notes or expenses. */
export function createStatementReport(records: StatementRecords, locale: ReportLocale): Report {
  const { worker, project, period, entries } = records;
  const { language, t } = locale;
  const days = listDays(records);
  const totals = calculateTotals(entries, []);
  const totalUnits = formatUnits(totals.workUnits);
  const totalPay = formatMoney(totals.payKrw, language);

  return {
    title: t('statement.title'),
    subtitle: formatPeriod(period, language),
    fileName: `${t('statement.title')} ${period} ${project.name}`,
    orientation: 'portrait',
    fields: [
      { label: t('name'), value: worker?.name ?? '' },
      { label: t('trade'), value: worker?.trade ?? '' },
      ...listProjectFields(project, locale),
      { label: t('daysWorked'), value: String(totals.daysWorked) },
    ],
    table: {
      columns: [
        { heading: t('date'), align: 'left', widthMm: 27 },
        { heading: t('statement.clockIn'), align: 'center', widthMm: 19 },
        { heading: t('statement.clockOut'), align: 'center', widthMm: 37 },
        { heading: t('statement.source'), align: 'center' },
        { heading: t('workUnits'), align: 'right', widthMm: 16 },
        { heading: t('statement.wage'), align: 'right' },
        { heading: t('statement.pay'), align: 'right' },
      ],
      rows: days.map((day) => createDayRow(day, locale)),
      totalRow: [t('total'), '', '', '', totalUnits, '', totalPay],
    },
    notes: listNotes(days, locale),
  };
}
