import type { DocumentType } from '@harupum/domain/document';

import type { IconName } from '@/components/common/Icon';

export const DOCUMENT_ICONS: Record<DocumentType, IconName> = {
  contract: 'document-text',
  payslip: 'receipt',
};
