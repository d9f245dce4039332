import { getDoneAt, type Task } from '@harupum/domain/task';

import { putTaskStatus } from '@/services/taskService';
import type { MutationHandlers } from '@/store/sync/mutationHandlers';

export interface TaskPayloads {
  /** `projectId` and `title` describe the item to the user if it fails. */
  saveTaskStatus: Pick<Task, 'id' | 'status' | 'projectId' | 'title'>;
}

export const taskMutations: MutationHandlers<TaskPayloads> = {
  saveTaskStatus: {
    applyChange(records, { id, status }, { createdAt }) {
      const task = records.tasks.find((candidate) => candidate.id === id);
      if (task) Object.assign(task, { status, doneAt: getDoneAt(task, status, createdAt) });
    },
    sendRequest: (apiClient, { id, status }) => putTaskStatus(apiClient, id, status),
  },
};
