import type { Language } from '@harupum/domain/account';
import { useTranslation } from 'react-i18next';

/** Returns the language that the app currently displays. */
export function useDisplayLanguage(): Language {
  const { i18n } = useTranslation();
  return i18n.language === 'en' ? 'en' : 'ko';
}
