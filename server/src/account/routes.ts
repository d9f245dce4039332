import { accountInputSchema, applyAccountInput, userSchema } from '@harupum/domain/account';

import type { App, ServerContext } from '../context.ts';
import { runTransaction } from '../database/transaction.ts';
import { noContentSchema } from '../http/responses.ts';
import { runSyncWrite } from '../sync/syncWrite.ts';
import { deleteAccount } from './deleteAccount.ts';
import { getUser, lockUser, updateUser } from './queries.ts';

export function registerAccountRoutes(app: App, context: ServerContext): void {
  app.get(
    '/account',
    { schema: { summary: "Get the caller's account", response: { 200: userSchema } } },
    ({ userId }) => getUser(context.database, userId),
  );

  app.patch(
    '/account',
    {
      schema: {
        summary: "Update the caller's profile and settings",
        body: accountInputSchema,
        response: { 200: userSchema },
      },
    },
    ({ userId, body }) =>
      runTransaction(context, async (transaction) => {
        const user = applyAccountInput(await lockUser(transaction, userId), body);
        await updateUser(transaction, user);
        return user;
      }),
  );

  app.delete(
    '/account',
    {
      schema: {
        summary: "Delete the caller's account, records and files",
        response: { 204: noContentSchema },
      },
    },
    async ({ userId }, reply) => {
      await runSyncWrite(context, userId, (write) => deleteAccount(write, context.fileStorage));
      return reply.code(204).send();
    },
  );
}
