import type { Language } from '@harupum/domain/account';

import type { Preferences } from '@/store/preferences/preferencesSlice';
import type { RootState } from '@/store/types';

export function selectPreferences(state: RootState): Preferences {
  return state.preferences;
}

/** Returns the chosen language, else Korean on a Korean phone and English on any other. */
export function selectLanguage(state: RootState, deviceLanguageCode: string | null): Language {
  return state.preferences.language ?? (deviceLanguageCode === 'ko' ? 'ko' : 'en');
}
