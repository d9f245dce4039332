import type { Page } from '@harupum/domain/lists';
import type { TbmReport } from '@harupum/domain/tbmReport';

import { fetchTbmReport, fetchTbmReportPage } from '@/services/tbmReportService';
import { CURSOR_PAGING, onlineApi, REFETCH_AFTER_SYNC } from '@/store/onlineApi';

/** The reports that are too old for the phone to keep. */
const tbmApi = onlineApi.injectEndpoints({
  endpoints: (builder) => ({
    getTbmHistory: builder.infiniteQuery<Page<TbmReport>, string, string | null>({
      infiniteQueryOptions: CURSOR_PAGING,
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
    getTbmReport: builder.query<TbmReport, string>({
      query: (id) => (apiClient) => fetchTbmReport(apiClient, id),
      providesTags: REFETCH_AFTER_SYNC,
    }),
  }),
});

export const { useGetTbmHistoryInfiniteQuery, useGetTbmReportQuery } = tbmApi;
