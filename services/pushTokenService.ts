import type { PushTokenInput } from '@harupum/domain/pushToken';

import { type ApiClient, noContentSchema } from '@/services/apiClient';

export function putPushToken(apiClient: ApiClient, input: PushTokenInput): Promise<null> {
  return apiClient.request(noContentSchema, {
    method: 'PUT',
    url: '/account/push-token',
    data: input,
  });
}
