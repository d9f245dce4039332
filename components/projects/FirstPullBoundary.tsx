import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import { Skeleton } from '@/components/common/Skeleton';
import { useAppSelector } from '@/hooks/useAppStore';
import { useSyncRefresh } from '@/hooks/useSyncRefresh';
import { selectHasPulled, selectSyncFailureCount } from '@/store/sync/syncSelectors';

/** Wraps an empty state, which may be untrue until this phone has pulled the user's records once. */
export function FirstPullBoundary({ children }: { children: ReactNode }) {
  const { t } = useTranslation(['projects', 'common']);
  const hasPulled = useAppSelector(selectHasPulled);
  const failureCount = useAppSelector(selectSyncFailureCount);
  const { onRefresh, isRefreshing } = useSyncRefresh();

  if (hasPulled) return children;
  if (failureCount === 0) return <Skeleton />;
  return (
    <EmptyState
      icon="cloud-offline-outline"
      tone="neutral"
      title={t('notLoaded.title')}
      message={t('notLoaded.message')}
      action={{
        label: t('common:retry'),
        icon: 'refresh',
        onPress: onRefresh,
        loading: isRefreshing,
      }}
    />
  );
}
