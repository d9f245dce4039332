import type { Application } from '@harupum/domain/application';

import { fetchApplications } from '@/services/applicationService';
import { onlineApi, REFETCH_AFTER_SYNC } from '@/store/onlineApi';
import type { RootState } from '@/store/types';

export const applicationApi = onlineApi.injectEndpoints({
  endpoints: (builder) => ({
    getOwnApplications: builder.query<Application[], void>({
      query: () => (apiClient) => fetchApplications(apiClient, { scope: 'own' }),
      providesTags: REFETCH_AFTER_SYNC,
    }),
    getPendingApplications: builder.query<Application[], string>({
      query: (projectId) => (apiClient) =>
        fetchApplications(apiClient, { projectId, status: 'sent' }),
      providesTags: REFETCH_AFTER_SYNC,
      // The badge reads this cache, and must clear when the user stops leading the project.
      keepUnusedDataFor: 0,
    }),
  }),
});

export const { useGetOwnApplicationsQuery, useGetPendingApplicationsQuery } = applicationApi;

/** Returns 0 unless a mounted component calls `usePendingApplications` for the project. */
export function selectPendingApplicationCount(state: RootState, projectId: string): number {
  return applicationApi.endpoints.getPendingApplications.select(projectId)(state).data?.length ?? 0;
}
