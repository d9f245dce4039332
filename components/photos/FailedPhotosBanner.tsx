import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectFailedUploads } from '@/store/photos/photoSelectors';

export function FailedPhotosBanner() {
  const { t } = useTranslation('photos');
  const failedCount = useAppSelector((state) => selectFailedUploads(state).length);

  if (failedCount === 0) return null;
  return (
    <Banner
      tone="danger"
      icon="image"
      message={t('failed.banner', { count: failedCount })}
      action={{ label: t('failed.review'), onPress: () => router.push('/failed-photos') }}
    />
  );
}
