import { getDoneAt, type Task } from '@harupum/domain/task';

import { putTaskStatus } from '@/services/taskService';
import type { MutationHandlers } from '@/store/sync/mutationHandlers';

export interface TaskPayloads {
  /** `projectId` and `title` describe the item to the user if it fails. */
  saveTaskStatus: Pick<Task, 'id' | 'status' | 'projectId' | 'title'> & { changedAt: string };
}

export const taskMutations: MutationHandlers<TaskPayloads> = {
  saveTaskStatus: {
    applyChange(records, { id, status, changedAt }) {
      const task = records.tasks.find((candidate) => candidate.id === id);
      if (task) Object.assign(task, { status, doneAt: getDoneAt(task, status, changedAt) });
    },
    sendRequest: (apiClient, { id, status, changedAt }) =>
      putTaskStatus(apiClient, id, { status, doneAt: status === 'done' ? changedAt : null }),
  },
};
