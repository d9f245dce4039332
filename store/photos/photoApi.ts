import type { Page } from '@harupum/domain/lists';
import type { Photo, PhotoFeedQuery } from '@harupum/domain/photo';

import { fetchFeedPhotos } from '@/services/photoService';
import { onlineApi, REFETCH_AFTER_SYNC } from '@/store/onlineApi';

export const { usePhotoFeedInfiniteQuery } = onlineApi.injectEndpoints({
  endpoints: (builder) => ({
    photoFeed: builder.infiniteQuery<Page<Photo>, Omit<PhotoFeedQuery, 'cursor'>, string | null>({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
      query:
        ({ queryArg, pageParam }) =>
        (apiClient) =>
          fetchFeedPhotos(apiClient, { ...queryArg, cursor: pageParam ?? undefined }),
      providesTags: REFETCH_AFTER_SYNC,
    }),
  }),
});
