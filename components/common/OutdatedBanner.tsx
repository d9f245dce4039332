import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';

interface OutdatedBannerProps {
  message?: string;
  onRetry: () => void;
}

/** Accompanies data whose refetch, or next page, failed. */
export function OutdatedBanner({ message, onRetry }: OutdatedBannerProps) {
  const { t } = useTranslation();

  return (
    <Banner
      tone="neutral"
      icon="cloud-offline"
      message={message ?? t('outdated')}
      action={{ label: t('retry'), onPress: onRetry }}
    />
  );
}
