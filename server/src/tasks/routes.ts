import { idParamsSchema, projectKeySchema } from '@harupum/domain/fields';
import { createPageSchema } from '@harupum/domain/lists';
import { isLinkedProject } from '@harupum/domain/project';
import {
  taskInputSchema,
  taskQuerySchema,
  taskSchema,
  taskStatusInputSchema,
} from '@harupum/domain/task';

import { listAccessibleProjects } from '../access/projectAccess.ts';
import type { App, ServerContext } from '../context.ts';
import { runTransaction } from '../database/transaction.ts';
import { noContentSchema } from '../http/responses.ts';
import { findTask, listTasks } from './queries.ts';
import { lockTaskForEdit, lockTaskForStatus } from './taskAccess.ts';
import { deleteTask, saveTask, saveTaskStatus } from './writes.ts';

export function registerTaskRoutes(app: App, context: ServerContext): void {
  app.get(
    '/tasks',
    {
      schema: {
        summary: 'List team tasks and the tasks of verified companies, latest due date first',
        querystring: taskQuerySchema,
        response: { 200: createPageSchema(taskSchema) },
      },
    },
    async ({ userId, query }) => {
      const action = query.source === 'company' ? 'readCompanyContent' : 'readTeamContent';
      const key = { userId, projectId: query.projectId };
      const projects = await listAccessibleProjects(context.database, key, action);
      const projectIds = {
        team: projects.map(({ id }) => id),
        company: projects.filter(isLinkedProject).map(({ id }) => id),
      };
      return listTasks(context, projectIds, query);
    },
  );

  app.put(
    '/tasks/:id',
    {
      schema: {
        summary: 'Create or edit a team task, as the leader. A task stays in its project.',
        params: idParamsSchema,
        body: taskInputSchema,
        response: { 200: taskSchema },
      },
    },
    ({ userId, params: { id }, body }) =>
      runTransaction(context, async (transaction) => {
        const stored = await findTask(transaction, id);
        const { projectId } = projectKeySchema.parse({ ...stored, ...body });
        const source = stored?.source ?? 'team';
        const project = await lockTaskForEdit(transaction, userId, { projectId, source });
        return saveTask(transaction, context, { id, source, project, authorId: userId }, body);
      }),
  );

  app.put(
    '/tasks/:id/status',
    {
      schema: {
        summary: 'Mark a task done or open',
        params: idParamsSchema,
        body: taskStatusInputSchema,
        response: { 200: taskSchema },
      },
    },
    ({ userId, params, body }) =>
      runTransaction(context, async (transaction) => {
        const task = await lockTaskForStatus(transaction, userId, params.id);
        return saveTaskStatus(transaction, task, body, context.timeSource.now());
      }),
  );

  app.delete(
    '/tasks/:id',
    {
      schema: {
        summary: 'Delete a team task, as the leader',
        params: idParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ userId, params }, reply) => {
      await runTransaction(context, async (transaction) => {
        const task = await findTask(transaction, params.id);
        if (!task) return;
        await lockTaskForEdit(transaction, userId, task);
        await deleteTask(transaction, task);
      });
      return reply.code(204).send();
    },
  );
}
