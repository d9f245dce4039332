import { Camera } from 'expo-camera';
import type { Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { Permission } from './permission';

export interface CameraHandle {
  /** Call after `onReady`. Resolves to the cache URI of the full-size photo. */
  takePhoto: () => Promise<string>;
}

/** The back camera's preview. Mount it only with permission. */
export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  style?: StyleProp<ViewStyle>;
  onReady: () => void;
  /** The camera could not start. */
  onError: () => void;
}

export const nativeCameraPermission: Permission = {
  getPermission: async () => (await Camera.getCameraPermissionsAsync()).status,
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).status,
};
