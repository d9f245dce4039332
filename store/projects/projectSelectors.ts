import { resolveWage } from '@harupum/domain/journalEntry';
import { isActiveProject, type Project } from '@harupum/domain/project';
import { createSelector } from '@reduxjs/toolkit';
import { orderBy } from 'es-toolkit';

import { selectOpenAttendance } from '@/store/attendance/attendanceSelectors';
import { selectPaySettings } from '@/store/pay/paySelectors';
import { selectMonths, selectRecords } from '@/store/sync/syncSelectors';
import type { RootState } from '@/store/types';

/** Every project of the user, archived and former ones included, most recently joined first. */
export const selectProjects = createSelector(
  [(state: RootState) => selectRecords(state).projects],
  (projects): Project[] => orderBy(projects, ['joinedAt', 'id'], ['desc', 'asc']),
);

export const selectActiveProjects = createSelector([selectProjects], (projects): Project[] =>
  projects.filter(isActiveProject),
);

export function selectProject(state: RootState, projectId: string): Project | undefined {
  return selectProjects(state).find((project) => project.id === projectId);
}

/** The active project with the latest journal entry. */
const selectLastWorkedProject = createSelector(
  [selectActiveProjects, selectMonths],
  (projects, months): Project | undefined => {
    for (const [, month] of orderBy(Object.entries(months), [([period]) => period], ['desc'])) {
      const entries = orderBy(Object.values(month.journalEntries), ['date'], ['desc']);
      const [project] = entries.flatMap((entry) =>
        projects.filter(({ id }) => id === entry.projectId),
      );
      if (project) return project;
    }
    return undefined;
  },
);

/**
 * Returns Home's project: the one with the open attendance, else the last one used. A new phone
 * has no `lastProjectId`, so the journal supplies it.
 */
export function selectCurrentProject(state: RootState): Project | undefined {
  const openAttendance = selectOpenAttendance(state);
  const clockedInProject = openAttendance && selectProject(state, openAttendance.projectId);
  const activeProjects = selectActiveProjects(state);
  const lastProject = activeProjects.find(({ id }) => id === state.preferences.lastProjectId);
  return clockedInProject ?? lastProject ?? selectLastWorkedProject(state) ?? activeProjects[0];
}

/** Returns the wage that a new entry of `project` copies: the user's own, else the default. */
export function selectProjectWage(state: RootState, project: Project): number {
  const memberWageKrw = selectPaySettings(state, project.id).wageKrw;
  return resolveWage({ memberWageKrw, defaultWageKrw: project.defaultWageKrw });
}

/** Returns the `initialWageKrw` of a request that can create an entry. */
export function selectInitialWage(state: RootState, projectId: string): number | undefined {
  const project = selectProject(state, projectId);
  return project && selectProjectWage(state, project);
}
