import { attendanceInputSchema, attendanceSchema } from '@harupum/domain/attendance';
import { idParamsSchema } from '@harupum/domain/fields';
import { createPageSchema, dateRangeQuerySchema } from '@harupum/domain/lists';
import { IDEMPOTENCY_HEADER, idempotencyHeadersSchema } from '@harupum/domain/sync';

import type { App, ServerContext } from '../context.ts';
import { noContentSchema } from '../http/responses.ts';
import { runIdempotentWrite } from '../sync/idempotentWrite.ts';
import { runSyncWrite } from '../sync/syncWrite.ts';
import { listAttendances } from './queries.ts';
import { deleteAttendance, saveAttendance } from './writes.ts';

export function registerAttendanceRoutes(app: App, context: ServerContext): void {
  app.get(
    '/attendances',
    {
      schema: {
        summary: "List the caller's attendances by work date",
        querystring: dateRangeQuerySchema,
        response: { 200: createPageSchema(attendanceSchema) },
      },
    },
    ({ userId, query }) => listAttendances(context.database, userId, query),
  );

  app.put(
    '/attendances/:id',
    {
      schema: {
        summary: 'Create an attendance, or merge a version of it into the stored one',
        params: idParamsSchema,
        headers: idempotencyHeadersSchema,
        body: attendanceInputSchema,
        response: { 200: attendanceSchema, 204: noContentSchema },
      },
    },
    async ({ userId, params, headers, body }, reply) => {
      // Taps merge to the same result in any order, so a clock-in need not store its key.
      const key = body.source === 'manual' ? headers[IDEMPOTENCY_HEADER] : undefined;
      const attendance = await runIdempotentWrite(context, { userId, key }, (write) =>
        saveAttendance(write, params.id, body),
      );
      return attendance ?? reply.code(204).send();
    },
  );

  app.delete(
    '/attendances/:id',
    {
      schema: {
        summary: 'Delete an attendance and recompute its entry',
        params: idParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ userId, params }, reply) => {
      await runSyncWrite(context, userId, (write) => deleteAttendance(write, params.id));
      return reply.code(204).send();
    },
  );
}
