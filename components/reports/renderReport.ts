import { getWorkDate, getWorkTime } from '@harupum/domain/time';
import Mustache from 'mustache';

import type { Report, ReportLocale } from '@/components/reports/report';
import { REPORT_PARTIALS, REPORT_TEMPLATE } from '@/components/reports/reportTemplate';
import type { PdfDocument } from '@/services/device/sharing';
import { formatFullDate } from '@/utils/format';

function createTableView(table: Report['table']): object {
  const columns = table.columns.map((column) => ({
    ...column,
    className: column.isShaded ? `${column.align} shaded` : column.align,
  }));
  const createRowView = (row: string[]): object => ({
    cells: columns.map(({ className }, index) => ({ className, text: row[index] })),
  });
  return {
    caption: table.caption,
    columns,
    rows: table.rows.map(createRowView),
    totalRow: table.totalRow && createRowView(table.totalRow),
  };
}

/** Renders `report` in the layout that all PDFs share. Mustache escapes every value. */
export function renderReport(
  report: Report,
  { language, t }: ReportLocale,
  now: Date,
): PdfDocument {
  const time = `${formatFullDate(getWorkDate(now), language)} ${getWorkTime(now)}`;
  const view = {
    ...report,
    language,
    brand: t('brand'),
    createdAt: t('createdAt', { time }),
    fields: report.fields.filter(({ value }) => value !== ''),
    table: report.table.rows.length > 0 && createTableView(report.table),
  };
  return {
    fileName: `${report.fileName}.pdf`,
    orientation: report.orientation,
    html: Mustache.render(REPORT_TEMPLATE, view, REPORT_PARTIALS),
  };
}
