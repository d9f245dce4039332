import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { Pool } from 'pg';
import type { Logger } from 'pino';

const MAX_CONNECTIONS = 20;
const CONNECTION_TIMEOUT_MS = 5000;

export const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;

/** The connection pool or a transaction. */
export type Queryable = Omit<NodePgDatabase, 'transaction'>;

/** The connection pool. Use `runTransaction` for transactions. */
export type Database = Queryable & { $client: Pool };

export function createDatabase(databaseUrl: string, logger: Logger): Database {
  const pool = new Pool({
    connectionString: databaseUrl,
    max: MAX_CONNECTIONS,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // Dates and timestamps are read as text, whose format depends on these settings.
    options: '-c timezone=UTC -c datestyle=ISO',
  });

  // An 'error' event without a listener ends the process. The pool emits it for an idle
  // connection, and the client for a connection in use.
  const logConnectionError = (error: Error): void =>
    logger.warn({ err: error }, 'Database connection lost');
  pool.on('error', logConnectionError);
  pool.on('acquire', (client) => client.on('error', logConnectionError));
  pool.on('release', (_error, client) => client.off('error', logConnectionError));

  return drizzle(pool, DRIZZLE_OPTIONS);
}

export function closeDatabase(database: Database): Promise<void> {
  return database.$client.end();
}
