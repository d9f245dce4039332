import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import { ErrorState } from '@/components/common/ErrorState';
import { Skeleton } from '@/components/common/Skeleton';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { ConnectionError } from '@/services/apiErrors';
import { runSync } from '@/store/sync/runSync';
import { selectSyncFailureCount } from '@/store/sync/syncSelectors';

/** Syncs first, because a notification can open a document that the phone has not pulled yet. */
export function DocumentNotFound() {
  const { t } = useTranslation(['documents', 'common']);
  const dispatch = useAppDispatch();
  const failureCount = useAppSelector(selectSyncFailureCount);
  const [isSyncing, setIsSyncing] = useState(true);

  useEffect(() => {
    if (isSyncing) void dispatch(runSync()).then(() => setIsSyncing(false));
  }, [dispatch, isSyncing]);

  if (isSyncing) return <Skeleton />;
  if (failureCount > 0) {
    return (
      <ErrorState
        error={new ConnectionError('runSync failed')}
        onRetry={() => setIsSyncing(true)}
      />
    );
  }
  return (
    <EmptyState
      icon="document-outline"
      tone="neutral"
      title={t('notFound.title')}
      message={t('notFound.message')}
      action={{ label: t('common:goHome'), onPress: () => router.dismissTo('/') }}
    />
  );
}
