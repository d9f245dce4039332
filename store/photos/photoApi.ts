import type { Page } from '@harupum/domain/lists';
import type { Photo, PhotoFeedQuery } from '@harupum/domain/photo';

import { fetchFeedPhotos } from '@/services/photoService';
import { CURSOR_PAGING, onlineApi, REFETCH_AFTER_SYNC } from '@/store/onlineApi';

const photoApi = onlineApi.injectEndpoints({
  endpoints: (builder) => ({
    getPhotoFeed: builder.infiniteQuery<Page<Photo>, Omit<PhotoFeedQuery, 'cursor'>, string | null>(
      {
        infiniteQueryOptions: CURSOR_PAGING,
        query:
          ({ queryArg, pageParam }) =>
          (apiClient) =>
            fetchFeedPhotos(apiClient, { ...queryArg, cursor: pageParam ?? undefined }),
        providesTags: REFETCH_AFTER_SYNC,
      },
    ),
  }),
});

export const { useGetPhotoFeedInfiniteQuery } = photoApi;
