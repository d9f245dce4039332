import { stringify } from 'csv-stringify/browser/esm/sync';

export const CSV_MIME_TYPE = 'text/csv';

export type CsvRow = (string | number)[];

/** Returns CSV for Excel, which needs the BOM to read UTF-8 and evaluates unescaped formulas. */
export function formatCsv(rows: CsvRow[]): string {
  return stringify(rows, {
    bom: true,
    escape_formulas: true,
    record_delimiter: 'windows',
    // With this delimiter, a lone CR or LF is not quoted by default.
    quoted_match: /[\r\n]/,
  });
}
