import {
  paySettingsSchema,
  type PaySettings,
  type PaySettingsInput,
} from '@harupum/domain/paySettings';

import type { ApiClient } from '@/services/apiClient';
import { fetchAllPages } from '@/services/fetchAllPages';

export function fetchPaySettings(apiClient: ApiClient): Promise<PaySettings[]> {
  return fetchAllPages(apiClient, paySettingsSchema, '/pay-settings');
}

export function putPaySettings(
  apiClient: ApiClient,
  projectId: string,
  input: PaySettingsInput,
): Promise<PaySettings> {
  return apiClient.request(paySettingsSchema, {
    method: 'PUT',
    url: `/pay-settings/${projectId}`,
    data: input,
  });
}
