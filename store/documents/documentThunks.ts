import { isUnread, type CompanyDocument } from '@harupum/domain/document';
import { pick } from 'es-toolkit';

import { putDocumentReceipt } from '@/services/documentService';
import { enqueueMutations } from '@/store/sync/queueThunks';
import { runOnlineAction } from '@/store/sync/runOnlineAction';
import type { AppThunk } from '@/store/types';

export function markDocumentRead(document: CompanyDocument): AppThunk {
  const payload = pick(document, ['id', 'projectId', 'type', 'period']);
  return enqueueMutations(isUnread(document) ? [{ type: 'markDocumentRead', payload }] : []);
}

export function acknowledgeDocument(id: string): AppThunk<Promise<CompanyDocument>> {
  return runOnlineAction((apiClient) => putDocumentReceipt(apiClient, id, 'acknowledgement'));
}
