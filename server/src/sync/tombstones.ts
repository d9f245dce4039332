import { and, eq, sql } from 'drizzle-orm';

import { prepareQuery } from '../database/prepareQuery.ts';
import type { SyncWrite } from './syncWrite.ts';
import { tombstones } from './table.ts';

const tombstoneFilter = and(
  eq(tombstones.userId, sql.placeholder('userId')),
  eq(tombstones.id, sql.placeholder('id')),
);

const findTombstoneQuery = prepareQuery('find_tombstone', (database) =>
  database.select({ id: tombstones.id }).from(tombstones).where(tombstoneFilter),
);

/** Returns true when the user has deleted record `id`. */
export async function hasTombstone(
  { transaction, userId }: Pick<SyncWrite, 'transaction' | 'userId'>,
  id: string,
): Promise<boolean> {
  const rows = await findTombstoneQuery(transaction).execute({ userId, id });
  return rows.length > 0;
}

export async function insertTombstones(
  { transaction, userId, syncVersion }: SyncWrite,
  deletedRecords: { id: string }[],
): Promise<void> {
  if (deletedRecords.length === 0) return;
  // One array parameter, because a statement takes at most 65,535 parameters.
  const ids = sql.param(deletedRecords.map(({ id }) => id));
  await transaction
    .insert(tombstones)
    .select(sql`select ${userId}::uuid, unnest(${ids}::uuid[]), ${syncVersion}::bigint`)
    .onConflictDoNothing();
}

const deleteTombstoneQuery = prepareQuery('delete_tombstone', (database) =>
  database.delete(tombstones).where(tombstoneFilter),
);

export async function deleteTombstone(
  { transaction, userId }: SyncWrite,
  id: string,
): Promise<void> {
  await deleteTombstoneQuery(transaction).execute({ userId, id });
}
