import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { selectUpload } from '@/store/photos/photoSelectors';
import { discardUpload, removeFeedPhoto } from '@/store/photos/photoThunks';

/** Deletes an unsent photo, also offline, or a photo of the feed. */
export function DeletePhotoSheet({ photoId, onClose }: { photoId: string; onClose: () => void }) {
  const { t } = useTranslation(['photos', 'common']);
  const dispatch = useAppDispatch();
  const upload = useAppSelector((state) => selectUpload(state, photoId));
  const isUnsent = upload !== undefined && upload.uploadState !== 'uploaded';

  return (
    <ConfirmSheet
      destructive
      title={t('delete.title')}
      message={isUnsent ? t('delete.unsentMessage') : t('delete.message')}
      confirmLabel={t('common:delete')}
      onConfirm={() =>
        isUnsent ? dispatch(discardUpload(upload)) : dispatch(removeFeedPhoto(photoId))
      }
      onClose={onClose}
    />
  );
}
