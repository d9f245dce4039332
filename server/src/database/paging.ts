// Keyset paging: a cursor encodes the sort key of the previous page's last item.
import { DomainError } from '@harupum/domain/errors';
import type { Page } from '@harupum/domain/lists';
import type { z } from 'zod';

/** Returns the sort key in `cursor`, or undefined for the first page. */
export function decodeCursor<SortKey>(
  sortKeySchema: z.ZodType<SortKey>,
  cursor: string | undefined,
): SortKey | undefined {
  if (cursor === undefined) return undefined;
  try {
    return sortKeySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new DomainError('validation_failed', 'cursor must be a nextCursor value of this list');
  }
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
