import { projectKeySchema } from '@harupum/domain/fields';
import { linkCodeSchema } from '@harupum/domain/linkCode';

import type { App, ServerContext } from '../context.ts';
import { runTransaction } from '../database/transaction.ts';
import { createLinkCode } from './writes.ts';

export function registerLinkCodeRoute(app: App, context: ServerContext): void {
  app.post(
    '/link-codes',
    {
      schema: {
        summary: 'Create a single-use code with which a company links a team project',
        body: projectKeySchema,
        response: { 200: linkCodeSchema },
      },
    },
    ({ userId, body: { projectId } }) =>
      runTransaction(context, (transaction) =>
        createLinkCode(transaction, { projectId, userId }, context.timeSource.now()),
      ),
  );
}
