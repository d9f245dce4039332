import type { Language } from '@harupum/domain/account';
import { createInstance, type i18n as I18n } from 'i18next';

import { resources } from '@/i18n/resources';

export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  // With bundled resources, `init` completes synchronously.
  void i18n.init({
    lng: language,
    fallbackLng: 'ko',
    defaultNS: 'common',
    resources,
    initAsync: false,
    // React renders strings as text, so escaping would display HTML entities.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
