import type { Language } from '@harupum/domain/account';
import type { CodeVerification, Session } from '@harupum/domain/auth';
import { DomainError } from '@harupum/domain/errors';
import { MAX_ATTEMPTS_PER_CODE } from '@harupum/domain/limits';

import { findOrCreateUser } from '../account/queries.ts';
import type { ServerContext } from '../context.ts';
import type { Queryable } from '../database/database.ts';
import { runTransaction } from '../database/transaction.ts';
import { publishSignOut } from '../realtime/publishEvent.ts';
import { consumeCode, deleteToken, incrementAttemptCount, issueToken } from './queries.ts';

/** Issues a token for the normalized `identifier`, and creates the user at the first sign-in. */
export async function createSession(
  database: Queryable,
  identifier: string,
  language: Language,
  now: Date,
): Promise<Session> {
  const createdAt = now.toISOString();
  const user = await findOrCreateUser(database, identifier, { language, createdAt });
  return { token: await issueToken(database, user.id, createdAt), user };
}

export async function verifyCode(
  context: ServerContext,
  verification: CodeVerification,
  language: Language,
): Promise<Session> {
  const now = context.timeSource.now();

  // The attempt is committed before the comparison, so concurrent guesses are all counted.
  const storedCode = await incrementAttemptCount(context.database, verification.identifier);
  if (storedCode && storedCode.attemptCount > MAX_ATTEMPTS_PER_CODE) {
    const message = `A code allows ${MAX_ATTEMPTS_PER_CODE} attempts; request a new code`;
    throw new DomainError('code_attempt_limit_reached', message);
  }
  if (storedCode && storedCode.expiresAt <= now.toISOString()) {
    throw new DomainError('code_expired', 'code has expired; request a new code');
  }

  return runTransaction(context, async (transaction) => {
    if (!storedCode || !(await consumeCode(transaction, verification))) {
      throw new DomainError('code_invalid', 'code is incorrect or was already used');
    }
    return createSession(transaction, verification.identifier, language, now);
  });
}

export function endSession(context: ServerContext, userId: string, tokenId: string): Promise<void> {
  return runTransaction(context, async (transaction) => {
    await deleteToken(transaction, tokenId);
    publishSignOut(transaction, userId, tokenId);
  });
}
