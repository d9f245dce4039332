// Sliding one-hour limits. They are stored in PostgreSQL so that all processes share them.
import { randomUUID } from 'node:crypto';

import { DomainError, type ErrorCode } from '@harupum/domain/errors';
import { MAX_FAILED_LOOKUPS_PER_HOUR } from '@harupum/domain/limits';
import { addMilliseconds, MS_PER_HOUR } from '@harupum/domain/time';
import { and, eq, gt, sql } from 'drizzle-orm';

import type { ServerContext } from '../context.ts';
import type { Queryable } from '../database/database.ts';
import { runTransaction, type Transaction } from '../database/transaction.ts';
import { hashSecret } from '../secrets.ts';
import { rateLimitAttempts } from './table.ts';

export interface RateLimit {
  /** What is counted. It identifies the limit and appears in the error message. */
  name: string;
  maxPerHour: number;
  errorCode: ErrorCode;
}

const FAILED_LOOKUP_LIMIT: RateLimit = {
  name: 'failed code look-ups per caller',
  maxPerHour: MAX_FAILED_LOOKUPS_PER_HOUR,
  errorCode: 'lookup_limit_reached',
};

/** Counts one attempt by `subject` and returns its id. Throws when `limit` is reached. */
export async function consumeAttempt(
  transaction: Transaction,
  limit: RateLimit,
  subject: string,
  now: Date,
): Promise<string> {
  const keyHash = hashSecret(`${limit.name}:${subject}`);
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtextextended(${keyHash}, 0))`);

  const attemptCount = await transaction.$count(
    rateLimitAttempts,
    and(eq(rateLimitAttempts.keyHash, keyHash), gt(rateLimitAttempts.expiresAt, now.toISOString())),
  );
  if (attemptCount >= limit.maxPerHour) {
    const message = `The limit of ${limit.maxPerHour} ${limit.name} in one hour is reached`;
    throw new DomainError(limit.errorCode, message);
  }

  const attempt = { id: randomUUID(), keyHash, expiresAt: addMilliseconds(now, MS_PER_HOUR) };
  await transaction.insert(rateLimitAttempts).values(attempt);
  return attempt.id;
}

export async function releaseAttempt(database: Queryable, attemptId: string): Promise<void> {
  await database.delete(rateLimitAttempts).where(eq(rateLimitAttempts.id, attemptId));
}

/**
 * Runs the look-up of an invite or link code; a `DomainError` from it counts as a failure of
 * `callerId`. The attempt is counted first and released afterwards, so that concurrent guesses
 * cannot exceed the limit. Call it outside a transaction; `lookUp` may run its own.
 */
export async function limitFailedLookups<Result>(
  context: ServerContext,
  callerId: string,
  lookUp: () => Promise<Result>,
): Promise<Result> {
  const attemptId = await runTransaction(context, (transaction) =>
    consumeAttempt(transaction, FAILED_LOOKUP_LIMIT, callerId, context.timeSource.now()),
  );
  let isFailure = false;
  try {
    return await lookUp();
  } catch (error) {
    isFailure = error instanceof DomainError;
    throw error;
  } finally {
    if (!isFailure) await releaseAttempt(context.database, attemptId);
  }
}
