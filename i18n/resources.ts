import type { Language } from '@harupum/domain/account';
import { mapValues } from 'es-toolkit';
import type { ResourceLanguage } from 'i18next';

import { authStrings } from '@/i18n/strings/auth';
import { calendarStrings } from '@/i18n/strings/calendar';
import { careerStrings } from '@/i18n/strings/career';
import { commonStrings } from '@/i18n/strings/common';
import { companyStrings } from '@/i18n/strings/company';
import { documentsStrings } from '@/i18n/strings/documents';
import { errorsStrings } from '@/i18n/strings/errors';
import { expensesStrings } from '@/i18n/strings/expenses';
import { homeStrings } from '@/i18n/strings/home';
import { journalStrings } from '@/i18n/strings/journal';
import { listingsStrings } from '@/i18n/strings/listings';
import { mapStrings } from '@/i18n/strings/map';
import { payStrings } from '@/i18n/strings/pay';
import { photosStrings } from '@/i18n/strings/photos';
import { privacyStrings } from '@/i18n/strings/privacy';
import { projectsStrings } from '@/i18n/strings/projects';
import { reportsStrings } from '@/i18n/strings/reports';
import { settingsStrings } from '@/i18n/strings/settings';
import { syncStrings } from '@/i18n/strings/sync';
import { tasksStrings } from '@/i18n/strings/tasks';
import { tbmStrings } from '@/i18n/strings/tbm';
import { teamStrings } from '@/i18n/strings/team';
import { validationStrings } from '@/i18n/strings/validation';

export const namespaces = {
  auth: authStrings,
  calendar: calendarStrings,
  career: careerStrings,
  common: commonStrings,
  company: companyStrings,
  documents: documentsStrings,
  errors: errorsStrings,
  expenses: expensesStrings,
  home: homeStrings,
  journal: journalStrings,
  listings: listingsStrings,
  map: mapStrings,
  pay: payStrings,
  photos: photosStrings,
  privacy: privacyStrings,
  projects: projectsStrings,
  reports: reportsStrings,
  settings: settingsStrings,
  sync: syncStrings,
  tasks: tasksStrings,
  tbm: tbmStrings,
  team: teamStrings,
  validation: validationStrings,
};

type NamespaceName = keyof typeof namespaces;
export type AllNamespaces = ['common', ...NamespaceName[]];

/** The argument of `useTranslation` for a table whose `namespace:key` labels span features. */
export const ALL_NAMESPACES: AllNamespaces = [
  'common',
  ...(Object.keys(namespaces) as NamespaceName[]),
];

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
