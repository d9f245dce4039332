import type { DateRangeQuery } from '@harupum/domain/lists';
import { and, type Column, gte, lte, type SQL, sql } from 'drizzle-orm';

import { dateSortKeySchema, decodeCursor } from './paging.ts';

export const DATE_RANGE_PAGE_SIZE = 500;

const MIN_SORT_KEY = ['-infinity', '00000000-0000-0000-0000-000000000000'] as const;

export function matchDateRange(
  dateColumn: Column,
  { from, to }: Pick<DateRangeQuery, 'from' | 'to'>,
): SQL | undefined {
  return and(from ? gte(dateColumn, from) : undefined, to ? lte(dateColumn, to) : undefined);
}

/** The filter and paging of a prepared statement that lists one user's records by date and id. */
export function createDateRangeFilter(
  columns: Record<'userId' | 'projectId' | 'id', Column>,
  dateColumn: Column,
): SQL {
  const { placeholder } = sql;
  return sql`${columns.userId} = ${placeholder('userId')}
    and ${columns.projectId} = coalesce(${placeholder('projectId')}, ${columns.projectId})
    and ${dateColumn} between ${placeholder('from')} and ${placeholder('to')}
    and (${dateColumn}, ${columns.id}) > (${placeholder('afterDate')}, ${placeholder('afterId')})`;
}

/** Returns the values for the placeholders of `createDateRangeFilter`. */
export function getDateRangeValues(
  userId: string,
  query: DateRangeQuery,
): Record<string, string | null> {
  const [afterDate, afterId] = decodeCursor(dateSortKeySchema, query.cursor) ?? MIN_SORT_KEY;
  const { projectId = null, from = '-infinity', to = 'infinity' } = query;
  return { userId, projectId, from, to, afterDate, afterId };
}
