import type { Project } from '@harupum/domain/project';
import { difference, sortBy } from 'es-toolkit';

import { projectColors } from '@/constants/theme';

export interface ColoredProject {
  project: Project;
  color: string;
}

/**
 * Gives each project in `visibleIds` a colour. The colour follows from the order of joining, so it
 * is the same in every month, unless another visible project already has it.
 */
export function assignProjectColors(projects: Project[], visibleIds: string[]): ColoredProject[] {
  const coloredProjects: ColoredProject[] = [];
  for (const [index, project] of sortBy(projects, ['joinedAt', 'id']).entries()) {
    if (!visibleIds.includes(project.id)) continue;
    const defaultColor = projectColors[index % projectColors.length] ?? projectColors[0];
    const usedColors = coloredProjects.map(({ color }) => color);
    const [color = defaultColor] = difference([defaultColor, ...projectColors], usedColors);
    coloredProjects.push({ project, color });
  }
  return coloredProjects;
}
