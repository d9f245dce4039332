import type { ComponentType } from 'react';

import type { DateTimePickerProps } from './dateTimePicker';
import type { KeyValueStore } from './keyValueStore';
import type { LocationService } from './location';
import type { NetworkStatus } from './networkStatus';
import type { TokenStore } from './tokenStore';

/** The device capabilities that an entry point passes to the app. */
export interface DeviceServices {
  /** Returns a random UUID. */
  createId: () => string;
  /** Returns the ISO 639 code of the device's preferred language. */
  getLanguageCode: () => string | null;
  tokenStore: TokenStore;
  keyValueStore: KeyValueStore;
  location: LocationService;
  networkStatus: NetworkStatus;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
