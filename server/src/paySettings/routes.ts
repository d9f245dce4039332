import { projectKeySchema } from '@harupum/domain/fields';
import { createPageSchema } from '@harupum/domain/lists';
import { paySettingsInputSchema, paySettingsSchema } from '@harupum/domain/paySettings';

import { requireProjectAccess } from '../access/projectAccess.ts';
import { lockUser } from '../account/queries.ts';
import type { App, ServerContext } from '../context.ts';
import { runTransaction } from '../database/transaction.ts';
import { publishEvent } from '../realtime/publishEvent.ts';
import { listPaySettings, upsertPaySettings } from './queries.ts';

export function registerPaySettingsRoutes(app: App, context: ServerContext): void {
  app.get(
    '/pay-settings',
    {
      schema: {
        summary: "List the caller's saved pay settings",
        response: { 200: createPageSchema(paySettingsSchema) },
      },
    },
    async ({ userId }) => ({
      items: await listPaySettings(context.database, userId),
      nextCursor: null,
    }),
  );

  app.put(
    '/pay-settings/:projectId',
    {
      schema: {
        summary: "Update the given fields of the caller's pay settings for a project",
        params: projectKeySchema,
        body: paySettingsInputSchema,
        response: { 200: paySettingsSchema },
      },
    },
    ({ userId, params: { projectId }, body }) =>
      runTransaction(context, async (transaction) => {
        // Serializes with a project deletion, which removes the referenced membership.
        await lockUser(transaction, userId);
        await requireProjectAccess(transaction, { userId, projectId }, 'accessOwnRecords');
        publishEvent(
          transaction,
          { userId },
          { type: 'journal.updated', projectId, id: projectId },
        );
        return upsertPaySettings(transaction, { userId, projectId }, body);
      }),
  );
}
