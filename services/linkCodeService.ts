import { linkCodeSchema, type LinkCode } from '@harupum/domain/linkCode';

import type { ApiClient } from '@/services/apiClient';

export function postLinkCode(apiClient: ApiClient, projectId: string): Promise<LinkCode> {
  return apiClient.request(linkCodeSchema, {
    method: 'POST',
    url: '/link-codes',
    data: { projectId },
  });
}
