import type { Page } from '@harupum/domain/lists';
import type { Task, TaskQuery } from '@harupum/domain/task';
import type { TbmReport } from '@harupum/domain/tbmReport';

import { fetchTaskPage } from '@/services/taskService';
import { fetchTbmReport, fetchTbmReportPage } from '@/services/tbmReportService';
import { onlineApi, REFETCH_AFTER_SYNC } from '@/store/onlineApi';

const infiniteQueryOptions = {
  initialPageParam: null,
  getNextPageParam: ({ nextCursor }: Page<unknown>): string | null => nextCursor,
};

/** The tasks and TBM reports that are too old for the phone to keep. */
const teamHistoryApi = onlineApi.injectEndpoints({
  endpoints: (builder) => ({
    taskHistory: builder.infiniteQuery<
      Page<Task>,
      Pick<TaskQuery, 'projectId' | 'source'>,
      string | null
    >({
      infiniteQueryOptions,
      query:
        ({ queryArg, pageParam }) =>
        (apiClient) =>
          fetchTaskPage(apiClient, {
            ...queryArg,
            scope: 'history',
            cursor: pageParam ?? undefined,
          }),
    }),
    tbmHistory: builder.infiniteQuery<Page<TbmReport>, string, string | null>({
      infiniteQueryOptions,
      query:
        ({ queryArg: projectId, pageParam }) =>
        (apiClient) =>
          fetchTbmReportPage(apiClient, {
            projectId,
            scope: 'history',
            cursor: pageParam ?? undefined,
          }),
      providesTags: REFETCH_AFTER_SYNC,
    }),
    tbmReport: builder.query<TbmReport, string>({
      query: (id) => (apiClient) => fetchTbmReport(apiClient, id),
      providesTags: REFETCH_AFTER_SYNC,
    }),
  }),
});

export const { useTaskHistoryInfiniteQuery, useTbmHistoryInfiniteQuery, useTbmReportQuery } =
  teamHistoryApi;
