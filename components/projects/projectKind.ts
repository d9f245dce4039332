import { isLinkedProject, type Project } from '@harupum/domain/project';

import type { StatusChipProps } from '@/components/common/StatusChip';

type ProjectKind = Project['type'] | 'linked';

export const PROJECT_KIND_STYLES: Record<ProjectKind, Omit<StatusChipProps, 'label'>> = {
  personal: { icon: 'person', tone: 'neutral' },
  team: { icon: 'people', tone: 'primary' },
  linked: { icon: 'business', tone: 'accent' },
};

export function getProjectKind(project: Project): ProjectKind {
  return isLinkedProject(project) ? 'linked' : project.type;
}
