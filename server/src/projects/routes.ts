import { idParamsSchema } from '@harupum/domain/fields';
import { createPageSchema } from '@harupum/domain/lists';
import { projectInputSchema, projectSchema } from '@harupum/domain/project';
import { IDEMPOTENCY_HEADER, idempotencyHeadersSchema } from '@harupum/domain/sync';

import type { App, ServerContext } from '../context.ts';
import { noContentSchema } from '../http/responses.ts';
import { runIdempotentWrite } from '../sync/idempotentWrite.ts';
import { runSyncWrite } from '../sync/syncWrite.ts';
import { deleteProject } from './deleteProject.ts';
import { listProjects } from './queries.ts';
import { redactProject } from './redactProject.ts';
import { saveProject } from './saveProject.ts';

export function registerProjectRoutes(app: App, context: ServerContext): void {
  app.get(
    '/projects',
    {
      schema: {
        summary: 'List the projects of which the caller is or was a member',
        response: { 200: createPageSchema(projectSchema) },
      },
    },
    async ({ userId }) => ({
      items: (await listProjects(context.database, userId)).map(redactProject),
      nextCursor: null,
    }),
  );

  app.put(
    '/projects/:id',
    {
      schema: {
        summary: 'Create or update a project',
        params: idParamsSchema,
        headers: idempotencyHeadersSchema,
        body: projectInputSchema,
        response: { 200: projectSchema, 204: noContentSchema },
      },
    },
    async ({ userId, params, headers, body }, reply) => {
      const key = headers[IDEMPOTENCY_HEADER];
      const project = await runIdempotentWrite(context, { userId, key }, (write) =>
        saveProject(write, params.id, body),
      );
      return project ?? reply.code(204).send();
    },
  );

  app.delete(
    '/projects/:id',
    {
      schema: {
        summary: 'Delete an unlinked project',
        params: idParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ userId, params }, reply) => {
      await runSyncWrite(context, userId, (write) =>
        deleteProject(write, params.id, context.fileStorage),
      );
      return reply.code(204).send();
    },
  );
}
