import { useTranslation } from 'react-i18next';

import { StatusChip } from '@/components/common/StatusChip';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectFailedUploads, selectUnsentPhotoCount } from '@/store/photos/photoSelectors';
import {
  selectFailedItems,
  selectHasPulled,
  selectPendingCount,
  selectSyncFailureCount,
} from '@/store/sync/syncSelectors';

export function SyncStatusChip() {
  const { t } = useTranslation('sync');
  const failedPhotoCount = useAppSelector(selectFailedUploads).length;
  const pendingPhotoCount = useAppSelector(selectUnsentPhotoCount) - failedPhotoCount;
  const pendingCount = useAppSelector(selectPendingCount) + pendingPhotoCount;
  const failedCount = useAppSelector(selectFailedItems).length + failedPhotoCount;
  const isOffline = useAppSelector(selectSyncFailureCount) > 0;
  const hasPulled = useAppSelector(selectHasPulled);

  if (pendingCount > 0) {
    return (
      <StatusChip
        icon={isOffline ? 'cloud-offline' : 'cloud-upload'}
        label={t('status.pending', { itemCount: pendingCount })}
      />
    );
  }
  if (failedCount > 0) {
    return (
      <StatusChip
        icon="alert-circle"
        tone="danger"
        label={t('status.failed', { itemCount: failedCount })}
      />
    );
  }
  if (isOffline) return <StatusChip icon="cloud-offline" label={t('status.offline')} />;
  return hasPulled ? (
    <StatusChip icon="cloud-done" tone="success" label={t('status.synced')} />
  ) : null;
}
