import { dateSchema, idSchema } from '@harupum/domain/fields';
import type { DateRangeQuery } from '@harupum/domain/lists';
import { and, type Column, gte, lte, type SQL, sql } from 'drizzle-orm';
import { z } from 'zod';

import { decodeCursor } from './paging.ts';

const sortKeySchema = z.tuple([dateSchema, idSchema]);

/** Returns the date range and cursor filter of a list in descending order of date and id. */
export function createNewestFirstFilter(
  dateColumn: Column,
  idColumn: Column,
  { from, to, cursor }: DateRangeQuery,
): SQL | undefined {
  const sortKey = decodeCursor(sortKeySchema, cursor);
  return and(
    from ? gte(dateColumn, from) : undefined,
    to ? lte(dateColumn, to) : undefined,
    sortKey && sql`(${dateColumn}, ${idColumn}) < (${sortKey[0]}, ${sortKey[1]})`,
  );
}
