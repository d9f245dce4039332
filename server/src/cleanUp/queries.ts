import { sql } from 'drizzle-orm';

import type { Queryable } from '../database/database.ts';
import { documents } from '../documents/table.ts';
import { photos } from '../photos/table.ts';

/** Every column that holds a file key. The clean-up job deletes the files of an unlisted one. */
export const FILE_KEY_COLUMNS = [photos.fileKey, photos.thumbnailFileKey, documents.fileKey];

export async function filterUnreferencedKeys(
  database: Queryable,
  fileKeys: string[],
): Promise<string[]> {
  const conditions = FILE_KEY_COLUMNS.map(
    (column) => sql`not exists (select from ${column.table} where ${column} = candidate)`,
  );
  const { rows } = await database.execute<{ candidate: string }>(
    sql`select candidate from unnest(${sql.param(fileKeys)}::text[]) as candidate
      where ${sql.join(conditions, sql` and `)}`,
  );
  return rows.map(({ candidate }) => candidate);
}

/** Returns an id that differs between databases, also between one and a restored dump of it. */
export async function getDatabaseId(database: Queryable): Promise<string> {
  const { rows } = await database.execute<{ id: string }>(
    sql`select system_identifier || ':' || oid as id
      from pg_control_system(), pg_database where datname = current_database()`,
  );
  if (!rows[0]) throw new Error('pg_database has no row for the current database');
  return rows[0].id;
}
