import { isLinkedProject } from '@harupum/domain/project';
import { getTaskTimeframe, type Task } from '@harupum/domain/task';
import { createSelector } from '@reduxjs/toolkit';
import { sortBy } from 'es-toolkit';

import { selectActiveProjects, selectProjects } from '@/store/projects/projectSelectors';
import { selectUserId } from '@/store/session/sessionSelectors';
import { selectHasPendingMutation, selectRecords } from '@/store/sync/syncSelectors';
import type { RootState } from '@/store/types';

/** The order ignores the status, so that a task does not move when it is marked done. */
const selectTasks = createSelector(
  [(state: RootState) => selectRecords(state).tasks, selectProjects],
  (tasks, projects): Task[] => {
    const linkedProjectIds = projects.filter(isLinkedProject).map(({ id }) => id);
    const visibleTasks = tasks.filter(
      ({ source, projectId }) => source === 'team' || linkedProjectIds.includes(projectId),
    );
    return sortBy(visibleTasks, ['dueDate', 'createdAt', 'id']);
  },
);

/** The project's recent tasks, earliest due date first. */
export const selectProjectTasks = createSelector(
  [selectTasks, (_state: RootState, projectId: string) => projectId],
  (tasks, projectId): Task[] => tasks.filter((task) => task.projectId === projectId),
);

/** Today's tasks that are assigned to the user, on every active project. */
export const selectOwnTodayTasks = createSelector(
  [selectTasks, selectActiveProjects, selectUserId, (_state: RootState, today: string) => today],
  (tasks, projects, userId, today): Task[] =>
    tasks.filter(
      (task) =>
        task.assigneeId === userId &&
        getTaskTimeframe(task, today) === 'today' &&
        projects.some(({ id }) => id === task.projectId),
    ),
);

export function selectIsTaskPending(state: RootState, id: string): boolean {
  return selectHasPendingMutation(
    state,
    ({ type, payload }) => type === 'saveTaskStatus' && payload.id === id,
  );
}
