import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import { useErrorMessage } from '@/hooks/useErrorMessage';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => unknown;
}

export function ErrorState({ error, onRetry }: ErrorStateProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();

  return (
    <EmptyState
      icon="cloud-offline-outline"
      tone="neutral"
      title={t('loadFailed')}
      message={getErrorMessage(error)}
      action={{ label: t('retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}
