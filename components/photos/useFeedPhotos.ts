import type { Photo } from '@harupum/domain/photo';
import { differenceBy } from 'es-toolkit';

import { useAction } from '@/hooks/useAction';
import { useAppSelector } from '@/hooks/useAppStore';
import type { Refresh } from '@/hooks/useSyncRefresh';
import { selectAccount } from '@/store/account/accountSelectors';
import { usePhotoFeedInfiniteQuery } from '@/store/photos/photoApi';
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
  const query = usePhotoFeedInfiniteQuery({ projectId, isIssue: issuesOnly ? true : undefined });
  const [onRefresh, isRefreshing] = useAction(async () => query.refetch());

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
    error: query.isError ? query.error : undefined,
    isLoading: query.isFetchingNextPage || (query.isFetching && !query.currentData),
    refresh: { onRefresh, isRefreshing },
    loadNextPage: () => {
      if (query.hasNextPage) void query.fetchNextPage();
    },
  };
}
