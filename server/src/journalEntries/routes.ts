import { idParamsSchema } from '@harupum/domain/fields';
import { journalEntryInputSchema, journalEntrySchema } from '@harupum/domain/journalEntry';
import { createPageSchema, dateRangeQuerySchema } from '@harupum/domain/lists';
import { IDEMPOTENCY_HEADER, idempotencyHeadersSchema } from '@harupum/domain/sync';

import type { App, ServerContext } from '../context.ts';
import { noContentSchema } from '../http/responses.ts';
import { runIdempotentWrite } from '../sync/idempotentWrite.ts';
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
        description: 'With `fillId`, a day that has an entry or an attendance is left unchanged.',
        params: idParamsSchema,
        headers: idempotencyHeadersSchema,
        body: journalEntryInputSchema,
        response: { 200: journalEntrySchema, 204: noContentSchema },
      },
    },
    async ({ userId, params, headers, body }, reply) => {
      const key = headers[IDEMPOTENCY_HEADER];
      const entry = await runIdempotentWrite(context, { userId, key }, (write) =>
        saveEntry(write, params.id, body),
      );
      return entry ?? reply.code(204).send();
    },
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
        description: 'With `fillId`, only an entry whose last write had that `fillId` is deleted.',
        params: idParamsSchema,
        querystring: journalEntryInputSchema.pick({ fillId: true }),
        headers: idempotencyHeadersSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ userId, params, headers, query }, reply) => {
      const key = headers[IDEMPOTENCY_HEADER];
      await runIdempotentWrite(context, { userId, key }, (write) =>
        deleteEntry(write, params.id, query.fillId),
      );
      return reply.code(204).send();
    },
  );
}
