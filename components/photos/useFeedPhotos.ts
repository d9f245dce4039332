import type { Photo } from '@harupum/domain/photo';
import { differenceBy } from 'es-toolkit';
import { useEffect, useState } from 'react';

import { useAction } from '@/hooks/useAction';
import { useAppSelector } from '@/hooks/useAppStore';
import type { Refresh } from '@/hooks/useSyncRefresh';
import { selectAccount } from '@/store/account/accountSelectors';
import { useGetPhotoFeedInfiniteQuery } from '@/store/photos/photoApi';
import { selectFeedUploads } from '@/store/photos/photoSelectors';

export type FeedPhoto = Pick<
  Photo,
  'id' | 'uploaderId' | 'uploaderName' | 'caption' | 'isIssue' | 'takenAt'
>;

interface Feed {
  /** The user's unsent photos, then the loaded pages. */
  photos: FeedPhoto[];
  error: unknown;
  /** True while a page that is not displayed yet is loading. */
  isLoading: boolean;
  refresh: Refresh;
  loadNextPage: () => void;
}

export function useFeedPhotos(projectId: string, issuesOnly: boolean): Feed {
  const account = useAppSelector(selectAccount);
  const uploads = useAppSelector((state) => selectFeedUploads(state, projectId));
  const query = useGetPhotoFeedInfiniteQuery({ projectId, isIssue: issuesOnly ? true : undefined });
  const [onRefresh, isRefreshing] = useAction(async () => query.refetch());

  // RTK Query ignores `fetchNextPage` during a refetch, so a request is kept until it is fulfilled.
  const [requestedCursor, setRequestedCursor] = useState<string | null>();
  const { fetchNextPage, isFetching, isError } = query;
  const nextCursor = query.currentData?.pages.at(-1)?.nextCursor;
  const isNextPageRequested = Boolean(nextCursor) && nextCursor === requestedCursor;
  useEffect(() => {
    if (isNextPageRequested && !isFetching && !isError) void fetchNextPage();
  }, [isNextPageRequested, isFetching, isError, fetchNextPage]);

  const sentPhotos = query.currentData?.pages.flatMap((page) => page.items) ?? [];
  const queuedPhotos = differenceBy(uploads, sentPhotos, ({ id }) => id)
    .filter(({ isIssue }) => isIssue || !issuesOnly)
    .map((upload) => ({
      ...upload,
      uploaderId: account?.id ?? null,
      uploaderName: account?.name ?? null,
    }));

  return {
    photos: [...queuedPhotos, ...sentPhotos],
    error: isError ? query.error : undefined,
    isLoading: query.isFetchingNextPage || (isFetching && !query.currentData),
    refresh: { onRefresh, isRefreshing },
    loadNextPage: () => setRequestedCursor(nextCursor),
  };
}
