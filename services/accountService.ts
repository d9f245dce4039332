import { userSchema, type AccountInput, type User } from '@harupum/domain/account';

import { noContentSchema, type ApiClient } from '@/services/apiClient';

export function fetchAccount(apiClient: ApiClient): Promise<User> {
  return apiClient.request(userSchema, { method: 'GET', url: '/account' });
}

export function patchAccount(apiClient: ApiClient, input: AccountInput): Promise<User> {
  return apiClient.request(userSchema, { method: 'PATCH', url: '/account', data: input });
}

export function deleteAccount(apiClient: ApiClient): Promise<null> {
  return apiClient.request(noContentSchema, { method: 'DELETE', url: '/account' });
}
