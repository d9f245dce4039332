import type { DeviceServices } from '@/services/device/deviceServices';

import { FakeDateTimePicker } from './FakeDateTimePicker';
import { FakeKeyValueStore } from './FakeKeyValueStore';
import { FakeLocation } from './FakeLocation';
import { FakeNetworkStatus } from './FakeNetworkStatus';
import { FakeTokenStore } from './FakeTokenStore';

export interface FakeDeviceServices extends DeviceServices {
  tokenStore: FakeTokenStore;
  keyValueStore: FakeKeyValueStore;
  location: FakeLocation;
  networkStatus: FakeNetworkStatus;
}

/** Returns an online phone with every permission granted. Reuse it to simulate a restart. */
export function createFakeDeviceServices(languageCode: string | null = 'en'): FakeDeviceServices {
  return {
    createId: () => crypto.randomUUID(),
    getLanguageCode: () => languageCode,
    tokenStore: new FakeTokenStore(),
    keyValueStore: new FakeKeyValueStore(),
    location: new FakeLocation(),
    networkStatus: new FakeNetworkStatus(),
    DateTimePicker: FakeDateTimePicker,
  };
}
