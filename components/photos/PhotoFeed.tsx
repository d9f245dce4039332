import type { PhotoDetails } from '@harupum/domain/photo';
import { isActiveProject, type Project } from '@harupum/domain/project';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ButtonAction } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { List } from '@/components/common/List';
import { OutdatedBanner } from '@/components/common/OutdatedBanner';
import { Skeleton } from '@/components/common/Skeleton';
import { DeletePhotoSheet } from '@/components/photos/DeletePhotoSheet';
import { FeedPhotoCard } from '@/components/photos/FeedPhotoCard';
import { PhotoFormSheet } from '@/components/photos/PhotoFormSheet';
import { PhotoViewer } from '@/components/photos/PhotoViewer';
import { PostPhotoControls } from '@/components/photos/PostPhotoControls';
import { useFeedPhotos, type FeedPhoto } from '@/components/photos/useFeedPhotos';
import { useAppDispatch } from '@/hooks/useAppStore';
import { editFeedPhoto } from '@/store/photos/photoThunks';

interface PhotoFeedProps {
  project: Project;
  issuesOnly: boolean;
  filter: ReactNode;
}

export function PhotoFeed({ project, issuesOnly, filter }: PhotoFeedProps) {
  const { t } = useTranslation(['photos', 'common']);
  const dispatch = useAppDispatch();
  const { photos, error, isLoading, refresh, loadNextPage } = useFeedPhotos(project.id, issuesOnly);
  // Held here because the list recycles cards, and their state with them.
  const [viewedId, setViewedId] = useState<string | null>(null);
  const [photoToEdit, setPhotoToEdit] = useState<FeedPhoto | null>(null);
  const [idToDelete, setIdToDelete] = useState<string | null>(null);

  // The main action of an empty feed is the camera button in the list's header.
  const refreshAction: ButtonAction = {
    label: t('common:checkAgain'),
    icon: 'refresh',
    loading: refresh.isRefreshing,
    onPress: refresh.onRefresh,
  };

  function viewPhoto(id: string | null): void {
    setViewedId(id);
    if (id === photos.at(-1)?.id) loadNextPage();
  }

  async function saveDetails(id: string, details: PhotoDetails): Promise<void> {
    await dispatch(editFeedPhoto(id, details));
    setPhotoToEdit(null);
  }

  function renderFooter(): ReactNode {
    if (photos.length === 0) return null;
    if (isLoading) return <Skeleton />;
    return error ? (
      <OutdatedBanner message={t('feed.outdated')} onRetry={refresh.onRefresh} />
    ) : null;
  }

  return (
    <>
      <List
        {...refresh}
        data={photos}
        keyExtractor={(photo) => photo.id}
        renderItem={({ item: photo }) => (
          <FeedPhotoCard
            photo={photo}
            project={project}
            onOpen={() => viewPhoto(photo.id)}
            onEdit={() => setPhotoToEdit(photo)}
            onDelete={() => setIdToDelete(photo.id)}
          />
        )}
        onEndReached={loadNextPage}
        loading={isLoading}
        error={error}
        header={
          <>
            {filter}
            {isActiveProject(project) && (
              <PostPhotoControls projectId={project.id} isIssue={issuesOnly} />
            )}
          </>
        }
        footer={renderFooter()}
        emptyState={
          issuesOnly ? (
            <EmptyState
              icon="shield-checkmark-outline"
              tone="success"
              title={t('feed.noIssuesTitle')}
              message={t('feed.noIssuesMessage')}
              secondaryAction={refreshAction}
            />
          ) : (
            <EmptyState
              icon="images-outline"
              title={t('feed.emptyTitle')}
              message={t('feed.emptyMessage')}
              secondaryAction={refreshAction}
            />
          )
        }
      />
      <PhotoViewer photos={photos} photoId={viewedId} onChange={viewPhoto} />
      {photoToEdit && (
        <PhotoFormSheet
          title={t('feed.edit')}
          submitLabel={t('common:save')}
          photo={photoToEdit}
          onSubmit={(details) => saveDetails(photoToEdit.id, details)}
          onCancel={() => setPhotoToEdit(null)}
        />
      )}
      {idToDelete !== null && (
        <DeletePhotoSheet photoId={idToDelete} onClose={() => setIdToDelete(null)} />
      )}
    </>
  );
}
