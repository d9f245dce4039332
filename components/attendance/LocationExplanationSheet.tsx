import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { useDeviceServices } from '@/contexts/DeviceServicesContext';

export function LocationExplanationSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('home');
  const { location } = useDeviceServices();

  return (
    <ConfirmSheet
      title={t('location.title')}
      message={t('location.message')}
      confirmLabel={t('location.confirm')}
      cancelLabel={t('location.decline')}
      onConfirm={() => location.requestPermission()}
      onClose={onClose}
    />
  );
}
