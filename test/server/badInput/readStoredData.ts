import { escapeIdentifier } from 'pg';

import { context, database } from '../fixtures.ts';

/** Returns every row by table name, and the file keys. Counters of failed attempts are left out. */
export async function readStoredData() {
  const storedData = { fileKeys: (await Array.fromAsync(context.fileStorage.list())).sort() };
  const { rows: tables } = await database.$client.query(
    `select tablename from pg_tables where schemaname = 'public' and tablename <> 'rate_limit_attempts'`,
  );
  for (const { tablename } of tables) {
    const { rows } = await database.$client.query(
      `select to_jsonb(stored) - 'attempt_count' as fields from ${escapeIdentifier(tablename)} as stored order by 1`,
    );
    storedData[tablename] = rows.map(({ fields }) => fields);
  }
  return storedData;
}

/** A DELETE of an unknown id leaves the caller a tombstone, because its creation can still arrive. */
export function omitSyncState(storedData, callerId) {
  return {
    ...storedData,
    tombstones: storedData.tombstones.filter((row) => row.user_id !== callerId),
    users: storedData.users.map((row) => (row.id === callerId ? { ...row, sync_version: 0 } : row)),
  };
}
