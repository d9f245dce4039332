import { projectKeySchema } from '@harupum/domain/fields';
import { LINK_CODE_TTL_MS } from '@harupum/domain/linkCode';
import { addMilliseconds } from '@harupum/domain/time';

import type { FakeRoutes } from '../fakeRoute';

export const routes: FakeRoutes = {
  'POST /link-codes': ({ account, body, now }) => {
    account.getTable('projects').get(projectKeySchema.parse(body).projectId);
    return { code: 'KLMN6789', expiresAt: addMilliseconds(now, LINK_CODE_TTL_MS) };
  },
};
