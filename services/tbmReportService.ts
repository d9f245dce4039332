import { createPageSchema, type Page } from '@harupum/domain/lists';
import {
  tbmReportSchema,
  type TbmConfirmation,
  type TbmInput,
  type TbmReport,
} from '@harupum/domain/tbmReport';
import type { TeamContentQuery } from '@harupum/domain/teamContent';

import { noContentSchema, type ApiClient } from '@/services/apiClient';
import { fetchAllPages } from '@/services/fetchAllPages';

// `id` can come from a deep link.
function getReportUrl(id: string): string {
  return `/tbm-reports/${encodeURIComponent(id)}`;
}

export function fetchRecentTbmReports(apiClient: ApiClient): Promise<TbmReport[]> {
  return fetchAllPages(apiClient, tbmReportSchema, '/tbm-reports', { scope: 'recent' });
}

export function fetchTbmReportPage(
  apiClient: ApiClient,
  query: TeamContentQuery,
): Promise<Page<TbmReport>> {
  return apiClient.request(createPageSchema(tbmReportSchema), {
    method: 'GET',
    url: '/tbm-reports',
    params: query,
  });
}

export function fetchTbmReport(apiClient: ApiClient, id: string): Promise<TbmReport> {
  return apiClient.request(tbmReportSchema, { method: 'GET', url: getReportUrl(id) });
}

export function putTbmReport(
  apiClient: ApiClient,
  id: string,
  input: TbmInput,
): Promise<TbmReport> {
  return apiClient.request(tbmReportSchema, { method: 'PUT', url: getReportUrl(id), data: input });
}

export function putTbmConfirmation(
  apiClient: ApiClient,
  id: string,
  confirmation: TbmConfirmation,
): Promise<TbmReport> {
  return apiClient.request(tbmReportSchema, {
    method: 'PUT',
    url: `${getReportUrl(id)}/confirmation`,
    data: confirmation,
  });
}

export function deleteTbmReport(apiClient: ApiClient, id: string): Promise<null> {
  return apiClient.request(noContentSchema, { method: 'DELETE', url: getReportUrl(id) });
}
