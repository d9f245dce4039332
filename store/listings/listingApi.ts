import type { Listing, ListingFilter } from '@harupum/domain/listing';
import type { Page } from '@harupum/domain/lists';

import { fetchListing, fetchListings, fetchProjectListing } from '@/services/listingService';
import { CURSOR_PAGING, onlineApi, REFETCH_AFTER_SYNC } from '@/store/onlineApi';

const listingApi = onlineApi.injectEndpoints({
  endpoints: (builder) => ({
    searchListings: builder.infiniteQuery<Page<Listing>, ListingFilter, string | null>({
      infiniteQueryOptions: CURSOR_PAGING,
      query:
        ({ queryArg, pageParam }) =>
        (apiClient) =>
          fetchListings(apiClient, { ...queryArg, cursor: pageParam ?? undefined }),
      // The tab stays mounted, so a sync retries a failed search but does not reload every page.
      providesTags: (_result, error) => (error ? REFETCH_AFTER_SYNC : []),
    }),
    getListing: builder.query<Listing, string>({
      query: (id) => (apiClient) => fetchListing(apiClient, id),
      providesTags: REFETCH_AFTER_SYNC,
    }),
    getProjectListing: builder.query<Listing | null, string>({
      query: (projectId) => (apiClient) => fetchProjectListing(apiClient, projectId),
      providesTags: REFETCH_AFTER_SYNC,
    }),
  }),
});

export const { useSearchListingsInfiniteQuery, useGetListingQuery, useGetProjectListingQuery } =
  listingApi;
