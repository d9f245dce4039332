import { type Column, getTableColumns, type SQL, sql, type Table } from 'drizzle-orm';
import { mapValues, snakeCase } from 'es-toolkit';

import type { Queryable } from './database.ts';

/**
 * Declares a named prepared statement for a frequent query; `name` must be unique. Drizzle binds a
 * statement to the instance that built it, so it is built once for the pool and once for each
 * connection that runs it in a transaction.
 */
export function prepareQuery<Statement>(
  name: string,
  buildQuery: (database: Queryable) => { prepare(name: string): Statement },
): (database: Queryable) => Statement {
  const statements = new WeakMap<Queryable, Statement>();
  return (database) => {
    const statement = statements.get(database) ?? buildQuery(database).prepare(name);
    statements.set(database, statement);
    return statement;
  };
}

/** Like `inArray`, for a prepared statement that takes the array as placeholder `name`. */
export function matchAny(column: Column, name: string): SQL {
  return sql`${column} = any(${sql.placeholder(name)})`;
}

/** Returns a placeholder for each column of `table`, so that a statement takes a whole row. */
export function createRowPlaceholders<RowTable extends Table>(
  table: RowTable,
): Record<keyof RowTable['_']['columns'], SQL> {
  return mapValues(getTableColumns(table), (_column, key) => sql`${sql.placeholder(String(key))}`);
}

/** Returns the `set` of an upsert that replaces the stored row with the inserted one. */
export function getExcludedRow<RowTable extends Table>(
  table: RowTable,
): Record<keyof RowTable['_']['columns'], SQL> {
  return mapValues(
    getTableColumns(table),
    (_column, key) => sql`excluded.${sql.identifier(snakeCase(String(key)))}`,
  );
}
