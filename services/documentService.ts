import { documentSchema, type CompanyDocument } from '@harupum/domain/document';

import type { ApiClient } from '@/services/apiClient';
import { fetchAllPages } from '@/services/fetchAllPages';

export function fetchDocuments(apiClient: ApiClient): Promise<CompanyDocument[]> {
  return fetchAllPages(apiClient, documentSchema, '/documents');
}

export function putDocumentReceipt(
  apiClient: ApiClient,
  id: string,
  receipt: 'read' | 'acknowledgement',
): Promise<CompanyDocument> {
  return apiClient.request(documentSchema, {
    method: 'PUT',
    url: `/documents/${id}/${receipt}`,
  });
}
