import type { Attendance } from '@harupum/domain/attendance';
import type { MemberAttendance, Membership } from '@harupum/domain/membership';
import { getWorkDate } from '@harupum/domain/time';
import { createSelector } from '@reduxjs/toolkit';
import { sortBy } from 'es-toolkit';

import { selectOpenAttendance } from '@/store/attendance/attendanceSelectors';
import { selectDayRecords } from '@/store/journal/journalSelectors';
import { selectProject } from '@/store/projects/projectSelectors';
import { selectUserId } from '@/store/session/sessionSelectors';
import { selectRecords, selectSyncFailureCount } from '@/store/sync/syncSelectors';
import type { RootState } from '@/store/types';

/** Built on the phone, because a project or a profile edit may not have reached the server. */
const selectOwnMembership = createSelector(
  [selectProject, (state: RootState) => selectRecords(state).account],
  (project, account): Membership | undefined => {
    if (!project || !account) return undefined;
    const { id: projectId, role, joinedAt, leftAt } = project;
    const { id: userId, name, trade } = account;
    return { projectId, userId, name, trade, role, joinedAt, leftAt, latestAttendance: null };
  },
);

/** The current and the former members, whose names old tasks and reports still display. */
export const selectMemberships = createSelector(
  [(state: RootState) => selectRecords(state).memberships, selectOwnMembership],
  (memberships, ownMembership): Membership[] => {
    if (!ownMembership) return [];
    const otherMemberships = memberships.filter(
      ({ projectId, userId }) =>
        projectId === ownMembership.projectId && userId !== ownMembership.userId,
    );
    return [ownMembership, ...otherMemberships];
  },
);

/** The current members: the leader first, then by name. */
export const selectMembers = createSelector([selectMemberships], (memberships): Membership[] =>
  sortBy(
    memberships.filter(({ leftAt }) => leftAt === null),
    [({ role }) => role !== 'leader', 'name'],
  ),
);

/** The user's open attendance on the project, else their latest of `date`, sent or not. */
function selectOwnAttendance(state: RootState, projectId: string, date: string): Attendance | null {
  const openAttendance = selectOpenAttendance(state);
  if (openAttendance?.projectId === projectId) return openAttendance;
  return selectDayRecords(state, projectId, date).attendances.at(-1) ?? null;
}

function hasWorkDate(attendance: MemberAttendance | null, date: string): boolean {
  return attendance !== null && getWorkDate(attendance.clockInAt) === date;
}

/** True while syncs fail, when the other members' attendances may have changed. */
export function selectIsTeamOutdated(state: RootState): boolean {
  return selectSyncFailureCount(state) > 0;
}

/** The current members, each with an attendance of `today` or a night shift that is still open. */
export const selectMembersWithAttendance = createSelector(
  [
    (state: RootState, projectId: string) => selectMembers(state, projectId),
    selectUserId,
    selectOwnAttendance,
    selectIsTeamOutdated,
    (_state: RootState, _projectId: string, today: string) => today,
  ],
  (members, userId, ownAttendance, isOutdated, today): Membership[] =>
    members.map((member) => {
      if (member.userId === userId) return { ...member, latestAttendance: ownAttendance };
      // In an outdated list, yesterday's open attendance has most likely been closed since.
      const isObsolete = isOutdated && !hasWorkDate(member.latestAttendance, today);
      return isObsolete ? { ...member, latestAttendance: null } : member;
    }),
);

/** The members who clocked in on `date`. Only the leader has this data for other members. */
export const selectClockedInUserIds = createSelector(
  [selectMembersWithAttendance, (_state: RootState, _projectId: string, date: string) => date],
  (members, date): string[] =>
    members
      .filter(({ latestAttendance }) => hasWorkDate(latestAttendance, date))
      .map(({ userId }) => userId),
);
