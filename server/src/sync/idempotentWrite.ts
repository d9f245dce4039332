import { addMilliseconds, MS_PER_DAY } from '@harupum/domain/time';

import type { ServerContext } from '../context.ts';
import { createRowPlaceholders, prepareQuery } from '../database/prepareQuery.ts';
import { runSyncWrite, type SyncWrite } from './syncWrite.ts';
import { idempotencyKeys } from './table.ts';

const KEY_TTL_MS = 90 * MS_PER_DAY;

const insertKeyQuery = prepareQuery('insert_idempotency_key', (database) =>
  database
    .insert(idempotencyKeys)
    .values(createRowPlaceholders(idempotencyKeys))
    .onConflictDoNothing(),
);

/** Returns false when a committed write of the user already has `key`. */
async function insertKey({ transaction, userId, now }: SyncWrite, key: string): Promise<boolean> {
  const expiresAt = addMilliseconds(now, KEY_TTL_MS);
  const { rowCount } = await insertKeyQuery(transaction).execute({ userId, key, expiresAt });
  return rowCount === 1;
}

/**
 * Like `runSyncWrite`, but skips `operation` and returns undefined for a repeated `key`. A phone
 * repeats a request whose response was lost, which must not undo another phone's write since.
 */
export function runIdempotentWrite<Result>(
  context: ServerContext,
  { userId, key }: { userId: string; key: string | undefined },
  operation: (write: SyncWrite) => Promise<Result>,
): Promise<Result | undefined> {
  return runSyncWrite(context, userId, async (write) => {
    const isRepeat = key !== undefined && !(await insertKey(write, key));
    return isRepeat ? undefined : operation(write);
  });
}
