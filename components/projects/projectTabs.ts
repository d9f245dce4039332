import type { Project } from '@harupum/domain/project';
import type { ParseKeys } from 'i18next';
import type { ComponentType } from 'react';

import { JournalTab } from '@/components/journal/JournalTab';

interface ProjectTab {
  /** The value of the route's `tab` parameter. */
  value: string;
  label: ParseKeys<'projects'>;
  isVisible: (project: Project) => boolean;
  /** Fills a `<Screen scrollable={false}>`, so it renders a `List`. */
  component: ComponentType<{ project: Project }>;
}

/** In display order. The first tab is the default and is visible on every project. */
export const PROJECT_TABS: [ProjectTab, ...ProjectTab[]] = [
  { value: 'journal', label: 'tabs.journal', isVisible: () => true, component: JournalTab },
];
