import { z } from 'zod';

import { idSchema, periodSchema } from './fields.ts';

export const PDF_MIME_TYPE = 'application/pdf';

export const documentTypeSchema = z.enum(['contract', 'payslip']);
export type DocumentType = z.infer<typeof documentTypeSchema>;

export const documentSchema = z.object({
  id: z.string(),
  companyId: z.string(),
  projectId: z.string(),
  /** The recipient. */
  userId: z.string(),
  type: documentTypeSchema,
  period: z.string(),
  fileUrl: z.string(),
  issuedAt: z.string(),
  readAt: z.string().nullable(),
  acknowledgedAt: z.string().nullable(),
});
export type CompanyDocument = z.infer<typeof documentSchema>;

/** The form fields that accompany the PDF. */
export const documentInputSchema = z.object({
  id: idSchema,
  projectId: idSchema,
  userId: idSchema,
  type: documentTypeSchema,
  period: periodSchema,
});
export type DocumentInput = z.infer<typeof documentInputSchema>;

export function isAcknowledgeable({ type }: Pick<CompanyDocument, 'type'>): boolean {
  return type === 'contract';
}

export function isUnread({ readAt }: Pick<CompanyDocument, 'readAt'>): boolean {
  return readAt === null;
}
