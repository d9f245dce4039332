import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { Button } from '@/components/common/Button';
import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { Row } from '@/components/common/Row';
import { CameraModal } from '@/components/photos/CameraModal';
import type { PhotoImport } from '@/components/photos/useImportPhotos';
import { useDeviceServices } from '@/contexts/DeviceServicesContext';
import { useAction } from '@/hooks/useAction';

interface AddPhotoButtonsProps extends PhotoImport {
  /** How many photos the gallery lets the user select. */
  maxCount: number;
  /** Makes the camera button the screen's main action. */
  isPrimary?: boolean;
  /** Awaited before the camera or the gallery opens, during which Android may end the app. */
  onBeforePick?: () => Promise<void>;
}

export function AddPhotoButtons({
  maxCount,
  isPrimary = false,
  onBeforePick,
  importPhotos,
  isImporting,
}: AddPhotoButtonsProps) {
  const { t } = useTranslation('photos');
  const { camera, photos, openSystemSettings } = useDeviceServices();
  const [modal, setModal] = useState<'camera' | 'permission' | null>(null);
  const closeModal = (): void => setModal(null);

  const [openCamera] = useAction(async () => {
    Keyboard.dismiss();
    await onBeforePick?.();
    setModal((await camera.requestPermission()) === 'granted' ? 'camera' : 'permission');
  });
  const [openGallery, isGalleryPending] = useAction(async () => {
    await onBeforePick?.();
    await importPhotos(await photos.pickFromGallery(maxCount));
  });

  return (
    <Row wrap>
      <Button
        label={t('takePhoto')}
        icon="camera"
        variant={isPrimary ? 'filled' : 'tinted'}
        compact={!isPrimary}
        loading={isImporting && !isGalleryPending}
        disabled={isGalleryPending}
        style={styles.button}
        onPress={openCamera}
      />
      <Button
        label={t('openGallery')}
        icon="images"
        variant="tinted"
        compact={!isPrimary}
        loading={isGalleryPending}
        disabled={isImporting}
        style={styles.button}
        onPress={openGallery}
      />
      {modal === 'camera' && (
        <CameraModal onCapture={(uri) => void importPhotos([uri])} onClose={closeModal} />
      )}
      <ConfirmSheet
        visible={modal === 'permission'}
        title={t('camera.deniedTitle')}
        message={t('camera.deniedMessage')}
        confirmLabel={t('camera.openSettings')}
        onConfirm={openSystemSettings}
        onClose={closeModal}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
