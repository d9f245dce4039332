import { eq, sql } from 'drizzle-orm';

import { requireAccountRow } from '../account/queries.ts';
import { users } from '../account/table.ts';
import type { ServerContext } from '../context.ts';
import { prepareQuery } from '../database/prepareQuery.ts';
import { runTransaction, type Transaction } from '../database/transaction.ts';
import { publishEvent } from '../realtime/publishEvent.ts';

/** A transaction that may change one user's replicated records. */
export interface SyncWrite {
  transaction: Transaction;
  userId: string;
  /** Must be set on every row that the transaction inserts or changes. */
  syncVersion: number;
  now: Date;
}

// Versions follow the clock, so that a database restored from a backup reuses none.
const CLOCK_MS = sql`(extract(epoch from clock_timestamp()) * 1000)::bigint`;

const incrementSyncVersionQuery = prepareQuery('increment_sync_version', (database) =>
  database
    .update(users)
    .set({ syncVersion: sql`greatest(${users.syncVersion} + 1, ${CLOCK_MS})` })
    .where(eq(users.id, sql.placeholder('userId')))
    .returning({ syncVersion: users.syncVersion }),
);

/**
 * Runs `operation` under the user's next sync version. The increment locks the user's row, so one
 * user's writes run one at a time and commit in version order.
 */
export function runSyncWrite<Result>(
  context: ServerContext,
  userId: string,
  operation: (write: SyncWrite) => Promise<Result>,
): Promise<Result> {
  return runTransaction(context, async (transaction) => {
    const rows = await incrementSyncVersionQuery(transaction).execute({ userId });
    const { syncVersion } = requireAccountRow(rows);
    return operation({ transaction, userId, syncVersion, now: context.timeSource.now() });
  });
}

/** Tells the user's devices to pull, once `write` has committed. */
export function publishJournalUpdate(
  { transaction, userId }: SyncWrite,
  { projectId, id }: { projectId: string; id: string },
): void {
  publishEvent(transaction, { userId }, { type: 'journal.updated', projectId, id });
}
