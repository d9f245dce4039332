import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectFailedItems } from '@/store/sync/syncSelectors';

export function FailedItemsBanner() {
  const { t } = useTranslation('sync');
  const failedCount = useAppSelector(selectFailedItems).length;

  if (failedCount === 0) return null;
  return (
    <Banner
      tone="danger"
      message={t('banner.message', { count: failedCount })}
      action={{ label: t('banner.action'), onPress: () => router.push('/failed-items') }}
    />
  );
}
