import type { Task } from '@harupum/domain/task';

import { TEST_USER_ID } from './user';

export function buildTask(fields: Pick<Task, 'projectId'> & Partial<Task>): Task {
  return {
    id: crypto.randomUUID(),
    title: 'Set wall forms',
    assigneeId: TEST_USER_ID,
    dueDate: '2026-03-09',
    source: 'team',
    status: fields.doneAt ? 'done' : 'open',
    doneAt: null,
    createdAt: '2026-03-08T22:00:00.000Z',
    ...fields,
  };
}
