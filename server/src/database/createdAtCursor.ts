import { idSchema, timestampSchema } from '@harupum/domain/fields';
import { type Column, type SQL, sql } from 'drizzle-orm';
import { z } from 'zod';

import { decodeCursor } from './paging.ts';

const sortKeySchema = z.tuple([timestampSchema, idSchema]);

/** Matches the rows that follow `cursor` in descending order of `createdAt` and `id`. */
export function matchOlderRows(
  table: Record<'createdAt' | 'id', Column>,
  cursor: string | undefined,
): SQL | undefined {
  const sortKey = decodeCursor(sortKeySchema, cursor);
  return sortKey && sql`(${table.createdAt}, ${table.id}) < (${sortKey[0]}, ${sortKey[1]})`;
}
