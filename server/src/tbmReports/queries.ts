import type { Page } from '@harupum/domain/lists';
import { createAttendeeFields, type TbmReport } from '@harupum/domain/tbmReport';
import { getRecentStartDate, type TeamContentQuery } from '@harupum/domain/teamContent';
import {
  and,
  desc,
  eq,
  gte,
  inArray,
  isNull,
  lt,
  not,
  notInArray,
  or,
  type SQL,
  sql,
} from 'drizzle-orm';
import { groupBy, omit } from 'es-toolkit';

import { users } from '../account/table.ts';
import type { ServerContext } from '../context.ts';
import type { Queryable } from '../database/database.ts';
import { matchDateRange } from '../database/dateRange.ts';
import { createPage, dateSortKeySchema, decodeCursor, matchOlderRows } from '../database/paging.ts';
import type { Transaction } from '../database/transaction.ts';
import { createNotFoundError } from '../http/errors.ts';
import { tbmAttendees, tbmReports } from './table.ts';

const TBM_PAGE_SIZE = 50;

async function selectReports(
  database: Queryable,
  filter: SQL | undefined,
  limit: number,
): Promise<TbmReport[]> {
  const reportRows = await database
    .select()
    .from(tbmReports)
    .where(filter)
    .orderBy(desc(tbmReports.date), desc(tbmReports.id))
    .limit(limit);
  if (reportRows.length === 0) return [];

  const reportIds = reportRows.map(({ id }) => id);
  const attendeeRows = await database
    .select({
      reportId: tbmAttendees.reportId,
      userId: tbmAttendees.userId,
      name: sql<string>`coalesce(${users.name}, '')`,
      trade: sql<string>`coalesce(${users.trade}, '')`,
      confirmedAt: tbmAttendees.confirmedAt,
    })
    .from(tbmAttendees)
    .leftJoin(users, eq(users.id, tbmAttendees.userId))
    .where(inArray(tbmAttendees.reportId, reportIds))
    .orderBy(tbmAttendees.id);
  const attendeesByReportId = groupBy(attendeeRows, ({ reportId }) => reportId);
  return reportRows.map((row) => ({
    ...row,
    ...createAttendeeFields(attendeesByReportId[row.id] ?? []),
  }));
}

/** Returns the reports of `projectIds`, latest date first. */
export async function listTbmReports(
  { database, timeSource }: ServerContext,
  projectIds: string[],
  query: TeamContentQuery & { status?: TbmReport['status'] },
): Promise<Page<TbmReport>> {
  const recentStartDate = getRecentStartDate(timeSource.now());
  const scopeFilters = {
    recent: or(eq(tbmReports.status, 'draft'), gte(tbmReports.date, recentStartDate)),
    history: and(eq(tbmReports.status, 'submitted'), lt(tbmReports.date, recentStartDate)),
  };
  const filter = and(
    inArray(tbmReports.projectId, projectIds),
    query.status && eq(tbmReports.status, query.status),
    query.scope && scopeFilters[query.scope],
    matchDateRange(tbmReports.date, query),
    matchOlderRows(tbmReports.date, tbmReports.id, decodeCursor(dateSortKeySchema, query.cursor)),
  );
  const reports = await selectReports(database, filter, TBM_PAGE_SIZE + 1);
  return createPage(reports, TBM_PAGE_SIZE, ({ date, id }) => [date, id]);
}

export async function findTbmReport(
  database: Queryable,
  id: string,
): Promise<TbmReport | undefined> {
  const [report] = await selectReports(database, eq(tbmReports.id, id), 1);
  return report;
}

export async function findTbmProjectId(
  database: Queryable,
  id: string,
): Promise<string | undefined> {
  const [row] = await database
    .select({ projectId: tbmReports.projectId })
    .from(tbmReports)
    .where(eq(tbmReports.id, id));
  return row?.projectId;
}

async function replaceAttendees(transaction: Transaction, report: TbmReport): Promise<void> {
  const { id: reportId, attendeeIds, attendees } = report;
  await transaction
    .delete(tbmAttendees)
    .where(
      and(
        eq(tbmAttendees.reportId, reportId),
        or(isNull(tbmAttendees.userId), notInArray(tbmAttendees.userId, attendeeIds)),
      ),
    );
  if (attendees.length === 0) return;
  await transaction
    .insert(tbmAttendees)
    .values(attendees.map(({ userId, confirmedAt }) => ({ reportId, userId, confirmedAt })))
    .onConflictDoUpdate({
      target: [tbmAttendees.reportId, tbmAttendees.userId],
      set: { confirmedAt: sql`excluded.confirmed_at` },
    });
}

export async function upsertTbmReport(transaction: Transaction, report: TbmReport): Promise<void> {
  const row = omit(report, ['attendees', 'attendeeIds', 'confirmedIds']);
  const { rowCount } = await transaction
    .insert(tbmReports)
    .values(row)
    .onConflictDoUpdate({
      target: tbmReports.id,
      set: row,
      // The project lock does not stop another project from inserting the same id.
      setWhere: eq(tbmReports.projectId, report.projectId),
    });
  if (rowCount === 0) throw createNotFoundError('TBM report', report.id);
  await replaceAttendees(transaction, report);
}

/** Sets `hasOpenRequest` for `userIds`, and returns those for whom it was not set. */
export async function openConfirmationRequests(
  transaction: Transaction,
  reportId: string,
  userIds: string[],
): Promise<string[]> {
  const rows = await transaction
    .update(tbmAttendees)
    .set({ hasOpenRequest: true })
    .where(
      and(
        eq(tbmAttendees.reportId, reportId),
        inArray(tbmAttendees.userId, userIds),
        not(tbmAttendees.hasOpenRequest),
      ),
    )
    .returning({ userId: tbmAttendees.userId });
  return rows.flatMap(({ userId }) => userId ?? []);
}

export async function storeConfirmation(
  transaction: Transaction,
  { reportId, userId }: { reportId: string; userId: string },
  confirmedAt: string,
): Promise<void> {
  await transaction
    .update(tbmAttendees)
    .set({ confirmedAt, hasOpenRequest: false })
    .where(and(eq(tbmAttendees.reportId, reportId), eq(tbmAttendees.userId, userId)));
}

export async function deleteTbmReportRow(transaction: Transaction, id: string): Promise<void> {
  await transaction.delete(tbmReports).where(eq(tbmReports.id, id));
}
