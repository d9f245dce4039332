import { type Attendance, AUTO_CLOSE_AFTER_MS } from '@harupum/domain/attendance';
import type { EntryKey } from '@harupum/domain/journalEntry';
import type { DateRangeQuery, Page } from '@harupum/domain/lists';
import { addMilliseconds, getWorkDate } from '@harupum/domain/time';
import { and, eq, isNull, lt, or, sql } from 'drizzle-orm';

import type { Queryable } from '../database/database.ts';
import {
  createDateRangeFilter,
  DATE_RANGE_PAGE_SIZE,
  getDateRangeValues,
} from '../database/dateRange.ts';
import { createPage } from '../database/paging.ts';
import { createRowPlaceholders, getExcludedRow, prepareQuery } from '../database/prepareQuery.ts';
import { createNotFoundError } from '../http/errors.ts';
import type { SyncWrite } from '../sync/syncWrite.ts';
import { attendances } from './table.ts';

export type StoredAttendance = Omit<typeof attendances.$inferSelect, 'workDate' | 'syncVersion'>;

const listAttendancesQuery = prepareQuery('list_attendances', (database) =>
  database
    .select()
    .from(attendances)
    .where(createDateRangeFilter(attendances, attendances.workDate))
    .orderBy(attendances.workDate, attendances.id)
    .limit(DATE_RANGE_PAGE_SIZE + 1),
);

export async function listAttendances(
  database: Queryable,
  userId: string,
  query: DateRangeQuery,
): Promise<Page<Attendance>> {
  const rows = await listAttendancesQuery(database).execute(getDateRangeValues(userId, query));
  return createPage(rows, DATE_RANGE_PAGE_SIZE, ({ workDate, id }) => [workDate, id]);
}

const listDayAttendancesQuery = prepareQuery('list_day_attendances', (database) =>
  database
    .select()
    .from(attendances)
    .where(
      and(
        eq(attendances.userId, sql.placeholder('userId')),
        eq(attendances.projectId, sql.placeholder('projectId')),
        eq(attendances.workDate, sql.placeholder('date')),
      ),
    ),
);

export function listDayAttendances(
  database: Queryable,
  key: EntryKey,
): Promise<StoredAttendance[]> {
  return listDayAttendancesQuery(database).execute(key);
}

const findStoredAndOpenQuery = prepareQuery('find_stored_and_open_attendance', (database) =>
  database
    .select()
    .from(attendances)
    .where(
      or(
        eq(attendances.id, sql.placeholder('id')),
        and(eq(attendances.userId, sql.placeholder('userId')), isNull(attendances.clockOutAt)),
      ),
    ),
);

/**
 * Returns attendance `id` and the user's other open attendance, in one round trip.
 * Throws 404 when `id` belongs to another user.
 */
export async function findStoredAndOpenAttendance(
  { transaction, userId }: SyncWrite,
  id: string,
): Promise<{ stored?: StoredAttendance; otherOpen?: StoredAttendance }> {
  const rows = await findStoredAndOpenQuery(transaction).execute({ id, userId });
  const stored = rows.find((row) => row.id === id);
  if (stored && stored.userId !== userId) throw createNotFoundError('Attendance', id);
  return { stored, otherOpen: rows.find((row) => row.id !== id) };
}

export function listOverdueAttendances(
  database: Queryable,
  now: Date,
): Promise<Pick<Attendance, 'id' | 'userId'>[]> {
  const maxClockInAt = addMilliseconds(now, -AUTO_CLOSE_AFTER_MS);
  return database
    .select({ id: attendances.id, userId: attendances.userId })
    .from(attendances)
    .where(and(isNull(attendances.clockOutAt), lt(attendances.clockInAt, maxClockInAt)));
}

const upsertAttendanceQuery = prepareQuery('upsert_attendance', (database) =>
  database
    .insert(attendances)
    .values(createRowPlaceholders(attendances))
    .onConflictDoUpdate({
      target: attendances.id,
      set: getExcludedRow(attendances),
      // Another user can insert the same id between this transaction's read and its write.
      setWhere: eq(attendances.userId, sql.placeholder('userId')),
    }),
);

export async function upsertAttendance(
  { transaction, syncVersion }: SyncWrite,
  attendance: StoredAttendance,
): Promise<void> {
  const row = { ...attendance, workDate: getWorkDate(attendance.clockInAt), syncVersion };
  const { rowCount } = await upsertAttendanceQuery(transaction).execute(row);
  if (rowCount === 0) throw createNotFoundError('Attendance', attendance.id);
}

export async function deleteAttendanceRow({ transaction }: SyncWrite, id: string): Promise<void> {
  await transaction.delete(attendances).where(eq(attendances.id, id));
}
