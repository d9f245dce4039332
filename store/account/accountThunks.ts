import type { AccountInput, Language } from '@harupum/domain/account';

import { deleteAccount } from '@/services/accountService';
import { selectLanguage } from '@/store/preferences/preferencesSelectors';
import { savePreferences } from '@/store/preferences/preferencesThunks';
import { selectIsSignedIn } from '@/store/session/sessionSelectors';
import { signOut } from '@/store/session/sessionThunks';
import { enqueueMutations } from '@/store/sync/queueThunks';
import type { AppThunk } from '@/store/types';

export function saveAccount(input: AccountInput): AppThunk {
  return enqueueMutations([{ type: 'saveAccount', payload: { input } }]);
}

/** Null follows the phone. The account gets the resulting language, for its push messages. */
export function saveLanguage(choice: Language | null): AppThunk {
  return async (dispatch, getState, { deviceServices }) => {
    await dispatch(savePreferences({ language: choice }));
    const language = selectLanguage(getState(), deviceServices.getLanguageCode());
    await dispatch(saveAccount({ language }));
  };
}

/** Needs a connection. The phone keeps its data unless the server confirms the deletion. */
export function removeAccount(): AppThunk {
  return async (dispatch, getState, { apiClient }) => {
    await dispatch(savePreferences({ accountDeletionSequence: getState().queue.lastSequence }));
    try {
      await deleteAccount(apiClient);
    } catch (error) {
      // `handleUnauthorized` has signed out when an earlier request deleted the account.
      if (selectIsSignedIn(getState())) throw error;
    }
    await dispatch(signOut());
  };
}
