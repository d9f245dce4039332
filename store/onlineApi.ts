import type { Page } from '@harupum/domain/lists';
import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';

import type { ApiClient } from '@/services/apiClient';
import type { ThunkDependencies } from '@/store/types';

type ServiceCall = (apiClient: ApiClient) => Promise<unknown>;

/** The `providesTags` of a query that is refetched, while it is displayed, after each sync. */
export const REFETCH_AFTER_SYNC = ['ServerData'] as const;

/** The `infiniteQueryOptions` of a list that is paged by `nextCursor`. */
export const CURSOR_PAGING = {
  initialPageParam: null,
  getNextPageParam: ({ nextCursor }: Page<unknown>): string | null => nextCursor,
};

const callService: BaseQueryFn<ServiceCall> = async (serviceCall, { extra }) => {
  try {
    return { data: await serviceCall((extra as ThunkDependencies).apiClient) };
  } catch (error) {
    return { error };
  }
};

/** Reads that need a connection. Each feature adds its own with `injectEndpoints`. */
export const onlineApi = createApi({
  reducerPath: 'onlineApi',
  baseQuery: callService,
  tagTypes: REFETCH_AFTER_SYNC,
  refetchOnMountOrArgChange: true,
  endpoints: () => ({}),
});
