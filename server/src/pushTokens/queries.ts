import type { PushTokenInput } from '@harupum/domain/pushToken';
import { eq } from 'drizzle-orm';

import { signInTokens } from '../auth/table.ts';
import type { Transaction } from '../database/transaction.ts';
import { pushTokens } from './table.ts';

/** Takes the push token from any earlier sign-in, so a shared phone gets one user's messages. */
export async function replacePushToken(
  transaction: Transaction,
  tokenId: string,
  input: PushTokenInput,
): Promise<void> {
  // The lock orders this write with a repeated request and with a concurrent sign-out.
  const [signInToken] = await transaction
    .select({ id: signInTokens.id })
    .from(signInTokens)
    .where(eq(signInTokens.id, tokenId))
    .for('update');
  if (!signInToken) return;

  const row = { tokenId, ...input };
  await transaction.delete(pushTokens).where(eq(pushTokens.tokenId, tokenId));
  await transaction
    .insert(pushTokens)
    .values(row)
    .onConflictDoUpdate({ target: pushTokens.pushToken, set: row });
}
