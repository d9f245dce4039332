import type { Task, TaskInput } from '@harupum/domain/task';

import { deleteTask, putTask } from '@/services/taskService';
import { enqueueMutations } from '@/store/sync/queueThunks';
import { runOnlineAction } from '@/store/sync/runOnlineAction';
import type { AppThunk } from '@/store/types';

export function saveTask(id: string, input: TaskInput): AppThunk<Promise<Task>> {
  return runOnlineAction((apiClient) => putTask(apiClient, id, input));
}

export function removeTask(id: string): AppThunk<Promise<null>> {
  return runOnlineAction((apiClient) => deleteTask(apiClient, id));
}

export function saveTaskStatus({ id, projectId, title }: Task, status: Task['status']): AppThunk {
  return (dispatch, _getState, { timeSource }) => {
    const payload = { id, status, projectId, title, changedAt: timeSource.now().toISOString() };
    return dispatch(enqueueMutations([{ type: 'saveTaskStatus', payload }]));
  };
}
