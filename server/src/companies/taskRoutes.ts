import { companyListQuerySchema } from '@harupum/domain/company';
import { idParamsSchema, projectKeySchema } from '@harupum/domain/fields';
import { createPageSchema } from '@harupum/domain/lists';
import { taskInputSchema, taskSchema } from '@harupum/domain/task';

import { lockLinkedProject, requireLinkedProject } from '../access/companyAccess.ts';
import { requireActiveProject } from '../access/projectAccess.ts';
import type { App, ServerContext } from '../context.ts';
import { runTransaction } from '../database/transaction.ts';
import { createNotFoundError } from '../http/errors.ts';
import { noContentSchema } from '../http/responses.ts';
import { findTask, listTasks } from '../tasks/queries.ts';
import { deleteTask, saveTask } from '../tasks/writes.ts';

export function registerCompanyTaskRoutes(app: App, context: ServerContext): void {
  app.get(
    '/company/projects/:id/tasks',
    {
      schema: {
        summary: "List the company's tasks with their status, latest due date first",
        params: idParamsSchema,
        querystring: companyListQuerySchema,
        response: { 200: createPageSchema(taskSchema) },
      },
    },
    async ({ companyId, params, query }) => {
      await requireLinkedProject(context.database, { companyId, projectId: params.id });
      return listTasks(context, { team: [], company: [params.id] }, query);
    },
  );

  app.put(
    '/company/tasks/:id',
    {
      schema: {
        summary: 'Create or update a company task',
        params: idParamsSchema,
        body: taskInputSchema,
        response: { 200: taskSchema },
      },
    },
    ({ companyId, params: { id }, body }) =>
      runTransaction(context, async (transaction) => {
        const stored = await findTask(transaction, id);
        const { projectId } = projectKeySchema.parse({ ...stored, ...body });
        const project = await lockLinkedProject(transaction, { companyId, projectId });
        requireActiveProject(project);
        return saveTask(
          transaction,
          context,
          { id, source: 'company', project, authorId: null },
          body,
        );
      }),
  );

  app.delete(
    '/company/tasks/:id',
    {
      schema: {
        summary: 'Delete a company task',
        params: idParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ companyId, params: { id } }, reply) => {
      await runTransaction(context, async (transaction) => {
        const task = await findTask(transaction, id);
        if (!task) return;
        if (task.source !== 'company') throw createNotFoundError('Task', id);
        const { projectId } = task;
        requireActiveProject(await lockLinkedProject(transaction, { companyId, projectId }));
        await deleteTask(transaction, task);
      });
      return reply.code(204).send();
    },
  );
}
