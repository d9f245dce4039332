import { isProjectLeader } from '@harupum/domain/project';
import { shouldRequestConfirmation, type TbmReport } from '@harupum/domain/tbmReport';
import { createSelector } from '@reduxjs/toolkit';
import { orderBy } from 'es-toolkit';

import { selectActiveProjects } from '@/store/projects/projectSelectors';
import { selectUserId } from '@/store/session/sessionSelectors';
import { selectHasPendingMutation, selectRecords } from '@/store/sync/syncSelectors';
import type { RootState } from '@/store/types';

const selectTbmReports = createSelector(
  [(state: RootState) => selectRecords(state).tbmReports],
  (reports): TbmReport[] => orderBy(reports, ['date', 'createdAt', 'id'], ['desc']),
);

/** The project's recent reports, latest first. */
export const selectProjectTbmReports = createSelector(
  [selectTbmReports, (_state: RootState, projectId: string) => projectId],
  (reports, projectId): TbmReport[] => reports.filter((report) => report.projectId === projectId),
);

export function selectTbmReport(state: RootState, id: string): TbmReport | undefined {
  return selectTbmReports(state).find((report) => report.id === id);
}

/** The reports that the user is asked to confirm. A leader confirms after submitting. */
export const selectUnconfirmedTbmReports = createSelector(
  [selectTbmReports, selectActiveProjects, selectUserId],
  (reports, projects, userId): TbmReport[] =>
    reports.filter((report) => {
      const project = projects.find(({ id }) => id === report.projectId);
      if (!project || userId === null) return false;
      const isOwnDraft = report.status === 'draft' && isProjectLeader(project);
      return !isOwnDraft && shouldRequestConfirmation(report, userId);
    }),
);

export function selectIsTbmReportPending(state: RootState, id: string): boolean {
  return selectHasPendingMutation(
    state,
    ({ type, payload }) =>
      (type === 'saveTbmReport' || type === 'confirmTbmReport') && payload.id === id,
  );
}
