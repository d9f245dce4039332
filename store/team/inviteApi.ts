import type { InvitePreview, InviteSummary } from '@harupum/domain/invite';

import { fetchInvitePreview, fetchInvites } from '@/services/inviteService';
import { onlineApi, REFETCH_AFTER_SYNC } from '@/store/onlineApi';

const inviteApi = onlineApi.injectEndpoints({
  endpoints: (builder) => ({
    // Not refetched after a sync, because each failed look-up counts towards a rate limit.
    getInvitePreview: builder.query<InvitePreview, string>({
      query: (code) => (apiClient) => fetchInvitePreview(apiClient, code),
    }),
    getInvites: builder.query<InviteSummary[], string>({
      query: (projectId) => (apiClient) => fetchInvites(apiClient, projectId),
      providesTags: REFETCH_AFTER_SYNC,
    }),
  }),
});

export const { useGetInvitesQuery, useLazyGetInvitePreviewQuery } = inviteApi;
