import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { selectUnsentPhotoCount } from '@/store/photos/photoSelectors';
import { signOut } from '@/store/session/sessionThunks';
import { selectFailedItems, selectPendingCount } from '@/store/sync/syncSelectors';

export function SignOutSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('settings');
  const dispatch = useAppDispatch();
  const pendingCount = useAppSelector(selectPendingCount);
  const failedItems = useAppSelector(selectFailedItems);
  const photoCount = useAppSelector(selectUnsentPhotoCount);
  const recordCount = pendingCount + failedItems.length;
  const warnings = compact([
    recordCount > 0 && t('signOut.unsentRecords', { count: recordCount }),
    photoCount > 0 && t('signOut.unsentPhotos', { count: photoCount }),
  ]);
  const hasUnsentItems = warnings.length > 0;

  return (
    <ConfirmSheet
      title={t('signOut.title')}
      message={t('signOut.message')}
      confirmLabel={hasUnsentItems ? t('signOut.discard') : t('signOut.action')}
      destructive={hasUnsentItems}
      onConfirm={() => dispatch(signOut())}
      onClose={onClose}
    >
      {hasUnsentItems && (
        <Banner tone="danger" title={warnings.join('\n')} message={t('signOut.unsentMessage')} />
      )}
    </ConfirmSheet>
  );
}
