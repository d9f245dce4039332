import type { SyncPage } from '@harupum/domain/sync';
import { type Column, eq, type SQL, sql } from 'drizzle-orm';

import { requireAccountRow } from '../account/queries.ts';
import { users } from '../account/table.ts';
import { attendances } from '../attendances/table.ts';
import type { Queryable } from '../database/database.ts';
import { prepareQuery } from '../database/prepareQuery.ts';
import { expenses } from '../expenses/table.ts';
import { journalEntries } from '../journalEntries/table.ts';
import { payments } from '../payments/table.ts';
import { tombstones } from './table.ts';

/** A page exceeds this row count only to complete its last version. */
export const SYNC_PAGE_SIZE = 1000;

/** The versions after `afterVersion`, up to and including `lastVersion`. */
export type VersionRange = { userId: string; afterVersion: number; lastVersion: number };

function createRangeFilter(table: Record<'userId' | 'syncVersion', Column>): SQL {
  return sql`${table.userId} = ${sql.placeholder('userId')}
    and ${table.syncVersion} > ${sql.placeholder('afterVersion')}
    and ${table.syncVersion} <= ${sql.placeholder('lastVersion')}`;
}

const getSyncVersionQuery = prepareQuery('get_sync_version', (database) =>
  database
    .select({ syncVersion: users.syncVersion })
    .from(users)
    .where(eq(users.id, sql.placeholder('userId'))),
);

export async function getSyncVersion(database: Queryable, userId: string): Promise<number> {
  return requireAccountRow(await getSyncVersionQuery(database).execute({ userId })).syncVersion;
}

const findPageEndQuery = prepareQuery('find_sync_page_end', (database) => {
  const versionQueries = [attendances, journalEntries, expenses, payments, tombstones].map(
    (table) => sql`(select ${table.syncVersion} from ${table} where ${createRangeFilter(table)}
      order by ${table.syncVersion} limit ${SYNC_PAGE_SIZE})`,
  );
  return database
    .select({ syncVersion: sql`sync_version`.mapWith(Number) })
    .from(sql`(${sql.join(versionQueries, sql` union all `)}) as changes`)
    .orderBy(sql`sync_version`)
    .offset(SYNC_PAGE_SIZE - 1)
    .limit(1);
});

/** Returns the version of the row that fills a page, or the end of `range` when none does. */
export async function findPageEndVersion(
  database: Queryable,
  range: VersionRange,
): Promise<number> {
  const [lastRow] = await findPageEndQuery(database).execute(range);
  return lastRow?.syncVersion ?? range.lastVersion;
}

const attendancesQuery = prepareQuery('sync_attendances', (database) =>
  database.select().from(attendances).where(createRangeFilter(attendances)),
);
const entriesQuery = prepareQuery('sync_journal_entries', (database) =>
  database.select().from(journalEntries).where(createRangeFilter(journalEntries)),
);
const expensesQuery = prepareQuery('sync_expenses', (database) =>
  database.select().from(expenses).where(createRangeFilter(expenses)),
);
const paymentsQuery = prepareQuery('sync_payments', (database) =>
  database.select().from(payments).where(createRangeFilter(payments)),
);
const tombstonesQuery = prepareQuery('sync_tombstones', (database) =>
  database.select({ id: tombstones.id }).from(tombstones).where(createRangeFilter(tombstones)),
);

export async function listChanges(
  database: Queryable,
  range: VersionRange,
): Promise<Omit<SyncPage, 'cursor' | 'hasMore'>> {
  return {
    attendances: await attendancesQuery(database).execute(range),
    journalEntries: await entriesQuery(database).execute(range),
    expenses: await expensesQuery(database).execute(range),
    payments: await paymentsQuery(database).execute(range),
    deletedIds: (await tombstonesQuery(database).execute(range)).map(({ id }) => id),
  };
}
