import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';

import { nativeCameraPermission } from '@/services/device/camera';
import type { DeviceServices } from '@/services/device/deviceServices';
import { nativeKeyValueStore } from '@/services/device/keyValueStore';
import { nativeLocation } from '@/services/device/location';
import { NativeCameraView } from '@/services/device/NativeCameraView';
import { createNativeNetworkStatus } from '@/services/device/networkStatus';
import { nativePhotos } from '@/services/device/photos';

import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { browserFileStore, loadStoredFiles } from './browserFileStore';
import { browserNotifications } from './browserNotifications';
import { BrowserPdfView } from './BrowserPdfView';
import { browserSharing } from './browserSharing';
import { browserTokenStore } from './browserTokenStore';

export function createBrowserDeviceServices(apiUrl: string): DeviceServices {
  const storedFilesLoaded = loadStoredFiles();

  return {
    createId: randomUUID,
    getLanguageCode: () => getLocales()[0].languageCode,
    openSystemSettings: async () => alert("Change the permission in the browser's site settings."),
    tokenStore: {
      ...browserTokenStore,
      // The app reads the token before it renders a user's files, so start-up waits for them here.
      readToken: () => storedFilesLoaded.then(browserTokenStore.readToken),
    },
    keyValueStore: nativeKeyValueStore,
    location: nativeLocation,
    networkStatus: createNativeNetworkStatus(apiUrl),
    fileStore: browserFileStore,
    sharing: browserSharing,
    photos: nativePhotos,
    camera: nativeCameraPermission,
    notifications: browserNotifications,
    CameraView: NativeCameraView,
    DateTimePicker: BrowserDateTimePicker,
    PdfView: BrowserPdfView,
  };
}
