import { idParamsSchema } from '@harupum/domain/fields';
import { journalEntryInputSchema, journalEntrySchema } from '@harupum/domain/journalEntry';
import { createPageSchema, dateRangeQuerySchema } from '@harupum/domain/lists';

import type { App, ServerContext } from '../context.ts';
import { noContentSchema } from '../http/responses.ts';
import { runSyncWrite } from '../sync/syncWrite.ts';
import { moveEntry } from './moveEntry.ts';
import { listEntries } from './queries.ts';
import { deleteEntry, saveEntry } from './writes.ts';

export function registerJournalEntryRoutes(app: App, context: ServerContext): void {
  app.get(
    '/journal-entries',
    {
      schema: {
        summary: "List the caller's journal entries by date",
        querystring: dateRangeQuerySchema,
        response: { 200: createPageSchema(journalEntrySchema) },
      },
    },
    ({ userId, query }) => listEntries(context.database, userId, query),
  );

  app.put(
    '/journal-entries/:id',
    {
      schema: {
        summary: 'Create a journal entry, or update the given fields',
        params: idParamsSchema,
        body: journalEntryInputSchema,
        response: { 200: journalEntrySchema },
      },
    },
    ({ userId, params, body }) =>
      runSyncWrite(context, userId, (write) => saveEntry(write, params.id, body)),
  );

  app.post(
    '/journal-entries/:id/move',
    {
      schema: {
        summary: 'Move a journal entry and its records to another date',
        params: idParamsSchema,
        body: journalEntryInputSchema.pick({ date: true }),
        response: { 200: journalEntrySchema },
      },
    },
    ({ userId, params, body }) =>
      runSyncWrite(context, userId, (write) => moveEntry(write, params.id, body.date)),
  );

  app.delete(
    '/journal-entries/:id',
    {
      schema: {
        summary: 'Delete a journal entry, or reset it while it has other records',
        params: idParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ userId, params }, reply) => {
      await runSyncWrite(context, userId, (write) => deleteEntry(write, params.id));
      return reply.code(204).send();
    },
  );
}
