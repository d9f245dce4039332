import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/common/Screen';
import { FailedPhotoList } from '@/components/photos/FailedPhotoList';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectFailedUploads } from '@/store/photos/photoSelectors';

export default function FailedPhotosScreen() {
  const { t } = useTranslation('photos');
  const uploads = useAppSelector(selectFailedUploads);

  return (
    <Screen title={t('failed.title')} scrollable={false}>
      <FailedPhotoList uploads={uploads} />
    </Screen>
  );
}
