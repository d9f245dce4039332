import {
  sessionSchema,
  signInMethodsSchema,
  type CodeVerification,
  type Session,
  type SignInMethod,
} from '@harupum/domain/auth';

import { noContentSchema, type ApiClient } from '@/services/apiClient';

export function fetchSignInMethods(apiClient: ApiClient): Promise<{ methods: SignInMethod[] }> {
  return apiClient.request(signInMethodsSchema, { method: 'GET', url: '/auth/methods' });
}

export function postCodeRequest(apiClient: ApiClient, identifier: string): Promise<null> {
  return apiClient.request(noContentSchema, {
    method: 'POST',
    url: '/auth/request',
    data: { identifier },
  });
}

export function postCodeVerification(
  apiClient: ApiClient,
  input: CodeVerification,
): Promise<Session> {
  return apiClient.request(sessionSchema, { method: 'POST', url: '/auth/verify', data: input });
}

export function deleteAuthToken(apiClient: ApiClient): Promise<null> {
  return apiClient.request(noContentSchema, { method: 'DELETE', url: '/auth/token' });
}
