import { pushTokenInputSchema } from '@harupum/domain/pushToken';

import type { App, ServerContext } from '../context.ts';
import { runTransaction } from '../database/transaction.ts';
import { noContentSchema } from '../http/responses.ts';
import { replacePushToken } from './queries.ts';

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
