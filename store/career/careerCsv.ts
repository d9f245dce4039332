import type { Language } from '@harupum/domain/account';
import type { Expense } from '@harupum/domain/expense';
import { getWorkTime } from '@harupum/domain/time';
import type { Totals } from '@harupum/domain/totals';
import { compact, groupBy, sortBy, sumBy } from 'es-toolkit';
import type { TFunction } from 'i18next';

import { selectCareer } from '@/store/career/careerSelectors';
import { getAttendanceDayKey, type DayKey } from '@/store/journal/dayRecords';
import { selectProject } from '@/store/projects/projectSelectors';
import { selectMonth } from '@/store/sync/syncSelectors';
import type { AppThunk, RootState } from '@/store/types';
import { formatMoney, formatPeriod } from '@/utils/format';
import { CSV_MIME_TYPE, formatCsv, type CsvRow } from '@/utils/formatCsv';

export const CSV_KINDS = ['entries', 'summary'] as const;
export type CsvKind = (typeof CSV_KINDS)[number];

export interface CsvOptions {
  kind: CsvKind;
  periodPrefix: string;
  language: Language;
  t: TFunction<['career', 'expenses']>;
}

const SUMMARY_COLUMNS = ['group', 'name', 'workUnits', 'daysWorked', 'pay', 'expenses'] as const;
const ENTRY_COLUMNS = [
  'date',
  'project',
  'clockIn',
  'clockOut',
  'workUnits',
  'wage',
  'pay',
  'expenses',
  'expenseDetails',
  'notes',
] as const;
const LIST_SEPARATOR = ' / ';

function selectProjectName(state: RootState, projectId: string): string {
  return selectProject(state, projectId)?.name ?? '';
}

function serializeDayKey({ projectId, date }: DayKey): string {
  return `${projectId}:${date}`;
}

function createSummaryRows(state: RootState, { periodPrefix, language, t }: CsvOptions): CsvRow[] {
  const career = selectCareer(state, periodPrefix);
  const createRow = (group: string, name: string, totals: Totals): CsvRow => [
    group,
    name,
    totals.workUnits,
    totals.daysWorked,
    totals.payKrw,
    totals.expensesKrw,
  ];
  return [
    SUMMARY_COLUMNS.map((column) => t(`csv.${column}`)),
    createRow(t('csv.total'), '', career.totals),
    ...career.projects.map(({ projectId, totals }) =>
      createRow(t('byProject'), selectProjectName(state, projectId), totals),
    ),
    ...sortBy(career.months, ['period']).map(({ period, totals }) =>
      createRow(t('byMonth'), formatPeriod(period, language), totals),
    ),
  ];
}

function formatExpense(
  { category, amountKrw, memo }: Expense,
  { language, t }: CsvOptions,
): string {
  return compact([
    t(`expenses:categories.${category}`),
    formatMoney(amountKrw, language),
    memo,
  ]).join(' ');
}

function createMonthEntryRows(state: RootState, period: string, options: CsvOptions): CsvRow[] {
  const month = selectMonth(state, period);
  const expensesByDay = groupBy(Object.values(month.expenses), serializeDayKey);
  const attendancesByDay = groupBy(
    sortBy(Object.values(month.attendances), ['clockInAt']),
    (attendance) => serializeDayKey(getAttendanceDayKey(attendance)),
  );
  const formatTimes = (timestamps: (string | null)[]): string =>
    compact(timestamps).map(getWorkTime).join(LIST_SEPARATOR);

  return sortBy(Object.values(month.journalEntries), ['date', 'projectId']).map((entry) => {
    const attendances = attendancesByDay[serializeDayKey(entry)] ?? [];
    const expenses = expensesByDay[serializeDayKey(entry)] ?? [];
    return [
      entry.date,
      selectProjectName(state, entry.projectId),
      formatTimes(attendances.map(({ clockInAt }) => clockInAt)),
      formatTimes(attendances.map(({ clockOutAt }) => clockOutAt)),
      entry.workUnits,
      entry.wageKrw,
      entry.payKrw,
      sumBy(expenses, (expense) => expense.amountKrw),
      expenses.map((expense) => formatExpense(expense, options)).join(LIST_SEPARATOR),
      entry.notes,
    ];
  });
}

/** Has no total row, so that a spreadsheet can sort, filter and sum the columns. */
function createEntryRows(state: RootState, options: CsvOptions): CsvRow[] {
  const months = sortBy(selectCareer(state, options.periodPrefix).months, ['period']);
  return [
    ENTRY_COLUMNS.map((column) => options.t(`csv.${column}`)),
    ...months.flatMap(({ period }) => createMonthEntryRows(state, period, options)),
  ];
}

export function createCareerCsv(state: RootState, options: CsvOptions): string {
  const createRows = options.kind === 'summary' ? createSummaryRows : createEntryRows;
  return formatCsv(createRows(state, options));
}

export function shareCareerCsv(options: CsvOptions): AppThunk {
  return (_dispatch, getState, { deviceServices }) => {
    const { kind, periodPrefix, t } = options;
    return deviceServices.sharing.shareTextFile({
      fileName: t(`export.fileNames.${kind}`, { range: periodPrefix || t('ranges.all') }),
      mimeType: CSV_MIME_TYPE,
      text: createCareerCsv(getState(), options),
    });
  };
}
