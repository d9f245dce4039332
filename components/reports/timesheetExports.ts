import { isProjectLeader, type Project } from '@harupum/domain/project';
import { getWeekday } from '@harupum/domain/time';
import type { Timesheet, TimesheetRow } from '@harupum/domain/timesheet';
import type { TFunction } from 'i18next';

import { isBusinessDay } from '@/components/calendar/weekdays';
import {
  listProjectFields,
  type Report,
  type ReportColumn,
  type ReportLocale,
} from '@/components/reports/report';
import type { SharedFile } from '@/services/device/sharing';
import { formatNumber, formatPeriod, formatUnits, formatWeekday } from '@/utils/format';
import { CSV_MIME_TYPE, formatCsv, type CsvRow } from '@/utils/formatCsv';

export interface ProjectTimesheet {
  project: Project;
  timesheet: Timesheet;
}

function getFileName({ project, timesheet }: ProjectTimesheet, t: TFunction<'reports'>): string {
  return `${t('timesheet.title')} ${timesheet.period} ${project.name}`;
}

function getRemarks({ member }: TimesheetRow, t: TFunction<'reports'>): string {
  return member.leftAt === null ? '' : t('timesheet.formerMember');
}

function listCsvFigures({ dailyUnits, workUnits, daysWorked }: Timesheet['totals']): CsvRow {
  return [...dailyUnits.map((units) => units ?? ''), workUnits, daysWorked];
}

export function createTimesheetCsvFile(
  source: ProjectTimesheet,
  t: TFunction<'reports'>,
): SharedFile & { text: string } {
  const { dates, rows, totals } = source.timesheet;
  return {
    fileName: `${getFileName(source, t)}.csv`,
    mimeType: CSV_MIME_TYPE,
    text: formatCsv([
      [t('name'), t('trade'), ...dates, t('workUnits'), t('daysWorked'), t('timesheet.remarks')],
      ...rows.map((row) => [
        row.member.name,
        row.member.trade,
        ...listCsvFigures(row),
        getRemarks(row, t),
      ]),
      [t('total'), '', ...listCsvFigures(totals), ''],
    ]),
  };
}

// Daily units have no trailing zero, so that 0.5 and 1.5 are easy to find in 31 narrow columns.
function listPdfFigures({ dailyUnits, workUnits, daysWorked }: Timesheet['totals']): string[] {
  return [
    ...dailyUnits.map((units) => String(units ?? '')),
    formatUnits(workUnits),
    formatNumber(daysWorked),
  ];
}

export function createTimesheetReport(source: ProjectTimesheet, locale: ReportLocale): Report {
  const { language, t } = locale;
  const { period, dates, rows, totals } = source.timesheet;
  const leader = rows.find(({ member }) => isProjectLeader(member))?.member;
  const dateColumns = dates.map((date, index): ReportColumn => ({
    heading: `${index + 1}\n${formatWeekday(getWeekday(date), language).slice(0, 2)}`,
    align: 'center',
    isShaded: !isBusinessDay(date),
  }));

  return {
    title: t('timesheet.title'),
    subtitle: formatPeriod(period, language),
    fileName: getFileName(source, t),
    orientation: 'landscape',
    fields: [
      ...listProjectFields(source.project, locale),
      { label: t('timesheet.leader'), value: leader?.name ?? '' },
      { label: t('timesheet.memberCount'), value: String(rows.length) },
    ],
    table: {
      columns: [
        { heading: t('name'), align: 'left', widthMm: 28 },
        { heading: t('trade'), align: 'left', widthMm: 21 },
        ...dateColumns,
        { heading: t('workUnits'), align: 'center', widthMm: 11 },
        { heading: t('daysWorked'), align: 'center', widthMm: 11 },
      ],
      rows: rows.map((row) => {
        const { name, trade } = row.member;
        const remarks = getRemarks(row, t);
        return [remarks ? `${name} (${remarks})` : name, trade, ...listPdfFigures(row)];
      }),
      totalRow: [t('total'), '', ...listPdfFigures(totals)],
    },
    notes: [t('timesheet.note')],
  };
}
