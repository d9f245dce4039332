import { setImmediate } from 'node:timers';

import type { CodeVerification } from '@harupum/domain/auth';
import DataLoader from 'dataloader';
import { and, eq, sql } from 'drizzle-orm';
import { keyBy, memoize } from 'es-toolkit';

import type { Database, Queryable } from '../database/database.ts';
import { matchAny, prepareQuery } from '../database/prepareQuery.ts';
import { generateToken, hashSecret } from '../secrets.ts';
import { signInCodes, signInTokens } from './table.ts';

function hashCode({ identifier, code }: CodeVerification): string {
  return hashSecret(`${identifier}:${code}`);
}

export async function replaceCode(
  database: Queryable,
  verification: CodeVerification,
  expiresAt: string,
): Promise<void> {
  const fields = { codeHash: hashCode(verification), attemptCount: 0, expiresAt };
  await database
    .insert(signInCodes)
    .values({ identifierHash: hashSecret(verification.identifier), ...fields })
    .onConflictDoUpdate({ target: signInCodes.identifierHash, set: fields });
}

/** Returns undefined when `identifier` has no code. */
export async function incrementAttemptCount(
  database: Queryable,
  identifier: string,
): Promise<{ attemptCount: number; expiresAt: string } | undefined> {
  const [storedCode] = await database
    .update(signInCodes)
    .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
    .where(eq(signInCodes.identifierHash, hashSecret(identifier)))
    .returning({ attemptCount: signInCodes.attemptCount, expiresAt: signInCodes.expiresAt });
  return storedCode;
}

/** Deletes the code when it matches, and returns whether it did. */
export async function consumeCode(
  database: Queryable,
  verification: CodeVerification,
): Promise<boolean> {
  const { rowCount } = await database
    .delete(signInCodes)
    .where(
      and(
        eq(signInCodes.identifierHash, hashSecret(verification.identifier)),
        eq(signInCodes.codeHash, hashCode(verification)),
      ),
    );
  return rowCount === 1;
}

export async function issueToken(
  database: Queryable,
  userId: string,
  createdAt: string,
): Promise<string> {
  const token = generateToken();
  await database.insert(signInTokens).values({ tokenHash: hashSecret(token), userId, createdAt });
  return token;
}

const listTokensQuery = prepareQuery('list_tokens', (database) =>
  database
    .select({
      tokenHash: signInTokens.tokenHash,
      tokenId: signInTokens.id,
      userId: signInTokens.userId,
    })
    .from(signInTokens)
    .where(matchAny(signInTokens.tokenHash, 'tokenHashes')),
);

// The requests of one event loop iteration share a query. A cache would delay a sign-out.
const getTokenLoader = memoize(
  (database: Database) =>
    new DataLoader(
      async (tokenHashes: readonly string[]) => {
        const rows = await listTokensQuery(database).execute({ tokenHashes });
        const rowsByHash = keyBy(rows, (row) => row.tokenHash);
        return tokenHashes.map((tokenHash) => rowsByHash[tokenHash]);
      },
      { cache: false, batchScheduleFn: setImmediate },
    ),
);

export async function findToken(
  database: Database,
  token: string,
): Promise<{ tokenId: string; userId: string } | undefined> {
  const row = await getTokenLoader(database).load(hashSecret(token));
  return row && { tokenId: row.tokenId, userId: row.userId };
}

export async function deleteToken(database: Queryable, tokenId: string): Promise<void> {
  await database.delete(signInTokens).where(eq(signInTokens.id, tokenId));
}
