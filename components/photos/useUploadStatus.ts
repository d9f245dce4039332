import { useTranslation } from 'react-i18next';

import type { StatusChipProps } from '@/components/common/StatusChip';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectUpload, selectUploadPercent } from '@/store/photos/photoSelectors';

/** Returns null for a photo that is not in the upload queue. */
export function useUploadStatus(photoId: string): StatusChipProps | null {
  const { t } = useTranslation('photos');
  const uploadState = useAppSelector((state) => selectUpload(state, photoId)?.uploadState);
  const percent = useAppSelector((state) => selectUploadPercent(state, photoId));

  switch (uploadState) {
    case undefined:
      return null;
    case 'failed':
      return { icon: 'alert-circle', tone: 'danger', label: t('status.failed') };
    case 'uploaded':
      return { icon: 'cloud-done', tone: 'success', label: t('status.uploaded') };
    case 'pending':
      return percent === null
        ? { icon: 'cloud-upload-outline', label: t('status.pending') }
        : { icon: 'cloud-upload', tone: 'primary', label: t('status.uploading', { percent }) };
  }
}
