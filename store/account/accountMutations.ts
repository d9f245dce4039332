import { applyAccountInput, type AccountInput } from '@harupum/domain/account';

import { patchAccount } from '@/services/accountService';
import type { MutationHandlers } from '@/store/sync/mutationHandlers';

export interface AccountPayloads {
  saveAccount: { input: AccountInput };
}

export const accountMutations: MutationHandlers<AccountPayloads> = {
  saveAccount: {
    applyChange(records, { input }) {
      if (records.account) records.account = applyAccountInput(records.account, input);
    },
    sendRequest: (apiClient, { input }) => patchAccount(apiClient, input),
  },
};
