// Keyset paging: a cursor encodes the sort key of the previous page's last item.
import { DomainError } from '@harupum/domain/errors';
import { dateSchema, idSchema, timestampSchema } from '@harupum/domain/fields';
import type { Page } from '@harupum/domain/lists';
import { type Column, type SQL, sql } from 'drizzle-orm';
import { z } from 'zod';

export const dateSortKeySchema = z.tuple([dateSchema, idSchema]);
export const timestampSortKeySchema = z.tuple([timestampSchema, idSchema]);

/** Returns the sort key in `cursor`, or undefined for the first page. */
export function decodeCursor<SortKey>(
  sortKeySchema: z.ZodType<SortKey>,
  cursor: string | undefined,
): SortKey | undefined {
  if (!cursor) return undefined;
  try {
    return sortKeySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new DomainError('validation_failed', 'cursor must be a nextCursor value of this list');
  }
}

/** Matches the rows that follow `sortKey` in descending order of `sortColumn` and `idColumn`. */
export function matchOlderRows(
  sortColumn: Column,
  idColumn: Column,
  sortKey: [string, string] | undefined,
): SQL | undefined {
  return sortKey && sql`(${sortColumn}, ${idColumn}) < ${sortKey}`;
}

/** Builds a page from `rows`, which must be queried with a limit of `pageSize + 1`. */
export function createPage<Item>(
  rows: Item[],
  pageSize: number,
  getSortKey: (item: Item) => (string | number)[],
): Page<Item> {
  const items = rows.slice(0, pageSize);
  const lastItem = items.at(-1);
  if (rows.length <= pageSize || lastItem === undefined) return { items, nextCursor: null };
  const nextCursor = Buffer.from(JSON.stringify(getSortKey(lastItem))).toString('base64url');
  return { items, nextCursor };
}
