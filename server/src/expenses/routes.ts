import { expenseInputSchema, expenseSchema } from '@harupum/domain/expense';
import { idParamsSchema } from '@harupum/domain/fields';
import { IDEMPOTENCY_HEADER, idempotencyHeadersSchema } from '@harupum/domain/sync';

import type { App, ServerContext } from '../context.ts';
import { noContentSchema } from '../http/responses.ts';
import { runIdempotentWrite } from '../sync/idempotentWrite.ts';
import { runSyncWrite } from '../sync/syncWrite.ts';
import { deleteExpense, saveExpense } from './writes.ts';

export function registerExpenseRoutes(app: App, context: ServerContext): void {
  app.put(
    '/expenses/:id',
    {
      schema: {
        summary: "Create an expense and its day's entry, or update the given fields",
        params: idParamsSchema,
        headers: idempotencyHeadersSchema,
        body: expenseInputSchema,
        response: { 200: expenseSchema, 204: noContentSchema },
      },
    },
    async ({ userId, params, headers, body }, reply) => {
      const key = headers[IDEMPOTENCY_HEADER];
      const expense = await runIdempotentWrite(context, { userId, key }, (write) =>
        saveExpense(write, params.id, body),
      );
      return expense ?? reply.code(204).send();
    },
  );

  app.delete(
    '/expenses/:id',
    {
      schema: {
        summary: 'Delete an expense, and its entry when nothing else remains',
        params: idParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ userId, params }, reply) => {
      await runSyncWrite(context, userId, (write) => deleteExpense(write, params.id));
      return reply.code(204).send();
    },
  );
}
