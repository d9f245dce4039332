import { type PushTokenInput, pushTokenInputSchema } from '@harupum/domain/pushToken';
import { eq } from 'drizzle-orm';

import { signInTokens } from '../auth/table.ts';
import type { App, ServerContext } from '../context.ts';
import { runTransaction, type Transaction } from '../database/transaction.ts';
import { noContentSchema } from '../http/responses.ts';
import { pushTokens } from './table.ts';

/** Takes the push token from any earlier sign-in, so a shared phone gets one user's messages. */
async function replacePushToken(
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

export function registerPushTokenRoute(app: App, context: ServerContext): void {
  app.put(
    '/account/push-token',
    {
      schema: {
        summary: "Set this device's push token",
        body: pushTokenInputSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ tokenId, body }, reply) => {
      await runTransaction(context, (transaction) => replacePushToken(transaction, tokenId, body));
      return reply.code(204).send();
    },
  );
}
