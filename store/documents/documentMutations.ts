import type { CompanyDocument } from '@harupum/domain/document';

import { ApiError } from '@/services/apiErrors';
import { putDocumentReceipt } from '@/services/documentService';
import type { MutationHandlers } from '@/store/sync/mutationHandlers';

export interface DocumentPayloads {
  markDocumentRead: Pick<CompanyDocument, 'id' | 'projectId' | 'type' | 'period'>;
}

/** A withdrawn document leaves the user nothing to retry, so its receipt is not a failed item. */
function ignoreNotFound(error: unknown): void {
  if (!(error instanceof ApiError && error.status === 404)) throw error;
}

export const documentMutations: MutationHandlers<DocumentPayloads> = {
  markDocumentRead: {
    applyChange(records, { id }, { createdAt }) {
      const stored = records.documents.find((document) => document.id === id);
      if (stored) stored.readAt ??= createdAt;
    },
    sendRequest: (apiClient, { id }) =>
      putDocumentReceipt(apiClient, id, 'read').catch(ignoreNotFound),
  },
};
