import { randomUUID } from 'node:crypto';

import { createAttendanceTimes, type Attendance } from '@harupum/domain/attendance';
import { applyEntryChanges, createEmptyEntry, recomputeEntry } from '@harupum/domain/journalEntry';
import type { Project } from '@harupum/domain/project';
import { addMilliseconds, MS_PER_MINUTE } from '@harupum/domain/time';
import { attendances } from '@harupum/server/attendances/table';
import { expenses } from '@harupum/server/expenses/table';
import { journalEntries } from '@harupum/server/journalEntries/table';
import { runSyncWrite } from '@harupum/server/sync/syncWrite';
import { compact } from 'es-toolkit';

import type { SeedContext } from './seedContext.ts';
import type { TestLoginKey } from './testLogins.ts';
import { getSeededIndex, type Shift, type WorkDay } from './workDays.ts';

const MAX_TAP_OFFSET_MINUTES = 20;

/** A tapped shift has a position, and starts a little early and ends a little late. */
function createAttendance(
  login: TestLoginKey,
  project: Project,
  date: string,
  { startTime, endTime, source }: Shift,
): Omit<Attendance, 'userId' | 'projectId'> {
  const isTapped = source === 'tap';
  const { clockInAt, clockOutAt } = createAttendanceTimes(date, startTime, endTime);
  const getOffsetMs = (timestamp: string): number =>
    isTapped ? getSeededIndex(login + timestamp, MAX_TAP_OFFSET_MINUTES) * MS_PER_MINUTE : 0;
  return {
    id: randomUUID(),
    clockInAt: addMilliseconds(clockInAt, -getOffsetMs(clockInAt)),
    clockOutAt: addMilliseconds(clockOutAt, getOffsetMs(clockOutAt)),
    inLat: isTapped ? project.siteLat : null,
    inLng: isTapped ? project.siteLng : null,
    insideFence: isTapped,
    source,
    autoClosed: false,
  };
}

/** Inserts the rows directly, because one request per record takes seconds for a year. */
export function insertWorkDays(
  { server, users }: SeedContext,
  login: TestLoginKey,
  project: Project,
  days: WorkDay[],
): Promise<void> {
  return runSyncWrite(server.context, users[login].id, async (write) => {
    const { transaction, userId, syncVersion } = write;
    const dayRows = days.map(({ date, shift, entry: changes = {}, expense }) => {
      const columns = { userId, projectId: project.id, syncVersion };
      const attendance = shift && createAttendance(login, project, date, shift);
      const emptyEntry = createEmptyEntry({ ...columns, date }, project.defaultWageKrw);
      const entry = applyEntryChanges(recomputeEntry(emptyEntry, compact([attendance])), changes);
      return {
        entry: { ...entry, syncVersion },
        attendance: attendance && {
          ...attendance,
          ...columns,
          workDate: date,
          receivedAt: attendance.clockInAt,
        },
        expense: expense && { ...expense, ...columns, id: randomUUID(), entryId: entry.id, date },
      };
    });
    const attendanceRows = compact(dayRows.map(({ attendance }) => attendance));
    const expenseRows = compact(dayRows.map(({ expense }) => expense));

    await transaction.insert(journalEntries).values(dayRows.map(({ entry }) => entry));
    if (attendanceRows.length > 0) await transaction.insert(attendances).values(attendanceRows);
    if (expenseRows.length > 0) await transaction.insert(expenses).values(expenseRows);
  });
}
