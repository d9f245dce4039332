import type { AccountInput } from '@harupum/domain/account';

import { enqueueMutations } from '@/store/sync/queueThunks';
import type { AppThunk } from '@/store/types';

export function saveAccount(input: AccountInput): AppThunk {
  return enqueueMutations([{ type: 'saveAccount', payload: { input } }]);
}
