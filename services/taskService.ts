import { createPageSchema, type Page } from '@harupum/domain/lists';
import {
  taskSchema,
  type Task,
  type TaskInput,
  type TaskQuery,
  type TaskStatusInput,
} from '@harupum/domain/task';

import { noContentSchema, type ApiClient } from '@/services/apiClient';
import { fetchAllPages } from '@/services/fetchAllPages';

export function fetchRecentTasks(apiClient: ApiClient): Promise<Task[]> {
  return fetchAllPages(apiClient, taskSchema, '/tasks', { scope: 'recent' });
}

export function fetchTaskPage(apiClient: ApiClient, query: TaskQuery): Promise<Page<Task>> {
  return apiClient.request(createPageSchema(taskSchema), {
    method: 'GET',
    url: '/tasks',
    params: query,
  });
}

export function putTask(apiClient: ApiClient, id: string, input: TaskInput): Promise<Task> {
  return apiClient.request(taskSchema, { method: 'PUT', url: `/tasks/${id}`, data: input });
}

export function putTaskStatus(
  apiClient: ApiClient,
  id: string,
  input: TaskStatusInput,
): Promise<Task> {
  return apiClient.request(taskSchema, {
    method: 'PUT',
    url: `/tasks/${id}/status`,
    data: input,
  });
}

export function deleteTask(apiClient: ApiClient, id: string): Promise<null> {
  return apiClient.request(noContentSchema, { method: 'DELETE', url: `/tasks/${id}` });
}
