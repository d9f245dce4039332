import type { ComponentType } from 'react';

import type { CameraViewProps } from './camera';
import type { DateTimePickerProps } from './dateTimePicker';
import type { FileStore } from './fileStore';
import type { KeyValueStore } from './keyValueStore';
import type { LocationService } from './location';
import type { PdfViewProps } from './NativePdfView';
import type { NetworkStatus } from './networkStatus';
import type { NotificationService } from './notifications';
import type { Permission } from './permission';
import type { Photos } from './photos';
import type { Sharing } from './sharing';
import type { TokenStore } from './tokenStore';

/** The device capabilities that an entry point passes to the app. */
export interface DeviceServices {
  /** Returns a random UUID. */
  createId: () => string;
  /** Returns the ISO 639 code of the device's preferred language. */
  getLanguageCode: () => string | null;
  /** Opens the app's page in the system settings, where a denied permission can be granted. */
  openSystemSettings: () => Promise<void>;
  tokenStore: TokenStore;
  keyValueStore: KeyValueStore;
  location: LocationService;
  networkStatus: NetworkStatus;
  fileStore: FileStore;
  sharing: Sharing;
  photos: Photos;
  camera: Permission;
  notifications: NotificationService;
  CameraView: ComponentType<CameraViewProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  PdfView: ComponentType<PdfViewProps>;
}
