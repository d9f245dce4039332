import type { User } from '@harupum/domain/account';

import { selectRecords } from '@/store/sync/syncSelectors';
import type { RootState } from '@/store/types';

export function selectAccount(state: RootState): User | null {
  return selectRecords(state).account;
}

export function selectHasProfile(state: RootState): boolean {
  return Boolean(selectAccount(state)?.name);
}
