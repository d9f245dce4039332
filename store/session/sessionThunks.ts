import type { CodeVerification, Session } from '@harupum/domain/auth';
import { noop } from 'es-toolkit';

import { deleteAuthToken, postCodeRequest, postCodeVerification } from '@/services/authService';
import { onlineApi } from '@/store/onlineApi';
import { readUserData } from '@/store/session/readUserData';
import { sessionCleared, sessionLoaded } from '@/store/session/sessionActions';
import { selectUserId } from '@/store/session/sessionSelectors';
import { tokenCleared } from '@/store/session/sessionSlice';
import {
  createUserIdStorage,
  createUserStorage,
  removeUserStorage,
} from '@/store/storage/userStorage';
import type { AppThunk, ThunkDependencies } from '@/store/types';
import { runExclusive } from '@/utils/runExclusive';

/** Runs `task` while no sync or enqueue runs, so that none of them spans two users. */
function runWithWritesPaused(
  dependencies: ThunkDependencies,
  task: () => Promise<void>,
): Promise<void> {
  return runExclusive(dependencies.syncMutex, () => runExclusive(dependencies.queueMutex, task));
}

/** Loads the last user's data at start-up. A token without stored data is ignored. */
export function restoreSession(): AppThunk {
  return async (dispatch, _getState, { deviceServices, timeSource }) => {
    const { keyValueStore, tokenStore } = deviceServices;
    const userId = await createUserIdStorage(keyValueStore).readValue();
    if (userId === null) {
      dispatch(sessionCleared());
      return;
    }
    const [token, userData] = await Promise.all([
      tokenStore.readToken(),
      readUserData(createUserStorage(keyValueStore, userId), timeSource.now()),
    ]);
    dispatch(sessionLoaded({ ...userData, userId, token }));
  };
}

export function requestSignInCode(identifier: string): AppThunk {
  return async (_dispatch, _getState, { apiClient }) => {
    await postCodeRequest(apiClient, identifier);
  };
}

export function signIn(verification: CodeVerification): AppThunk {
  return async (dispatch, _getState, { apiClient }) => {
    await dispatch(startSession(await postCodeVerification(apiClient, verification)));
  };
}

/** A previous user's unsent items stay under that user's keys until they sign in again. */
export function startSession({ token, user }: Session): AppThunk {
  return (dispatch, _getState, dependencies) => {
    const { keyValueStore, tokenStore } = dependencies.deviceServices;
    const storage = createUserStorage(keyValueStore, user.id);
    dependencies.apiClient.abortRequests();
    return runWithWritesPaused(dependencies, async () => {
      // In this order, an ended app never pairs one user's token with another user's queue.
      await tokenStore.deleteToken();
      await storage.lists.writeValue('account', { account: user });
      await createUserIdStorage(keyValueStore).writeValue(user.id);
      await tokenStore.writeToken(token);

      const userData = await readUserData(storage, dependencies.timeSource.now());
      dispatch(sessionCleared());
      dispatch(onlineApi.util.resetApiState());
      dispatch(sessionLoaded({ ...userData, userId: user.id, token }));
    });
  };
}

/** Removes the user's data from the phone, unsent items included. It needs no connection. */
export function signOut(): AppThunk {
  return async (dispatch, getState, dependencies) => {
    const { apiClient, deviceServices } = dependencies;
    const userId = selectUserId(getState());
    if (userId === null) return;

    apiClient.abortRequests();
    // Offline, the server keeps the token, but no copy of it remains on the phone.
    deleteAuthToken(apiClient).catch(noop);
    dispatch(tokenCleared());
    await runWithWritesPaused(dependencies, async () => {
      dispatch(sessionCleared());
      await createUserIdStorage(deviceServices.keyValueStore).writeValue(null);
      await deviceServices.tokenStore.deleteToken();
      await removeUserStorage(deviceServices.keyValueStore, userId);
      await deviceServices.fileStore.removeUserFiles(userId);
      await deviceServices.notifications.clearNotifications();
    });
  };
}

/**
 * Asks for sign-in and keeps the user's data, unless their last action was deleting the account:
 * the 401 response then confirms a deletion whose own response was lost.
 */
export function handleUnauthorized(): AppThunk {
  return async (dispatch, getState) => {
    const { preferences, queue } = getState();
    if (preferences.accountDeletionSequence === queue.lastSequence) await dispatch(signOut());
    else dispatch(tokenCleared());
  };
}
