import type { Language } from '@harupum/domain/account';
import type { Project } from '@harupum/domain/project';
import type { TFunction } from 'i18next';

import type { PdfDocument } from '@/services/device/sharing';

export interface ReportLocale {
  language: Language;
  t: TFunction<['reports', 'tbm']>;
}

/** A field with an empty `value` is not printed. */
interface ReportField {
  label: string;
  value: string;
}

export interface ReportColumn {
  heading: string;
  align: 'left' | 'center' | 'right';
  /** Columns without a width share the remaining width equally. */
  widthMm?: number;
  isShaded?: boolean;
}

/** The content of a PDF, as plain text. A line break in a cell or a section is kept. */
export interface Report {
  title: string;
  subtitle: string;
  /** Without an extension. */
  fileName: string;
  orientation: PdfDocument['orientation'];
  fields: ReportField[];
  sections?: { heading: string; text: string }[];
  table: { caption?: string; columns: ReportColumn[]; rows: string[][]; totalRow?: string[] };
  notes: string[];
}

export function listProjectFields(project: Project, { t }: ReportLocale): ReportField[] {
  return [
    { label: t('project'), value: project.name },
    { label: t('siteAddress'), value: project.siteAddress },
    { label: t('company'), value: project.companyName ?? '' },
  ];
}
