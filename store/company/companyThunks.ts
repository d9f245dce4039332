import type { LinkCode } from '@harupum/domain/linkCode';

import { postLinkCode } from '@/services/linkCodeService';
import { runOnlineAction } from '@/store/sync/runOnlineAction';
import type { AppThunk } from '@/store/types';

export function createLinkCode(projectId: string): AppThunk<Promise<LinkCode>> {
  return runOnlineAction((apiClient) => postLinkCode(apiClient, projectId));
}
