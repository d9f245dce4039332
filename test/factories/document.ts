import type { CompanyDocument } from '@harupum/domain/document';

import { TEST_USER_ID } from './user';

export function buildDocument(fields: Partial<CompanyDocument> = {}): CompanyDocument {
  const id = fields.id ?? crypto.randomUUID();
  return {
    id,
    companyId: crypto.randomUUID(),
    projectId: crypto.randomUUID(),
    userId: TEST_USER_ID,
    type: 'payslip',
    period: '2026-02',
    fileUrl: `/documents/${id}/file`,
    issuedAt: '2026-03-05T00:00:00.000Z',
    readAt: null,
    acknowledgedAt: null,
    ...fields,
  };
}
