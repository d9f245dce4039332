import { accountInputSchema, applyAccountInput } from '@harupum/domain/account';

import type { FakeRoutes } from '../fakeRoute';

export const routes: FakeRoutes = {
  'GET /account': ({ account }) => account.user,

  'PATCH /account': ({ account, body }) => {
    account.user = applyAccountInput(account.user, accountInputSchema.parse(body));
    return account.user;
  },

  'DELETE /account': ({ api, account }) => {
    api.accounts.delete(account);
    for (const [token, tokenAccount] of api.accountsByToken) {
      if (tokenAccount === account) api.accountsByToken.delete(token);
    }
  },

  'PUT /account/push-token': () => undefined,
};
