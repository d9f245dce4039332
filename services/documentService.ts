import { documentSchema, type CompanyDocument } from '@harupum/domain/document';

import type { ApiClient } from '@/services/apiClient';
import { fetchAllPages } from '@/services/fetchAllPages';

export function fetchDocuments(apiClient: ApiClient): Promise<CompanyDocument[]> {
  return fetchAllPages(apiClient, documentSchema, '/documents');
}

export function putDocumentRead(apiClient: ApiClient, id: string): Promise<CompanyDocument> {
  return apiClient.request(documentSchema, { method: 'PUT', url: `/documents/${id}/read` });
}

export function putDocumentAcknowledgement(
  apiClient: ApiClient,
  id: string,
): Promise<CompanyDocument> {
  return apiClient.request(documentSchema, {
    method: 'PUT',
    url: `/documents/${id}/acknowledgement`,
  });
}
