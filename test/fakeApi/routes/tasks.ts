import {
  getDoneAt,
  mergeTask,
  type Task,
  taskInputSchema,
  taskStatusInputSchema,
} from '@harupum/domain/task';
import { getRecentStartDate } from '@harupum/domain/teamContent';
import { getWorkDate } from '@harupum/domain/time';

import { createPage, type FakeRoutes } from '../fakeRoute';

function getScope({ doneAt }: Task, now: string): string {
  return doneAt === null || getWorkDate(doneAt) >= getRecentStartDate(now) ? 'recent' : 'history';
}

export const routes: FakeRoutes = {
  'GET /tasks': ({ account, query, now }) => {
    const tasks = account
      .getTable<Task>('tasks')
      .list()
      .filter((task) => !query.scope || getScope(task, now) === query.scope)
      .filter((task) => !query.source || task.source === query.source);
    return createPage(tasks, query);
  },

  'PUT /tasks/:id': ({ account, getParam, body, now }) => {
    const id = getParam('id');
    const tasks = account.getTable<Task>('tasks');
    const input = taskInputSchema.parse(body);
    return tasks.put(mergeTask(tasks.find(id), input, { id, source: 'team', createdAt: now }));
  },

  'PUT /tasks/:id/status': ({ account, getParam, body, now }) => {
    const tasks = account.getTable<Task>('tasks');
    const task = tasks.get(getParam('id'));
    const { status, doneAt } = taskStatusInputSchema.parse(body);
    return tasks.put({ ...task, status, doneAt: getDoneAt(task, status, doneAt ?? now) });
  },

  'DELETE /tasks/:id': ({ account, getParam }) => account.getTable('tasks').delete(getParam('id')),
};
