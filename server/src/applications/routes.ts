import {
  applicationInputSchema,
  applicationQuerySchema,
  applicationSchema,
  decisionInputSchema,
} from '@harupum/domain/application';
import { idParamsSchema } from '@harupum/domain/fields';
import { createPageSchema } from '@harupum/domain/lists';

import type { App, ServerContext } from '../context.ts';
import { runTransaction } from '../database/transaction.ts';
import { noContentSchema } from '../http/responses.ts';
import { listApplications } from './queries.ts';
import { decideApplication, submitApplication, withdrawApplication } from './writes.ts';

export function registerApplicationRoutes(app: App, context: ServerContext): void {
  app.get(
    '/applications',
    {
      schema: {
        summary: 'List the applications that the caller sent, or received as a leader',
        querystring: applicationQuerySchema,
        response: { 200: createPageSchema(applicationSchema) },
      },
    },
    ({ userId, query }) => listApplications(context.database, userId, query),
  );

  app.post(
    '/applications',
    {
      schema: {
        summary: 'Apply to a listing',
        body: applicationInputSchema,
        response: { 200: applicationSchema },
      },
    },
    ({ userId, body }) =>
      runTransaction(context, (transaction) =>
        submitApplication(transaction, context, { ...body, applicantId: userId }),
      ),
  );

  app.patch(
    '/applications/:id',
    {
      schema: {
        summary: 'Accept or decline an application',
        params: idParamsSchema,
        body: decisionInputSchema,
        response: { 200: applicationSchema },
      },
    },
    ({ userId, params, body }) =>
      runTransaction(context, (transaction) =>
        decideApplication(transaction, context, { ...params, userId }, body.status),
      ),
  );

  app.delete(
    '/applications/:id',
    {
      schema: {
        summary: 'Withdraw an application that is not decided',
        params: idParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ userId, params }, reply) => {
      await runTransaction(context, (transaction) =>
        withdrawApplication(transaction, { ...params, userId }),
      );
      return reply.code(204).send();
    },
  );
}
