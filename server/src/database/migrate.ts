import path from 'node:path';

import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { PoolClient } from 'pg';

import { StartupError } from '../StartupError.ts';
import type { Database } from './database.ts';

const MIGRATIONS_DIRECTORY = path.join(import.meta.dirname, '../../migrations');

/** Opens a process's first connection. A failure tells the operator what to check. */
export async function connectAtStartup(database: Database): Promise<PoolClient> {
  try {
    return await database.$client.connect();
  } catch (error) {
    // A refused connection to a host with several addresses has a code and an empty message.
    const { message, code } = error as NodeJS.ErrnoException;
    throw new StartupError(
      `Cannot connect to PostgreSQL (${message || code}): start it, or set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/DATABASE.`,
    );
  }
}

/** Applies pending migrations. An advisory lock serializes processes that start together. */
export async function migrateDatabase(database: Database): Promise<void> {
  const client = await connectAtStartup(database);
  try {
    await client.query(`select pg_advisory_lock(hashtext('harupum.migrations'))`);
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
  } finally {
    // Destroying the connection releases the lock.
    client.release(true);
  }
}
