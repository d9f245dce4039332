import { idParamsSchema } from '@harupum/domain/fields';
import { paymentInputSchema, paymentSchema } from '@harupum/domain/payment';
import { IDEMPOTENCY_HEADER, idempotencyHeadersSchema } from '@harupum/domain/sync';

import type { App, ServerContext } from '../context.ts';
import { noContentSchema } from '../http/responses.ts';
import { runIdempotentWrite } from '../sync/idempotentWrite.ts';
import { runSyncWrite } from '../sync/syncWrite.ts';
import { deletePayment, savePayment } from './writes.ts';

export function registerPaymentRoutes(app: App, context: ServerContext): void {
  app.put(
    '/payments/:id',
    {
      schema: {
        summary: 'Record a payment that the caller received, or update the given fields',
        params: idParamsSchema,
        headers: idempotencyHeadersSchema,
        body: paymentInputSchema,
        response: { 200: paymentSchema, 204: noContentSchema },
      },
    },
    async ({ userId, params, headers, body }, reply) => {
      const key = headers[IDEMPOTENCY_HEADER];
      const payment = await runIdempotentWrite(context, { userId, key }, (write) =>
        savePayment(write, params.id, body),
      );
      return payment ?? reply.code(204).send();
    },
  );

  app.delete(
    '/payments/:id',
    {
      schema: {
        summary: 'Delete a payment',
        params: idParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ userId, params }, reply) => {
      await runSyncWrite(context, userId, (write) => deletePayment(write, params.id));
      return reply.code(204).send();
    },
  );
}
