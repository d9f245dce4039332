import {
  applicationSchema,
  type Application,
  type ApplicationQuery,
  type Decision,
} from '@harupum/domain/application';

import { noContentSchema, type ApiClient } from '@/services/apiClient';
import { fetchAllPages } from '@/services/fetchAllPages';

export function fetchApplications(
  apiClient: ApiClient,
  query: ApplicationQuery,
): Promise<Application[]> {
  return fetchAllPages(apiClient, applicationSchema, '/applications', query);
}

export function postApplication(apiClient: ApiClient, listingId: string): Promise<Application> {
  return apiClient.request(applicationSchema, {
    method: 'POST',
    url: '/applications',
    data: { listingId },
  });
}

export function patchApplication(
  apiClient: ApiClient,
  id: string,
  status: Decision,
): Promise<Application> {
  return apiClient.request(applicationSchema, {
    method: 'PATCH',
    url: `/applications/${id}`,
    data: { status },
  });
}

export function deleteApplication(apiClient: ApiClient, id: string): Promise<null> {
  return apiClient.request(noContentSchema, { method: 'DELETE', url: `/applications/${id}` });
}
