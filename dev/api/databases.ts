import { closeDatabase, createDatabase } from '@harupum/server/database/database';
import { connectAtStartup } from '@harupum/server/database/migrate';
import { createLogger } from '@harupum/server/logger';
import { escapeIdentifier, type PoolClient } from 'pg';

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432/harupum';

/** Returns the URL of database `name` on the server of `databaseUrl`. */
export function replaceDatabaseName(databaseUrl: string, name: string): string {
  return Object.assign(new URL(databaseUrl), { pathname: `/${name}` }).href;
}

/** Runs `operation` on the server's `postgres` database, with the name in `databaseUrl`. */
async function administerDatabase(
  databaseUrl: string,
  operation: (client: PoolClient, name: string) => Promise<unknown>,
): Promise<void> {
  const database = createDatabase(
    replaceDatabaseName(databaseUrl, 'postgres'),
    createLogger('silent'),
  );
  const client = await connectAtStartup(database);
  try {
    await operation(client, decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
  } finally {
    client.release();
    await closeDatabase(database);
  }
}

export function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  return administerDatabase(databaseUrl, async (client, name) => {
    const { rowCount } = await client.query('select from pg_database where datname = $1', [name]);
    if (rowCount === 0) await client.query(`create database ${escapeIdentifier(name)}`);
  });
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return administerDatabase(databaseUrl, (client, name) =>
    client.query(`drop database if exists ${escapeIdentifier(name)} with (force)`),
  );
}
