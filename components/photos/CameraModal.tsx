import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { toast } from 'sonner-native';

import { Touchable } from '@/components/common/Touchable';
import { FullScreenModal } from '@/components/photos/FullScreenModal';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { useDeviceServices } from '@/contexts/DeviceServicesContext';
import { useAction } from '@/hooks/useAction';
import type { CameraHandle } from '@/services/device/camera';

interface CameraModalProps {
  /** Receives the photo's cache URI, after `onClose`. */
  onCapture: (uri: string) => void;
  onClose: () => void;
}

/** Mount it only with the camera permission. */
export function CameraModal({ onCapture, onClose }: CameraModalProps) {
  const { t } = useTranslation('photos');
  const { CameraView } = useDeviceServices();
  const cameraRef = useRef<CameraHandle>(null);
  const [isReady, setIsReady] = useState(false);
  const [takePhoto, isCapturing] = useAction(async () => {
    const uri = await cameraRef.current?.takePhoto();
    onClose();
    if (uri) onCapture(uri);
  });

  function handleError(): void {
    onClose();
    toast.error(t('camera.unavailable'));
  }

  return (
    <FullScreenModal
      title={t('camera.title')}
      onClose={onClose}
      footer={
        <Touchable
          aria-label={t('camera.shutter')}
          disabled={!isReady || isCapturing}
          onPress={() => takePhoto()}
          style={styles.shutterRing}
        >
          <View style={styles.shutter} />
        </Touchable>
      }
    >
      <CameraView
        ref={cameraRef}
        style={StyleSheet.absoluteFill}
        onReady={() => setIsReady(true)}
        onError={handleError}
      />
    </FullScreenModal>
  );
}

const SHUTTER_SIZE = sizes.control + spacing.lg;

const styles = StyleSheet.create({
  shutterRing: {
    alignSelf: 'center',
    padding: spacing.xs,
    borderWidth: 4,
    borderColor: colors.surface,
    borderRadius: radii.pill,
  },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
});
