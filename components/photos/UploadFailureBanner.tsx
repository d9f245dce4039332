import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { useAction } from '@/hooks/useAction';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useErrorBodyMessage } from '@/hooks/useErrorMessage';
import { selectUpload } from '@/store/photos/photoSelectors';
import { retryUpload } from '@/store/photos/photoThunks';
import type { PhotoUpload } from '@/store/photos/uploadsSlice';

/** Displays why the photo's upload failed, with a retry. Renders nothing for any other photo. */
export function UploadFailureBanner({ photoId }: { photoId: string }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const getErrorBodyMessage = useErrorBodyMessage();
  const upload = useAppSelector((state) => selectUpload(state, photoId));
  const [retryPhoto] = useAction((failedUpload: PhotoUpload) =>
    dispatch(retryUpload(failedUpload)),
  );

  if (!upload?.failure) return null;
  return (
    <Banner
      tone="danger"
      message={getErrorBodyMessage(upload.failure)}
      action={{ label: t('retry'), icon: 'refresh', onPress: () => retryPhoto(upload) }}
    />
  );
}
