import { requireUserId } from '@/store/session/sessionSelectors';
import { createUserStorage, type UserStorage } from '@/store/storage/userStorage';
import type { RootState, ThunkDependencies } from '@/store/types';

/** Returns the storage of the user whose data is in `state`. */
export function getUserStorage(state: RootState, dependencies: ThunkDependencies): UserStorage {
  return createUserStorage(dependencies.deviceServices.keyValueStore, requireUserId(state));
}
