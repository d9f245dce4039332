import { useEffect, useEffectEvent, useImperativeHandle, type ComponentType } from 'react';
import { View } from 'react-native';

import type { CameraViewProps } from '@/services/device/camera';

import { TEST_JPEG } from '../testJpeg';
import type { FakeDisk } from './FakeDisk';
import type { FakePermission } from './FakePermission';

/** The view calls `onReady` when it mounts with permission, and `onError` without. */
export function createFakeCameraView(
  disk: FakeDisk,
  camera: FakePermission,
): ComponentType<CameraViewProps> {
  return function FakeCameraView({ ref, style, onReady, onError }: CameraViewProps) {
    useImperativeHandle(ref, () => ({ takePhoto: async () => disk.createCacheFile(TEST_JPEG) }));
    const reportStart = useEffectEvent(camera.permission === 'granted' ? onReady : onError);
    useEffect(() => {
      reportStart();
    }, []);

    return <View testID="camera-view" style={style} />;
  };
}
