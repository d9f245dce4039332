import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/IconButton';
import { Row } from '@/components/common/Row';
import { FullScreenModal } from '@/components/photos/FullScreenModal';
import { UploadFailureBanner } from '@/components/photos/UploadFailureBanner';
import { ZoomablePhoto } from '@/components/photos/ZoomablePhoto';

interface PhotoViewerProps {
  photos: { id: string; caption?: string }[];
  /** The displayed photo. The viewer is closed while it is not among `photos`. */
  photoId: string | null;
  onChange: (photoId: string | null) => void;
}

export function PhotoViewer({ photos, photoId, onChange }: PhotoViewerProps) {
  const { t } = useTranslation('photos');
  const index = photos.findIndex(({ id }) => id === photoId);
  const photo = photos[index];

  function showAdjacentPhoto(offset: number): void {
    const adjacentPhoto = photos[index + offset];
    if (adjacentPhoto) onChange(adjacentPhoto.id);
  }

  if (!photo) return null;
  return (
    <FullScreenModal
      title={`${index + 1} / ${photos.length}`}
      onClose={() => onChange(null)}
      footer={
        <>
          <UploadFailureBanner photoId={photo.id} />
          {photo.caption ? (
            <AppText tone="inverse" numberOfLines={4}>
              {photo.caption}
            </AppText>
          ) : null}
          {photos.length > 1 && (
            <Row justify="space-between">
              <IconButton
                icon="chevron-back"
                label={t('viewer.previous')}
                variant="filled"
                tone="neutral"
                disabled={index === 0}
                onPress={() => showAdjacentPhoto(-1)}
              />
              <IconButton
                icon="chevron-forward"
                label={t('viewer.next')}
                variant="filled"
                tone="neutral"
                disabled={index === photos.length - 1}
                onPress={() => showAdjacentPhoto(1)}
              />
            </Row>
          )}
        </>
      }
    >
      <ZoomablePhoto key={photo.id} photoId={photo.id} onSwipe={showAdjacentPhoto} />
    </FullScreenModal>
  );
}
