import { isCurrentMember, isLinkedProject, type Project } from '@harupum/domain/project';
import type { ParseKeys } from 'i18next';
import type { ComponentType } from 'react';

import { DocumentsTab } from '@/components/documents/DocumentsTab';
import { JournalTab } from '@/components/journal/JournalTab';
import { PhotosTab } from '@/components/photos/PhotosTab';
import { CompanyTasksTab } from '@/components/tasks/CompanyTasksTab';
import { TasksTab } from '@/components/tasks/TasksTab';
import { TbmTab } from '@/components/tbm/TbmTab';
import { TeamTab } from '@/components/team/TeamTab';
import type { AllNamespaces } from '@/i18n/resources';
import { selectUnreadDocumentCount } from '@/store/documents/documentSelectors';
import { selectPendingApplicationCount } from '@/store/listings/applicationApi';
import type { RootState } from '@/store/types';

interface ProjectTab {
  /** The value of the route's `tab` parameter. */
  value: string;
  label: ParseKeys<AllNamespaces>;
  isVisible: (project: Project) => boolean;
  selectBadgeCount?: (state: RootState, projectId: string) => number;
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
  { value: 'tasks', label: 'tasks:tab', isVisible: isCurrentMember, component: TasksTab },
  { value: 'photos', label: 'photos:tab', isVisible: () => true, component: PhotosTab },
  {
    value: 'team',
    label: 'team:tab',
    isVisible: isCurrentMember,
    selectBadgeCount: selectPendingApplicationCount,
    component: TeamTab,
  },
  {
    value: 'tbm',
    label: 'tbm:tab',
    isVisible: (project) => project.type === 'team' && isCurrentMember(project),
    component: TbmTab,
  },
  {
    value: 'documents',
    label: 'documents:tab',
    isVisible: isLinkedProject,
    selectBadgeCount: selectUnreadDocumentCount,
    component: DocumentsTab,
  },
  {
    value: 'company-tasks',
    label: 'tasks:companyTab',
    isVisible: (project) => isLinkedProject(project) && isCurrentMember(project),
    component: CompanyTasksTab,
  },
];
