import { preferencesChanged, type Preferences } from '@/store/preferences/preferencesSlice';
import { getUserStorage } from '@/store/storage/getUserStorage';
import type { AppThunk } from '@/store/types';

export function savePreferences(changes: Partial<Preferences>): AppThunk {
  return async (dispatch, getState, dependencies) => {
    dispatch(preferencesChanged(changes));
    await getUserStorage(getState(), dependencies).preferences.writeValue(getState().preferences);
  };
}

/** Resolves to true until the user has answered the explanation or the location prompt. */
export function needsLocationExplanation(): AppThunk<Promise<boolean>> {
  return async (_dispatch, getState, { deviceServices: { location } }) =>
    !getState().preferences.isLocationExplained &&
    (await location.getPermission()) === 'undetermined';
}
