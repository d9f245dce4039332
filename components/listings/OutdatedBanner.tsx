import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';

/** Accompanies data whose refetch, or next page, failed. */
export function OutdatedBanner({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation(['listings', 'common']);

  return (
    <Banner
      tone="neutral"
      icon="cloud-offline"
      message={t('outdated')}
      action={{ label: t('common:retry'), onPress: onRetry }}
    />
  );
}
