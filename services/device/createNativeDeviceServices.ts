import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { Linking, Platform } from 'react-native';

import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import { nativeCameraPermission } from './camera';
import type { DeviceServices } from './deviceServices';
import { nativeFileStore } from './fileStore';
import { IosDateTimePicker } from './IosDateTimePicker';
import { nativeKeyValueStore } from './keyValueStore';
import { nativeLocation } from './location';
import { NativeCameraView } from './NativeCameraView';
import { NativePdfView } from './NativePdfView';
import { createNativeNetworkStatus } from './networkStatus';
import { nativeNotifications } from './notifications';
import { nativePhotos } from './photos';
import { nativeSharing } from './sharing';
import { nativeTokenStore } from './tokenStore';

export function createNativeDeviceServices(apiUrl: string): DeviceServices {
  return {
    createId: randomUUID,
    getLanguageCode: () => getLocales()[0].languageCode,
    openSystemSettings: () => Linking.openSettings(),
    tokenStore: nativeTokenStore,
    keyValueStore: nativeKeyValueStore,
    location: nativeLocation,
    networkStatus: createNativeNetworkStatus(apiUrl),
    fileStore: nativeFileStore,
    sharing: nativeSharing,
    photos: nativePhotos,
    camera: nativeCameraPermission,
    notifications: nativeNotifications,
    CameraView: NativeCameraView,
    DateTimePicker: Platform.OS === 'android' ? AndroidDateTimePicker : IosDateTimePicker,
    PdfView: NativePdfView,
  };
}
