import type { Attendance } from '@harupum/domain/attendance';
import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { sortBy } from 'es-toolkit';

import { getAttendanceDayKey, type DayRecords } from '@/store/journal/dayRecords';
import { selectDayRecords } from '@/store/journal/journalSelectors';
import { findRecord } from '@/store/sync/monthRecords';
import type { MonthRecords } from '@/store/sync/records';
import { selectMonths, selectRecords } from '@/store/sync/syncSelectors';
import type { RootState } from '@/store/types';

export type ClosedAttendance = Attendance & { clockOutAt: string };

function isAutoClosed(attendance: Attendance): attendance is ClosedAttendance {
  return attendance.autoClosed && attendance.clockOutAt !== null;
}

// Memoized per month, so that a write scans only the month that it changed.
const listUnresolvedAttendances = weakMapMemoize((month: MonthRecords): Attendance[] =>
  Object.values(month.attendances).filter(
    ({ clockOutAt, autoClosed }) => clockOutAt === null || autoClosed,
  ),
);

const selectUnresolvedAttendances = createSelector([selectMonths], (months): Attendance[] =>
  sortBy(
    Object.values(months).flatMap((month) => listUnresolvedAttendances(month)),
    ['clockInAt'],
  ),
);

/** There are several only while two phones' offline clock-ins have not both been sent. */
export const selectOpenAttendances = createSelector(
  [selectUnresolvedAttendances],
  (attendances): Attendance[] => attendances.filter(({ clockOutAt }) => clockOutAt === null),
);

export function selectOpenAttendance(state: RootState): Attendance | undefined {
  return selectOpenAttendances(state).at(-1);
}

/** The attendances that await the user's review, oldest first. */
export const selectAutoClosedAttendances = createSelector(
  [selectUnresolvedAttendances],
  (attendances): ClosedAttendance[] => attendances.filter(isAutoClosed),
);

export function selectAttendance(state: RootState, id: string): Attendance | undefined {
  return findRecord(selectRecords(state), 'attendances', id);
}

/** Returns the records of the project and work date of `attendance`. */
export function selectAttendanceDay(state: RootState, attendance: Attendance): DayRecords {
  const { projectId, date } = getAttendanceDayKey(attendance);
  return selectDayRecords(state, projectId, date);
}
