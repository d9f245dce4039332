import type { Language } from '@harupum/domain/account';
import { mapValues } from 'es-toolkit';
import type { ResourceLanguage } from 'i18next';

import { authStrings } from '@/i18n/strings/auth';
import { commonStrings } from '@/i18n/strings/common';
import { errorsStrings } from '@/i18n/strings/errors';
import { homeStrings } from '@/i18n/strings/home';
import { journalStrings } from '@/i18n/strings/journal';
import { projectsStrings } from '@/i18n/strings/projects';
import { syncStrings } from '@/i18n/strings/sync';
import { validationStrings } from '@/i18n/strings/validation';

export const namespaces = {
  auth: authStrings,
  common: commonStrings,
  errors: errorsStrings,
  home: homeStrings,
  journal: journalStrings,
  projects: projectsStrings,
  sync: syncStrings,
  validation: validationStrings,
};

export const resources: Record<Language, ResourceLanguage> = {
  en: mapValues(namespaces, (strings) => strings.en),
  ko: mapValues(namespaces, (strings) => strings.ko),
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: { [Name in keyof typeof namespaces]: (typeof namespaces)[Name]['en'] };
  }
}
