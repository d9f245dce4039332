import type { EntryKey, JournalEntry } from '@harupum/domain/journalEntry';
import type { DateRangeQuery, Page } from '@harupum/domain/lists';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { omit } from 'es-toolkit';

import type { Queryable } from '../database/database.ts';
import {
  createDateRangeFilter,
  DATE_RANGE_PAGE_SIZE,
  getDateRangeValues,
} from '../database/dateRange.ts';
import { createPage } from '../database/paging.ts';
import { createRowPlaceholders, getExcludedRow, prepareQuery } from '../database/prepareQuery.ts';
import { expenses } from '../expenses/table.ts';
import { createNotFoundError } from '../http/errors.ts';
import { memberships } from '../memberships/table.ts';
import { paySettings } from '../paySettings/table.ts';
import { visibleDefaultWageKrw } from '../projects/queries.ts';
import { projects } from '../projects/table.ts';
import type { SyncWrite } from '../sync/syncWrite.ts';
import { deleteTombstone, insertTombstones } from '../sync/tombstones.ts';
import { journalEntries } from './table.ts';

const entryColumns = omit(getTableColumns(journalEntries), ['syncVersion', 'fillId']);

const listEntriesQuery = prepareQuery('list_entries', (database) =>
  database
    .select(entryColumns)
    .from(journalEntries)
    .where(createDateRangeFilter(journalEntries, journalEntries.date))
    .orderBy(journalEntries.date, journalEntries.id)
    .limit(DATE_RANGE_PAGE_SIZE + 1),
);

export async function listEntries(
  database: Queryable,
  userId: string,
  query: DateRangeQuery,
): Promise<Page<JournalEntry>> {
  const rows = await listEntriesQuery(database).execute(getDateRangeValues(userId, query));
  return createPage(rows, DATE_RANGE_PAGE_SIZE, ({ date, id }) => [date, id]);
}

const findEntryQuery = prepareQuery('find_entry', (database) =>
  database
    .select(entryColumns)
    .from(journalEntries)
    .where(eq(journalEntries.id, sql.placeholder('id'))),
);

/** Throws 404 when entry `id` belongs to another user. */
export async function findOwnEntry(
  { transaction, userId }: SyncWrite,
  id: string,
): Promise<JournalEntry | undefined> {
  const [entry] = await findEntryQuery(transaction).execute({ id });
  if (entry && entry.userId !== userId) throw createNotFoundError('Journal entry', id);
  return entry;
}

const getWagesQuery = prepareQuery('get_wages', (database) =>
  database
    .select({ memberWageKrw: paySettings.wageKrw, defaultWageKrw: visibleDefaultWageKrw })
    .from(memberships)
    .innerJoin(projects, eq(projects.id, memberships.projectId))
    .leftJoin(
      paySettings,
      and(eq(paySettings.projectId, projects.id), eq(paySettings.userId, memberships.userId)),
    )
    .where(
      and(
        eq(memberships.projectId, sql.placeholder('projectId')),
        eq(memberships.userId, sql.placeholder('userId')),
      ),
    ),
);

export async function getWages(
  database: Queryable,
  key: EntryKey,
): Promise<{ memberWageKrw: number | null; defaultWageKrw: number }> {
  const [wages] = await getWagesQuery(database).execute(key);
  if (!wages) throw createNotFoundError('Project', key.projectId);
  return wages;
}

export async function countExpenses(database: Queryable, entryId: string): Promise<number> {
  return database.$count(expenses, eq(expenses.entryId, entryId));
}

export async function hasFillId(database: Queryable, id: string, fillId: string): Promise<boolean> {
  const filter = and(eq(journalEntries.id, id), eq(journalEntries.fillId, fillId));
  return (await database.$count(journalEntries, filter)) === 1;
}

const upsertEntryQuery = prepareQuery('upsert_entry', (database) =>
  database
    .insert(journalEntries)
    .values(createRowPlaceholders(journalEntries))
    .onConflictDoUpdate({ target: journalEntries.id, set: getExcludedRow(journalEntries) }),
);

/** Stores `entry`. Its id is derived from its key, so it can have a tombstone, which is removed. */
export async function upsertEntry(
  write: SyncWrite,
  entry: JournalEntry,
  fillId: string | null = null,
): Promise<void> {
  const { transaction, syncVersion } = write;
  await upsertEntryQuery(transaction).execute({ ...entry, fillId, syncVersion });
  await deleteTombstone(write, entry.id);
}

/** Deletes an entry that has no expense and no photo, and leaves its tombstone. */
export async function deleteEntryRow(write: SyncWrite, id: string): Promise<void> {
  await write.transaction.delete(journalEntries).where(eq(journalEntries.id, id));
  await insertTombstones(write, [{ id }]);
}
