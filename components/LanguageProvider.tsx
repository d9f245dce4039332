import { useMemo, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import { useDeviceServices } from '@/contexts/DeviceServicesContext';
import { useAppSelector } from '@/hooks/useAppStore';
import { createI18n } from '@/i18n/createI18n';
import { selectLanguage } from '@/store/preferences/preferencesSelectors';

export function LanguageProvider({ children }: { children: ReactNode }) {
  const deviceLanguageCode = useDeviceServices().getLanguageCode();
  const language = useAppSelector((state) => selectLanguage(state, deviceLanguageCode));
  const i18n = useMemo(() => createI18n(language), [language]);

  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}
