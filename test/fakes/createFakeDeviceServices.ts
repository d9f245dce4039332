import type { DeviceServices } from '@/services/device/deviceServices';

import { createFakeCameraView } from './createFakeCameraView';
import { createFakePdfView } from './createFakePdfView';
import { FakeDateTimePicker } from './FakeDateTimePicker';
import { FakeDisk } from './FakeDisk';
import { FakeFileStore } from './FakeFileStore';
import { FakeKeyValueStore } from './FakeKeyValueStore';
import { FakeLocation } from './FakeLocation';
import { FakeNetworkStatus } from './FakeNetworkStatus';
import { FakeNotifications } from './FakeNotifications';
import { FakePermission } from './FakePermission';
import { FakePhotos } from './FakePhotos';
import { FakeSharing } from './FakeSharing';
import { FakeTokenStore } from './FakeTokenStore';

export interface FakeDeviceServices extends DeviceServices {
  disk: FakeDisk;
  openSystemSettings: jest.Mock<Promise<void>, []>;
  tokenStore: FakeTokenStore;
  keyValueStore: FakeKeyValueStore;
  location: FakeLocation;
  networkStatus: FakeNetworkStatus;
  fileStore: FakeFileStore;
  sharing: FakeSharing;
  photos: FakePhotos;
  camera: FakePermission;
  notifications: FakeNotifications;
}

/** Returns an online phone with every permission granted. Reuse it to simulate a restart. */
export function createFakeDeviceServices(languageCode: string | null = 'en'): FakeDeviceServices {
  const disk = new FakeDisk();
  const camera = new FakePermission();

  return {
    disk,
    createId: () => crypto.randomUUID(),
    getLanguageCode: () => languageCode,
    openSystemSettings: jest.fn(() => Promise.resolve()),
    tokenStore: new FakeTokenStore(),
    keyValueStore: new FakeKeyValueStore(),
    location: new FakeLocation(),
    networkStatus: new FakeNetworkStatus(),
    fileStore: new FakeFileStore(disk),
    sharing: new FakeSharing(disk),
    photos: new FakePhotos(disk),
    camera,
    notifications: new FakeNotifications(),
    CameraView: createFakeCameraView(disk, camera),
    DateTimePicker: FakeDateTimePicker,
    PdfView: createFakePdfView(disk),
  };
}
