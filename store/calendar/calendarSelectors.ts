import type { Attendance } from '@harupum/domain/attendance';
import type { JournalEntry } from '@harupum/domain/journalEntry';
import { isActiveProject, type Project } from '@harupum/domain/project';
import { getWorkDate, listPeriodDates } from '@harupum/domain/time';
import { createSelector } from '@reduxjs/toolkit';
import { compact, groupBy, orderBy, sumBy } from 'es-toolkit';

import { assignProjectColors, type ColoredProject } from '@/store/calendar/assignProjectColors';
import { selectMonthEntries } from '@/store/journal/journalSelectors';
import { getLastJournalDate } from '@/store/projects/getLastJournalDate';
import { selectCurrentProject, selectProjects } from '@/store/projects/projectSelectors';
import { selectMonth } from '@/store/sync/syncSelectors';
import type { RootState } from '@/store/types';

export type DayMarker = 'needsReview' | 'clockedIn' | 'hasDetails';

export interface ProjectUnits extends ColoredProject {
  workUnits: number;
}

export interface CalendarDay {
  date: string;
  /** One item for each of the day's entries. */
  projectUnits: ProjectUnits[];
  /** Most important first. */
  markers: DayMarker[];
}

export interface CalendarMonth {
  days: CalendarDay[];
  legend: ProjectUnits[];
}

/** A day with an open attendance is not empty: its entry is created at clock-out. */
export function isDayEmpty({ projectUnits, markers }: CalendarDay): boolean {
  return projectUnits.length === 0 && !markers.includes('clockedIn');
}

/** An entry written while clocked in has 0 units until the clock-out, but is not a day off. */
function isAwaitingUnits(entry: JournalEntry, dayAttendances: Attendance[]): boolean {
  return (
    entry.workUnits === 0 &&
    dayAttendances.some(
      ({ projectId, clockOutAt }) => projectId === entry.projectId && clockOutAt === null,
    )
  );
}

function sumProjectUnits(projects: ColoredProject[], entries: JournalEntry[]): ProjectUnits[] {
  const entriesByProjectId = groupBy(entries, (entry) => entry.projectId);
  return projects.flatMap(({ project, color }) => {
    const projectEntries = entriesByProjectId[project.id];
    if (!projectEntries) return [];
    return { project, color, workUnits: sumBy(projectEntries, (entry) => entry.workUnits) };
  });
}

/** Arguments: `period`, and `projectId` to select one project. Reads no other month. */
export const selectCalendarMonth = createSelector(
  [
    selectMonth,
    (state: RootState) => selectProjects(state),
    (_state: RootState, period: string) => period,
    (_state: RootState, _period: string, projectId?: string) => projectId,
  ],
  (month, projects, period, projectId): CalendarMonth => {
    const isVisible = (record: { projectId: string }): boolean =>
      projectId === undefined || record.projectId === projectId;
    const allEntries = Object.values(month.journalEntries);
    const coloredProjects = assignProjectColors(
      projects,
      allEntries.map((entry) => entry.projectId),
    );
    const entries = allEntries.filter(isVisible);
    const entryIdsWithExpenses = new Set(
      Object.values(month.expenses).map(({ entryId }) => entryId),
    );
    const hasDetails = ({ id, notes, photoIds }: JournalEntry): boolean =>
      notes !== '' || photoIds.length > 0 || entryIdsWithExpenses.has(id);
    const attendancesByDate = groupBy(
      Object.values(month.attendances).filter(isVisible),
      ({ clockInAt }) => getWorkDate(clockInAt),
    );

    const days = listPeriodDates(period).map((date): CalendarDay => {
      const dayEntries = entries.filter((entry) => entry.date === date);
      const attendances = attendancesByDate[date] ?? [];
      const entriesWithUnits = dayEntries.filter((entry) => !isAwaitingUnits(entry, attendances));
      return {
        date,
        projectUnits: sumProjectUnits(coloredProjects, entriesWithUnits),
        markers: compact([
          attendances.some(({ autoClosed }) => autoClosed) && 'needsReview',
          attendances.some(({ clockOutAt }) => clockOutAt === null) && 'clockedIn',
          dayEntries.some(hasDetails) && 'hasDetails',
        ]),
      };
    });
    return { days, legend: sumProjectUnits(coloredProjects, entries) };
  },
);

/** Arguments: `period` and `dates` in it. Returns the projects to offer, the most likely first. */
export const selectProjectsForDates = createSelector(
  [
    (state: RootState) => selectProjects(state),
    (state: RootState) => selectCurrentProject(state),
    (state: RootState, period: string) => selectMonthEntries(state, period),
    (_state: RootState, _period: string, dates: string[]) => dates,
  ],
  (projects, currentProject, monthEntries, dates): Project[] => {
    const hasEntry = ({ id }: Project): boolean =>
      monthEntries.some((entry) => entry.projectId === id && dates.includes(entry.date));
    const wasRunning = (project: Project): boolean =>
      dates.every((date) => project.startDate <= date && date <= getLastJournalDate(project, date));
    const isWithinEndDate = ({ endDate }: Project): boolean =>
      endDate === null || dates.every((date) => date <= endDate);
    const isCurrent = ({ id }: Project): boolean => id === currentProject?.id;
    // Work often continues past the end date, but then the project is still Home's.
    const isLikely = (project: Project): boolean =>
      wasRunning(project) && (isWithinEndDate(project) || isCurrent(project));

    return orderBy(
      projects.filter(
        (project) => hasEntry(project) || wasRunning(project) || isActiveProject(project),
      ),
      [hasEntry, isLikely, isCurrent],
      ['desc', 'desc', 'desc'],
    );
  },
);
