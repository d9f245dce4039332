import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import { List } from '@/components/common/List';
import { DeletePhotoSheet } from '@/components/photos/DeletePhotoSheet';
import { FailedPhotoCard } from '@/components/photos/FailedPhotoCard';
import { PhotoViewer } from '@/components/photos/PhotoViewer';
import type { PhotoUpload } from '@/store/photos/uploadsSlice';

export function FailedPhotoList({ uploads }: { uploads: PhotoUpload[] }) {
  const { t } = useTranslation(['photos', 'common']);
  const [viewedId, setViewedId] = useState<string | null>(null);
  const [idToDelete, setIdToDelete] = useState<string | null>(null);

  return (
    <>
      <List
        data={uploads}
        keyExtractor={(upload) => upload.id}
        renderItem={({ item: upload }) => (
          <FailedPhotoCard
            upload={upload}
            onOpen={() => setViewedId(upload.id)}
            onDelete={() => setIdToDelete(upload.id)}
          />
        )}
        emptyState={
          <EmptyState
            icon="cloud-done-outline"
            tone="success"
            title={t('failed.emptyTitle')}
            action={{ label: t('common:goHome'), onPress: () => router.dismissTo('/') }}
          />
        }
      />
      <PhotoViewer photos={uploads} photoId={viewedId} onChange={setViewedId} />
      {idToDelete !== null && (
        <DeletePhotoSheet photoId={idToDelete} onClose={() => setIdToDelete(null)} />
      )}
    </>
  );
}
