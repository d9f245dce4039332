import type { Page } from '@harupum/domain/lists';
import type { Task, TaskQuery } from '@harupum/domain/task';

import { fetchTaskPage } from '@/services/taskService';
import { CURSOR_PAGING, onlineApi } from '@/store/onlineApi';

type TaskFilter = Pick<TaskQuery, 'projectId' | 'source'>;

/** The tasks that are too old for the phone to keep. */
const taskApi = onlineApi.injectEndpoints({
  endpoints: (builder) => ({
    getTaskHistory: builder.infiniteQuery<Page<Task>, TaskFilter, string | null>({
      infiniteQueryOptions: CURSOR_PAGING,
      query:
        ({ queryArg, pageParam }) =>
        (apiClient) =>
          fetchTaskPage(apiClient, {
            ...queryArg,
            scope: 'history',
            cursor: pageParam ?? undefined,
          }),
    }),
  }),
});

export const { useGetTaskHistoryInfiniteQuery } = taskApi;
