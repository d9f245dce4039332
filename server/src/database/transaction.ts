import { drizzle } from 'drizzle-orm/node-postgres';
import type { PoolClient } from 'pg';
import type { Logger } from 'pino';

import { type Database, DRIZZLE_OPTIONS, type Queryable } from './database.ts';

const BEGIN_STATEMENTS = {
  readWrite: 'begin',
  snapshot: 'begin isolation level repeatable read read only',
};

type AfterCommitCallback = (database: Database) => Promise<unknown>;

export interface Transaction extends Queryable {
  /** Runs `callback` after a successful commit. Its failure is logged and not thrown. */
  afterCommit(callback: AfterCommitCallback): void;
}

// One Drizzle instance per connection lets `prepareQuery` reuse statements across transactions.
const drizzleInstances = new WeakMap<PoolClient, Queryable>();

function getDrizzleInstance(client: PoolClient): Queryable {
  const instance = drizzleInstances.get(client) ?? drizzle(client, DRIZZLE_OPTIONS);
  drizzleInstances.set(client, instance);
  return instance;
}

/** Destroys a connection that cannot roll back, so that the pool never reuses it. */
function rollBackAndRelease(client: PoolClient): Promise<void> {
  return client.query('rollback').then(
    () => client.release(),
    (error: Error) => client.release(error),
  );
}

/**
 * Commits when `operation` resolves and rolls back when it rejects. `operation` must query only
 * through its argument: waiting for a second connection can exhaust the pool.
 */
export async function runTransaction<Result>(
  { database, logger }: { database: Database; logger: Logger },
  operation: (transaction: Transaction) => Promise<Result>,
  mode: keyof typeof BEGIN_STATEMENTS = 'readWrite',
): Promise<Result> {
  const callbacks: AfterCommitCallback[] = [];
  const client = await database.$client.connect();
  const transaction: Transaction = Object.assign(getDrizzleInstance(client), {
    afterCommit: (callback: AfterCommitCallback) => callbacks.push(callback),
  });

  let result: Result;
  try {
    await client.query(BEGIN_STATEMENTS[mode]);
    result = await operation(transaction);
    await client.query('commit');
  } catch (error) {
    await rollBackAndRelease(client);
    throw error;
  }
  client.release();

  for (const callback of callbacks) {
    try {
      await callback(database);
    } catch (error) {
      logger.error({ err: error }, 'After-commit callback failed');
    }
  }
  return result;
}
