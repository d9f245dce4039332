import type { Project } from '@harupum/domain/project';
import type { ParseKeys } from 'i18next';
import type { ComponentType } from 'react';

import { JournalTab } from '@/components/journal/JournalTab';
import type { AllNamespaces } from '@/i18n/resources';

interface ProjectTab {
  /** The value of the route's `tab` parameter. */
  value: string;
  label: ParseKeys<AllNamespaces>;
  isVisible: (project: Project) => boolean;
  /** Fills a `<Screen scrollable={false}>`, so it renders a `List`. */
  component: ComponentType<{ project: Project }>;
}

/** In display order. The first tab is the default and is visible on every project. */
export const PROJECT_TABS: [ProjectTab, ...ProjectTab[]] = [
  {
    value: 'journal',
    label: 'projects:tabs.journal',
    isVisible: () => true,
    component: JournalTab,
  },
];
