import { buffer } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';

import PDFDocument from 'pdfkit';

export type TableRow = [label: string, value: string];

export interface TableSection {
  heading: string;
  rows: TableRow[];
}

export interface TablePdf {
  title: string;
  sections: TableSection[];
  closingLines: string[];
}

const MARGIN_PT = 50;
const TABLE_WIDTH_PT = 495;
const LABEL_WIDTH_PT = 140;
const ROW_HEIGHT_PT = 30;
const CELL_PADDING_PT = 8;

function getFontPath(weight: 'Regular' | 'Bold'): string {
  return fileURLToPath(
    import.meta.resolve(`pretendard/dist/public/static/Pretendard-${weight}.otf`),
  );
}

function drawRow(pdf: PDFKit.PDFDocument, label: string, value: string): void {
  const top = pdf.y;
  const textTop = top + CELL_PADDING_PT;
  pdf.rect(MARGIN_PT, top, LABEL_WIDTH_PT, ROW_HEIGHT_PT).fill('#EEEEEE');
  pdf.rect(MARGIN_PT, top, TABLE_WIDTH_PT, ROW_HEIGHT_PT).stroke('#999999');
  pdf.fillColor('black').text(label, MARGIN_PT + CELL_PADDING_PT, textTop);
  pdf.text(value, MARGIN_PT + LABEL_WIDTH_PT + CELL_PADDING_PT, textTop);
  pdf.x = MARGIN_PT;
  pdf.y = top + ROW_HEIGHT_PT;
}

/** Renders one A4 page of two-column tables, with an embedded Korean font. */
export function renderTablePdf({ title, sections, closingLines }: TablePdf): Promise<Buffer> {
  const pdf = new PDFDocument({
    size: 'A4',
    margin: MARGIN_PT,
    lang: 'ko',
    info: { Title: title },
  });
  pdf.registerFont('regular', getFontPath('Regular')).registerFont('bold', getFontPath('Bold'));

  pdf.font('bold').fontSize(26).text(title, { align: 'center' });
  for (const { heading, rows } of sections) {
    pdf.font('bold').fontSize(15).moveDown().text(heading).moveDown(0.4);
    pdf.font('regular').fontSize(13);
    for (const [label, value] of rows) drawRow(pdf, label, value);
  }
  pdf.moveDown(2).text(closingLines.join('\n'), { align: 'center', lineGap: CELL_PADDING_PT });
  pdf.end();
  return buffer(pdf);
}
