import { addMilliseconds, MS_PER_DAY } from '@harupum/domain/time';
import { lte } from 'drizzle-orm';

import { signInCodes } from '../auth/table.ts';
import type { Queryable } from '../database/database.ts';
import { invites } from '../invites/table.ts';
import { linkCodes } from '../linkCodes/table.ts';
import { rateLimitAttempts } from '../rateLimits/table.ts';
import { idempotencyKeys } from '../sync/table.ts';

// While its row is retained, a code is reported as expired instead of unknown.
const EXPIRING_TABLES = [
  { table: signInCodes, retentionDays: 1 },
  { table: invites, retentionDays: 30 },
  { table: linkCodes, retentionDays: 0 },
  { table: rateLimitAttempts, retentionDays: 0 },
  { table: idempotencyKeys, retentionDays: 0 },
];

export async function deleteExpiredRows(database: Queryable, now: Date): Promise<void> {
  for (const { table, retentionDays } of EXPIRING_TABLES) {
    const cutoff = addMilliseconds(now, -retentionDays * MS_PER_DAY);
    await database.delete(table).where(lte(table.expiresAt, cutoff));
  }
}
