import type { PhotoDetails } from '@harupum/domain/photo';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AddPhotoButtons } from '@/components/photos/AddPhotoButtons';
import { PhotoFormSheet } from '@/components/photos/PhotoFormSheet';
import { useImportPhotos } from '@/components/photos/useImportPhotos';
import { useAction } from '@/hooks/useAction';
import { useAppDispatch } from '@/hooks/useAppStore';
import { discardPickedPhotos } from '@/store/photos/photoFiles';
import { queueFeedPhoto } from '@/store/photos/photoThunks';

interface PostPhotoControlsProps {
  projectId: string;
  /** The initial value of the Issue flag. */
  isIssue: boolean;
}

export function PostPhotoControls({ projectId, isIssue }: PostPhotoControlsProps) {
  const { t } = useTranslation('photos');
  const dispatch = useAppDispatch();
  const [photoId, setPhotoId] = useState<string | null>(null);
  const photoImport = useImportPhotos(setPhotoId);

  async function submitPhoto(id: string, details: PhotoDetails): Promise<void> {
    await dispatch(queueFeedPhoto(id, projectId, details));
    setPhotoId(null);
  }
  const [discardPhoto] = useAction((id: string) => {
    setPhotoId(null);
    return dispatch(discardPickedPhotos([id]));
  });

  return (
    <>
      <AddPhotoButtons {...photoImport} maxCount={1} isPrimary />
      {photoId !== null && (
        <PhotoFormSheet
          title={t('form.title')}
          submitLabel={t('form.submit')}
          photo={{ id: photoId, caption: '', isIssue }}
          onSubmit={(details) => submitPhoto(photoId, details)}
          onCancel={() => discardPhoto(photoId)}
        />
      )}
    </>
  );
}
